export const storiesMigration = `
  alter table users add story_audience jsonb not null default '{"type": "contacts", "userIds": []}';

  -- An id outlives its story, so that a late retry cannot publish a deleted or expired story again.
  create table used_story_ids (id uuid primary key);

  create table stories (
    id uuid primary key,
    author_id uuid not null references users,
    media_key uuid not null unique references uploads,
    audience text not null,
    audience_ids uuid[] not null,
    created_at timestamptz not null,
    expires_at timestamptz not null
  );
  create index on stories (author_id);
  create index on stories (expires_at);
  create trigger release_media after delete on stories for each row
    execute function release_media_key('media_key');

  -- A video's poster and overlay are separate uploads, which would otherwise outlive the story.
  create function release_story_images() returns trigger language plpgsql as $$
    begin
      insert into reference_checks (key)
        select image_key::uuid
        from uploads, unnest(array[request ->> 'posterKey', request #>> '{videoEdits,overlayKey}']) image_key
        where uploads.key = old.media_key and image_key is not null;
      return null;
    end $$;
  create trigger release_images after delete on stories for each row execute function release_story_images();

  create table story_views (
    story_id uuid not null references stories on delete cascade,
    viewer_id uuid not null references users,
    viewed_at timestamptz not null,
    is_liked boolean not null,
    primary key (story_id, viewer_id)
  );
  create index on story_views (viewer_id);

  create table story_mutes (
    user_id uuid not null references users,
    author_id uuid not null references users,
    primary key (user_id, author_id)
  );
`;
