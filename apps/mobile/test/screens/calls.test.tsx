import { sendMedia, updateAccount, updateChatSettings } from '@messenger/client';
import { enableCalls } from '@messenger/client/test/support/test-calls';
import { createSignedInDevice, createTestDevice } from '@messenger/client/test/support/test-device';
import { fireEvent, screen } from '@testing-library/react-native';
import { ENDED_CALL_DISPLAY_MS } from '../../src/features/calls/CallHost';
import {
  expectNoText,
  expectText,
  findButton,
  launchApp,
  pressButton,
  setUpServer,
  waitUntil,
} from '../support/app';
import { createConversation, openConversation, sendFromDevice, waitForChat } from '../support/chats';
import { getFixtureUri } from '../support/fake-recording';
import { videoPlayers } from '../support/fake-video';
import { simulateBackground } from '../support/privacy';

const server = setUpServer();

/** Alice has the app, and has called Bob from the chat's header. */
async function startActiveCall() {
  const app = await openConversation(server);
  const callee = enableCalls(app.bob);
  await pressButton('Call');
  await callee.waitForPhase('ringing');
  callee.session.answerCall();
  await expectText('00:00');
  return { ...app, callee };
}

function callAlice({ alice, bob }) {
  const caller = enableCalls(bob);
  caller.manager.startCall(alice.account);
  return caller;
}

it('mutes the microphone', async () => {
  const { callTransport } = await startActiveCall();

  fireEvent.press(screen.getByRole('switch', { name: 'Mute' }));

  expect(callTransport.connection.isMuted).toBe(true);
});

it('switches to the speaker', async () => {
  const { systemCallUi } = await startActiveCall();

  fireEvent.press(screen.getByRole('switch', { name: 'Speaker' }));

  expect(systemCallUi.isSpeakerOn).toBe(true);
});

it('returns to a minimised call, whose timer has kept running', async () => {
  const { alice } = await startActiveCall();
  await pressButton('Minimise call');
  await findButton('Back');
  alice.clock.advanceClock(167_000);

  await pressButton('Return to call');

  await findButton('End');
  await expectText('02:47');
});

it('returns to the chat, which shows the duration, after a call', async () => {
  const { alice } = await startActiveCall();
  server.advanceClock(60_000);

  await pressButton('End');
  await expectText('Call ended');
  alice.clock.advanceClock(ENDED_CALL_DISPLAY_MS);

  expect(await findButton(/^1:0\d$/)).toHaveTextContent(/Outgoing call/);
});

it('calls back from a missed call', async () => {
  const conversation = await createConversation(server);
  await launchApp(conversation.alice);
  const caller = callAlice(conversation);
  await findButton('Answer');
  caller.session.hangUp();

  await expectText('Missed call');
  await pressButton(/Bob/);
  await findButton('Call');
  await pressButton('Missed call');

  await waitUntil(() => expect(caller.systemUi.calls.at(-1).state).toBe('ringing'));
});

it('does not read a chat that the call screen covers', async () => {
  const conversation = await openConversation(server);
  await pressButton('Call');
  await findButton('End');

  await sendFromDevice(conversation.bob, conversation.chatId, 'One moment');
  await screen.findAllByText('One moment', { includeHiddenElements: true });

  expect((await waitForChat(conversation.alice, conversation.chatId)).unreadCount).toBe(1);
});

it('pauses a voice message for an incoming call', async () => {
  const conversation = await openConversation(server);
  const { audio, bob, chatId } = conversation;
  await sendMedia(bob.client, chatId, [
    { type: 'voice', uri: getFixtureUri('voice.m4a'), waveform: [0, 255] },
  ]);
  await pressButton('Play voice message');
  await waitUntil(() => expect(audio.players).toHaveLength(1));

  callAlice(conversation);
  await findButton('Answer');

  await waitUntil(() => expect(audio.players).toHaveLength(0));
});

it('creates no video player in the viewer during a minimised call', async () => {
  const { bob, chatId } = await startActiveCall();
  await pressButton('Minimise call');
  await sendMedia(bob.client, chatId, [{ type: 'video', uri: getFixtureUri('video.mp4') }]);

  await pressButton('Video');

  await expectText('Finish your call first.');
  expect(videoPlayers.size).toBe(0);
});

it('answers a call above the PIN lock, which stays locked', async () => {
  const app = await openConversation(server);
  await app.services.appLock.setPin('1234');
  simulateBackground(app, 120_000);
  await expectText('Enter your PIN');
  callAlice(app);

  await pressButton('Answer');
  await expectText('00:00');
  await pressButton('Minimise call');

  await expectText('Enter your PIN');
});

it('does not name a caller whose chat is hidden', async () => {
  const conversation = await createConversation(server);
  await updateChatSettings(conversation.alice.client, conversation.chatId, { isHidden: true });
  await launchApp(conversation.alice);
  callAlice(conversation);

  await pressButton('Answer');
  await expectText('00:00');

  await expectNoText('Bob');
});

it('does not name a callee whose hidden chat is locked', async () => {
  const { alice, bob, chatId } = await createConversation(server);
  await updateChatSettings(alice.client, chatId, { isHidden: true });
  const callee = enableCalls(bob);
  const { services } = await launchApp(alice);

  services.calls.startCall(bob.account);
  await callee.waitForPhase('ringing');
  callee.session.answerCall();
  await expectText('00:00');

  await expectNoText('Bob');
});

it('shows a call with a user who has a profile photo', async () => {
  const [alice, bob] = await Promise.all([createSignedInDevice(server), createSignedInDevice(server, 'Bob')]);
  const { services } = await launchApp(alice);

  services.calls.startCall({ ...bob.account, avatarKey: bob.account.id });

  await findButton('End');
  expect(screen.getByRole('heading', { name: 'Bob' })).toBeOnTheScreen();
});

it('explains a denied microphone', async () => {
  const { callTransport } = await openConversation(server);
  callTransport.isMicrophoneAllowed = false;

  await pressButton('Call');

  await expectText('Allow access to the microphone');
  expect(await findButton('Open Settings')).toBeOnTheScreen();
});

it('leaves no call bar when a failed call is minimised', async () => {
  const [alice, bob] = await Promise.all([createSignedInDevice(server), createSignedInDevice(server)]);
  const { services, callTransport } = await launchApp(alice);
  callTransport.isMicrophoneAllowed = false;
  services.calls.startCall(bob.account);
  await expectText('Allow access to the microphone');

  await pressButton('Minimise call');

  expect(screen.queryByText('Return to call')).toBeNull();
});

it("starts an in-app call from the profile's number", async () => {
  const { bob } = await openConversation(server);
  const callee = enableCalls(bob);
  await server.context.database
    .updateTable('users')
    .set({ phone: '+12025550177' })
    .where('id', '=', bob.account.id)
    .execute();
  await updateAccount(bob.client, { phoneVisible: 'everyone' });
  await findButton('Call');

  await pressButton(/Bob/);
  await pressButton(/0177/);
  await pressButton('Call in the app');

  await waitUntil(() => expect(callee.systemUi.calls).toMatchObject([{ state: 'ringing' }]));
});

it('stops a pushed call while signed out', async () => {
  const { systemCallUi } = await launchApp(await createTestDevice(server));

  systemCallUi.receivePush('call id');

  expect(systemCallUi.calls).toMatchObject([{ state: 'failed' }]);
});
