import { STORY_LIFETIME_MS, storyEndpoints } from '@messenger/protocol';
import { firstValueFrom } from 'rxjs';
import { describe, expect, it } from 'vitest';
import {
  deleteStory,
  downloadMedia,
  findCachedMedia,
  markStoryViewed,
  observeStoryStrip,
  openDirectChat,
  postStories,
  sendText,
  setContactName,
  setStoriesMuted,
  setStoryLiked,
  setUserBlocked,
  updateChatSettings,
} from '../../src';
import { createPhoto, listStoredFiles } from '../support/media-files';
import { setUpServer } from '../support/set-up-server';
import { createDirectChat, expectEmptyOutbox } from '../support/test-chats';
import { createSecondDevice, createSignedInDevice } from '../support/test-device';
import { EVERYONE, listStories, publishStory, waitForStories } from '../support/test-stories';

const server = await setUpServer();

async function createReceivedStory() {
  const { sender: author, recipient: viewer, chatId } = await createDirectChat(server);
  const story = await publishStory(author);
  await waitForStories(viewer, author);
  await downloadMedia(viewer.client, story.attachment, 'original');
  return { author, viewer, chatId, story };
}

function getStrip(device) {
  return firstValueFrom(observeStoryStrip(device.client));
}

describe('posting', () => {
  it('publishes a story that was queued before a restart', async () => {
    const { sender, recipient } = await createDirectChat(server);
    sender.disableNetwork();
    await postStories(sender.client, [createPhoto(sender)], EVERYONE);

    await sender.restartClient();
    sender.enableNetwork();

    expect(await waitForStories(recipient, sender)).toMatchObject([{ status: 'live' }]);
  });

  it("moves the published file into the author's cache", async () => {
    const { author, story } = await createReceivedStory();

    await expect
      .poll(() => findCachedMedia(author.client, story.attachment.key, 'original'))
      .toContain('/cache/');
  });

  it('cancels an unsent story that is deleted', async () => {
    const author = await createSignedInDevice(server);
    author.disableNetwork();
    await postStories(author.client, [createPhoto(author)], EVERYONE);

    await deleteStory(author.client, (await listStories(author, author))[0].id);
    author.enableNetwork();

    await expectEmptyOutbox(author);
    expect(await listStories(author, author)).toEqual([]);
    await expect.poll(() => listStoredFiles(author)).toEqual([]);
  });

  it('deletes a cancelled story whose post commits after its deletion', async () => {
    const author = await createSignedInDevice(server);
    const heldPost = author.proxy.holdNextPacket('request', /^POST \/stories$/);
    await postStories(author.client, [createPhoto(author)], EVERYONE);
    await heldPost;
    const [story] = await listStories(author, author);
    await deleteStory(author.client, story.id);
    await author.restartClient();
    await expectEmptyOutbox(author);
    const { api } = author.client;

    // The restart aborted the held request, so an equal request stands in for its late commit.
    await api.sendRequest(storyEndpoints.postStory, {
      body: { mediaKey: story.attachment.key, audience: EVERYONE },
    });

    await expect.poll(() => api.sendRequest(storyEndpoints.listStories, {})).toMatchObject({ stories: [] });
  });
});

describe('offline actions', () => {
  it('shows an offline like after a restart', async () => {
    const { author, viewer, story } = await createReceivedStory();
    viewer.disableNetwork();

    await setStoryLiked(viewer.client, story.id, true);
    await viewer.restartClient();

    expect(await listStories(viewer, author)).toMatchObject([{ isViewed: true, isLiked: true }]);
  });

  it.each([
    ['watched', (client, story) => markStoryViewed(client, story.id)],
    ['muted', (client, story) => setStoriesMuted(client, story.authorId, true)],
  ])('syncs the state %s to a second device', async (state, runAction) => {
    const { viewer, story } = await createReceivedStory();
    const secondDevice = await createSecondDevice(server, viewer);
    await expect.poll(() => getStrip(secondDevice)).toMatchObject([{ state: 'unwatched' }]);
    viewer.disableNetwork();

    await runAction(viewer.client, story);
    viewer.enableNetwork();

    await expect.poll(() => getStrip(secondDevice)).toMatchObject([{ state }]);
  });
});

