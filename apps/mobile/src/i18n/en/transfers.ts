export const transfers = {
  notificationTitle: 'Sending',
  notificationText: 'Your photos, videos and files are on their way.',
} as const;
