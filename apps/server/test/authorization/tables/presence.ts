import { MEMBERS_PER_CHAT, SIGNED_IN_USERS } from '../policies';

export const presenceRows = [
  { eventName: 'setForeground', policy: SIGNED_IN_USERS, buildRequest: () => ({ isForeground: false }) },
  {
    eventName: 'watchPresence',
    policy: { ...MEMBERS_PER_CHAT, subscriber: 'ignored' },
    async buildRequest({ chatId, owner }) {
      await owner.sendMessage({ chatId });
      return { userIds: [owner.id] };
    },
    hasEffect: ({ presences }) => presences.length > 0,
  },
];
