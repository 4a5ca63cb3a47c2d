import { openGame, sendGameCommand } from '@messenger/client';
import { createGame } from '@messenger/server/test/support/test-games';
import { fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { expectText, findButton, pressButton, setUpServer, waitUntil } from '../support/app';
import {
  createGameGroup,
  fireFromScreen,
  launchGroupChat,
  openGameScreen,
  pressText,
  waitForGame,
} from '../support/games';

const server = setUpServer();

function dragShipToTopLeft(index) {
  fireGestureHandler(getByGestureTestId(`ship-drag-${index}`), [
    {},
    {},
    { translationX: -999, translationY: -999 },
  ]);
}

it("joins a game from the game's message", async () => {
  const { devices, chatId } = await createGameGroup(server);
  await openGame(devices[0].client, chatId);
  await launchGroupChat(devices[1]);

  await pressButton('Join the game');

  await expectText('Alice and you');
});

it('disables Ready while a dragged ship overlaps another', async () => {
  await openGameScreen(server, 'placing');
  await findButton('Ready');

  dragShipToTopLeft(0);
  await findButton(/Ship of 4 cells from A1/);
  dragShipToTopLeft(9);

  await screen.findAllByLabelText('Ship of 1 cell at A1, too close to another ship');
  expect(screen.getByRole('button', { name: 'Ready' })).toBeDisabled();
});

it("moves a ship with a screen reader's action", async () => {
  await openGameScreen(server, 'placing');
  await findButton('Ready');
  dragShipToTopLeft(0);
  const ship = await findButton(/Ship of 4 cells from A1 /);

  fireEvent(ship, 'accessibilityAction', { nativeEvent: { actionName: 'Move right' } });

  expect(await findButton(/Ship of 4 cells from B1 /)).toBeOnTheScreen();
});

it('restores a fleet that was not ready when its screen closed', async () => {
  await openGameScreen(server, 'placing');
  await findButton('Ready');
  dragShipToTopLeft(0);
  await findButton(/Ship of 4 cells from A1 /);

  await pressButton('Back');
  await pressButton('Open sea battle');

  expect(await findButton(/Ship of 4 cells from A1 /)).toBeOnTheScreen();
});

it('marks the cells around a sunk ship', async () => {
  await openGameScreen(server, 'playing');

  await fireFromScreen('D5');

  await expectText('Sunk! Fire again.');
  expect(screen.getByLabelText('E6, empty')).toBeDisabled();
});

it('keeps the aimed cell after a shot fails offline', async () => {
  const { alice, toasts } = await openGameScreen(server, 'playing');
  alice.disableNetwork();
  await fireFromScreen('A1');
  await waitUntil(() => expect(toasts).toEqual([expect.stringMatching(/reach the server/)]));

  alice.enableNetwork();
  await waitUntil(() => expect(alice.client.gateway.isConnected()).toBe(true));
  await waitUntil(() => expect(screen.getByText('Fire at A1')).toBeEnabled());
  await pressText('Fire at A1');

  await expectText('A hit! Fire again.');
});

it('opens a rematch after a resignation during placement', async () => {
  await openGameScreen(server, 'placing');
  await pressButton('Game options');
  await pressButton('Resign');
  await expectText('Resign from this game?');
  await pressButton('Resign');
  await expectText('Bob won!');

  await pressButton('Rematch');

  await expectText('2 of 4 players joined');
});

it('keeps the result on the screen when an admin opens the next game', async () => {
  const { devices, chatId } = await createGameGroup(server);
  const [alice, bob] = devices;
  await createGame(server, chatId, [alice.account.id, bob.account.id]);
  await sendGameCommand(alice.client, await waitForGame(alice, chatId, Boolean), 'resignGame');
  await launchGroupChat(bob);
  await pressButton('Open the board');
  await expectText('No shots were fired.');

  await openGame(alice.client, chatId, { isRematch: true });

  await findButton('Go to the new game');
  await expectText('You won!');
});

it('lets an admin cancel a game', async () => {
  await openGameScreen(server, 'lobby');

  await pressButton('Game options');
  await pressButton('End the game');
  await expectText('End the game for everyone?');
  await pressButton('End the game');

  await expectText('Game cancelled');
});
