import { deleteMessage, observeSharedMedia, sendMedia, updateChatSettings } from '@messenger/client';
import { BehaviorSubject, filter, firstValueFrom } from 'rxjs';
import { acquireAudioOutput, interruptPlayback } from '../../src/features/media/exclusive-playback';
import { VoicePlayer } from '../../src/features/media/voice/voice-player';
import { setUpServer, waitUntil } from '../support/app';
import { createConversation } from '../support/chats';
import { createFakeAudio, getFixtureUri } from '../support/fake-recording';

const server = setUpServer();

const VOICE = { type: 'voice', uri: getFixtureUri('voice.m4a'), waveform: [0, 255] };

/** Alice has received messageCount voice messages from Bob. */
async function createPlayer(messageCount = 1) {
  const { alice, bob, chatId } = await createConversation(server);
  await sendMedia(bob.client, chatId, Array(messageCount).fill(VOICE));
  const messages = await firstValueFrom(
    observeSharedMedia(alice.client, chatId, 'voice').pipe(filter(({ length }) => length === messageCount)),
  );
  const dependencies = {
    sessionManager: alice.sessionManager,
    audio: createFakeAudio(),
    appLock: { state: new BehaviorSubject({ areHiddenChatsLocked: true }) },
    calls: { currentCall: new BehaviorSubject(null) },
    isForeground: new BehaviorSubject(true),
    reportError: console.error,
    showToast: jest.fn(),
  };
  return { ...dependencies, alice, bob, chatId, messages, player: new VoicePlayer(dependencies) };
}

async function waitForNativePlayer(audio) {
  await waitUntil(() => expect(audio.players).toHaveLength(1));
  return audio.players[0];
}

function playFirstMessage({ player, messages, audio }) {
  player.playMessage(messages[0]);
  return waitForNativePlayer(audio);
}

function expectStopped({ player, audio }) {
  expect(player.state.value).toBeNull();
  expect(audio.players).toEqual([]);
}

it('plays the next voice message at the same rate', async () => {
  const fixture = await createPlayer(2);
  const nativePlayer = await playFirstMessage(fixture);
  fixture.player.selectNextRate();

  nativePlayer.onFinish();

  await waitUntil(() => expect(fixture.player.state.value.message.id).toBe(fixture.messages[1].id));
  expect(await waitForNativePlayer(fixture.audio)).toMatchObject({ positionMs: 0, rate: 1.5 });
});

it.each([
  ['keeps the audio session for the next message', 2, undefined],
  ['deactivates the audio session after the last message', 1, { deactivatesSession: true }],
])('%s', async (_title, messageCount, expectedOptions) => {
  const nativePlayer = await playFirstMessage(await createPlayer(messageCount));
  const releasePlayer = jest.spyOn(nativePlayer, 'releasePlayer');

  nativePlayer.onFinish();

  await waitUntil(() => expect(releasePlayer).toHaveBeenCalledWith(expectedOptions));
});

it.each([
  ['the last message ends', ({ audio }) => audio.players[0].onFinish()],
  ['the user signs out', ({ sessionManager }) => sessionManager.signOut()],
  [
    'the sender deletes the message',
    ({ bob, chatId, messages }) => deleteMessage(bob.client, chatId, messages[0].id),
  ],
  [
    'the user hides the chat',
    ({ alice, chatId }) => updateChatSettings(alice.client, chatId, { isHidden: true }),
  ],
])('stops when %s', async (_event, emitEvent) => {
  const fixture = await createPlayer();
  await playFirstMessage(fixture);

  await emitEvent(fixture);

  await waitUntil(() => expectStopped(fixture));
});

it('stops a message of a hidden chat when the hidden chats lock', async () => {
  const fixture = await createPlayer();
  await updateChatSettings(fixture.alice.client, fixture.chatId, { isHidden: true });
  fixture.appLock.state.next({ areHiddenChatsLocked: false });
  await playFirstMessage(fixture);

  fixture.appLock.state.next({ areHiddenChatsLocked: true });

  await waitUntil(() => expectStopped(fixture));
});

it.each([
  ['another player takes the audio output', interruptPlayback],
  ['the app enters the background', ({ isForeground }) => isForeground.next(false)],
])('pauses when %s', async (_event, emitEvent) => {
  const fixture = await createPlayer();
  (await playFirstMessage(fixture)).onProgress(400);

  emitEvent(fixture);

  expect(fixture.player.state.value).toMatchObject({ isPlaying: false, positionMs: 400 });
  expect(fixture.audio.players).toEqual([]);
});

it('interrupts the player that holds the audio output', async () => {
  const fixture = await createPlayer();
  const onInterrupt = jest.fn();
  acquireAudioOutput(onInterrupt);

  await playFirstMessage(fixture);

  expect(onInterrupt).toHaveBeenCalledTimes(1);
});

it('pauses with a toast when the download fails', async () => {
  const { alice, player, messages, showToast } = await createPlayer();
  alice.disableNetwork();

  player.playMessage(messages[0]);

  await waitUntil(() => expect(showToast).toHaveBeenCalledTimes(1));
  expect(player.state.value.isPlaying).toBe(false);
});
