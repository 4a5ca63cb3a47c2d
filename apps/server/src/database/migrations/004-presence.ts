export const presenceMigration = `
  create table nodes (
    id uuid primary key,
    heartbeat_at timestamptz not null
  );

  -- A connection expires with its node's heartbeat, so it must not exist without that node's row.
  create table connections (
    id text primary key,
    node_id uuid not null references nodes,
    user_id uuid not null,
    session_id uuid not null,
    device_kind text not null,
    left_at timestamptz
  );
  create index on connections (user_id);
  create index on connections (node_id);
  create index on connections (left_at) where left_at is not null;

  create table presences (
    user_id uuid primary key references users,
    status text not null default 'offline',
    last_seen_at timestamptz not null
  );
`;
