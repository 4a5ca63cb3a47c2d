import { chatParamsSchema, messageResponseSchema } from '@messenger/protocol';
import { BehaviorSubject } from 'rxjs';
import { BackgroundTask } from '../background-task';
import type { ClientContext } from '../client';
import { Timer } from '../clock';
import { sendPendingReceipts } from '../features/messages/receipt-sync';
import { fetchAllChats, fetchChat } from './fetch-chats';
import { storeMessage } from './store-messages';

/** The interval of the version comparison that finds an event which was lost while the socket stayed up. */
export const FULL_SYNC_INTERVAL_MS = 60_000;
const MAX_SINGLE_FETCH_COUNT = 10;

/**
 * Keeps the local chats and messages equal to the server's. Live events are stored as they arrive.
 * Fetches run one at a time, so a response that an invalidation made stale is always followed by a newer one.
 * Returns a subject that becomes true when the first complete fetch has finished.
 */
export function startChatSync(context: ClientContext): BehaviorSubject<boolean> {
  const { gateway, chatInvalidated, lifetime } = context;
  const hasSynced = new BehaviorSubject(false);
  const fullSyncTimer = new Timer(context.clock);
  const staleChatIds = new Set<string>();
  let needsFullSync = true;

  const task = new BackgroundTask(context, lifetime, async () => {
    if (!gateway.isConnected()) return;
    const chatIds = [...staleChatIds];
    const isFullSync = needsFullSync || chatIds.length > MAX_SINGLE_FETCH_COUNT;
    staleChatIds.clear();
    needsFullSync = false;
    try {
      // The server computes unreadCount from lastReadSeq, so it needs the local value first.
      await sendPendingReceipts(context);
      if (isFullSync) await runFullSync();
      else for (const chatId of chatIds) await fetchChat(context, chatId);
    } catch (error) {
      needsFullSync = true;
      throw error;
    }
  });

  async function runFullSync(): Promise<void> {
    fullSyncTimer.scheduleCallback(FULL_SYNC_INTERVAL_MS, requestFullSync);
    await fetchAllChats(context);
    hasSynced.next(true);
  }

  function requestFullSync(): void {
    needsFullSync = true;
    task.requestRun();
  }

  lifetime.add(gateway.connected.subscribe(requestFullSync));
  lifetime.add(
    chatInvalidated.subscribe((chatId) => {
      staleChatIds.add(chatId);
      task.requestRun();
    }),
  );
  lifetime.add(() => fullSyncTimer.cancel());
  gateway.addEventListener('chatChanged', chatParamsSchema, ({ chatId }) => chatInvalidated.next(chatId));
  gateway.addEventListener('messageAdded', messageResponseSchema, ({ message }) =>
    storeMessage(context, message),
  );
  gateway.addEventListener('messageUpdated', messageResponseSchema, ({ message }) =>
    storeMessage(context, message),
  );
  return hasSynced;
}
