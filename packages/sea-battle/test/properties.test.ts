import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  ALL_CELLS,
  applyFleet,
  applyResignation,
  applyShot,
  applyStart,
  buildGameView,
  createLobby,
  createRandomFleet,
  isCellMarked,
  isEliminated,
  isFleetValid,
  listShipCells,
} from '../src';

const GAME_RUN_OPTIONS = { numRuns: 4 };
const RESIGNATION_PROBABILITY = 0.002;

const randomSourceArbitrary = fc
  .infiniteStream(fc.noBias(fc.nat(999_999)))
  .map((integers) => () => integers.next().value / 1_000_000);

/** Returns every state of one game. Each move is chosen from the shooter's own view. */
function playRandomGame(playerCount, getRandomNumber) {
  const pickItem = (items) => items[Math.floor(getRandomNumber() * items.length)];
  const userIds = ['a', 'b', 'c', 'd'].slice(0, playerCount);
  let state = applyStart(createLobby(userIds));
  for (const userId of userIds) state = applyFleet(state, userId, createRandomFleet(getRandomNumber));

  const states = [state];
  while (state.phase === 'playing') {
    const { boards, turnUserId, moveCount } = buildGameView({ state }, state.turnUserId);
    const target = pickItem(boards.filter((board) => board.userId !== turnUserId && !isEliminated(board)));
    const cell = pickItem(ALL_CELLS.filter((candidate) => !isCellMarked(target, candidate)));
    state =
      getRandomNumber() < RESIGNATION_PROBABILITY
        ? applyResignation(state, pickItem([turnUserId, target.userId]))
        : applyShot(state, turnUserId, { moveNumber: moveCount + 1, targetId: target.userId, cell });
    states.push(state);
  }
  return states;
}

function listUnhitCells({ moves }, { userId, ships }) {
  const shotCells = new Set(moves.filter((move) => move.targetId === userId).map((move) => move.cell));
  return ships.flatMap(listShipCells).filter((cell) => !shotCells.has(cell));
}

it('creates only valid random fleets', () => {
  fc.assert(
    fc.property(randomSourceArbitrary, (getRandomNumber) => {
      expect(isFleetValid(createRandomFleet(getRandomNumber))).toBe(true);
    }),
  );
});

describe.each([2, 3, 4])('a random game of %i players', (playerCount) => {
  function assertForGames(assertStates) {
    fc.assert(
      fc.property(randomSourceArbitrary, (getRandomNumber) =>
        assertStates(playRandomGame(playerCount, getRandomNumber)),
      ),
      GAME_RUN_OPTIONS,
    );
  }

  it('ends with the owner of the last fleet as its only winner', () => {
    assertForGames((states) => {
      const state = states.at(-1);
      const remainingPlayers = state.players.filter(
        (player) => player.status !== 'resigned' && listUnhitCells(state, player).length > 0,
      );

      expect(remainingPlayers.map((player) => player.userId)).toEqual([state.winnerId]);
    });
  });

  it("shows nobody another player's unhit cell before the end", () => {
    assertForGames((states) => {
      const leakedCells = states.slice(0, -1).flatMap((state) =>
        [state.turnUserId, null].flatMap((viewerId) =>
          buildGameView({ state }, viewerId)
            .boards.filter((board) => board.userId !== viewerId)
            .flatMap((board) => listUnhitCells(state, board)),
        ),
      );

      expect(leakedCells).toEqual([]);
    });
  });
});
