import { randomUUID } from 'node:crypto';
import { BehaviorSubject, ReplaySubject } from 'rxjs';

export function createFakeNotifications() {
  const notifications = {
    badgeCount: null,
    isPermitted: true,
    /** What requestPushToken emits, if anything. */
    systemToken: null,
    presented: [],
    /** Simulates the silent push. */
    runChatReadTask: null,
    presentNotification(chatId, topic = 'messages') {
      notifications.presented.push({ id: randomUUID(), chatId, topic });
    },

    pushToken: new ReplaySubject(1),
    tappedNotification: new BehaviorSubject(null),
    requestPermission: async () => notifications.isPermitted,
    hasPermission: async () => notifications.isPermitted,
    async requestPushToken() {
      if (notifications.systemToken) notifications.pushToken.next(notifications.systemToken);
    },
    async setBadgeCount(count) {
      notifications.badgeCount = count;
    },
    listPresented: async () => notifications.presented,
    async dismissNotification(id) {
      notifications.presented = notifications.presented.filter((notification) => notification.id !== id);
    },
    async registerChatReadTask(handleChatRead) {
      notifications.runChatReadTask = handleChatRead;
    },
  };
  return notifications;
}
