export const chatsMigration = `
  create function to_epoch_ms(value timestamptz) returns double precision
    language sql stable parallel safe return round(date_part('epoch', value) * 1000);

  -- Every message updates its chat's row. Free space in each page keeps those updates heap-only.
  create table chats (
    id uuid primary key,
    type text not null,
    title text,
    created_by uuid not null references users,
    last_seq integer not null default 0,
    version integer not null default 0,
    created_at timestamptz not null
  ) with (fillfactor = 70);

  create table memberships (
    chat_id uuid not null references chats on delete cascade,
    user_id uuid not null references users,
    role text not null,
    last_delivered_seq integer not null default 0,
    last_read_seq integer not null default 0,
    joined_at timestamptz not null,
    primary key (chat_id, user_id)
  ) with (fillfactor = 85);
  create index on memberships (user_id, chat_id);

  -- id is derived from (sender_id, client_id), so the primary key deduplicates retries.
  create table messages (
    id uuid primary key,
    chat_id uuid not null references chats on delete cascade,
    seq integer not null,
    version integer not null,
    sender_id uuid not null references users,
    client_id uuid not null,
    kind text not null,
    text text,
    details jsonb not null default '{}',
    is_deleted boolean not null generated always as (details ? 'isDeleted') stored,
    created_at timestamptz not null,
    unique (chat_id, seq),
    unique (chat_id, version)
  );
`;
