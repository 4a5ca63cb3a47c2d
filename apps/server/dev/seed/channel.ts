import { createChat } from '../../src/features/chats/create-chat';
import { updateChatSettings } from '../../src/features/chats/update-chat';
import { markRead, MINUTES_PER_DAY, seedConversation, type Seeder, seedReactions, seedText } from './seeder';

export async function seedChannel(seeder: Seeder): Promise<void> {
  const { context, time, userIds } = seeder;
  time.minutesAgo = 14 * MINUTES_PER_DAY;
  const { id: chatId } = await createChat(context, userIds.irina, {
    type: 'channel',
    title: 'Design Weekly',
    description: 'Short notes on type, colour and motion.',
    username: 'designweekly',
    memberIds: [userIds.alex, userIds.maya, userIds.sam],
  });
  await updateChatSettings(context, userIds.alex, chatId, { isMuted: true });
  await markRead(
    seeder,
    'alex',
    await seedText(seeder, chatId, 'irina', 'Welcome! A few design notes, every week.'),
  );

  await seedConversation(seeder, chatId, 7 * MINUTES_PER_DAY, [
    ['irina', 'Design it in grey first. If the hierarchy works without colour, colour can only help.'],
    ['irina', 'Further reading on contrast: https://example.com/contrast'],
  ]);
  time.minutesAgo = 240;
  const post = await seedText(
    seeder,
    chatId,
    'irina',
    'This week: motion should explain where things came from ✨',
  );
  await seedReactions(seeder, post, [
    ['maya', '🔥'],
    ['sam', '🔥'],
  ]);
}
