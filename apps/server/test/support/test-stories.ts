import { storyEndpoints } from '@messenger/protocol';
import { uploadMedia } from './test-media';

export function buildAudience(type = 'everyone', users = []) {
  return { type, userIds: users.map((user) => user.id) };
}

export async function postStory(author, audience = buildAudience(), uploadOptions?) {
  const body = { mediaKey: (await uploadMedia(author, uploadOptions)).key, audience };
  return (await author.callEndpoint(storyEndpoints.postStory, { body })).stories[0];
}

export async function listStripStories(viewer) {
  return (await viewer.callEndpoint(storyEndpoints.listStories)).stories;
}

export async function listUserStories(viewer, author) {
  return (await viewer.callEndpoint(storyEndpoints.listUserStories, { params: { userId: author.id } }))
    .stories;
}

export function viewStory(viewer, story, body = {}) {
  return viewer.sendRequest(storyEndpoints.viewStory, { params: { storyId: story.id }, body });
}

export function listStoryViews(user, story, querystring = {}) {
  return user.sendRequest(storyEndpoints.listStoryViews, { params: { storyId: story.id }, querystring });
}

export function deleteStory(user, story) {
  return user.sendRequest(storyEndpoints.deleteStory, { params: { storyId: story.id } });
}