describe('the strip', () => {
  it('puts an unwatched story before a newer watched one', async () => {
    const { viewer } = await createReceivedStory();
    const contact = await createSignedInDevice(server);
    const newerStory = await publishStory(contact);
    await setContactName(viewer.client, contact.account, 'Contact');

    await markStoryViewed(viewer.client, newerStory.id);

    await expect.poll(() => getStrip(viewer)).toMatchObject([{ state: 'unwatched' }, { state: 'watched' }]);
  });

  it('lists the earlier story of a new chat partner', async () => {
    const [author, viewer] = await Promise.all([createSignedInDevice(server), createSignedInDevice(server)]);
    await publishStory(author);

    await sendText(author.client, await openDirectChat(author.client, viewer.account), 'Hello');

    await expect.poll(() => getStrip(viewer)).toHaveLength(1);
  });

  it('omits a user whose direct chat is hidden', async () => {
    const { viewer, chatId } = await createReceivedStory();

    await updateChatSettings(viewer.client, chatId, { isHidden: true });

    expect(await getStrip(viewer)).toEqual([]);
  });
});

describe('removal', () => {
  it.each([
    ['deletes the story', ({ author, story }) => deleteStory(author.client, story.id)],
    ['blocks the viewer', ({ author, viewer }) => setUserBlocked(author.client, viewer.account.id, true)],
  ])("deletes the viewer's copy when the author %s", async (_title, runAction) => {
    const fixture = await createReceivedStory();

    await runAction(fixture);

    await expect.poll(() => listStoredFiles(fixture.viewer)).toEqual([]);
    expect(await getStrip(fixture.viewer)).toEqual([]);
  });

  it('finds a deletion that happened while the device was offline', async () => {
    const { author, viewer, story } = await createReceivedStory();
    viewer.disableNetwork();
    await deleteStory(author.client, story.id);
    await expectEmptyOutbox(author);

    viewer.enableNetwork();

    await expect.poll(() => getStrip(viewer)).toEqual([]);
  });

  it('deletes the cached media at expiry without a network', async () => {
    const { viewer } = await createReceivedStory();
    viewer.disableNetwork();

    viewer.clock.advanceClock(STORY_LIFETIME_MS);

    expect(await getStrip(viewer)).toEqual([]);
    await expect.poll(() => listStoredFiles(viewer)).toEqual([]);
  });

  it.each([-3, 3])(
    'keeps a story for 24 hours on a device whose clock is off by %i days',
    async (dayCount) => {
      const { sender, recipient } = await createDirectChat(server);
      await recipient.killClient();
      recipient.clock.advanceClock(dayCount * STORY_LIFETIME_MS);
      recipient.launchClient();
      await publishStory(sender);
      await waitForStories(recipient, sender);
      recipient.disableNetwork();

      recipient.clock.advanceClock(STORY_LIFETIME_MS - 60_000);
      expect(await getStrip(recipient)).toHaveLength(1);
      recipient.clock.advanceClock(60_000);
      expect(await getStrip(recipient)).toEqual([]);
    },
  );

  it('does not extend a story when the clock is set back offline', async () => {
    const { viewer } = await createReceivedStory();
    viewer.disableNetwork();
    await viewer.killClient();
    viewer.clock.advanceClock(-7 * STORY_LIFETIME_MS);
    viewer.launchClient();
    await expect
      .poll(() => viewer.client.database.metadata.findById('serverTimeSample'))
      .toMatchObject({ value: expect.stringContaining(String(viewer.clock.now())) });

    viewer.clock.advanceClock(STORY_LIFETIME_MS);

    expect(await getStrip(viewer)).toEqual([]);
  });
});
