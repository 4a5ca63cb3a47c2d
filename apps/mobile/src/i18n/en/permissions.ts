export const permissions = {
  openSettings: 'Open Settings',
  title: {
    contacts: 'Allow access to your contacts',
    camera: 'Allow access to the camera',
    microphone: 'Allow access to the microphone',
    photos: 'Allow access to your photos',
    notifications: 'Allow notifications',
  },
  explanation: {
    contacts:
      'The app compares the numbers in your address book to find people you know. It does not store them.',
    camera: 'The app needs the camera for photos, video messages and stories.',
    microphone: 'The app needs the microphone for calls, voice messages and videos.',
    photos: 'The app needs this to save photos and videos to your gallery.',
    notifications: 'Without notifications you will miss messages and calls while the app is closed.',
  },
} as const;
