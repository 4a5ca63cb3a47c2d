import { closeTestDevices, type TestDevice } from '@messenger/client/test/support/test-device';
import { createTestServer, type TestServer } from '@messenger/server/test/support/test-server';
import { cleanup, cleanupAsync, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';
import { App } from '../../src/shell/App';
import { createAppServices } from '../../src/shell/app-services';
import { createFakeDependencies } from './fake-dependencies';
import { createNodeMock } from './native-layout';

const POLLING = { interval: 40 };

/** Runs one real server for the calling test file, and closes the app and all devices after each test. */
export function setUpServer() {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await createTestServer({}, { reusesDatabase: true }));
  });
  afterEach(async () => {
    cleanup();
    await closeTestDevices();
  });
  afterAll(() => server.close());
  return server;
}

/** Cold-starts the app on device, with whatever the device has stored. A running app or client is killed first. */
export async function launchApp(device: TestDevice, fakes = createFakeDependencies()) {
  await cleanupAsync();
  await device.killClient();
  const services = createAppServices({
    ...device.createDependencies(),
    ...fakes,
  });
  device.sessionManager = services.sessionManager;
  render(<App services={services} routeContext={getMockContext('./src/app')} />, { createNodeMock });
  return { services, ...fakes };
}

/** Retries assertion until it passes. */
export function waitUntil<Result>(assertion: () => Result) {
  return waitFor(assertion, POLLING);
}

/** Waits until text is on the screen. The assertion is inside the wait, because a later render can replace the element. */
export async function expectText(text: string | RegExp) {
  await waitUntil(() => expect(screen.queryByText(text)).toBeOnTheScreen());
}

/** Waits until text is not on the screen. */
export async function expectNoText(text: string | RegExp) {
  await waitUntil(() => expect(screen.queryAllByText(text).length).toBe(0));
}

function acceptsTouches(element) {
  return !element || (element.props.pointerEvents !== 'none' && acceptsTouches(element.parent));
}

/**
 * A list row ignores touches until its layout is ready, so this also waits for that. queryElement must not be a
 * getBy query, which formats the whole element tree on each miss.
 */
function findTouchable(description: string, queryElement: () => ReturnType<typeof screen.queryByText>) {
  return waitUntil(() => {
    const element = queryElement();
    if (!element) throw new Error(`${description} is not on the screen`);
    if (!acceptsTouches(element)) throw new Error(`${description} is inside pointerEvents="none"`);
    return element;
  });
}

export function findButton(name: string | RegExp) {
  // Matching the name already excludes hidden elements, and that check is too slow to repeat.
  return findTouchable(`enabled button "${name}"`, () =>
    screen.queryByRole('button', { name, disabled: false, includeHiddenElements: true }),
  );
}

export function findTouchableText(text: string) {
  return findTouchable(`text "${text}"`, () => screen.queryAllByText(text)[0]);
}

export async function pressCheckbox(name: string) {
  fireEvent.press(await findTouchable(`checkbox "${name}"`, () => screen.queryByRole('checkbox', { name })));
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await findButton(name));
}

export async function longPressButton(name: string | RegExp) {
  fireEvent(await findButton(name), 'longPress');
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label, {}, POLLING), text);
}
