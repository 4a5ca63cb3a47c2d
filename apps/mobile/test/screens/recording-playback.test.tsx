import { downloadMedia, sendMedia, updateChatSettings } from '@messenger/client';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { LOCK_TIMEOUT_MS } from '../../src/features/settings/lock/app-lock';
import {
  expectNoText,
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
import { FINISH_CALL_TEXT, startMinimisedCall } from '../support/minimised-call';
import { simulateBackground, TEST_PIN } from '../support/privacy';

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
  const app = await launchApp(alice);
  await pressButton(/Bob/);
  return { ...app, alice, bob, chatId, attachment: chat.lastMessage.attachments[0] };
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

it('keeps playing a voice message after its chat closes', async () => {
  const { audio } = await openChatWithMedia(VOICE);
  const player = await playVoice(audio);

  await pressButton('Back');
  await findButton('Menu');

  expect(await findButton('Pause playback')).toBeOnTheScreen();
  expect(audio.players).toEqual([player]);
});

it('hides the voice bar behind the PIN lock', async () => {
  const app = await openChatWithMedia(VOICE);
  await playVoice(app.audio);
  await findButton('Stop playback');
  await act(() => app.services.appLock.setPin(TEST_PIN));

  simulateBackground(app, LOCK_TIMEOUT_MS);

  await screen.findByLabelText('0 digits entered');
  expect(screen.queryAllByLabelText('Stop playback').length).toBe(0);
});

it('omits the sender from the voice bar of an unlocked hidden chat', async () => {
  const { alice, audio, chatId, services } = await openChatWithMedia(VOICE);
  await playVoice(audio);
  await pressButton('Back');
  services.appLock.registerHiddenScreen();
  services.appLock.unlockScreens();

  await updateChatSettings(alice.client, chatId, { isHidden: true });

  await expectNoText('Bob');
  expect(await findButton('Pause playback')).toBeOnTheScreen();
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
  const { audio, attachment } = await openChatWithMedia(VOICE);
  const player = await playVoice(audio);

  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(player.positionMs).toBe(attachment.durationMs);
});

it('stops a voice message when a circle starts', async () => {
  const { audio } = await openChatWithMedia(VOICE, CIRCLE);
  await playVoice(audio);

  await playCircle();

  await waitUntil(() => expect(audio.players).toHaveLength(0));
});

it('shows the remaining time of a circle', async () => {
  const { attachment } = await openChatWithMedia(CIRCLE);

  (await playCircle()).advanceTo(attachment.durationMs / 1000 - 6.5);

  await expectText('0:07');
});

it("releases a circle's player at its end", async () => {
  await openChatWithMedia(CIRCLE);

  (await playCircle()).playToEnd();

  await waitUntil(() => expect(videoPlayers.size).toBe(0));
});

it.each([
  ['voice message', VOICE],
  ['video message', CIRCLE],
])('creates no player for a %s during a call', async (name, media) => {
  const app = await openChatWithMedia(media);
  await downloadMedia(app.alice.client, app.attachment, 'original');
  await startMinimisedCall(app);

  await pressButton(`Play ${name}`);

  expect(app.toasts).toEqual([FINISH_CALL_TEXT]);
  expect(app.audio.players.length + videoPlayers.size).toBe(0);
});

it('offers another download when a circle is opened offline', async () => {
  const { alice } = await openChatWithMedia(CIRCLE);
  await findButton('Play video message');
  alice.disableNetwork();

  await pressButton('Play video message');

  expect(await findButton('Download video message again')).toBeOnTheScreen();
});
