/** The text of notifications, which the system displays without running the app. */
export const PUSH_TEXT = {
  appName: 'Messaging Stories',
  hiddenChat: 'New notification',
  withoutPreview: 'New message',
  unnamedCaller: 'Voice call',
  missedCall: 'Missed call',
  gameTurn: 'Sea battle: it’s your turn',
  gameReminder: 'Sea battle: it’s still your turn',
};
