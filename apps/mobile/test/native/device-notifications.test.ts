import { randomUUID } from 'node:crypto';
import { ANDROID_CHANNEL_IDS, buildNotificationTag } from '@messenger/protocol';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { afterEach, expect, it, vi } from 'vitest';
import { createNativeNotifications } from '../../src/platform/device-notifications';

vi.mock('react-native', () => ({ Platform: { OS: 'android' } }));
vi.mock('expo-constants', () => ({ default: { expoConfig: { android: {} } } }));
vi.mock('expo-task-manager', () => ({ defineTask: vi.fn() }));
vi.mock('expo-notifications', () => ({
  AndroidImportance: {},
  addNotificationResponseReceivedListener: vi.fn(),
  addPushTokenListener: vi.fn(),
  clearLastNotificationResponse: vi.fn(),
  dismissNotificationAsync: vi.fn(),
  getDevicePushTokenAsync: vi.fn(),
  getLastNotificationResponse: vi.fn(),
  getPresentedNotificationsAsync: vi.fn(),
  registerTaskAsync: vi.fn(),
  requestPermissionsAsync: vi.fn(async () => ({ granted: true })),
  setBadgeCountAsync: vi.fn(),
  setNotificationChannelAsync: vi.fn(),
  setNotificationHandler: vi.fn(),
}));

const DATA = { topic: 'messages', chatId: randomUUID() };

afterEach(() => vi.resetAllMocks());

it('reports the tap that launched the app', () => {
  const request = { identifier: 'message-id', content: { data: DATA } };
  Notifications.getLastNotificationResponse.mockReturnValue({ notification: { request } });

  expect(createNativeNotifications().tappedNotification.value).toEqual(DATA);
});

it('lists only the notifications whose tag names a chat', async () => {
  const identifiers = [`tag=${buildNotificationTag(DATA)}&id=0`, 'id=7'].map(
    (query) => `expo-notifications://foreign_notifications?${query}`,
  );
  Notifications.getPresentedNotificationsAsync.mockResolvedValue(
    identifiers.map((identifier) => ({ request: { identifier, content: { data: {} } } })),
  );

  expect(await createNativeNotifications().listPresented()).toEqual([{ ...DATA, id: identifiers[0] }]);
});

it('creates every channel that the server uses', async () => {
  await createNativeNotifications().requestPermission();

  expect(Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id)).toEqual(ANDROID_CHANNEL_IDS);
});

it("counts only messages and missed calls in the launcher's badge", async () => {
  await createNativeNotifications().requestPermission();

  const channels = Notifications.setNotificationChannelAsync.mock.calls;
  expect(channels.filter(([, { showBadge }]) => showBadge).map(([id]) => id)).toEqual(['messages', 'calls']);
});

it('does not set a badge count of 0, which would cancel every notification', async () => {
  await createNativeNotifications().setBadgeCount(0);

  expect(Notifications.setBadgeCountAsync).not.toHaveBeenCalled();
});

it('requests no token in a build without Firebase', async () => {
  await createNativeNotifications().requestPushToken();

  expect(Notifications.getDevicePushTokenAsync).not.toHaveBeenCalled();
});

it('passes only chatRead pushes to the background task', async () => {
  const handleChatRead = vi.fn();
  const chatRead = { readChatId: DATA.chatId, badgeCount: 2 };
  await createNativeNotifications().registerChatReadTask(handleChatRead);
  const [, runTask] = defineTask.mock.lastCall;

  for (const dataString of [null, JSON.stringify(DATA), JSON.stringify(chatRead)]) {
    await runTask({ data: { data: { dataString } } });
  }

  expect(handleChatRead.mock.calls).toEqual([[chatRead]]);
});
