import { randomUUID } from 'node:crypto';
import { reportEndpoints, userEndpoints } from '@messenger/protocol';
import { describe, expect, it } from 'vitest';
import { runOperatorCommand } from '../../src/features/reports/operator-command';
import { listOpenReports } from '../../src/features/reports/reports';
import {
  createDirectChat,
  deleteMessage,
  editMessage,
  fetchMessage,
  sendSignInRequest,
  setUpServer,
} from '../support';
import { getProfile } from '../support/account-settings';

const server = setUpServer();

function runCommand(...commandArguments) {
  return runOperatorCommand(server.context.database, commandArguments);
}

function sendReport(reporter, targetType, targetId) {
  return reporter.sendRequest(reportEndpoints.createReport, {
    body: { targetType, targetId, reason: 'spam' },
  });
}

async function listReports(targetId) {
  return (await listOpenReports(server.context.database)).filter((report) => report.targetId === targetId);
}

async function createReportedMessage(text = 'Buy now') {
  const { chatId, sender, recipient } = await createDirectChat(server);
  const message = await sender.sendMessage({ chatId, text });
  await sendReport(recipient, 'message', message.id);
  return { message, author: sender, reporter: recipient };
}

async function resolveReport(targetId, ...options) {
  const [report] = await listReports(targetId);
  await runCommand('resolve', report.id, ...options);
  await server.runJobs();
}

describe('reporting', () => {
  it('stores one report when a request is repeated', async () => {
    const { message, reporter } = await createReportedMessage();

    await sendReport(reporter, 'message', message.id);

    expect(await listReports(message.id)).toHaveLength(1);
  });

  it('keeps the reported text after its author edits it', async () => {
    const { message, author } = await createReportedMessage('An insult');

    await editMessage(author, message, 'A compliment');

    expect(await runCommand('list')).toContain('An insult');
  });

  it('rejects a report of an own message', async () => {
    const { message, author } = await createReportedMessage();

    expect((await sendReport(author, 'message', message.id)).errorCode).toBe('validation_failed');
  });

  it('rejects a report of an unknown user', async () => {
    const { reporter } = await createReportedMessage();

    expect((await sendReport(reporter, 'user', randomUUID())).errorCode).toBe('user_not_found');
  });
});

describe('the operator command', () => {
  it('escapes terminal control characters in reported text', async () => {
    await createReportedMessage('a\u001b[2Jb\u009b');

    expect(await runCommand('list')).toContain('a\\x1B[2Jb\\x9B');
  });

  it('leaves the content in place without --remove-content', async () => {
    const { message, reporter } = await createReportedMessage();

    await resolveReport(message.id);

    expect((await fetchMessage(reporter, message)).text).toBe('Buy now');
  });

  it('sends the tombstone of a removed message to open sockets', async () => {
    const { message, reporter } = await createReportedMessage();
    const connection = await reporter.connectSocket();

    await resolveReport(message.id, '--remove-content');

    const [event] = await connection.listEvents('messageUpdated');
    expect(event.message).toMatchObject({ id: message.id, text: null, isDeleted: true });
  });

  it('closes a report whose message is already deleted', async () => {
    const { message, author } = await createReportedMessage();
    await deleteMessage(author, message);

    await resolveReport(message.id, '--remove-content');

    expect(await listReports(message.id)).toEqual([]);
  });

  it('clears the profile of a reported user', async () => {
    const { author, reporter } = await createReportedMessage();
    await sendReport(reporter, 'user', author.id);

    await resolveReport(author.id, '--remove-content');

    expect(await getProfile(reporter, author)).toMatchObject({ displayName: '', username: null });
  });

  it('closes the sockets of a suspended account', async () => {
    const { message, author } = await createReportedMessage();
    const { socket } = await author.connectSocket();

    await resolveReport(message.id, '--suspend');

    await expect.poll(() => socket.connected).toBe(false);
  });

  it('rejects the access token of a suspended account', async () => {
    const { message, author } = await createReportedMessage();

    await resolveReport(message.id, '--suspend');

    expect((await author.sendRequest(userEndpoints.getAccount)).status).toBe(401);
  });

  it('refuses a sign-in until the account is unsuspended', async () => {
    const { message, author } = await createReportedMessage();
    await resolveReport(message.id, '--suspend');
    expect((await sendSignInRequest(server, author.email)).errorCode).toBe('account_suspended');

    await runCommand('unsuspend', author.id);

    expect((await sendSignInRequest(server, author.email)).status).toBe(200);
  });

  it('fails for an unknown report', async () => {
    await expect(runCommand('resolve', randomUUID())).rejects.toThrow('does not exist');
  });

  it.each([[[]], [['resolve', '42']], [['list', '--suspnd']]])(
    'prints the usage for %j',
    async (commandArguments) => {
      await expect(runCommand(...commandArguments)).rejects.toThrow('Usage:');
    },
  );
});
