import type { StoryAudience } from '@messenger/protocol';
import { filter, firstValueFrom } from 'rxjs';
import { observeStories, postStories } from '../../src';
import { createPhoto } from './media-files';

export const EVERYONE: StoryAudience = { type: 'everyone', userIds: [] };

/** Resolves with the stories of author on device, once isExpected accepts them. */
export function waitForStories(device, author, isExpected = (stories) => stories.length > 0) {
  return firstValueFrom(observeStories(device.client, [author.account.id]).pipe(filter(isExpected)));
}

export function listStories(device, author) {
  return waitForStories(device, author, () => true);
}

/** Resolves with the story when the server has published it. */
export async function publishStory(author, media = createPhoto(author)) {
  const index = (await listStories(author, author)).length;
  await postStories(author.client, [media], EVERYONE);
  return (await waitForStories(author, author, (stories) => stories[index]?.status === 'live'))[index];
}
