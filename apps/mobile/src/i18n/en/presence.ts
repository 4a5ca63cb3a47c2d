export const presence = {
  online: 'online',
  desktop: 'online on a computer',
  hidden: 'last seen hidden',
  lastSeenToday: 'last seen at {{time}}',
  lastSeenYesterday: 'last seen yesterday at {{time}}',
  lastSeenOnDay: 'last seen {{day}}',
} as const;
