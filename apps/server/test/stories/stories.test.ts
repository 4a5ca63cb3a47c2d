import {
  MAX_LIVE_STORY_COUNT,
  settingsEndpoints,
  STORY_VIEW_PAGE_SIZE,
  storyEndpoints,
  userEndpoints,
} from '@messenger/protocol';
import { describe, expect, it } from 'vitest';
import { listStripStories as queryStripStories } from '../../src/features/stories/story-queries';
import {
  createDirectChat,
  createGroup,
  createTestUser,
  readMediaFixture,
  setUpServer,
  uploadMedia,
} from '../support';
import { countQueries } from '../support/query-counts';
import {
  buildAudience,
  deleteStory,
  listStoryViews,
  listStripStories,
  listUserStories,
  postStory,
  viewStory,
} from '../support/test-stories';

const server = setUpServer();

async function createPostedStory() {
  const { sender: author, recipient: viewer } = await createDirectChat(server);
  return { author, viewer, story: await postStory(author) };
}

function sendPostRequest(author, mediaKey, audience = buildAudience()) {
  return author.sendRequest(storyEndpoints.postStory, { body: { mediaKey, audience } });
}

async function insertUsers(userCount) {
  const { rows } = await server.context.databasePool.query(
    'insert into users (created_at) select now() from generate_series(1, $1) returning id',
    [userCount],
  );
  return rows.map((row) => row.id);
}

/** Inserts a copy of story for each entry of authorIds. */
function copyStory(story, authorIds) {
  return server.context.databasePool.query(
    `with copies as (
      insert into uploads (key, owner_id, request, attachment)
      select gen_random_uuid(), author_id, '{}', $2 from unnest($1::uuid[]) author_id returning key, owner_id
    )
    insert into stories select key, owner_id, key, 'everyone', '{}', now(), now() + '1 day' from copies`,
    [authorIds, story.attachment],
  );
}

describe('posting', () => {
  it('stores one story when a request is repeated', async () => {
    const { author, story } = await createPostedStory();

    await sendPostRequest(author, story.attachment.key);

    expect(await listStripStories(author)).toEqual([story]);
  });

  it('does not publish a deleted story again on a late retry', async () => {
    const { author, story } = await createPostedStory();
    await deleteStory(author, story);

    expect((await sendPostRequest(author, story.attachment.key)).body.stories).toEqual([]);
  });

  it('refuses the audience selected without users', async () => {
    const author = await createTestUser(server);

    const { body } = await sendPostRequest(
      author,
      (await uploadMedia(author)).key,
      buildAudience('selected'),
    );

    expect(body.error).toEqual({
      code: 'validation_failed',
      message: expect.stringContaining('at least one'),
    });
  });

  it("refuses another user's upload", async () => {
    const { viewer, story } = await createPostedStory();

    expect((await sendPostRequest(viewer, story.attachment.key)).errorCode).toBe('media_not_found');
  });

  it('refuses an upload of type file', async () => {
    const author = await createTestUser(server);
    const { key } = await uploadMedia(author, { type: 'file' });

    expect((await sendPostRequest(author, key)).errorCode).toBe('validation_failed');
  });

  it('refuses a video over 60 seconds', async () => {
    const author = await createTestUser(server);
    const { key } = await uploadMedia(author, { type: 'video', content: readMediaFixture('62-seconds.mp4') });

    expect((await sendPostRequest(author, key)).errorCode).toBe('video_too_long');
  });

  it('refuses a story above MAX_LIVE_STORY_COUNT', async () => {
    const { author, story } = await createPostedStory();
    await copyStory(story, Array(MAX_LIVE_STORY_COUNT - 1).fill(author.id));

    expect((await sendPostRequest(author, (await uploadMedia(author)).key)).errorCode).toBe(
      'too_many_stories',
    );
  });
});

describe('the strip', () => {
  it("omits a group member's public story, which only the profile lists", async () => {
    const { owner, member } = await createGroup(server);
    await postStory(owner);

    expect(await listStripStories(member)).toEqual([]);
    expect(await listUserStories(member, owner)).toHaveLength(1);
  });

  it.each([10, 1000])('takes one query for %i contacts with stories', async (contactCount) => {
    const { viewer, story } = await createPostedStory();
    const userIds = await insertUsers(contactCount);
    await copyStory(story, userIds);
    await server.context.database
      .insertInto('contacts')
      .values(userIds.map((userId) => ({ ownerId: viewer.id, userId, name: 'Contact' })))
      .execute();
    const queryCount = await countQueries(server, async (context) => {
      expect((await queryStripStories(context, viewer.id)).stories).toHaveLength(contactCount + 1);
    });

    expect(queryCount).toBe(1);
  });
});

describe('views', () => {
  it('keeps a like when the story is viewed again', async () => {
    const { author, viewer, story } = await createPostedStory();
    await viewStory(viewer, story, { isLiked: true });

    await viewStory(viewer, story);

    expect((await listStoryViews(author, story)).body.views).toMatchObject([
      { user: { id: viewer.id }, isLiked: true },
    ]);
  });

  it('keeps the view when a like is removed', async () => {
    const { author, viewer, story } = await createPostedStory();
    await viewStory(viewer, story, { isLiked: true });

    await viewStory(viewer, story, { isLiked: false });

    expect(await listStripStories(author)).toMatchObject([{ viewCount: 1, likeCount: 0 }]);
  });

  it("does not count the author's own view", async () => {
    const { author, story } = await createPostedStory();

    await viewStory(author, story);

    expect((await listStoryViews(author, story)).body.views).toEqual([]);
  });

  it('omits the counts for a viewer', async () => {
    const { viewer } = await createPostedStory();

    expect(JSON.stringify(await listStripStories(viewer))).not.toMatch(/viewCount|likeCount/);
  });

  it('lists each viewer once across pages', async () => {
    const { author, story } = await createPostedStory();
    const viewerIds = await insertUsers(STORY_VIEW_PAGE_SIZE + 1);
    const view = { storyId: story.id, viewedAt: new Date(), isLiked: false };
    await server.context.database
      .insertInto('storyViews')
      .values(viewerIds.map((viewerId) => ({ ...view, viewerId })))
      .execute();

    const firstPage = (await listStoryViews(author, story)).body;
    const secondPage = (await listStoryViews(author, story, { cursor: firstPage.nextCursor })).body;

    expect([...firstPage.views, ...secondPage.views].map(({ user }) => user.id).sort()).toEqual(
      viewerIds.sort(),
    );
  });
});

it('stores the default audience with its list on the account', async () => {
  const { sender, recipient } = await createDirectChat(server);
  const storyAudience = buildAudience('except', [recipient]);

  await sender.callEndpoint(userEndpoints.updateAccount, { body: { storyAudience } });

  expect((await sender.callEndpoint(userEndpoints.getAccount)).user.storyAudience).toEqual(storyAudience);
});

it('includes story data in the export', async () => {
  const { viewer, story } = await createPostedStory();
  const ownStory = await postStory(viewer);
  await viewStory(viewer, story);

  expect(await viewer.callEndpoint(settingsEndpoints.exportData)).toMatchObject({
    stories: [{ id: ownStory.id, audience: 'everyone' }],
    storyViews: [{ storyId: story.id }],
  });
});
