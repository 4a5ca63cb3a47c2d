import { publishStory, waitForStories } from '@messenger/client/test/support/test-stories';
import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { findButton, launchApp, pressButton, waitUntil } from './app';
import { createConversation } from './chats';
import { createPickedPhoto } from './media-editor';

export async function openStoryCamera(device) {
  const app = await launchApp(device);
  app.mediaProcessor.outputDirectory = device.directory;
  app.camera.photo = await createPickedPhoto(device);
  await pressButton('Add story');
  await findButton('Take photo');
  return app;
}

/** The circle has this label only once the own stories have loaded. */
export function waitForOwnStories() {
  return screen.findByLabelText('My story');
}

export async function openAudienceSelector(device) {
  await openStoryCamera(device);
  await pressButton('Take photo');
  await pressButton('Next');
}

/** Bob has posted storyCount photos, and Alice's device has received them. */
export async function createReceivedStories(server, storyCount = 1) {
  const { alice, bob, chatId } = await createConversation(server);
  for (let index = 0; index < storyCount; index += 1) await publishStory(bob);
  const stories = await waitForStories(alice, bob, ({ length }) => length === storyCount);
  return { alice, bob, chatId, stories };
}

/** Waits until the viewer has loaded the story at position, such as "1 of 2". */
export function expectStory(position) {
  return waitUntil(() => {
    expect(screen.getByLabelText(`Story ${position}`, { includeHiddenElements: true })).toBeTruthy();
    expect(screen.queryAllByLabelText('Loading').length).toBe(0);
  });
}

export function performGesture(testId, event) {
  return act(async () => fireGestureHandler(getByGestureTestId(testId), [event]));
}
