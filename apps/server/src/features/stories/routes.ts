import { storyEndpoints } from '@messenger/protocol';
import type { ServerContext } from '../../context';
import type { HttpServer } from '../../http/http-server';
import { deleteStory } from './delete-stories';
import { postStory } from './post-story';
import { setStoriesMuted } from './story-mutes';
import { listStoriesByAuthor, listStripStories } from './story-queries';
import { listStoryViews, viewStory } from './story-views';
import { assertOwnStory } from './visibility';

export function registerStoryRoutes(http: HttpServer, context: ServerContext): void {
  http.route({
    ...storyEndpoints.listStories,
    handler: ({ identity }) => listStripStories(context, identity.userId),
  });

  http.route({
    ...storyEndpoints.listUserStories,
    handler: ({ identity, params }) => listStoriesByAuthor(context, identity.userId, params.userId),
  });

  http.route({
    ...storyEndpoints.postStory,
    handler: ({ identity, body }) => postStory(context, identity.userId, body),
  });

  http.route({
    ...storyEndpoints.deleteStory,
    handler: async ({ identity, params }) => {
      await assertOwnStory(context.database, identity.userId, params.storyId, context.clock.now());
      await deleteStory(context, params.storyId);
      return {};
    },
  });

  http.route({
    ...storyEndpoints.viewStory,
    handler: async ({ identity, params, body }) => {
      await viewStory(context, identity.userId, params.storyId, body.isLiked);
      return {};
    },
  });

  http.route({
    ...storyEndpoints.listStoryViews,
    handler: ({ identity, params, query }) =>
      listStoryViews(context, identity.userId, params.storyId, query.cursor),
  });

  http.route({
    ...storyEndpoints.setStoriesMuted,
    handler: async ({ identity, params, body }) => {
      await setStoriesMuted(context, identity.userId, params.userId, body.isMuted);
      return {};
    },
  });
}
