export const accountsMigration = `
  create table users (
    id uuid primary key default gen_random_uuid(),
    email text unique,
    is_email_verified boolean not null default false,
    phone text unique,
    password_hash text,
    display_name text not null default '',
    username text,
    avatar_key uuid,
    phone_visible text not null default 'contacts',
    last_seen_visible text not null default 'contacts',
    is_deleted boolean not null default false,
    created_at timestamptz not null
  );
  create unique index users_username_key on users (lower(username) text_pattern_ops);

  create table sessions (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    device_name text,
    refresh_generation integer not null default 0,
    created_at timestamptz not null,
    refreshed_at timestamptz not null
  );
  create index on sessions (user_id);

  create table email_codes (
    user_id uuid not null references users on delete cascade,
    purpose text not null,
    code_hash text not null,
    attempt_count integer not null,
    expires_at timestamptz not null,
    primary key (user_id, purpose)
  );
`;
