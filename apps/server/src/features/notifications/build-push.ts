import { type Message, MESSAGE_KIND_LABELS, truncateText } from '@messenger/protocol';
import type { AlertPush, CallPush, Push } from '../../adapters/push-sender';
import type { ServerServices } from '../../context';
import { createSignedThumbnailPath } from '../media/signed-thumbnails';
import { PUSH_TEXT } from './push-text';
import type { Recipient } from './recipients';

// A code point takes up to 6 bytes in JSON. These lengths keep a payload under the limit of 4,096 bytes.
const MAX_TITLE_LENGTH = 80;
const MAX_BODY_LENGTH = 320;

type AlertContent = Pick<AlertPush, 'body' | 'channelId' | 'imageUrl'>;

function buildAlert(recipient: Recipient, content: AlertContent): AlertPush {
  const { chatId, badgeCount, unreadCount, isHidden, chatTitle, senderName } = recipient;
  const hiddenAlert: AlertPush = {
    type: 'alert',
    title: PUSH_TEXT.appName,
    body: PUSH_TEXT.hiddenChat,
    channelId: 'other',
    badgeCount,
    unreadCount,
    data: { topic: content.channelId === 'games' ? 'game' : 'messages', chatId },
  };
  if (isHidden) return hiddenAlert;
  return {
    ...hiddenAlert,
    ...content,
    title: truncateText(chatTitle ?? senderName ?? PUSH_TEXT.appName, MAX_TITLE_LENGTH),
    body: truncateText(content.body, MAX_BODY_LENGTH),
  };
}

async function createImageUrl(
  services: ServerServices,
  { attachments }: Message,
): Promise<string | undefined> {
  const { PUBLIC_URL } = services.config;
  const key = attachments?.find((attachment) => attachment.placeholder !== undefined)?.key;
  return PUBLIC_URL && key ? PUBLIC_URL + (await createSignedThumbnailPath(services, key)) : undefined;
}

function getMessage({ type, chatId, message }: Recipient): Message {
  if (!message) throw new Error(`push job of type ${type} in chat ${chatId} has no message`);
  return message;
}

async function buildMessageAlert(services: ServerServices, recipient: Recipient): Promise<AlertPush> {
  const { chatType, senderName, showsPreviews } = recipient;
  const message = getMessage(recipient);
  const text = showsPreviews ? (message.text ?? MESSAGE_KIND_LABELS[message.kind]) : PUSH_TEXT.withoutPreview;
  return buildAlert(recipient, {
    body:
      chatType === 'group' && senderName ? `${truncateText(senderName, MAX_TITLE_LENGTH)}: ${text}` : text,
    channelId: chatType === 'channel' ? 'other' : 'messages',
    imageUrl: showsPreviews ? await createImageUrl(services, message) : undefined,
  });
}

function buildCallPush(recipient: Recipient): CallPush {
  const { id, senderId } = getMessage(recipient);
  const caller =
    recipient.senderName && !recipient.isHidden
      ? { id: senderId, displayName: truncateText(recipient.senderName, MAX_TITLE_LENGTH) }
      : { id, displayName: PUSH_TEXT.unnamedCaller };
  return { type: 'call', incomingCall: { eventId: id, serverCallId: id, hasVideo: false, caller } };
}

export async function buildPush(services: ServerServices, recipient: Recipient): Promise<Push> {
  switch (recipient.type) {
    case 'messages':
      return buildMessageAlert(services, recipient);
    case 'incomingCall':
      return buildCallPush(recipient);
    case 'missedCall':
      return buildAlert(recipient, { body: PUSH_TEXT.missedCall, channelId: 'calls' });
    case 'gameTurn':
    case 'gameReminder':
      return buildAlert(recipient, { body: PUSH_TEXT[recipient.type], channelId: 'games' });
    case 'chatRead':
      return { type: 'chatRead', data: { readChatId: recipient.chatId, badgeCount: recipient.badgeCount } };
  }
}
