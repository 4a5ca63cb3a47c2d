import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { sendMedia } from '@messenger/client';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { expectText, findButton, longPressButton, pressButton, setUpServer, waitUntil } from '../support/app';
import { openConversation } from '../support/chats';
import { videoPlayers } from '../support/fake-video';
import { copySampleMedia, openMediaConversation } from '../support/received-media';

const server = setUpServer();

async function waitForAutoplay() {
  await waitUntil(() => expect([...videoPlayers].map(({ playing }) => playing)).toEqual([true]));
  return [...videoPlayers][0];
}

it('shows a tile for each photo of an album', async () => {
  await openMediaConversation(server, ['photo', 'photo', 'photo']);

  expect(await screen.findAllByRole('button', { name: /^Photo \d of 3$/ })).toHaveLength(3);
});

it.each(['photo', 'file'])('removes an unsent %s when its upload is cancelled', async (type) => {
  const { alice, chatId } = await openConversation(server);
  alice.disableNetwork();
  await sendMedia(alice.client, chatId, [copySampleMedia(alice, type)]);

  await pressButton('Cancel sending');

  await waitUntil(() => expect(screen.queryAllByLabelText('Cancel sending').length).toBe(0));
});

describe('a video in a chat', () => {
  it('autoplays without disturbing the audio of other apps', async () => {
    await openMediaConversation(server, ['video']);

    expect(await waitForAutoplay()).toMatchObject({ muted: true, audioMixingMode: 'auto' });
  });

  it('counts down to its end', async () => {
    await openMediaConversation(server, ['video']);

    (await waitForAutoplay()).advanceTo(3.5);

    await expectText('0:02');
  });

  it('stops after the second play', async () => {
    await openMediaConversation(server, ['video']);

    (await waitForAutoplay()).playToEnd();
    (await waitForAutoplay()).playToEnd();

    await waitUntil(() => expect(videoPlayers.size).toBe(0));
  });

  it('stops in the background', async () => {
    const { alice } = await openMediaConversation(server, ['video']);
    await waitForAutoplay();

    alice.isForeground.next(false);

    await waitUntil(() => expect(videoPlayers.size).toBe(0));
  });
});

describe('a received file', () => {
  async function startDownload() {
    const button = await findButton(/^Download Смета 50% #2.png/);
    // The button can be found before its effect has subscribed to download requests.
    await act(async () => {});
    fireEvent.press(button);
  }

  it('opens in another app after its download', async () => {
    const { mediaExporter, message } = await openMediaConversation(server, ['file']);

    await startDownload();
    await pressButton(/^Open Смета/);

    await waitUntil(() => expect(mediaExporter.openedFiles).toHaveLength(1));
    expect(readFileSync(fileURLToPath(mediaExporter.openedFiles[0].uri))).toHaveLength(
      message.attachments[0].sizeBytes,
    );
  });

  it('offers the download again after it is cancelled', async () => {
    const { alice } = await openMediaConversation(server, ['file']);
    const heldRequest = alice.proxy.holdNextPacket('request', /^GET \/media\//);
    await startDownload();
    await heldRequest;

    await pressButton(/^Cancel downloading/);

    expect(await findButton(/^Download Смета/)).toBeOnTheScreen();
  });
});

describe('Copy media', () => {
  it('copies a photo to the clipboard', async () => {
    const { mediaExporter } = await openMediaConversation(server, ['photo']);

    await longPressButton('Photo');
    await pressButton('Copy media');

    await waitUntil(() => expect(mediaExporter.copiedImages).toMatchObject([{ mimeType: 'image/jpeg' }]));
  });

  it('opens the share sheet for the chosen video of an album', async () => {
    const { mediaExporter } = await openMediaConversation(server, ['photo', 'video']);

    await longPressButton('Photo 1 of 2');
    await pressButton('Copy media');
    await pressButton('Video 2 of 2');

    await waitUntil(() => expect(mediaExporter.sharedFiles).toMatchObject([{ mimeType: 'video/mp4' }]));
  });

  it('shows no error when the download of a video is cancelled', async () => {
    const { alice, toasts } = await openMediaConversation(server, ['video']);
    await waitForAutoplay();
    void alice.proxy.holdNextPacket('request', /\/original$/);
    await longPressButton('Video');
    await pressButton('Copy media');

    await pressButton('Cancel downloading Video');

    await waitUntil(() => expect(screen.queryAllByLabelText('Cancel downloading Video').length).toBe(0));
    expect(toasts).toEqual([]);
  });
});
