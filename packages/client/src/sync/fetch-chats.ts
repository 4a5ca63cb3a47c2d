import {
  type Chat,
  chatEndpoints,
  MAX_SYNC_CURSOR_COUNT,
  messageEndpoints,
  type SyncCursor,
} from '@messenger/protocol';
import { hasErrorCode } from '../api/errors';
import type { ClientContext } from '../client';
import type { LocalChat } from '../features/chats/chats-table';
import { updateLocalChat } from '../features/chats/local-chats';
import { fetchStaleGames } from '../features/games/game-sync';
import { storeChangeRanges } from './store-messages';
import { deleteLocalChat, storeSnapshots } from './store-snapshots';

// A quarter of the server's limit keeps one response small enough for a slow link.
const CURSORS_PER_REQUEST = MAX_SYNC_CURSOR_COUNT / 4;

async function fetchChanges(context: ClientContext, initialCursors: SyncCursor[]): Promise<void> {
  const pendingCursors = [...initialCursors];
  while (pendingCursors.length > 0) {
    const cursors = pendingCursors.splice(0, CURSORS_PER_REQUEST);
    const { changes } = await context.api.sendRequest(messageEndpoints.syncMessages, { body: { cursors } });
    const ranges = cursors.flatMap((cursor) =>
      changes.filter((change) => change.chatId === cursor.chatId).map((change) => ({ ...cursor, ...change })),
    );
    await storeChangeRanges(context, ranges);
    for (const { chatId, version, hasMore } of changes) {
      if (hasMore) pendingCursors.push({ chatId, afterVersion: version });
    }
  }
}

/**
 * version decreases when the server is restored from a backup, and settingsVersion when the user leaves and
 * joins again. The chat is then loaded as a new one. snapshot must have been requested after chat was read.
 */
function needsReload(chat: LocalChat, snapshot: Chat): boolean {
  return (
    snapshot.version < Math.max(chat.version, chat.maxMessageVersion) ||
    snapshot.settingsVersion < chat.settingsVersion
  );
}

/** previousChats is the local state from before the snapshots were requested. */
async function catchUpWithSnapshots(
  context: ClientContext,
  snapshots: Chat[],
  previousChats: LocalChat[],
): Promise<void> {
  const snapshotById = new Map(snapshots.map((snapshot) => [snapshot.id, snapshot]));
  for (const chat of previousChats) {
    const snapshot = snapshotById.get(chat.id);
    if (snapshot && needsReload(chat, snapshot)) {
      await updateLocalChat(context, chat.id, () => ({ existsOnServer: false }));
    }
  }

  const cursors = await storeSnapshots(context, snapshots);
  if (cursors.length === 0) return;
  await fetchChanges(context, cursors);

  // Changes give only an estimate of unreadCount. A snapshot of the same version replaces it with the exact value.
  await storeSnapshots(context, snapshots);
  for (const chat of await context.database.chats.findByIds(cursors.map((cursor) => cursor.chatId))) {
    const snapshot = snapshotById.get(chat.id);
    if (chat.version !== snapshot?.version || chat.lastReadSeq !== snapshot.lastReadSeq) {
      context.chatInvalidated.next(chat.id);
    }
  }
}

/** Brings one chat up to date, or deletes it if the user is not a member. */
export async function fetchChat(context: ClientContext, chatId: string): Promise<void> {
  const previousChats = await context.database.chats.findByIds([chatId]);
  try {
    const { chat } = await context.api.sendRequest(chatEndpoints.getChat, { params: { chatId } });
    await catchUpWithSnapshots(context, [chat], previousChats);
    await fetchStaleGames(context, [chat]);
  } catch (error) {
    if (!hasErrorCode(error, 'not_a_member')) throw error;
    if (previousChats.some((chat) => chat.existsOnServer)) await deleteLocalChat(context, chatId);
  }
}

/** Brings every chat up to date, and deletes those that the server no longer lists. */
export async function fetchAllChats(context: ClientContext): Promise<void> {
  // A chat that is stored after this read can be newer than the server's list, and must not be deleted.
  const previousChats = await context.database.chats.queryValues();
  const listedChatIds = new Set<string>();
  let cursor: string | undefined;
  do {
    const { chats, nextCursor } = await context.api.sendRequest(chatEndpoints.listChats, {
      querystring: { cursor },
    });
    await catchUpWithSnapshots(context, chats, previousChats);
    await fetchStaleGames(context, chats);
    chats.forEach((chat) => listedChatIds.add(chat.id));
    cursor = nextCursor ?? undefined;
  } while (cursor);

  for (const chat of previousChats) {
    if (chat.existsOnServer && !listedChatIds.has(chat.id)) await deleteLocalChat(context, chat.id);
  }
}
