import {
  ANDROID_CHANNEL_IDS,
  type ChatReadData,
  chatReadDataSchema,
  type NotificationData,
  notificationDataSchema,
  parseNotificationTag,
  type PushToken,
} from '@messenger/protocol';
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { BehaviorSubject, type Observable, ReplaySubject } from 'rxjs';
import { t } from '../i18n/translate';

const CHAT_READ_TASK_NAME = 'handle-chat-read';

const SUPPRESSED_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: false,
  shouldShowList: false,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

export interface PresentedNotification extends NotificationData {
  id: string;
}

export interface DeviceNotifications {
  /** Emits the current token on subscription, once there is one, and then each new one. */
  pushToken: Observable<PushToken>;
  /** The last tapped notification. The code that opens its screen resets it to null. */
  tappedNotification: BehaviorSubject<NotificationData | null>;
  /** Shows the permission dialog if the system still allows it. iOS needs the permission for the badge too. */
  requestPermission: () => Promise<boolean>;
  hasPermission: () => Promise<boolean>;
  /** Makes pushToken emit. It needs the network, but no permission. */
  requestPushToken: () => Promise<void>;
  setBadgeCount: (count: number) => Promise<unknown>;
  listPresented: () => Promise<PresentedNotification[]>;
  dismissNotification: (id: string) => Promise<void>;
  /** Lets a silent push launch the app to run handleChatRead. Must be called while the bundle loads. */
  registerChatReadTask: (handleChatRead: (data: ChatReadData) => Promise<void>) => Promise<unknown>;
}

async function createAndroidChannels(): Promise<void> {
  for (const channelId of ANDROID_CHANNEL_IDS) {
    const isCountedInBadge = channelId === 'messages' || channelId === 'calls';
    await Notifications.setNotificationChannelAsync(channelId, {
      name: t(`notifications.channels.${channelId}`),
      importance: isCountedInBadge
        ? Notifications.AndroidImportance.HIGH
        : Notifications.AndroidImportance.DEFAULT,
      showBadge: isCountedInBadge,
    });
  }
}

async function requestPermission(): Promise<boolean> {
  if (Platform.OS === 'android') await createAndroidChannels();
  return (await Notifications.requestPermissionsAsync()).granted;
}

/** Android derives the badge from the notifications. There, a count of 0 would cancel all of them, even a call's. */
async function setBadgeCount(count: number): Promise<void> {
  if (Platform.OS === 'ios') await Notifications.setBadgeCountAsync(count);
}

/** A notification that Firebase has displayed has the identifier `expo-notifications://…?tag=<tag>&id=0`. */
function parseNotification({ request }: Notifications.Notification): NotificationData | undefined {
  const tag = /[?&]tag=([^&]+)/.exec(request.identifier)?.[1];
  return tag ? parseNotificationTag(tag) : notificationDataSchema.safeParse(request.content.data).data;
}

async function listPresented(): Promise<PresentedNotification[]> {
  return (await Notifications.getPresentedNotificationsAsync()).flatMap((notification) => {
    const data = parseNotification(notification);
    return data ? { ...data, id: notification.request.identifier } : [];
  });
}

function observeTappedNotification(): BehaviorSubject<NotificationData | null> {
  const tappedNotification = new BehaviorSubject<NotificationData | null>(null);
  function handleResponse({ notification }: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    const data = parseNotification(notification);
    if (data) tappedNotification.next(data);
  }
  Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return tappedNotification;
}

function registerChatReadTask(handleChatRead: (data: ChatReadData) => Promise<void>): Promise<unknown> {
  defineTask<Notifications.NotificationTaskPayload>(CHAT_READ_TASK_NAME, async ({ data: payload }) => {
    // The task also runs for every other push, and for taps on Android.
    if (!('data' in payload) || !payload.data.dataString) return;
    const { data } = chatReadDataSchema.safeParse(JSON.parse(payload.data.dataString));
    if (data) await handleChatRead(data);
  });
  return Notifications.registerTaskAsync(CHAT_READ_TASK_NAME);
}

export function createNativeNotifications(): DeviceNotifications {
  const pushToken = new ReplaySubject<PushToken>(1);
  function publishToken(token: Notifications.DevicePushToken): void {
    pushToken.next({ type: token.type === 'ios' ? 'apns' : 'fcm', token: String(token.data) });
  }
  Notifications.addPushTokenListener(publishToken);
  // The handler runs only in the foreground, where the chat list shows the message.
  Notifications.setNotificationHandler({ handleNotification: () => Promise.resolve(SUPPRESSED_BEHAVIOR) });

  return {
    pushToken,
    tappedNotification: observeTappedNotification(),
    requestPermission,
    hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,
    async requestPushToken() {
      if (Platform.OS === 'android' && !Constants.expoConfig?.android?.googleServicesFile) return;
      publishToken(await Notifications.getDevicePushTokenAsync());
    },
    setBadgeCount,
    listPresented,
    dismissNotification: Notifications.dismissNotificationAsync,
    registerChatReadTask,
  };
}
