export const messages = {
  placeholder: 'Message',
  send: 'Send',
  sendAgain: 'Send again',
  empty: 'No messages yet',
  unreadDivider: 'Unread messages',
  scrollToBottom: 'Go to the newest message',
  status: { pending: 'Sending', sent: 'Sent', delivered: 'Delivered', read: 'Read', failed: 'Not sent' },
} as const;
