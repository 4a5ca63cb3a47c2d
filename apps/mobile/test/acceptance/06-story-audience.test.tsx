import { setContactName } from '@messenger/client';
import { createSignedInDevice } from '@messenger/client/test/support/test-device';
import { waitForStories } from '@messenger/client/test/support/test-stories';
import { STORY_LIFETIME_MS, storyEndpoints } from '@messenger/protocol';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { findButton, launchApp, pressButton, setUpServer, waitUntil } from '../support/app';
import { createConversation } from '../support/chats';
import { openAudienceSelector, waitForOwnStories } from '../support/stories';

const server = setUpServer();

/** Alice, who has saved Bob as a contact, posts a story for Contacts. */
async function postStoryToContacts() {
  const { alice, bob } = await createConversation(server);
  await setContactName(alice.client, bob.account, 'Bob');
  await openAudienceSelector(alice);
  fireEvent.press(await screen.findByRole('radio', { name: 'Contacts' }));
  await pressButton('Post story');
  await waitForOwnStories();
  await waitForStories(bob, alice);
  return { alice, bob };
}

async function fetchStories(device, author) {
  const request = { params: { userId: author.account.id } };
  return (await device.client.api.sendRequest(storyEndpoints.listUserStories, request)).stories;
}

it('hides a story for Contacts from a non-contact', async () => {
  const { alice, bob } = await postStoryToContacts();
  const carol = await createSignedInDevice(server, 'Carol');

  expect(await fetchStories(bob, alice)).toHaveLength(1);
  expect(await fetchStories(carol, alice)).toEqual([]);
});

it('removes a story for everyone after 24 hours', async () => {
  const { alice, bob } = await postStoryToContacts();
  await launchApp(bob);
  await findButton('New stories: Alice');

  server.advanceClock(STORY_LIFETIME_MS);
  act(() => bob.clock.advanceClock(STORY_LIFETIME_MS));

  await waitUntil(() => expect(screen.queryAllByLabelText('New stories: Alice').length).toBe(0));
  expect(await fetchStories(bob, alice)).toEqual([]);
  expect(await fetchStories(alice, alice)).toEqual([]);
});
