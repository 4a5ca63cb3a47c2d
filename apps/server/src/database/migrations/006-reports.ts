export const reportsMigration = `
  alter table users add column is_suspended boolean not null default false;

  create table reports (
    id uuid primary key default gen_random_uuid(),
    reporter_id uuid not null references users,
    target_type text not null,
    target_id uuid not null,
    author_id uuid not null references users,
    reason text not null,
    content jsonb not null,
    decision jsonb,
    created_at timestamptz not null,
    unique (reporter_id, target_type, target_id)
  );
  create index on reports (created_at);
  create index on reports (id) where decision is not null;
`;
