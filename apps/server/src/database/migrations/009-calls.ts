export const callsMigration = `
  -- The session columns have no foreign key, because a call outlives the sessions that took part in it.
  create table calls (
    id uuid primary key references messages on delete cascade,
    chat_id uuid not null,
    caller_id uuid not null references users,
    callee_id uuid not null references users,
    caller_session_id uuid not null,
    callee_session_id uuid,
    state text not null,
    version integer not null,
    offer jsonb,
    answer jsonb,
    started_at timestamptz not null,
    answered_at timestamptz,
    heartbeat_at timestamptz not null,
    ended_at timestamptz
  );
  create unique index on calls (caller_id) where ended_at is null;
  create unique index on calls (callee_id) where ended_at is null;
`;
