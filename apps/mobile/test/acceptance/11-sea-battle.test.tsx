import { fireShot, placeFleet, sendGameCommand } from '@messenger/client';
import { FLEET } from '@messenger/sea-battle/test/support/sample-fleet';
import { createGame } from '@messenger/server/test/support/test-games';
import { screen, within } from '@testing-library/react-native';
import { expectText, findButton, pressButton, setUpServer, waitUntil } from '../support/app';
import {
  createGameGroup,
  fireFromDevice,
  fireFromScreen,
  launchGroupChat,
  waitForGame,
} from '../support/games';

const NAMES = ['Alice', 'Bob', 'Carol', 'Dave'];
const BANNER_TEXT = 'Sea battle with Bob and Carol';
const server = setUpServer();

async function expectBannerTitle(title) {
  const banner = await findButton(BANNER_TEXT);
  await waitUntil(() => expect(within(banner).queryByText(title)).toBeOnTheScreen());
}

it('moves the banner from the first of three players to the next after a miss', async () => {
  const { devices, chatId } = await createGameGroup(server, NAMES);
  const [alice, bob, carol] = devices;
  await launchGroupChat(alice);
  await pressButton(/4 members/);
  await pressButton('Start a sea battle');
  for (const device of [bob, carol]) {
    const game = await waitForGame(device, chatId, ({ phase }) => phase === 'lobby');
    await sendGameCommand(device.client, game, 'joinGame');
  }
  await pressButton('Start the game');
  await pressButton('Ready');
  for (const device of [bob, carol]) {
    const game = await waitForGame(device, chatId, ({ phase }) => phase === 'placing');
    await placeFleet(device.client, game, FLEET);
  }
  await pressButton('Back');
  await findButton('Add members');
  await pressButton('Back');
  await expectBannerTitle('Your turn');

  await pressButton(BANNER_TEXT);
  await fireFromScreen('J10');
  await pressButton('Back');

  await expectBannerTitle('Bob’s turn');
});

it('lets the fourth member spectate but not fire', async () => {
  const { devices, chatId } = await createGameGroup(server, NAMES);
  const [alice, bob, carol, dave] = devices;
  await createGame(server, chatId, [alice.account.id, bob.account.id, carol.account.id]);
  await launchGroupChat(dave);
  await pressButton('Watch');

  await fireFromDevice(alice, chatId, bob, 0);

  await expectText('Alice → Bob A1 hit');
  expect(screen.getByLabelText('Bob · 10 ships. Ships: none. Hits: A1.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('J10')).toBeNull();
  const game = await waitForGame(dave, chatId, ({ moveCount }) => moveCount === 1);
  const shot = fireShot(dave.client, game, { targetId: bob.account.id, cell: 1 });
  await expect(shot).rejects.toMatchObject({ code: 'not_a_player' });
});
