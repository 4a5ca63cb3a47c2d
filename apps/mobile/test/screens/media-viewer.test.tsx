import { deleteMessage, findCachedMedia } from '@messenger/client';
import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import {
  expectNoText,
  expectText,
  findButton,
  launchApp,
  pressButton,
  setUpServer,
  waitUntil,
} from '../support/app';
import { videoPlayers } from '../support/fake-video';
import { openMediaConversation } from '../support/received-media';

const server = setUpServer();

async function openPhoto() {
  const conversation = await openMediaConversation(server, ['photo', 'photo']);
  await pressButton('Photo 2 of 2');
  await expectText('2 of 2');
  return conversation;
}

async function openVideoPlayer() {
  await pressButton('Video');
  await findButton('Pause');
  await waitUntil(() => expect([...videoPlayers].map(({ muted }) => muted)).toEqual([false]));
  return [...videoPlayers][0];
}

async function openVideo() {
  const conversation = await openMediaConversation(server, ['video']);
  return { ...conversation, player: await openVideoPlayer() };
}

async function startPlayback(player) {
  player.bufferedPosition = 2;
  await waitUntil(() => expect(player.playing).toBe(true));
}

function adjustSlider(name, actionName) {
  fireEvent(screen.getByRole('slider', { name }), 'accessibilityAction', { nativeEvent: { actionName } });
}

it('moves to the previous item by an accessibility action', async () => {
  await openPhoto();

  adjustSlider('Bob', 'decrement');

  await expectText('1 of 2');
});

it('offers to zoom out after a double tap', async () => {
  await openMediaConversation(server, ['photo']);
  await pressButton('Photo');
  await expectText('1 of 1');

  fireGestureHandler(getByGestureTestId('viewer-double-tap'));

  await waitUntil(() =>
    expect(screen.getByRole('img', { name: 'Photo' }).props.accessibilityActions).toMatchObject([
      { label: 'Zoom out' },
    ]),
  );
});

it('closes on a downward swipe', async () => {
  await openPhoto();

  fireGestureHandler(getByGestureTestId('viewer-swipe-down'), [{ state: State.END, translationY: 200 }]);

  await expectNoText('2 of 2');
});

it('shares the displayed item', async () => {
  const { mediaExporter, message } = await openPhoto();

  await pressButton('Share');

  await waitUntil(() => expect(mediaExporter.sharedFiles[0].uri).toContain(message.attachments[1].key));
});

it('confirms a save to the gallery', async () => {
  const { toasts } = await openPhoto();

  await pressButton('Save to gallery');

  await waitUntil(() => expect(toasts).toEqual(['Saved to your gallery']));
});

it('links to Settings when the gallery permission is denied', async () => {
  const { mediaExporter } = await openPhoto();
  mediaExporter.hasGalleryPermission = false;

  await pressButton('Save to gallery');

  expect(await findButton('Open Settings')).toBeOnTheScreen();
});

it('removes an item that its sender deletes', async () => {
  const { bob, chatId, message } = await openPhoto();

  await deleteMessage(bob.client, chatId, message.id);

  await expectText('This photo or video is no longer available');
});

describe('a video', () => {
  it('starts only when 2 seconds are buffered', async () => {
    const { player } = await openVideo();
    expect(player.playing).toBe(false);

    player.bufferedPosition = 2;

    await waitUntil(() => expect(player.playing).toBe(true));
  });

  it('shows a ring while the rest loads', async () => {
    const { alice, player } = await openVideo();
    void alice.proxy.holdNextPacket('request', /\/original$/);

    await startPlayback(player);

    expect(await screen.findByLabelText('Loading the video')).toBeOnTheScreen();
  });

  it('counts down from the position of a seek', async () => {
    await openVideo();

    adjustSlider('Playback position', 'increment');

    await expectText('0:00');
  });

  it('shows 0:00 once it has ended', async () => {
    const { player } = await openVideo();

    player.playToEnd();

    await expectText('0:00');
  });

  it('pauses in the background', async () => {
    const { alice, player } = await openVideo();
    await startPlayback(player);

    alice.isForeground.next(false);

    await waitUntil(() => expect([...videoPlayers].map(({ playing }) => playing)).toEqual([false]));
  });

  it('continues from the downloaded file when the stream stalls', async () => {
    const { player } = await openVideo();
    await startPlayback(player);

    player.advanceTo(2);

    const expectedPlayer = {
      source: { uri: expect.stringMatching(/^file:/) },
      currentTime: 2,
      playing: true,
    };
    await waitUntil(() => expect([...videoPlayers]).toMatchObject([expectedPlayer]));
  });

  it('creates a new player when a failed one is retried', async () => {
    const { player } = await openVideo();
    player.status = 'error';

    await pressButton('Try again');

    await waitUntil(() => expect([...videoPlayers].map(({ status }) => status)).toEqual(['readyToPlay']));
  });

  it('replays offline after a restart', async () => {
    const { alice, player, message } = await openVideo();
    await startPlayback(player);
    await waitUntil(async () =>
      expect(await findCachedMedia(alice.client, message.attachments[0].key, 'original')).not.toBeNull(),
    );
    alice.disableNetwork();

    await launchApp(alice);
    await pressButton(/Bob/);
    const offlinePlayer = await openVideoPlayer();

    await waitUntil(() => expect(offlinePlayer.playing).toBe(true));
  });
});
