export const notifications = {
  title: 'Notifications',
  notifyAbout: 'Notify me about',
  notifiesDirectChats: 'Direct chats',
  notifiesGroups: 'Groups',
  notifiesChannels: 'Channels',
  notifiesGames: 'Game turns',
  scopeDescription:
    'These settings apply to all your devices. Muted chats never notify you, and their calls ring only while the app is open.',
  showsPreviews: 'Show previews',
  previewsDescription:
    'Shows the text and photo of a message. Hidden chats never show a sender, text or photo.',
  channels: {
    messages: 'Messages',
    calls: 'Missed calls',
    games: 'Games',
    other: 'Channels and other',
  },
} as const;
