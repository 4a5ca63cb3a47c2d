import { reportEndpoints, settingsEndpoints, STORY_LIFETIME_MS } from '@messenger/protocol';
import { expect, it } from 'vitest';
import { listOpenReports, recordDecision } from '../../src/features/reports/reports';
import {
  countStoredFiles,
  createDirectChat,
  createTestSession,
  downloadMedia,
  setUpServer,
  TEST_PASSWORD,
  uploadMedia,
} from '../support';
import {
  buildAudience,
  listStoryViews,
  listStripStories,
  postStory,
  viewStory,
} from '../support/test-stories';

const server = setUpServer();

async function createViewedStory() {
  const { sender: author, recipient: viewer } = await createDirectChat(server);
  const story = await postStory(author);
  await viewStory(viewer, story);
  return { author, viewer, story };
}

function deleteAccount(user) {
  return user.callEndpoint(settingsEndpoints.deleteAccount, { body: { password: TEST_PASSWORD } });
}

it('shows a story a minute before its expiry', async () => {
  const { viewer } = await createViewedStory();

  server.advanceClock(STORY_LIFETIME_MS - 60_000);
  await server.runJobs();

  expect(await listStripStories(await createTestSession(server, viewer))).toHaveLength(1);
});

it('hides an expired story from a viewer before the cleanup job runs', async () => {
  const { viewer, story } = await createViewedStory();

  server.advanceClock(STORY_LIFETIME_MS);

  const session = await createTestSession(server, viewer);
  expect(await listStripStories(session)).toEqual([]);
  expect((await downloadMedia(server, session, story.attachment.key)).status).toBe(404);
});

it('hides an expired story from its author before the cleanup job runs', async () => {
  const { author } = await createViewedStory();

  server.advanceClock(STORY_LIFETIME_MS);

  expect(await listStripStories(await createTestSession(server, author))).toEqual([]);
});

it('deletes all data of a video story when the job first runs after the deadline', async () => {
  const { author } = await createViewedStory();
  await postStory(author, buildAudience(), { type: 'video', posterKey: (await uploadMedia(author)).key });

  server.advanceClock(STORY_LIFETIME_MS + 3600_000);
  await server.runJobs();

  expect(countStoredFiles(server)).toBe(0);
  expect(await server.context.database.selectFrom('storyViews').selectAll().execute()).toEqual([]);
});

it('notifies the audience when the author deletes the account', async () => {
  const { author, viewer } = await createViewedStory();
  const socket = await viewer.connectSocket();

  await deleteAccount(author);

  expect(await socket.listEvents('storiesChanged')).toEqual([{ userId: author.id }]);
});

it('removes the stories of a deleted account', async () => {
  const { author, viewer } = await createViewedStory();

  await deleteAccount(author);

  expect(await listStripStories(viewer)).toEqual([]);
});

it('removes the views of a deleted account', async () => {
  const { author, viewer, story } = await createViewedStory();

  await deleteAccount(viewer);

  expect((await listStoryViews(author, story)).body.views).toEqual([]);
});

it('removes a reported story on the decision of the operator', async () => {
  const { author, viewer, story } = await createViewedStory();
  const { database } = server.context;
  await viewer.callEndpoint(reportEndpoints.createReport, {
    body: { targetType: 'story', targetId: story.id, reason: 'spam' },
  });
  const [report] = await listOpenReports(database);

  await recordDecision(database, report.id, { removesContent: true, suspendsAuthor: false });
  await server.runJobs();

  expect(await listStripStories(author)).toEqual([]);
});
