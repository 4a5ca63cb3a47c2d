// The entry point of a device's child process. It runs the real client, and executes the commands of DeviceProcess.
import { createHash, randomUUID } from 'node:crypto';
import { existsSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { inspect } from 'node:util';
import { chatEndpoints } from '@messenger/protocol';
import { Q } from '@nozbe/watermelondb';
import { BehaviorSubject, filter, firstValueFrom } from 'rxjs';
import {
  downloadMedia,
  observeOutboxItems,
  queryOutboxItems,
  sendMedia,
  sendText,
  SessionManager,
  signIn,
  systemClock,
} from '../../src';
import { readUri } from '../support/media-files';
import { createNodeFiles } from '../support/node-files';
import { createSqliteAdapter } from '../support/sqlite-adapter';

/** Keeps the senders from running ahead of the server, so that every fault meets messages in flight. */
const MAX_OUTBOX_ITEM_COUNT = 8;

const [serverUrl, directory] = process.argv.slice(2);
const getValuePath = (key) => join(directory, `${key}.json`);

const sessionManager = new SessionManager({
  serverUrl,
  deviceKind: 'phone',
  deviceName: 'Test phone',
  clock: systemClock,
  keyValueStore: {
    getString: (key) => (existsSync(getValuePath(key)) ? readFileSync(getValuePath(key), 'utf8') : undefined),
    set(key, value) {
      // A rename is atomic, so SIGKILL cannot leave a partial value.
      writeFileSync(`${getValuePath(key)}.new`, value);
      renameSync(`${getValuePath(key)}.new`, getValuePath(key));
    },
    remove: (key) => rmSync(getValuePath(key), { force: true }),
  },
  databaseAdapter: createSqliteAdapter(directory),
  hasNetwork: new BehaviorSubject(true),
  isForeground: new BehaviorSubject(true),
  files: createNodeFiles(join(directory, 'media')),
  compressVideo: async (uri) => uri,
  createUuid: randomUUID,
  reportError: (error) => process.send({ reportedError: inspect(error) }),
});
const getClient = () => sessionManager.client.value;

const commands = {
  async signIn(credentials) {
    await signIn(sessionManager, credentials);
    await firstValueFrom(getClient().hasSyncedChats.pipe(filter(Boolean)));
  },

  /** Resolves when the message is committed to the outbox. */
  async queueMessage({ chatId, text, filePath }) {
    const client = getClient();
    await firstValueFrom(
      observeOutboxItems(client.database).pipe(filter((items) => items.length < MAX_OUTBOX_ITEM_COUNT)),
    );
    if (filePath) {
      await sendMedia(client, chatId, [{ type: 'file', uri: pathToFileURL(filePath).href }], {
        caption: text,
      });
    } else {
      await sendText(client, chatId, text);
    }
  },

  listOutboxItems: () => queryOutboxItems(getClient().database),

  getLocalChat: (chatId) => getClient().database.chats.findById(chatId),

  async fetchServerChat(chatId) {
    return (await getClient().api.sendRequest(chatEndpoints.getChat, { params: { chatId } })).chat;
  },

  async listCachedMessages(chatId) {
    const messages = await getClient().database.messages.queryValues(
      Q.where('chat_id', chatId),
      Q.sortBy('seq'),
    );
    return messages.map(({ id, seq, version, text }) => ({ id, seq, version, text }));
  },

  async downloadChecksum(attachment) {
    const uri = await downloadMedia(getClient(), attachment, 'original');
    return createHash('sha256').update(readUri(uri)).digest('hex');
  },
};

process.on('message', ({ commandId, commandName, argument }) => {
  commands[commandName](argument).then(
    (result) => process.send({ commandId, result }),
    (error) => process.send({ commandId, error: inspect(error) }),
  );
});
process.on('disconnect', () => process.exit());
