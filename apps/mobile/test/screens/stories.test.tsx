import {
  deleteStory,
  DeviceMediaError,
  markStoryViewed,
  postStories,
  replyToStory,
  updateAccount,
} from '@messenger/client';
import { createPhoto } from '@messenger/client/test/support/media-files';
import { createSignedInDevice } from '@messenger/client/test/support/test-device';
import { EVERYONE, publishStory, waitForStories } from '@messenger/client/test/support/test-stories';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { PHOTO_DURATION_MS } from '../../src/features/stories/viewer/StoryPage';
import {
  enterText,
  expectText,
  findButton,
  launchApp,
  longPressButton,
  pressButton,
  pressCheckbox,
  setUpServer,
  waitUntil,
} from '../support/app';
import { createConversation, waitForChat } from '../support/chats';
import { videoPlayers } from '../support/fake-video';
import { createPickedVideo, performAccessibilityAction } from '../support/media-editor';
import { openPath } from '../support/privacy';
import {
  createReceivedStories,
  expectStory,
  openAudienceSelector,
  openStoryCamera,
  performGesture,
  waitForOwnStories,
} from '../support/stories';

const server = setUpServer();

async function openViewer(storyCount) {
  const fixture = await createReceivedStories(server, storyCount);
  const app = await launchApp(fixture.alice);
  await pressButton('New stories: Bob');
  await expectStory(`1 of ${storyCount}`);
  await waitForStories(fixture.alice, fixture.bob, ([story]) => story.isViewed);
  return { ...fixture, ...app };
}

describe('the story viewer', () => {
  it('opens at the first unwatched story', async () => {
    const { alice, stories } = await createReceivedStories(server, 2);
    await markStoryViewed(alice.client, stories[0].id);
    await launchApp(alice);

    await pressButton('New stories: Bob');

    await expectStory('2 of 2');
    await expectText('Just now');
  });

  it('follows the side of a tap', async () => {
    await openViewer(2);

    await performGesture('story-tap', { x: 300 });
    await expectStory('2 of 2');
    await performGesture('story-tap', { x: 10 });
    await expectStory('1 of 2');
  });

  it('closes when the time of the last photo has elapsed', async () => {
    const { alice } = await openViewer(1);

    act(() => alice.clock.advanceClock(PHOTO_DURATION_MS));

    expect(await findButton('Stories: Bob')).toBeOnTheScreen();
  });

  it('closes on a swipe down', async () => {
    await openViewer(2);

    await performGesture('story-pan', { translationX: 0, translationY: 200 });

    await expectText('My story');
  });

  it.each([
    ['it is held', () => performAccessibilityAction('Story 1 of 2', 'togglePause')],
    [
      'the reply field has focus',
      async () => fireEvent(await screen.findByLabelText('Reply privately'), 'focus'),
    ],
    ['a menu is open', () => pressButton('Story options')],
    ['the app is in the background', (device) => act(async () => device.isForeground.next(false))],
  ])('pauses while %s', async (_title, pauseViewer) => {
    const { alice } = await openViewer(2);

    await pauseViewer(alice);
    act(() => alice.clock.advanceClock(PHOTO_DURATION_MS));

    await expectStory('1 of 2');
  });

  it('advances at the end of a video', async () => {
    const { alice, bob } = await createConversation(server);
    await publishStory(bob, createPickedVideo(bob));
    await publishStory(bob);
    await launchApp(alice);
    await pressButton('New stories: Bob');
    await expectStory('1 of 2');

    act(() => [...videoPlayers][0].playToEnd());

    await expectStory('2 of 2');
  });

  it('asks before a typed reply is discarded', async () => {
    await openViewer(1);
    await enterText('Reply privately', 'Nice');

    await pressButton('Close');

    await expectText('Leave without sending your reply?');
  });

  it('sends a reply whose story was deleted while it was being typed', async () => {
    const { bob, chatId, stories } = await openViewer(1);
    await enterText('Reply privately', 'Nice');
    await deleteStory(bob.client, stories[0].id);
    await expectText('Story expired');

    await pressButton('Send reply');

    await expectText('My story');
    await waitForChat(bob, chatId, (chat) => chat.lastMessage.text === 'Nice');
  });

  it('sends a report after confirmation', async () => {
    const { stories } = await openViewer(1);

    for (const name of ['Story options', 'Report', 'Spam or scam', 'Send report']) await pressButton(name);

    const query = server.context.database.selectFrom('reports').select('targetId');
    await waitUntil(async () => expect(await query.execute()).toContainEqual({ targetId: stories[0].id }));
  });

  it('mutes an author', async () => {
    await openViewer(1);

    for (const name of ['Story options', 'Mute stories', 'Close']) await pressButton(name);

    expect(await findButton('Muted stories: Bob')).toBeOnTheScreen();
  });

  it('closes when the author deletes the only story', async () => {
    const { bob } = await createReceivedStories(server);
    await launchApp(bob);
    await waitForOwnStories();

    for (const name of ['My story', 'Story options', 'Delete story', 'Delete story']) await pressButton(name);

    await expectText('My story');
    expect(await findButton('Add story')).toBeOnTheScreen();
  });

  it("opens a non-contact's public story from the profile", async () => {
    const [alice, carol] = await Promise.all([createSignedInDevice(server), createSignedInDevice(server)]);
    await publishStory(carol);
    await launchApp(alice);
    await expectText('My story');
    await openPath(`/users/${carol.account.id}`);

    await pressButton('View stories');

    await expectStory('1 of 1');
  });
});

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

  it('publishes a failed story on "Send again"', async () => {
    const alice = await createSignedInDevice(server);
    await launchApp(alice);
    jest
      .spyOn(alice.files, 'uploadRange')
      .mockRejectedValueOnce(new DeviceMediaError('device_storage_full', 'no free space'));
    await postStories(alice.client, [createPhoto(alice)], EVERYONE);

    await pressButton('Not sent');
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

it('shows "Story expired" in a reply once the story is gone', async () => {
  const { alice, bob, chatId, stories } = await createReceivedStories(server);
  await replyToStory(alice.client, bob.account, stories[0].id, 'Nice');
  await waitForChat(bob, chatId, (chat) => chat.lastMessage.text === 'Nice');
  await launchApp(alice);
  await pressButton(/Nice/);
  await expectText('Photo');

  await deleteStory(bob.client, stories[0].id);

  await expectText('Story expired');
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
