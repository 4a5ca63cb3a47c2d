import type { MessageKind } from '@messenger/protocol';

/** The text of notifications, which the system displays without running the app. */
export const PUSH_TEXT = {
  appName: 'Messaging Stories',
  hiddenChat: 'New notification',
  withoutPreview: 'New message',
  unnamedCaller: 'Voice call',
  missedCall: 'Missed call',
  gameTurn: 'Sea battle: it’s your turn',
  gameReminder: 'Sea battle: your opponent is still waiting for your move',
};

export const TEXT_BY_MESSAGE_KIND: Record<MessageKind, string> = {
  text: 'Message',
  photo: 'Photo',
  video: 'Video',
  album: 'Album',
  voice: 'Voice message',
  circle: 'Video message',
  file: 'File',
  sticker: 'Sticker',
  call: 'Call',
  game: 'Sea battle',
  system: 'Message',
};
