import * as Notifications from 'expo-notifications';

export interface DeviceNotifications {
  /** Asks if the permission is undecided, and returns whether it is granted. iOS needs it for the badge too. */
  requestPermission: () => Promise<boolean>;
  setBadgeCount: (count: number) => Promise<unknown>;
}

export function createNativeNotifications(): DeviceNotifications {
  return {
    requestPermission: async () => (await Notifications.requestPermissionsAsync()).granted,
    setBadgeCount: Notifications.setBadgeCountAsync,
  };
}
