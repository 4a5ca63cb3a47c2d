import { gameEndpoints, userEndpoints } from '@messenger/protocol';
import { FIRST_EMPTY_CELL } from '@messenger/sea-battle/test/support/sample-fleet';
import { expect, it } from 'vitest';
import { REMINDER_DELAY_MS } from '../../src/features/games/game-update-query';
import { gameJobs } from '../../src/features/games/jobs';
import { PUSH_TEXT } from '../../src/features/notifications/push-text';
import { createTestSession, setUpServer } from '../support';
import { createGroupWithGame, fireShots } from '../support/test-games';
import { flushPushes, registerToken } from '../support/test-pushes';

const server = setUpServer();

/** players[1], who owns token, has just received the turn. */
async function createNotifiedTurn({ notifiesGames = true } = {}) {
  const { params, players } = await createGroupWithGame(server);
  await players[1].callEndpoint(userEndpoints.updateAccount, { body: { notifiesGames } });
  const token = await registerToken(players[1]);
  // A shot connects its session in the foreground, where that session receives no pushes.
  await fireShots(await createTestSession(server, players[0]), params, players[1], [FIRST_EMPTY_CELL]);
  await flushPushes(server, token);
  return { params, players, token };
}

async function countPushes(token, body) {
  return (await flushPushes(server, token)).filter((push) => push.body === body).length;
}

async function runJobsAfter(durationMs) {
  server.advanceClock(durationMs);
  await server.runJobs();
}

it("sends a push with the group's title that opens the game", async () => {
  const { params, token } = await createNotifiedTurn();

  const push = (await flushPushes(server, token)).find(({ body }) => body === PUSH_TEXT.gameTurn);

  expect(push).toMatchObject({
    title: 'Test group',
    channelId: 'games',
    data: { topic: 'game', chatId: params.chatId },
  });
});

it('sends no push to a player who does not have the turn', async () => {
  const { params, players } = await createGroupWithGame(server, 3);
  const token = await registerToken(players[2]);

  await fireShots(players[0], params, players[2], [FIRST_EMPTY_CELL]);

  expect(await countPushes(token, PUSH_TEXT.gameTurn)).toBe(0);
});

it('sends no push when notifiesGames is off', async () => {
  const { token } = await createNotifiedTurn({ notifiesGames: false });

  expect(await countPushes(token, PUSH_TEXT.gameTurn)).toBe(0);
});

it('sends one push for a turn with several shots', async () => {
  const { params, players, token } = await createNotifiedTurn();

  await fireShots(await createTestSession(server, players[1]), params, players[0], [0, 1]);

  expect(await countPushes(token, PUSH_TEXT.gameTurn)).toBe(1);
});

it('sends no reminder before 24 hours', async () => {
  const { token } = await createNotifiedTurn();

  await runJobsAfter(REMINDER_DELAY_MS - 60_000);

  expect(await countPushes(token, PUSH_TEXT.gameReminder)).toBe(0);
});

it('sends one reminder per turn', async () => {
  const { token } = await createNotifiedTurn();

  await runJobsAfter(REMINDER_DELAY_MS);
  await runJobsAfter(REMINDER_DELAY_MS);

  expect(await countPushes(token, PUSH_TEXT.gameReminder)).toBe(1);
});

it('sends one reminder when several nodes run the job together', async () => {
  const { token } = await createNotifiedTurn();
  server.advanceClock(REMINDER_DELAY_MS);

  await Promise.all([...gameJobs, ...gameJobs].map((job) => job.runJob(server.context)));

  expect(await countPushes(token, PUSH_TEXT.gameReminder)).toBe(1);
});

it('keeps the reminder of a turn after a hit', async () => {
  const { params, players, token } = await createNotifiedTurn();
  await runJobsAfter(REMINDER_DELAY_MS / 2);

  await fireShots(await createTestSession(server, players[1]), params, players[0], [0]);
  await runJobsAfter(REMINDER_DELAY_MS / 2);

  expect(await countPushes(token, PUSH_TEXT.gameReminder)).toBe(1);
});

it('sends a new reminder for the next turn', async () => {
  const { params, players } = await createNotifiedTurn();
  const token = await registerToken(players[0]);
  await runJobsAfter(REMINDER_DELAY_MS);

  await fireShots(await createTestSession(server, players[1]), params, players[0], [FIRST_EMPTY_CELL]);
  await runJobsAfter(REMINDER_DELAY_MS);

  expect(await countPushes(token, PUSH_TEXT.gameReminder)).toBe(1);
});

it('sends no reminder for a cancelled game', async () => {
  const { params, players, token } = await createNotifiedTurn();
  await players[0].callEndpoint(gameEndpoints.cancelGame, { params });

  await runJobsAfter(REMINDER_DELAY_MS);

  expect(await countPushes(token, PUSH_TEXT.gameReminder)).toBe(0);
});
