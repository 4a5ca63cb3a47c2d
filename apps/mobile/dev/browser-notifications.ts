import type { NotificationData } from '@messenger/protocol';
import { BehaviorSubject, NEVER } from 'rxjs';
import type { DeviceNotifications } from '../src/platform/device-notifications';

const PAGE_TITLE = 'Messaging Stories';

/** Shows the badge in the title of the browser tab. A browser has no APNs or FCM token, so it gets no pushes. */
export const browserNotifications: DeviceNotifications = {
  pushToken: NEVER,
  tappedNotification: new BehaviorSubject<NotificationData | null>(null),
  requestPermission: () => Promise.resolve(true),
  hasPermission: () => Promise.resolve(Notification.permission !== 'denied'),
  requestPushToken: () => Promise.resolve(),
  setBadgeCount(count) {
    document.title = count > 0 ? `(${count}) ${PAGE_TITLE}` : PAGE_TITLE;
    return Promise.resolve();
  },
  listPresented: () => Promise.resolve([]),
  dismissNotification: () => Promise.resolve(),
  registerChatReadTask: () => Promise.resolve(),
};
