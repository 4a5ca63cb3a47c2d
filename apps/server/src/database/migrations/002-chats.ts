export const chatsMigration = `
  create function to_epoch_ms(value timestamptz) returns double precision
    language sql stable parallel safe return round(date_part('epoch', value) * 1000);

  -- Every message updates its chat's row. Free space in each page keeps those updates heap-only.
  create table chats (
    id uuid primary key,
    type text not null,
    title text,
    description text not null default '',
    username text,
    avatar_key uuid,
    invite_code text unique,
    pinned_message_id uuid,
    is_deleted boolean not null default false,
    created_by uuid not null references users,
    last_seq integer not null default 0,
    version integer not null default 0,
    created_at timestamptz not null
  ) with (fillfactor = 70);
  create unique index chats_username_key on chats (lower(username) text_pattern_ops);
  create index on chats (id) where is_deleted;

  -- A separate row, so that joining a channel does not wait for the lock that a post holds on chats.
  create table member_counts (
    chat_id uuid primary key references chats on delete cascade,
    member_count integer not null
  );

  create table memberships (
    chat_id uuid not null references chats on delete cascade,
    user_id uuid not null references users,
    role text not null,
    last_delivered_seq integer not null default 0,
    last_read_seq integer not null default 0,
    is_muted boolean not null default false,
    is_pinned boolean not null default false,
    is_hidden boolean not null default false,
    cleared_seq integer not null default 0,
    settings_version integer not null default 0,
    joined_seq integer not null default 0,
    joined_at timestamptz not null,
    primary key (chat_id, user_id)
  ) with (fillfactor = 85);
  create index on memberships (user_id, chat_id);
  create index on memberships (chat_id) where role in ('owner', 'admin');
  create index on memberships (chat_id, cleared_seq) where cleared_seq > 0;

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
    search_words tsvector,
    details jsonb not null default '{}',
    is_deleted boolean not null generated always as (details ? 'isDeleted') stored,
    created_at timestamptz not null,
    unique (chat_id, seq),
    unique (chat_id, version)
  );
  create index on messages ((details #>> '{replyTo,id}')) where details #>> '{replyTo,id}' is not null;
  -- The insert that fills the pending list also merges it into the index, so a short list keeps that insert fast.
  create index on messages using gin (search_words) with (gin_pending_list_limit = 64);

  create table message_user_states (
    message_id uuid not null references messages on delete cascade,
    user_id uuid not null references users,
    reaction text,
    is_deleted boolean not null default false,
    primary key (message_id, user_id)
  );
`;
