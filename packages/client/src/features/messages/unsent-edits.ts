import { filter, firstValueFrom } from 'rxjs';
import type { LocalDatabase } from '../../database/local-database';
import { observeOutboxItems } from '../../outbox/outbox-items';
import type { OutboxItem } from '../../outbox/outbox-table';

/** Returns the text of the last edit of messageId in outboxItems. */
export function findUnsentEditText(outboxItems: OutboxItem[], messageId: string): string | undefined {
  return outboxItems
    .flatMap(({ action }) =>
      action.type === 'editMessage' && action.messageId === messageId ? action.text : [],
    )
    .at(-1);
}

/** Resolves when no edit of messageId precedes itemId in any queue. Waiting for a later edit could deadlock. */
export async function waitForEarlierEdits(
  database: LocalDatabase,
  itemId: string,
  messageId: string,
): Promise<void> {
  function hasNoEarlierEdit(items: OutboxItem[]): boolean {
    const position = items.find((item) => item.id === itemId)?.position ?? 0;
    const earlierItems = items.filter((item) => item.position < position);
    return findUnsentEditText(earlierItems, messageId) === undefined;
  }
  await firstValueFrom(observeOutboxItems(database).pipe(filter(hasNoEarlierEdit)));
}
