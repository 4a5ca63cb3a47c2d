import { summarizeMessage } from '../../src/features/messages/message-summary';

it.each([
  ['isolates a right-to-left name', 'مريم', '\u200eمريم\u200e left'],
  ['does not isolate a left-to-right name', 'Maya', 'Maya left'],
])('%s in a system message', (_title, displayName, expectedSummary) => {
  const summary = summarizeMessage({
    kind: 'system',
    text: null,
    senderId: 'sender',
    event: { type: 'memberLeft' },
    userById: { sender: { displayName } },
  });

  expect(summary).toBe(expectedSummary);
});
