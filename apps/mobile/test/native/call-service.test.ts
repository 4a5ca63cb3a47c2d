import { AppRegistry } from 'react-native';
import { BehaviorSubject } from 'rxjs';
import { afterEach, expect, it, vi } from 'vitest';
import { runCallService } from '../../src/platform/call-service';

const startService = vi.hoisted(() => vi.fn(() => Promise.resolve()));

vi.mock('expo', () => ({ requireNativeModule: () => ({ startService }) }));
vi.mock('expo-callkit-telecom', () => ({ getAudioSession: () => ({ microphonePermission: 'granted' }) }));
vi.mock('react-native', () => ({ AppRegistry: { registerHeadlessTask: vi.fn() } }));

afterEach(() => vi.resetAllMocks());

function startCallInBackground() {
  const hasCall = new BehaviorSubject(true);
  const isForeground = new BehaviorSubject(false);
  runCallService(hasCall, isForeground);
  return { hasCall, isForeground };
}

it('adds the microphone to the service only once the app is visible', () => {
  const { isForeground } = startCallInBackground();

  isForeground.next(true);

  expect(startService.mock.calls.map(([, usesMicrophone]) => usesMicrophone)).toEqual([false, true]);
});

it('runs the headless task, which keeps timers running, until the call ends', async () => {
  const { hasCall } = startCallInBackground();
  const [, createTask] = AppRegistry.registerHeadlessTask.mock.lastCall;
  const runTask = createTask();
  setImmediate(() => hasCall.next(false));

  await runTask();

  expect(hasCall.value).toBe(false);
});
