import { getUploadProgress } from '../../src/features/media/bubbles/upload-progress';

const attachments = [
  { key: 'first', sizeBytes: 200 },
  { key: 'second', sizeBytes: 800 },
];

it.each([
  [{}, 0],
  [{ first: 0.5 }, 0.1],
  [{ second: 0.5 }, 0.6],
])('converts the transfers %j to an album progress of %d', (progressByKey, expectedProgress) => {
  expect(getUploadProgress(attachments, progressByKey)).toBe(expectedProgress);
});
