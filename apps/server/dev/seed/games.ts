import { randomUUID } from 'node:crypto';
import type { Ship } from '@messenger/protocol';
import { applyFleet, applyJoin, applyShot, applyStart } from '@messenger/sea-battle';
import { openGame } from '../../src/features/games/open-game';
import { updateGame } from '../../src/features/games/update-game';
import type { DemoUser } from './demo-accounts';
import type { Seeder } from './seeder';

const FLEET: Ship[] = [
  { row: 9, column: 0, length: 4, isVertical: false },
  { row: 2, column: 2, length: 3, isVertical: false },
  { row: 5, column: 7, length: 3, isVertical: true },
  { row: 0, column: 0, length: 2, isVertical: true },
  { row: 5, column: 1, length: 2, isVertical: false },
  { row: 2, column: 9, length: 2, isVertical: true },
  { row: 0, column: 7, length: 1, isVertical: false },
  { row: 6, column: 4, length: 1, isVertical: false },
  { row: 9, column: 6, length: 1, isVertical: false },
  { row: 7, column: 9, length: 1, isVertical: false },
];

function transposeShip({ row, column, length, isVertical }: Ship): Ship {
  return { row: column, column: row, length, isVertical: !isVertical };
}

const FLEETS: [DemoUser, Ship[]][] = [
  ['alex', FLEET.map(transposeShip)],
  ['leo', FLEET],
  ['maya', FLEET.map(transposeShip)],
];

const SHOTS: [shooter: DemoUser, target: DemoUser, cells: number[]][] = [
  ['alex', 'leo', [18]],
  ['leo', 'maya', [70, 44]],
  ['maya', 'leo', [70]],
  ['alex', 'leo', [22, 23, 24, 56]],
  ['leo', 'alex', [63]],
  ['maya', 'leo', [83]],
  ['alex', 'leo', [99]],
  ['leo', 'alex', [15, 25]],
  ['leo', 'maya', [11]],
  ['maya', 'alex', [44]],
  ['alex', 'leo', [57]],
];

/** Alex has just hit a ship of Leo, and has the turn. */
export async function seedGame({ context, userIds }: Seeder, chatId: string): Promise<void> {
  const game = await openGame(context, userIds.alex, chatId, { clientId: randomUUID(), isRematch: false });
  const location = { chatId, gameId: game.id };
  for (const [player] of FLEETS) {
    await updateGame(context, userIds[player], location, (state) => applyJoin(state, userIds[player]));
  }
  await updateGame(context, userIds.alex, location, applyStart);
  for (const [player, ships] of FLEETS) {
    await updateGame(context, userIds[player], location, (state) =>
      applyFleet(state, userIds[player], ships),
    );
  }
  for (const [shooter, target, cells] of SHOTS) {
    for (const cell of cells) {
      await updateGame(context, userIds[shooter], location, (state) =>
        applyShot(state, userIds[shooter], {
          moveNumber: state.moves.length + 1,
          targetId: userIds[target],
          cell,
        }),
      );
    }
  }
}
