import { act, fireEvent, screen } from '@testing-library/react-native';
import { enterText, expectText, pressButton, setUpServer } from '../support/app';
import { openConversation, waitForChat } from '../support/chats';

const server = setUpServer();
const spies: jest.SpyInstance[] = [];
afterEach(() => spies.splice(0).forEach((spy) => spy.mockRestore()));

function failComposerRendering() {
  const draftModule = jest.requireActual('../../src/features/messages/composer/use-draft');
  spies.push(
    jest.spyOn(console, 'error').mockImplementation(),
    jest.spyOn(draftModule, 'useDraft').mockImplementation(() => {
      throw new Error('render failed');
    }),
  );
}

it('returns from a crashed chat to a chat list that shows its draft', async () => {
  const { alice } = await openConversation(server);
  const input = await screen.findByLabelText('Message');
  failComposerRendering();
  fireEvent.changeText(input, 'See you at');
  await expectText('Your messages and drafts are safe.');

  await pressButton('Back');

  await expectText('Draft: See you at');
  expect(alice.reportedErrors.splice(0)).toEqual([new Error('render failed')]);
});

it('saves the draft as soon as the app enters the background', async () => {
  const { alice, chatId } = await openConversation(server);
  await enterText('Message', 'See you at');

  act(() => alice.isForeground.next(false));

  expect(await waitForChat(alice, chatId)).toMatchObject({ draft: 'See you at' });
});
