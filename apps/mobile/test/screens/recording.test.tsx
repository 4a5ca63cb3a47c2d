import { sendMedia } from '@messenger/client';
import { enableCalls } from '@messenger/client/test/support/test-calls';
import { WAVEFORM_SAMPLE_COUNT } from '@messenger/protocol';
import { fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import {
  enterText,
  expectNoText,
  expectText,
  findButton,
  launchApp,
  pressButton,
  setUpServer,
  waitUntil,
} from '../support/app';
import { openConversation, openMessageMenu, sendFromComposer, waitForChat } from '../support/chats';
import { getFixtureUri } from '../support/fake-recording';
import { videoPlayers } from '../support/fake-video';
import { FINISH_CALL_TEXT, startMinimisedCall } from '../support/minimised-call';

const server = setUpServer();

// fireGestureHandler always ends its gesture, so it cannot keep the button held.
function emitHoldEvent(fields) {
  const { handlerTag } = getByGestureTestId('record-hold');
  const eventName = 'oldState' in fields ? 'onGestureHandlerStateChange' : 'onGestureHandlerEvent';
  DeviceEventEmitter.emit(eventName, { handlerTag, translationX: 0, translationY: 0, ...fields });
}

async function holdButton({ alice, audio, camera }, durationMs = 2000) {
  await findButton(/^Record a/);
  emitHoldEvent({ oldState: State.UNDETERMINED, state: State.BEGAN });
  emitHoldEvent({ oldState: State.BEGAN, state: State.ACTIVE });
  await waitUntil(() => expect(audio.isRecording || camera.isRecording).toBe(true));
  await expectText('Slide to cancel');
  alice.clock.advanceClock(durationMs);
}

function releaseButton(translation = {}) {
  emitHoldEvent({ state: State.ACTIVE, ...translation });
  emitHoldEvent({ oldState: State.ACTIVE, state: State.END, ...translation });
}

async function switchToCircle() {
  await findButton('Record a voice message');
  fireGestureHandler(getByGestureTestId('record-tap'));
  await findButton('Record a video message');
}

async function activateRecordButton() {
  fireEvent(await findButton(/^Record a/), 'accessibilityAction', {
    nativeEvent: { actionName: 'activate' },
  });
}

async function receiveMessage({ bob, chatId, greeting }) {
  return (await waitForChat(bob, chatId, (chat) => chat.lastMessage.seq > greeting.seq)).lastMessage;
}

async function openConversationWithDraft() {
  const conversation = await openConversation(server);
  await holdButton(conversation);
  releaseButton({ translationY: -90 });
  await pressButton('Stop and listen');
  await findButton('Delete recording');
  return conversation;
}

it('sends a voice message with its waveform when the button is released', async () => {
  const conversation = await openConversation(server);
  await holdButton(conversation);
  await expectText('0:02');

  releaseButton();

  const { attachments } = await receiveMessage(conversation);
  expect(attachments[0].type).toBe('voice');
  expect(attachments[0].waveform).toHaveLength(WAVEFORM_SAMPLE_COUNT);
});

it('sends a circle with a thumbnail after a tap has switched the button', async () => {
  const conversation = await openConversation(server);
  conversation.mediaProcessor.outputDirectory = conversation.alice.directory;
  await switchToCircle();
  await holdButton(conversation);

  releaseButton();

  const { attachments } = await receiveMessage(conversation);
  expect(attachments[0]).toMatchObject({ type: 'circle', placeholder: expect.any(String) });
});

it('sends nothing after a slide to the left', async () => {
  const conversation = await openConversation(server);
  await holdButton(conversation);

  releaseButton({ translationX: -150 });
  await expectNoText('Slide to cancel');
  await sendFromComposer('Text instead');

  expect(await receiveMessage(conversation)).toMatchObject({
    kind: 'text',
    seq: conversation.greeting.seq + 1,
  });
});

it('shows a hint for a recording that is too short', async () => {
  await holdButton(await openConversation(server), 200);

  releaseButton();

  await expectText('Too short. Keep holding while you speak.');
});

it('records without a gesture for a screen reader', async () => {
  const conversation = await openConversation(server);
  await activateRecordButton();
  await waitUntil(() => expect(conversation.audio.isRecording).toBe(true));
  conversation.alice.clock.advanceClock(2000);

  await pressButton('Send recording');

  expect((await receiveMessage(conversation)).kind).toBe('voice');
});

it('omits a reply that was cancelled during a locked recording', async () => {
  const conversation = await openConversation(server);
  await openMessageMenu('Hi Alice');
  await pressButton('Reply');
  await holdButton(conversation);
  releaseButton({ translationY: -90 });

  await pressButton('Cancel');
  await pressButton('Send recording');

  expect((await receiveMessage(conversation)).replyTo).toBeUndefined();
});

it('refuses to record during a call', async () => {
  const conversation = await openConversation(server);
  await startMinimisedCall(conversation);

  await activateRecordButton();

  expect(conversation.toasts).toEqual([FINISH_CALL_TEXT]);
  expect(screen.queryByLabelText('Cancel recording')).toBeNull();
});

it('hides the record button while the composer has text', async () => {
  await openConversation(server);

  await enterText('Message', 'Hello');

  await findButton('Send');
  expect(screen.queryByLabelText('Record a voice message')).toBeNull();
});

it.each([
  ['audio', 'Allow access to the microphone'],
  ['camera', 'Allow access to the camera'],
])('explains a denied %s permission', async (deviceName, expectedText) => {
  const conversation = await openConversation(server);
  conversation[deviceName].isPermitted = false;
  await switchToCircle();

  await activateRecordButton();

  await expectText(expectedText);
});

it.each([
  ['the app enters the background', ({ alice }) => alice.isForeground.next(false)],
  [
    'a call interrupts it',
    ({ alice, bob }) => {
      enableCalls(bob).manager.startCall(alice.account);
      return pressButton('Decline');
    },
  ],
  ['the user leaves the chat', () => pressButton('Back').then(() => pressButton(/Bob/))],
])('keeps the recording as a draft when %s', async (_cause, interruptRecording) => {
  const conversation = await openConversation(server);
  await holdButton(conversation);

  await interruptRecording(conversation);

  expect(await findButton('Delete recording')).toBeOnTheScreen();
});

it('sends a draft after a restart', async () => {
  const conversation = await openConversationWithDraft();
  await launchApp(conversation.alice);
  await pressButton(/Bob/);

  await pressButton('Send recording');

  expect((await receiveMessage(conversation)).kind).toBe('voice');
  await findButton('Record a voice message');
});

it('plays a draft', async () => {
  const { audio } = await openConversationWithDraft();

  await pressButton('Play recording');

  await waitUntil(() => expect(audio.players).toHaveLength(1));
});

it("deletes a draft's file", async () => {
  const { alice } = await openConversationWithDraft();

  await pressButton('Delete recording');

  await findButton('Record a voice message');
  await waitUntil(async () => expect(await alice.files.listUnsentPaths()).toHaveLength(0));
});

it('suspends video autoplay during a recording', async () => {
  const conversation = await openConversation(server);
  const { bob, chatId } = conversation;
  await sendMedia(bob.client, chatId, [{ type: 'video', uri: getFixtureUri('video.mp4') }]);
  await waitUntil(() => expect(videoPlayers.size).toBe(1));

  await holdButton(conversation, 0);

  await waitUntil(() => expect(videoPlayers.size).toBe(0));
});
