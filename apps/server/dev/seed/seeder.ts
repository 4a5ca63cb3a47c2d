import { randomUUID } from 'node:crypto';
import type { Message, SendMessageRequest } from '@messenger/protocol';
import type { ServerContext, ServerDependencies } from '../../src/context';
import { createServer } from '../../src/create-server';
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

/** Runs operation on a server that does not listen, and whose clock is time.minutesAgo behind. */
export async function withSeedServer(
  dependencies: ServerDependencies,
  operation: (context: ServerContext, time: Seeder['time']) => Promise<void>,
): Promise<void> {
  const time = { minutesAgo: 0 };
  const clock = { now: () => new Date(dependencies.clock.now().getTime() - time.minutesAgo * 60_000) };
  const { http, context } = await createServer({ ...dependencies, clock });
  try {
    await operation(context, time);
  } finally {
    await http.close();
  }
}

export async function markRead(
  { context, userIds }: Seeder,
  reader: DemoUser,
  { chatId, seq }: Message,
): Promise<void> {
  await updateReceipts(context, userIds[reader], [{ chatId, lastDeliveredSeq: seq, lastReadSeq: seq }]);
}

export async function seedMessage(
  seeder: Seeder,
  chatId: string,
  sender: DemoUser,
  content: Omit<SendMessageRequest, 'chatId' | 'clientId'>,
): Promise<Message> {
  const request = { chatId, clientId: randomUUID(), ...content };
  const message = await sendMessage(seeder.context, seeder.userIds[sender], request);
  await markRead(seeder, sender, message);
  return message;
}

/** Sends one text and advances the seeder's clock by a minute. */
export async function seedText(
  seeder: Seeder,
  chatId: string,
  sender: DemoUser,
  text: string,
  options: Pick<SendMessageRequest, 'effect' | 'replyToId'> = {},
): Promise<Message> {
  const message = await seedMessage(seeder, chatId, sender, { kind: 'text', text, ...options });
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
