import type { OutboxAction } from './outbox-action';
import { listActionMedia } from './outbox-items';
import type { OutboxItem } from './outbox-table';

/** Later items of a queue do not wait for an item that uploads more than this. */
export const MAX_BLOCKING_UPLOAD_BYTES = 10 * 1024 ** 2;

function isBlocking({ action }: OutboxItem): boolean {
  const totalBytes = listActionMedia(action).reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
  return totalBytes <= MAX_BLOCKING_UPLOAD_BYTES;
}

function findReferencedItemId(action: OutboxAction): string | undefined {
  if (action.type === 'deleteStory') return action.storyId;
  if (action.type === 'sendMessage') return action.request.replyToId;
  return 'messageId' in action ? action.messageId : undefined;
}

/** Returns those of a queue's ordered items that may run now. No item passes a message that it refers to. */
export function selectRunnableItems(items: OutboxItem[]): OutboxItem[] {
  const runnableItems: OutboxItem[] = [];
  const earlierIds = new Set<string | undefined>();
  for (const item of items) {
    if (!earlierIds.has(findReferencedItemId(item.action))) {
      runnableItems.push(item);
      if (isBlocking(item)) break;
    }
    earlierIds.add(item.id);
  }
  return runnableItems;
}
