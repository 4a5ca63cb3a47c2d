import { sendSticker } from '@messenger/client';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { expectNoText, expectText, findButton, pressButton, setUpServer } from '../support/app';
import { openConversation, sendFromComposer, waitForChat } from '../support/chats';
import { finishEffect, setUpFakeEffects } from '../support/fake-effects';

const server = setUpServer();

async function sendStickerFromPanel(packName, stickerName) {
  await pressButton('Stickers');
  fireEvent.press(await screen.findByRole('tab', { name: packName }));
  await pressButton(stickerName);
}

async function receiveSticker(stickerId) {
  const { bob, chatId } = await openConversation(server);
  await sendSticker(bob.client, chatId, stickerId);
}

it('delivers a sticker chosen in the panel', async () => {
  const { bob, chatId } = await openConversation(server);

  await sendStickerFromPanel('Animals', 'Fox sticker');

  const { lastMessage } = await waitForChat(bob, chatId, (chat) => chat.lastSeq === 2);
  expect(lastMessage).toMatchObject({ kind: 'sticker', stickerId: 'animals/fox' });
});

it('lists a sent sticker in the recent row', async () => {
  await openConversation(server);
  await sendStickerFromPanel('Animals', 'Fox sticker');

  await pressButton('Stickers');

  expect(within(await screen.findByLabelText('Recent')).getByLabelText('Fox sticker')).toBeOnTheScreen();
});

it('shows a placeholder for an unknown sticker', async () => {
  await receiveSticker('future/sticker');

  await expectText('Update the app to see this sticker');
});

describe('a premium sticker', () => {
  setUpFakeEffects();

  it('has a star', async () => {
    await receiveSticker('party/unicorn');

    expect(within(await findButton('Unicorn premium sticker')).getByTestId('premium-star')).toBeOnTheScreen();
  });

  it('plays its effect for the sender', async () => {
    await openConversation(server);

    await sendStickerFromPanel('Party, premium', 'Unicorn premium sticker');

    await expectText('Rainbow effect');
  });

  it('plays its effect for the receiver on the first visit only', async () => {
    await receiveSticker('party/unicorn');
    await finishEffect('Rainbow');

    await pressButton('Back');
    await pressButton(/Bob/);
    await sendFromComposer('Thanks');
    await screen.findByLabelText('Delivered');

    await expectNoText('Rainbow effect');
  });

  it('replays its effect when pressed', async () => {
    await receiveSticker('party/unicorn');
    await finishEffect('Rainbow');

    await pressButton('Unicorn premium sticker');

    await expectText('Rainbow effect');
  });
});
