export const gamesMigration = `
  -- id is also the id of the game's message. It has no foreign key, because a game outlives that message.
  create table games (
    id uuid primary key,
    chat_id uuid not null references chats on delete cascade,
    version integer not null,
    state jsonb not null,
    reminder_due_at timestamptz
  );
  create unique index on games (chat_id, version);
  create index on games (reminder_due_at) where reminder_due_at is not null;
`;
