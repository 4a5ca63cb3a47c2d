export const settings = {
  title: 'Settings',
  edit: 'Edit',
} as const;
