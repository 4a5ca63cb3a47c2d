import { reportEndpoints, storyEndpoints } from '@messenger/protocol';
import { uploadMedia } from '../../support';
import { buildAudience, postStory } from '../../support/test-stories';
import { MEMBERS_PER_CHAT, OWNER, SIGNED_IN_USERS } from '../policies';

const NON_MEMBER_RESULTS = { nonMember: 'story_not_found', removedMember: 'story_not_found' };
const AUDIENCE = { ...SIGNED_IN_USERS, ...NON_MEMBER_RESULTS };
const AUTHOR = { ...OWNER, ...NON_MEMBER_RESULTS };

/** The owner posts a story whose audience is the chat's current members. Returns its id. */
async function postToMembers({ server, chatId, owner }) {
  const members = await server.context.database
    .selectFrom('memberships')
    .select('userId as id')
    .where('chatId', '=', chatId)
    .execute();
  return (await postStory(owner, buildAudience('selected', members))).id;
}

async function buildStoryRequest(fixture) {
  return { params: { storyId: await postToMembers(fixture) } };
}

export const storyRows = [
  { endpoint: storyEndpoints.listStories, policy: SIGNED_IN_USERS },
  {
    endpoint: storyEndpoints.listUserStories,
    policy: MEMBERS_PER_CHAT,
    async buildRequest(fixture) {
      await postToMembers(fixture);
      return { params: { userId: fixture.owner.id } };
    },
    hasEffect: ({ stories }) => stories.length > 0,
  },
  {
    endpoint: storyEndpoints.postStory,
    policy: SIGNED_IN_USERS,
    buildRequest: async ({ actor, owner }) => ({
      body: { mediaKey: (await uploadMedia(actor.id ? actor : owner)).key, audience: buildAudience() },
    }),
  },
  { endpoint: storyEndpoints.deleteStory, policy: AUTHOR, buildRequest: buildStoryRequest },
  { endpoint: storyEndpoints.listStoryViews, policy: AUTHOR, buildRequest: buildStoryRequest },
  {
    endpoint: storyEndpoints.viewStory,
    policy: AUDIENCE,
    buildRequest: async (fixture) => ({ ...(await buildStoryRequest(fixture)), body: { isLiked: true } }),
  },
  {
    endpoint: storyEndpoints.setStoriesMuted,
    policy: SIGNED_IN_USERS,
    buildRequest: ({ owner }) => ({ params: { userId: owner.id }, body: { isMuted: true } }),
  },
  {
    endpoint: reportEndpoints.createReport,
    variant: 'a story',
    policy: AUDIENCE,
    buildRequest: async (fixture) => ({
      body: { targetType: 'story', targetId: await postToMembers(fixture), reason: 'spam' },
    }),
  },
];
