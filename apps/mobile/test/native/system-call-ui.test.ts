import * as Calls from 'expo-callkit-telecom';
import { NEVER } from 'rxjs';
import { afterEach, expect, it, vi } from 'vitest';
import { NativeSystemCallUi } from '../../src/platform/system-call-ui';

vi.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
vi.mock('../../src/platform/call-service', () => ({}));
vi.mock('expo-callkit-telecom', () => ({
  addAudioRouteChangedListener: vi.fn(),
  addCallAnsweredListener: vi.fn(),
  addCallEndedListener: vi.fn(),
  addCallSessionAddedListener: vi.fn(),
  addCallSessionRemovedListener: vi.fn(),
  addIncomingCallReportedListener: vi.fn(),
  addSetHeldActionListener: vi.fn(),
  addSetMutedActionListener: vi.fn(),
  addVoIPPushTokenUpdatedListener: vi.fn(),
  fulfillIncomingCallConnected: vi.fn(() => Promise.resolve()),
  getActiveCallSession: vi.fn(),
  getVoIPPushToken: vi.fn(() => null),
  prepareAudioSessionForCall: vi.fn(),
  reportCallEnded: vi.fn(() => Promise.resolve()),
  reportIncomingCall: vi.fn(),
}));

const PUSHED_SESSION = { id: 'session', origin: 'incoming', incomingCallEvent: { serverCallId: 'call' } };

afterEach(() => vi.resetAllMocks());

async function launchWithSession(session) {
  Calls.getActiveCallSession.mockResolvedValue(session);
  const systemUi = new NativeSystemCallUi(NEVER);
  const events = [];
  systemUi.events.subscribe((event) => events.push(event));
  await vi.waitUntil(() => Calls.addCallAnsweredListener.mock.lastCall, { interval: 1 });
  return { systemUi, events };
}

function emitNativeEvent(addListener, event) {
  addListener.mock.lastCall[0](event);
}

it('reports a pushed call before its queued answer', async () => {
  Calls.addCallAnsweredListener.mockImplementation((listener) =>
    listener({ id: 'session', requestId: 'request' }),
  );

  const { events } = await launchWithSession(PUSHED_SESSION);

  expect(events).toEqual([
    { type: 'reported', callId: 'call' },
    { type: 'answered', callId: 'call' },
  ]);
});

it('configures the audio session again before the system activates it', async () => {
  await launchWithSession(PUSHED_SESSION);

  emitNativeEvent(Calls.addCallAnsweredListener, { id: 'session', requestId: 'request' });

  expect(Calls.prepareAudioSessionForCall).toHaveBeenCalledBefore(Calls.fulfillIncomingCallConnected);
});

it.each([
  ['a decline when its session is gone', null, 1000, ['declinedBeforeLaunch']],
  ['nothing when it is older than the ring timeout', null, 60_000, []],
  ['a ringing call when its session exists', PUSHED_SESSION, 1000, ['reported']],
])('treats a queued report as %s', async (_description, session, ageMs, expectedTypes) => {
  const { events } = await launchWithSession(session);
  const meta = { flushed: true, timestamp: new Date(Date.now() - ageMs).toISOString() };

  emitNativeEvent(Calls.addIncomingCallReportedListener, { id: 'session', meta });

  expect(events.map((event) => event.type)).toEqual(expectedTypes);
});

it('ends only the second session of a call that is reported twice', async () => {
  const { events } = await launchWithSession(PUSHED_SESSION);

  emitNativeEvent(Calls.addCallSessionAddedListener, { session: { ...PUSHED_SESSION, id: 'duplicate' } });
  emitNativeEvent(Calls.addCallSessionRemovedListener, { id: 'duplicate' });

  expect(Calls.reportCallEnded.mock.calls).toEqual([['duplicate', 'answeredElsewhere']]);
  expect(events).toEqual([{ type: 'reported', callId: 'call' }]);
});

it('keeps ringing when its report is rejected because a push came first', async () => {
  const { systemUi } = await launchWithSession(null);
  Calls.reportIncomingCall.mockRejectedValue(new Error('A call session already exists'));
  Calls.getActiveCallSession.mockResolvedValue(PUSHED_SESSION);

  expect(await systemUi.showIncomingCall('call', null)).toBe(true);
});

it('publishes a new VoIP token', async () => {
  const { systemUi } = await launchWithSession(null);

  emitNativeEvent(Calls.addVoIPPushTokenUpdatedListener, { type: 'APNS_VOIP', token: 'abc' });

  expect(systemUi.voipToken.value).toEqual({ type: 'APNS_VOIP', token: 'abc' });
});
