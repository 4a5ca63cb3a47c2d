import { chatEndpoints, getDirectChatId, reportEndpoints } from '@messenger/protocol';
import { beforeAll, describe, expect, it } from 'vitest';
import { buildSendRequest, createTestUser, downloadMedia, saveContact, setUpServer } from '../support';
import { blockUser } from '../support/account-settings';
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

const RELATIONSHIP_BY_VIEWER = {
  nonContact: {},
  follower: { hasSavedAuthor: true },
  contact: { isContact: true },
  listedContact: { isContact: true, isListed: true },
  listedNonContact: { isListed: true },
  blockedContact: { isContact: true, isBlocked: true },
  blockedListedUser: { isListed: true, isBlocked: true },
  blockingContact: { isContact: true, hasBlockedAuthor: true },
  blockingListedUser: { isListed: true, hasBlockedAuthor: true },
};
const EXPECTED_VIEWERS_BY_AUDIENCE = {
  everyone: ['nonContact', 'follower', 'contact', 'listedContact', 'listedNonContact'],
  contacts: ['contact', 'listedContact'],
  selected: ['listedContact', 'listedNonContact'],
  except: ['contact'],
};

let author;
const viewerByName = {};

async function createViewer(relationship) {
  const viewer = await createTestUser(server);
  await viewer.callEndpoint(chatEndpoints.createChat, { body: { type: 'direct', memberIds: [author.id] } });
  if (relationship.isContact) await saveContact(author, viewer);
  if (relationship.hasSavedAuthor) await saveContact(viewer, author);
  if (relationship.isBlocked) await blockUser(author, viewer);
  if (relationship.hasBlockedAuthor) await blockUser(viewer, author);
  return viewer;
}

beforeAll(async () => {
  author = await createTestUser(server);
  for (const [name, relationship] of Object.entries(RELATIONSHIP_BY_VIEWER)) {
    viewerByName[name] = await createViewer(relationship);
  }
});

async function sendStoryRequests(viewer, story) {
  const downloadVariant = async (variant) => {
    const { status, content } = await downloadMedia(server, viewer, story.attachment.key, { variant });
    return { status, content };
  };
  const chatId = getDirectChatId(viewer.id, author.id);
  const { message, error } = await viewer.emitEvent(
    'sendMessage',
    buildSendRequest({ chatId, storyId: story.id }),
  );
  return {
    original: await downloadVariant('original'),
    thumbnail: await downloadVariant('thumbnail'),
    view: await viewStory(viewer, story),
    like: await viewStory(viewer, story, { isLiked: true }),
    report: await viewer.sendRequest(reportEndpoints.createReport, {
      body: { targetType: 'story', targetId: story.id, reason: 'spam' },
    }),
    reply: { storyId: message?.storyId, error },
  };
}

describe.each(Object.entries(EXPECTED_VIEWERS_BY_AUDIENCE))('the audience %s', (type, expectedViewers) => {
  const socketByName = {};
  let story;

  beforeAll(async () => {
    for (const name in viewerByName) socketByName[name] = await viewerByName[name].connectSocket();
    const listedUsers = Object.keys(viewerByName)
      .filter((name) => RELATIONSHIP_BY_VIEWER[name].isListed)
      .map((name) => viewerByName[name]);
    story = await postStory(author, buildAudience(type, listedUsers));
  });

  it.each(
    Object.keys(RELATIONSHIP_BY_VIEWER).map((name) => ({ name, isAllowed: expectedViewers.includes(name) })),
  )('gives access to $name: $isAllowed', async ({ name, isAllowed }) => {
    const viewer = viewerByName[name];
    const events = await socketByName[name].listEvents('storiesChanged');
    const { reply, ...responses } = await sendStoryRequests(viewer, story);

    const accessEntries = [
      ['event', events.length > 0],
      ['strip', (await listStripStories(viewer)).some(({ id }) => id === story.id)],
      ['profile', (await listUserStories(viewer, author)).some(({ id }) => id === story.id)],
      ['reply', reply.storyId === story.id],
      ...Object.entries(responses).map(([operation, { status }]) => [operation, status === 200]),
    ];

    expect(accessEntries).toEqual(accessEntries.map(([operation]) => [operation, isAllowed]));
  });
});

it('gives a user outside the audience the same responses as for an unknown story', async () => {
  const nonContact = await createViewer({});
  const story = await postStory(author, buildAudience('contacts'));
  const collectResponses = async () => [
    await sendStoryRequests(nonContact, story),
    await listStoryViews(nonContact, story),
    await deleteStory(nonContact, story),
  ];
  const responsesWhileLive = await collectResponses();

  await deleteStory(author, story);
  await server.runJobs();

  expect(responsesWhileLive).toEqual(await collectResponses());
});
