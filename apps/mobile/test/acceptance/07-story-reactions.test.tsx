import { screen, within } from '@testing-library/react-native';
import { enterText, expectText, findButton, launchApp, pressButton, setUpServer } from '../support/app';
import { waitForChat } from '../support/chats';
import { createReceivedStories, waitForOwnStories } from '../support/stories';

const server = setUpServer();

it("shows a viewer with a like in the author's viewer list", async () => {
  const { alice, bob } = await createReceivedStories(server);
  await launchApp(alice);
  await pressButton('New stories: Bob');
  await pressButton('Like');
  await findButton('Remove like');

  await launchApp(bob);
  await waitForOwnStories();
  await pressButton('My story');
  await pressButton('1 view · 1 like');

  await screen.findByLabelText('Liked');
  expect(within(await findButton(/Alice/)).getByLabelText('Liked')).toBeOnTheScreen();
});

it('shows a reply in the direct chat with a story preview', async () => {
  const { alice, bob, chatId } = await createReceivedStories(server);
  await launchApp(alice);
  await pressButton('New stories: Bob');
  await enterText('Reply privately', 'What a view');
  await pressButton('Send reply');
  await waitForChat(bob, chatId, (chat) => chat.lastMessage.text === 'What a view');

  await launchApp(bob);
  await pressButton(/Alice/);

  await expectText('Story');
  await expectText('Photo');
  await expectText(/What a view/);
});
