import type { DeviceNotifications } from '../src/platform/device-notifications';

const PAGE_TITLE = 'Messaging Stories';

/** Shows the badge in the title of the browser tab. */
export const browserNotifications: DeviceNotifications = {
  requestPermission: () => Promise.resolve(true),
  setBadgeCount(count) {
    document.title = count > 0 ? `(${count}) ${PAGE_TITLE}` : PAGE_TITLE;
    return Promise.resolve();
  },
};
