import 'react-native-gesture-handler/jestSetup';
// It installs Reanimated's mock. Loading it here gives a test the same modules alone and in a suite.
import 'expo-router/testing-library';
import { configure } from '@testing-library/react-native';
import { failOnConsoleError } from './console-errors';
import { simulateNativeLayout } from './native-layout';

// These libraries have native code, and each ships its own mock.
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

jest.mock('expo-video', () => jest.requireActual('./fake-video'));

// Reanimated's mock lacks this hook.
Object.assign(jest.requireMock('react-native-reanimated'), { useReducedMotion: () => false });

for (const [name, nodeModule] of globalThis.nodeModuleByName) jest.setMock(name, nodeModule);

configure({ asyncUtilTimeout: 15_000 });
failOnConsoleError();
simulateNativeLayout();

// React captures a stack trace for each element, and Jest's limit of 100 frames makes that slow.
Error.stackTraceLimit = 10;

// React reads this clock for every component, and the preset's jest.fn would record each call.
performance.now = () => Date.now();

// Sockets and SQLite update the screens at any time, so updates cannot be wrapped in act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
