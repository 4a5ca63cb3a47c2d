export const mediaMigration = `
  -- A client can reuse the key of a deleted upload, so the files are stored under a random directory instead.
  create table uploads (
    key uuid primary key,
    owner_id uuid not null references users,
    directory uuid not null unique default gen_random_uuid(),
    request jsonb not null,
    attachment jsonb,
    output_directory text,
    error jsonb
  );
  create index on uploads (owner_id) where attachment is null and error is null;

  create table upload_parts (
    directory uuid not null references uploads (directory) on delete cascade,
    part_index integer not null,
    path text not null,
    primary key (directory, part_index)
  );

  -- A queue of uploads that may be unreferenced, so that the cleanup job scans no other table.
  create table reference_checks (
    id bigint primary key generated always as identity,
    key uuid not null,
    due_at timestamptz not null default '-infinity'
  );
  create index on reference_checks (due_at);
  create index on reference_checks (key);

  -- A queue of FileStore paths to delete. It commits with the change that makes them obsolete.
  create table obsolete_paths (path text primary key);

  create function get_attachment_keys(details jsonb) returns jsonb
    language sql immutable parallel safe return jsonb_path_query_array(details, '$.attachments[*].key');
  create index on messages using gin (get_attachment_keys(details)) with (fastupdate = off)
    where details ? 'attachments';
  create index on users (avatar_key) where avatar_key is not null;
  create index on chats (avatar_key) where avatar_key is not null;

  create function get_media_category(kind text) returns text
    language sql immutable parallel safe
    return case when kind = 'file' then 'files' when kind in ('voice', 'circle') then 'voice' else 'media' end;
  create index on messages (chat_id, get_media_category(kind), seq) where details ? 'attachments';

  create function release_attachments() returns trigger language plpgsql as $$
    begin
      insert into reference_checks (key) select jsonb_array_elements_text(get_attachment_keys(old.details))::uuid;
      return null;
    end $$;
  create trigger release_on_update after update of details on messages for each row
    when (old.details ? 'attachments' and old.details -> 'attachments' is distinct from new.details -> 'attachments')
    execute function release_attachments();
  create trigger release_on_delete after delete on messages for each row
    when (old.details ? 'attachments') execute function release_attachments();

  -- The trigger's argument is the name of the column that holds the key.
  create function release_media_key() returns trigger language plpgsql as $$
    begin
      insert into reference_checks (key) values ((to_jsonb(old) ->> tg_argv[0])::uuid);
      return null;
    end $$;
  create trigger release_avatar after update of avatar_key or delete on users for each row
    when (old.avatar_key is not null) execute function release_media_key('avatar_key');
  create trigger release_avatar after update of avatar_key or delete on chats for each row
    when (old.avatar_key is not null) execute function release_media_key('avatar_key');
`;
