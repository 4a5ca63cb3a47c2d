export const blocks = {
  block: 'Block',
  unblock: 'Unblock',
  blockQuestion: 'Block {{name}}?',
  unblockQuestion: 'Unblock {{name}}?',
  description:
    'Blocked people can’t message or call you, add you to groups, or see your stories and online status.',
  blocked: '{{name}} is blocked',
  unblocked: '{{name}} is unblocked',
  title: 'Blocked users',
  empty: 'You haven’t blocked anyone',
} as const;
