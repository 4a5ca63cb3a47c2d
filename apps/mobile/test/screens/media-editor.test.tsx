import { createFile, listStoredFiles } from '@messenger/client/test/support/media-files';
import { createSignedInDevice } from '@messenger/client/test/support/test-device';
import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { enterText, expectText, findButton, pressButton, setUpServer, waitUntil } from '../support/app';
import {
  createPickedPhoto,
  createPickedVideo,
  openEditor,
  performAccessibilityAction,
  PHOTO_SIZE,
  waitForReceivedMedia,
} from '../support/media-editor';
import { openStoryCamera } from '../support/stories';

const server = setUpServer();

async function sendAttachments(app) {
  await pressButton('Send');
  return (await waitForReceivedMedia(app)).attachments;
}

async function rotatePhoto() {
  await pressButton('Rotate');
  await findButton('Undo');
}

it('applies an edit only to the selected item of an album', async () => {
  const app = await openEditor(server, [createPickedPhoto, createPickedPhoto]);

  fireEvent.press(await screen.findByRole('tab', { name: 'Photo 2 of 2' }));
  await rotatePhoto();

  expect(await sendAttachments(app)).toMatchObject([PHOTO_SIZE, { width: 200, height: 400 }]);
});

it('crops through the accessibility actions of the frame', async () => {
  const app = await openEditor(server);

  await pressButton('Crop');
  await performAccessibilityAction('Crop frame', 'Make narrower');

  expect((await sendAttachments(app))[0].width).toBeLessThan(PHOTO_SIZE.width);
});

it('renders labels above strokes', async () => {
  const app = await openEditor(server);

  await pressButton('Text');
  await enterText('Your text', 'Worth the climb');
  await pressButton('Done');
  await pressButton('Draw');
  fireEvent.press(await screen.findByRole('radio', { name: 'Blue' }));
  await performAccessibilityAction('Drawing area', 'Paint over the top');
  await sendAttachments(app);

  const [scene] = app.mediaProcessor.sceneByUri.values();
  expect(scene.layers.flatMap((layer) => layer.shapes)).toMatchObject([
    { type: 'stroke', color: '#2F5BEA' },
    { type: 'rectangle' },
    { type: 'text', text: 'Worth the climb' },
  ]);
});

it('does not send an edit that was undone', async () => {
  const app = await openEditor(server);

  await rotatePhoto();
  await pressButton('Undo');

  expect(await sendAttachments(app)).toMatchObject([PHOTO_SIZE]);
});

it('keeps the resolution of a photo in high quality', async () => {
  const size = { width: 2000, height: 1500 };
  const app = await openEditor(server, [(device) => createPickedPhoto(device, size)]);

  fireEvent.press(screen.getByRole('switch', { name: 'High quality' }));

  expect(await sendAttachments(app)).toMatchObject([size]);
});

it('returns to the chat while the compression that started on open is still running', async () => {
  const compressVideo = jest.fn(() => new Promise(() => {}));
  await openEditor(server, [(device) => createPickedVideo(Object.assign(device, { compressVideo }))]);
  await waitUntil(() => expect(compressVideo).toHaveBeenCalledWith(expect.any(String), 'standard'));

  await pressButton('Send');

  expect(await findButton('Attach')).toBeOnTheScreen();
  expect(compressVideo).toHaveBeenCalledTimes(1);
});

it('asks before the back action discards edits', async () => {
  await openEditor(server);
  await rotatePhoto();

  router.back();
  await expectText('Discard your changes?');
  await pressButton('Discard');

  expect(await findButton('Attach')).toBeOnTheScreen();
});

it('guards the edits of a story after a return from its audience', async () => {
  await openStoryCamera(await createSignedInDevice(server));
  await pressButton('Take photo');
  await rotatePhoto();
  await pressButton('Next');
  await pressButton('Back');
  await findButton('Next');

  router.back();

  await expectText('Discard your changes?');
});

it('deletes the imported copy when the editor is closed', async () => {
  const { alice } = await openEditor(server);
  expect(listStoredFiles(alice)).toHaveLength(1);

  await pressButton('Close editor');

  await waitUntil(() => expect(listStoredFiles(alice)).toHaveLength(0));
});

it('keeps the edits for another attempt when rendering fails', async () => {
  const app = await openEditor(server);
  jest.spyOn(app.mediaProcessor, 'renderScene').mockRejectedValueOnce(new Error('out of memory'));
  await rotatePhoto();

  await pressButton('Send');
  await waitUntil(() => expect(app.alice.reportedErrors.splice(0)).toHaveLength(1));

  expect(await sendAttachments(app)).toMatchObject([{ width: 200, height: 400 }]);
});

it('leaves out a photo that cannot be decoded', async () => {
  const app = await openEditor(server, [
    (device) => createFile(device, 'text', { type: 'photo' }),
    createPickedPhoto,
  ]);

  expect(app.toasts).toEqual(['This file is damaged or in an unsupported format.']);
  expect(await sendAttachments(app)).toMatchObject([PHOTO_SIZE]);
});

it('does not offer to discard media that is being submitted', async () => {
  const app = await openEditor(server);
  jest.spyOn(app.mediaProcessor, 'renderScene').mockReturnValueOnce(new Promise(() => {}));
  await rotatePhoto();
  await pressButton('Send');

  await pressButton('Close editor');

  expect(screen.queryByText('Discard your changes?')).toBeNull();
});
