import { fireShot, observeGame } from '@messenger/client';
import { createSignedInDevice } from '@messenger/client/test/support/test-device';
import { createGame } from '@messenger/server/test/support/test-games';
import { fireEvent, screen } from '@testing-library/react-native';
import { filter, firstValueFrom } from 'rxjs';
import { findTouchableText, launchApp, pressButton } from './app';
import { createTitledChat } from './chats';

export function waitForGame(device, chatId, isExpected) {
  return firstValueFrom(observeGame(device.client, chatId).pipe(filter((game) => game && isExpected(game))));
}

/** The first name owns the group "Hikers". */
export async function createGameGroup(server, names = ['Alice', 'Bob']) {
  const devices = await Promise.all(names.map((name) => createSignedInDevice(server, name)));
  return { devices, chatId: await createTitledChat(devices[0], devices.slice(1)) };
}

export async function launchGroupChat(device) {
  const app = await launchApp(device);
  await pressButton(/Hikers/);
  return app;
}

/** Shows Alice the screen of her game against Bob, in which she has the first turn. */
export async function openGameScreen(server, phase) {
  const { devices, chatId } = await createGameGroup(server);
  const [alice, bob] = devices;
  await createGame(server, chatId, [alice.account.id, bob.account.id], phase);
  await waitForGame(alice, chatId, (game) => game.phase === phase);
  const app = await launchGroupChat(alice);
  await pressButton('Open sea battle');
  return { ...app, alice, bob, chatId };
}

export async function fireFromDevice(device, chatId, target, cell) {
  const game = await waitForGame(device, chatId, ({ turnUserId }) => turnUserId === device.account.id);
  await fireShot(device.client, game, { targetId: target.account.id, cell });
}

/** A query by role is slow next to the 100 buttons of a grid. */
export async function pressText(text) {
  fireEvent.press(await findTouchableText(text));
}

export async function fireFromScreen(cellName) {
  fireEvent.press(await screen.findByLabelText(cellName));
  await pressText(`Fire at ${cellName}`);
}
