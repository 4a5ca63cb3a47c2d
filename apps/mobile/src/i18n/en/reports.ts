export const reports = {
  report: 'Report',
  title: { user: 'Report this person', message: 'Report this message', story: 'Report this story' },
  reasonQuestion: 'What is the reason?',
  reasons: {
    spam: 'Spam or scam',
    harassment: 'Harassment',
    violence: 'Violence',
    sexualContent: 'Sexual content',
    other: 'Something else',
  },
  confirmQuestion: 'Send this report?',
  confirmDescription:
    'Reason: {{reason}}. A moderator will see what you reported. The person is not told who sent the report.',
  send: 'Send report',
  sent: 'Report sent',
} as const;
