export function createFakeNotifications() {
  const notifications = {
    badgeCount: null,
    requestPermission: async () => true,
    async setBadgeCount(count) {
      notifications.badgeCount = count;
    },
  };
  return notifications;
}
