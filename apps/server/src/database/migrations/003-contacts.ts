export const contactsMigration = `
  create table contacts (
    owner_id uuid not null references users,
    user_id uuid not null references users,
    name text not null,
    primary key (owner_id, user_id)
  );
  create index on contacts (user_id, owner_id);

  create table blocks (
    blocker_id uuid not null references users,
    blocked_id uuid not null references users,
    direct_chat_id uuid not null,
    primary key (blocker_id, blocked_id)
  );
  create index on blocks (direct_chat_id);
`;
