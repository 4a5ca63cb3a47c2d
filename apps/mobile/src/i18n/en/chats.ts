export const chats = {
  title: 'Chats',
  menu: 'Menu',
  newChat: 'New chat',
  empty: 'No chats yet — start one',
  draft: 'Draft: ',
  typing: 'typing…',
  unread_one: '{{count}} unread message',
  unread_other: '{{count}} unread messages',
  unavailable: 'This chat is not available',
} as const;
