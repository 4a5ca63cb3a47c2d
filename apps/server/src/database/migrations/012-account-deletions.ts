export const accountDeletionsMigration = `
  create table account_deletions (user_id uuid primary key references users);
`;
