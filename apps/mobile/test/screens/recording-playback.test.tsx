import { sendMedia } from '@messenger/client';
import { fireEvent, screen } from '@testing-library/react-native';
import { expectText, findButton, launchApp, pressButton, setUpServer, waitUntil } from '../support/app';
import { createConversation, waitForChat } from '../support/chats';
import { getFixtureUri } from '../support/fake-recording';
import { videoPlayers } from '../support/fake-video';

const server = setUpServer();

const VOICE = { type: 'voice', uri: getFixtureUri('voice.m4a'), waveform: [0, 255] };
const CIRCLE = { type: 'circle', uri: getFixtureUri('61-seconds.mp4') };

async function openChatWithMedia(...items) {
  const { alice, bob, chatId, greeting } = await createConversation(server);
  await sendMedia(bob.client, chatId, items);
  const chat = await waitForChat(
    alice,
    chatId,
    ({ lastMessage }) => lastMessage.seq === greeting.seq + items.length,
  );
  const { audio } = await launchApp(alice);
  await pressButton(/Bob/);
  return { alice, audio, durationMs: chat.lastMessage.attachments[0].durationMs };
}

async function playVoice(audio) {
  await pressButton('Play voice message');
  await waitUntil(() => expect(audio.players).toHaveLength(1));
  return audio.players[0];
}

async function playCircle() {
  await pressButton('Play video message');
  await waitUntil(() => expect([...videoPlayers][0]?.playing).toBe(true));
  return [...videoPlayers][0];
}

it('resumes a paused voice message at its position with a new player', async () => {
  const { audio } = await openChatWithMedia(VOICE);
  (await playVoice(audio)).onProgress(400);

  await pressButton('Pause voice message');
  await waitUntil(() => expect(audio.players).toHaveLength(0));

  expect((await playVoice(audio)).positionMs).toBe(400);
});

it('cycles through the playback speeds', async () => {
  const player = await playVoice((await openChatWithMedia(VOICE)).audio);
  const rates = [];

  for (const label of ['1×', '1.5×', '2×']) {
    await pressButton(`Playback speed ${label}`);
    rates.push(player.rate);
  }

  expect(rates).toEqual([1.5, 2, 1]);
});

it('seeks no further than the end when a screen reader increments the position', async () => {
  const { audio, durationMs } = await openChatWithMedia(VOICE);
  const player = await playVoice(audio);

  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(player.positionMs).toBe(durationMs);
});

it('stops a voice message when a circle starts', async () => {
  const { audio } = await openChatWithMedia(VOICE, CIRCLE);
  await playVoice(audio);

  await playCircle();

  await waitUntil(() => expect(audio.players).toHaveLength(0));
});

it('shows the remaining time of a circle', async () => {
  const { durationMs } = await openChatWithMedia(CIRCLE);

  (await playCircle()).advanceTo(durationMs / 1000 - 6.5);

  await expectText('0:07');
});

it("releases a circle's player at its end", async () => {
  await openChatWithMedia(CIRCLE);

  (await playCircle()).playToEnd();

  await waitUntil(() => expect(videoPlayers.size).toBe(0));
});

it('offers another download when a circle is opened offline', async () => {
  const { alice } = await openChatWithMedia(CIRCLE);
  await findButton('Play video message');
  alice.disableNetwork();

  await pressButton('Play video message');

  expect(await findButton('Download video message again')).toBeOnTheScreen();
});
