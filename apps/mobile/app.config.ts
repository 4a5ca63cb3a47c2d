import type { ExpoConfig } from 'expo/config';

const CAMERA_PERMISSION = 'Messaging Stories uses the camera for photos, video messages and stories.';
const MICROPHONE_PERMISSION = 'Messaging Stories uses the microphone for calls, voice messages and videos.';
const PHOTOS_PERMISSION = 'Messaging Stories reads the photos and videos that you choose to send.';
const FACE_ID_PERMISSION = 'Messaging Stories can use Face ID instead of your PIN.';
const APPLICATION_ID = process.env.APPLICATION_ID ?? 'app.messagingstories';

const config: ExpoConfig = {
  name: 'Messaging Stories',
  slug: 'messaging-stories',
  version: '0.1.0',
  scheme: 'messagingstories',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSLocalNetworkUsageDescription: 'Messaging Stories connects to your server when it is on this network.',
    },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    // The storage key stays in the device's Keystore, so a restored backup could not be decrypted.
    allowBackup: false,
    blockedPermissions: ['android.permission.WRITE_CONTACTS'],
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-foreground.png',
      backgroundImage: './assets/icon-background.png',
    },
  },
  plugins: [
    'expo-router',
    'expo-localization',
    './plugins/with-calls',
    [
      'expo-audio',
      {
        microphonePermission: MICROPHONE_PERMISSION,
        enableBackgroundPlayback: false,
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_PERMISSION,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: PHOTOS_PERMISSION,
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: MICROPHONE_PERMISSION,
      },
    ],
    [
      'expo-sharing',
      {
        ios: {
          enabled: true,
          appGroupId: `group.${APPLICATION_ID}`,
          extensionBundleIdentifier: `${APPLICATION_ID}.share`,
          activationRule: { supportsImageWithMaxCount: 50, supportsMovieWithMaxCount: 50 },
        },
        android: {
          enabled: true,
          singleShareMimeTypes: ['image/*', 'video/*'],
          multipleShareMimeTypes: ['image/*', 'video/*'],
        },
      },
    ],
    [
      'expo-media-library',
      {
        photosPermission: PHOTOS_PERMISSION,
        savePhotosPermission: 'Messaging Stories saves the photos and videos you choose to your library.',
        // The app only adds to the gallery, which needs none of Android's READ_MEDIA permissions.
        granularPermissions: [],
      },
    ],
    'expo-background-task',
    './plugins/with-upload-service',
    './plugins/with-backup-override',
    [
      'expo-notifications',
      {
        icon: './assets/icon-foreground.png',
        color: '#2F5BEA',
        defaultChannel: 'messages',
        enableBackgroundRemoteNotifications: true,
      },
    ],
    '@bacons/apple-targets',
    [
      'expo-contacts',
      {
        contactsPermission:
          'Messaging Stories compares the numbers in your address book to find people you know.',
      },
    ],
    ['expo-secure-store', { faceIDPermission: FACE_ID_PERMISSION }],
    ['expo-local-authentication', { faceIDPermission: FACE_ID_PERMISSION }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: '#FFFFFF',
        dark: { backgroundColor: '#0F1118' },
      },
    ],
  ],
};

export default config;
