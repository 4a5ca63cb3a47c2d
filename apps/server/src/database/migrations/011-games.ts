export const gamesMigration = `
  -- id is also the id of the game's message. It has no foreign key, because a game outlives that message.
  create table games (
    id uuid primary key,
    chat_id uuid not null references chats on delete cascade,
    version integer not null,
    -- Each shot reads and writes the whole value, for which json is faster than jsonb.
    state json not null,
    reminder_due_at timestamptz
  );
  create unique index on games (chat_id, version);
  create index on games (reminder_due_at) where reminder_due_at is not null;
`;
