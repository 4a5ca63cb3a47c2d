import { deleteStory, findCachedMedia, markStoryViewed, replyToStory, sendMedia } from '@messenger/client';
import { createSignedInDevice } from '@messenger/client/test/support/test-device';
import { publishStory, waitForStories } from '@messenger/client/test/support/test-stories';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { PHOTO_DURATION_MS } from '../../src/features/stories/viewer/StoryPage';
import {
  enterText,
  expectText,
  findButton,
  launchApp,
  pressButton,
  setUpServer,
  waitUntil,
} from '../support/app';
import { createConversation, waitForChat } from '../support/chats';
import { getFixtureUri } from '../support/fake-recording';
import { videoPlayers } from '../support/fake-video';
import { createPickedVideo, performAccessibilityAction } from '../support/media-editor';
import { FINISH_CALL_TEXT, startMinimisedCall } from '../support/minimised-call';
import { openPath } from '../support/privacy';
import { createReceivedStories, expectStory, performGesture, waitForOwnStories } from '../support/stories';

const server = setUpServer();

async function openViewer(storyCount) {
  const fixture = await createReceivedStories(server, storyCount);
  const app = await launchApp(fixture.alice);
  await pressButton('New stories: Bob');
  await expectStory(`1 of ${storyCount}`);
  await waitForStories(fixture.alice, fixture.bob, ([story]) => story.isViewed);
  return { ...fixture, ...app };
}

/** Opens the first of two stories, which is a video. */
async function openVideoStory() {
  const { alice, bob, chatId } = await createConversation(server);
  const story = await publishStory(bob, createPickedVideo(bob));
  await publishStory(bob);
  const app = await launchApp(alice);
  await pressButton('New stories: Bob');
  await expectStory('1 of 2');
  return { ...app, alice, bob, chatId, story };
}

describe('the story viewer', () => {
  it('opens at the first unwatched story', async () => {
    const { alice, stories } = await createReceivedStories(server, 2);
    await markStoryViewed(alice.client, stories[0].id);
    await launchApp(alice);

    await pressButton('New stories: Bob');

    await expectStory('2 of 2');
  });

  it('shows the time since publication', async () => {
    await openViewer(1);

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
    ['it is held', () => performAccessibilityAction('Story 1 of 1', 'togglePause')],
    [
      'the reply field has focus',
      async () => fireEvent(await screen.findByLabelText('Reply privately'), 'focus'),
    ],
    ['a menu is open', () => pressButton('Story options')],
    ['the app is in the background', (device) => act(async () => device.isForeground.next(false))],
  ])('pauses while %s', async (_title, pauseViewer) => {
    const { alice } = await openViewer(1);

    await pauseViewer(alice);
    act(() => alice.clock.advanceClock(PHOTO_DURATION_MS));

    await expectStory('1 of 1');
  });

  it('advances at the end of a video', async () => {
    await openVideoStory();

    act(() => [...videoPlayers][0].playToEnd());

    await expectStory('2 of 2');
  });

  it('caches a streamed video for offline replay', async () => {
    const { alice, story } = await openVideoStory();

    await waitUntil(async () =>
      expect(await findCachedMedia(alice.client, story.attachment.key, 'original')).not.toBeNull(),
    );
  });

  it('resumes a video after a voice message has interrupted it', async () => {
    const { alice, bob, chatId, services } = await openVideoStory();
    await sendMedia(bob.client, chatId, [{ type: 'voice', uri: getFixtureUri('voice.m4a'), waveform: [0] }]);
    const { lastMessage } = await waitForChat(alice, chatId, (chat) => chat.lastMessage.kind === 'voice');
    const [videoPlayer] = videoPlayers;
    act(() => services.voicePlayer.playMessage(lastMessage));
    expect(videoPlayer.playing).toBe(false);

    await pressButton('Stop playback');

    await waitUntil(() => expect(videoPlayer.playing).toBe(true));
  });

  it('replaces a video with a notice during a call', async () => {
    await startMinimisedCall(await openVideoStory());

    await expectText(FINISH_CALL_TEXT);
    expect(videoPlayers.size).toBe(0);
  });

  it('asks before a typed reply is discarded', async () => {
    await openViewer(1);
    await enterText('Reply privately', 'Nice');

    await pressButton('Close');

    await expectText('Discard your reply?');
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
