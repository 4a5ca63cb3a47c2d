export const notificationsMigration = `
  alter table users
    add notifies_direct_chats boolean not null default true,
    add notifies_groups boolean not null default true,
    add notifies_channels boolean not null default true,
    add notifies_games boolean not null default true,
    add shows_previews boolean not null default true;

  create table push_tokens (
    session_id uuid not null references sessions on delete cascade,
    type text not null,
    token text not null,
    primary key (session_id, type),
    unique (token, type)
  );

  -- The two queue tables have no foreign keys, whose checks would slow every send. A row whose chat, user or
  -- message is gone has no recipients, and is deleted like any other.
  create table unpushed_chats (
    chat_id uuid primary key,
    first_seq integer not null
  );

  create table push_jobs (
    id uuid primary key default gen_random_uuid(),
    type text not null,
    chat_id uuid not null,
    first_seq integer,
    last_seq integer,
    user_id uuid,
    session_id uuid,
    after_user_id uuid,
    attempt_count integer not null default 0,
    due_at timestamptz not null
  );
  create index on push_jobs (due_at);
  create index on push_jobs (due_at) where type = 'incomingCall';
  create unique index on push_jobs (chat_id, user_id) where type = 'chatRead' and attempt_count = 0;
`;
