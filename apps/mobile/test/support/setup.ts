import 'react-native-gesture-handler/jestSetup';
// It mocks expo-linking. Loading it here gives a test the same modules alone and in a suite.
import 'expo-router/testing-library';
import { configure } from '@testing-library/react-native';
import { failOnConsoleError } from './console-errors';
import { simulateScrollViews } from './native-layout';

// These libraries have native code, and each ships its own mock.
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// expo-router/testing-library installs the same mock, but would first load the whole of the real package.
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));

jest.mock('expo-video', () => jest.requireActual('./fake-video'));

// The preset wraps each of these host components in a class, which doubles the elements to render and to query.
jest.mock('react-native/Libraries/Components/View/View', () => ({ __esModule: true, default: 'View' }));
jest.mock('react-native/Libraries/Text/Text', () => ({ __esModule: true, default: 'Text' }));
jest.mock('expo-linear-gradient', () => ({ LinearGradient: 'View' }));

// Reanimated's mock lacks this hook.
Object.assign(jest.requireMock('react-native-reanimated'), { useReducedMotion: () => false });

for (const [name, nodeModule] of globalThis.nodeModuleByName) jest.setMock(name, nodeModule);

configure({ asyncUtilTimeout: 15_000 });
failOnConsoleError();
simulateScrollViews();

// React captures a stack trace for each element, and Jest's limit of 100 frames makes that slow.
Error.stackTraceLimit = 10;

// React reads this clock for every component, and the preset's jest.fn would record each call.
performance.now = () => Date.now();

// Each export of react-native is a getter that calls Jest's slow require, and these are read in most renders.
const reactNative = jest.requireActual('react-native');
for (const name of ['Platform', 'Pressable', 'StyleSheet', 'Text', 'View', 'processColor']) {
  Object.defineProperty(reactNative, name, { value: reactNative[name] });
}

// Sockets and SQLite update the screens at any time, so updates cannot be wrapped in act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// The preset's mocks would otherwise keep the arguments of every call for the whole run.
afterEach(() => jest.clearAllMocks());
