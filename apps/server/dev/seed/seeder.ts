import { randomUUID } from 'node:crypto';
import type { Message, SendMessageRequest } from '@messenger/protocol';
import type { ServerContext } from '../../src/context';
import { setReaction } from '../../src/features/messages/reactions';
import { updateReceipts } from '../../src/features/messages/receipts';
import { sendMessage } from '../../src/features/messages/send-message';
import type { DemoUser } from './demo-accounts';

export const MINUTES_PER_DAY = 24 * 60;

export interface Seeder {
  /** Its clock is minutesAgo behind the real time. */
  context: ServerContext;
  time: { minutesAgo: number };
  userIds: Record<DemoUser, string>;
}

export async function markRead(
  { context, userIds }: Seeder,
  reader: DemoUser,
  { chatId, seq }: Message,
): Promise<void> {
  await updateReceipts(context, userIds[reader], [{ chatId, lastDeliveredSeq: seq, lastReadSeq: seq }]);
}

/** Sends one message and advances the seeder's clock by a minute. */
export async function seedText(
  seeder: Seeder,
  chatId: string,
  sender: DemoUser,
  text: string,
  options: Pick<SendMessageRequest, 'effect' | 'replyToId'> = {},
): Promise<Message> {
  const message = await sendMessage(seeder.context, seeder.userIds[sender], {
    chatId,
    clientId: randomUUID(),
    kind: 'text',
    text,
    ...options,
  });
  await markRead(seeder, sender, message);
  seeder.time.minutesAgo -= 1;
  return message;
}

export async function seedReactions(
  { context, userIds }: Seeder,
  { chatId, id }: Message,
  reactions: [DemoUser, string][],
): Promise<void> {
  for (const [user, emoji] of reactions) {
    await setReaction(context, userIds[user], { chatId, messageId: id }, emoji);
  }
}

export async function seedConversation(
  seeder: Seeder,
  chatId: string,
  minutesAgo: number,
  lines: [DemoUser, string][],
): Promise<void> {
  seeder.time.minutesAgo = minutesAgo;
  for (const [sender, text] of lines) await seedText(seeder, chatId, sender, text);
}
