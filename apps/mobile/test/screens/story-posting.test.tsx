import { DeviceMediaError, postStories, updateAccount } from '@messenger/client';
import { createPhoto } from '@messenger/client/test/support/media-files';
import { createSignedInDevice } from '@messenger/client/test/support/test-device';
import { EVERYONE, waitForStories } from '@messenger/client/test/support/test-stories';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { PHOTO_DURATION_MS } from '../../src/features/stories/viewer/StoryPage';
import {
  expectText,
  findButton,
  launchApp,
  longPressButton,
  pressButton,
  pressCheckbox,
  setUpServer,
  waitUntil,
} from '../support/app';
import { createConversation } from '../support/chats';
import { FINISH_CALL_TEXT, startMinimisedCall } from '../support/minimised-call';
import { openPath } from '../support/privacy';
import { expectStory, openAudienceSelector, openStoryCamera, waitForOwnStories } from '../support/stories';

const server = setUpServer();

describe('posting a story', () => {
  it('records a video while the shutter is held', async () => {
    const alice = await createSignedInDevice(server);
    await openStoryCamera(alice);

    await longPressButton('Take photo');
    fireEvent(await findButton('Stop recording'), 'pressOut');
    await pressButton('Next');
    await pressButton('Post story');

    await waitForOwnStories();
    expect(await waitForStories(alice, alice, ([story]) => story?.status === 'live')).toMatchObject([
      { attachment: { type: 'video' } },
    ]);
  });

  it('refuses to record a video during a call', async () => {
    const { alice, bob } = await createConversation(server);
    const { services, toasts } = await openStoryCamera(alice);
    await startMinimisedCall({ services, bob });

    await longPressButton('Take photo');

    expect(toasts).toEqual([FINISH_CALL_TEXT]);
  });

  it("shows the camera after its permission is granted in the system's settings", async () => {
    const alice = await createSignedInDevice(server);
    const { camera } = await launchApp(alice);
    camera.isPermitted = false;
    await pressButton('Add story');
    await expectText('Allow access to the camera');

    alice.isForeground.next(false);
    camera.isPermitted = true;
    alice.isForeground.next(true);

    expect(await findButton('Take photo')).toBeOnTheScreen();
  });

  it('refuses Selected with nobody selected', async () => {
    await openAudienceSelector(await createSignedInDevice(server));
    fireEvent.press(await screen.findByRole('radio', { name: 'Selected' }));

    await pressButton('Post story');

    await expectText('Choose at least one person.');
  });

  it("presets the account's default audience", async () => {
    const alice = await createSignedInDevice(server);
    await updateAccount(alice.client, { storyAudience: EVERYONE });

    await openAudienceSelector(alice);

    expect(await screen.findByRole('radio', { name: 'Everyone' })).toBeChecked();
  });
});

describe('a failed story', () => {
  async function openFailedStory() {
    const alice = await createSignedInDevice(server);
    await launchApp(alice);
    jest
      .spyOn(alice.files, 'uploadRange')
      .mockRejectedValueOnce(new DeviceMediaError('device_storage_full', 'no free space'));
    await postStories(alice.client, [createPhoto(alice)], EVERYONE);
    await pressButton('Not sent');
    await expectStory('1 of 1');
    return alice;
  }

  it('stays open after PHOTO_DURATION_MS', async () => {
    const alice = await openFailedStory();

    act(() => alice.clock.advanceClock(PHOTO_DURATION_MS));

    expect(await findButton('Send again')).toBeOnTheScreen();
  });

  it('is published on "Send again"', async () => {
    await openFailedStory();

    await pressButton('Send again');

    await expectText('0 views · 0 likes');
  });
});

it('saves the default story audience with its list', async () => {
  const { alice, bob } = await createConversation(server);
  await launchApp(alice);
  for (const name of ['Menu', 'Settings', 'Story audience']) await pressButton(name);

  fireEvent.press(await screen.findByRole('radio', { name: 'Except' }));
  await pressButton('Hide from');
  await pressCheckbox('Bob');
  await pressButton('Done');
  await pressButton('Save');

  await waitUntil(() =>
    expect(alice.account.storyAudience).toEqual({ type: 'except', userIds: [bob.account.id] }),
  );
});

it("shows the author's name on a first story that is queued offline", async () => {
  const author = await createSignedInDevice(server);
  await updateAccount(author.client, { displayName: 'Carol' });
  author.disableNetwork();
  await postStories(author.client, [createPhoto(author)], EVERYONE);
  await launchApp(author);

  await openPath(`/stories/${author.account.id}`);

  await expectText('Carol');
});
