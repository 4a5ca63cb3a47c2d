import { createChat } from '../../src/features/chats/create-chat';
import { setPinnedMessage } from '../../src/features/chats/update-chat';
import { seedGame } from './games';
import { seedFile, seedVideo } from './media';
import { MINUTES_PER_DAY, seedConversation, type Seeder, seedReactions, seedText } from './seeder';

async function seedTripGroup(seeder: Seeder): Promise<void> {
  const { context, time, userIds } = seeder;
  time.minutesAgo = 180;
  const { id: chatId } = await createChat(context, userIds.alex, {
    type: 'group',
    title: 'Weekend trip',
    description: 'Two days on the ridge trail, one night in the cabin.',
    memberIds: [userIds.maya, userIds.leo, userIds.sam],
  });
  await seedConversation(seeder, chatId, 179, [
    ['alex', 'Maya and I are hiking the ridge trail this weekend. Who else is in?'],
    ['leo', 'Me! It counts as training'],
    ['sam', 'Only if nobody makes me run it'],
  ]);
  const packingList = await seedText(
    seeder,
    chatId,
    'maya',
    'Bring boots, a rain jacket, a headlamp and 2 litres of water',
  );
  await seedReactions(seeder, packingList, [
    ['alex', '👍'],
    ['leo', '👍'],
    ['sam', '🙏'],
  ]);
  await setPinnedMessage(context, userIds.alex, chatId, packingList.id);

  time.minutesAgo = 55;
  const question = await seedText(seeder, chatId, 'sam', 'What are we doing about dinner?');
  const reply = await seedText(seeder, chatId, 'alex', 'The cabin has a stove. I’m making pasta 🍝', {
    replyToId: question.id,
  });
  await seedReactions(seeder, reply, [
    ['maya', '❤️'],
    ['sam', '❤️'],
    ['leo', '🔥'],
  ]);
  await seedText(seeder, chatId, 'leo', 'Then dessert is on me', { replyToId: reply.id });
  await seedVideo(seeder, chatId, 'leo', 'video');
  await seedVideo(seeder, chatId, 'maya', 'circle');
  await seedFile(seeder, chatId, 'sam');
  await seedGame(seeder, chatId);
  await seedText(seeder, chatId, 'leo', 'Your turn, captain ⚓');
  await seedText(seeder, chatId, 'maya', 'Got train tickets for all four of us! 🎉', { effect: 1 });
}

async function seedFamilyGroup(seeder: Seeder): Promise<void> {
  const { context, time, userIds } = seeder;
  time.minutesAgo = 30 * MINUTES_PER_DAY;
  const { id: chatId } = await createChat(context, userIds.leo, {
    type: 'group',
    title: 'Family',
    memberIds: [userIds.alex, userIds.irina],
  });
  await seedConversation(seeder, chatId, MINUTES_PER_DAY + 200, [
    ['leo', 'Grandma turns 80 next month. Lunch at our place?'],
    ['irina', 'I’ll bake the honey cake 🎂'],
    ['leo', 'And not a word to her, it’s a surprise'],
    ['alex', 'I’ll dig out the old photo albums'],
  ]);
}

export async function seedGroups(seeder: Seeder): Promise<void> {
  await seedFamilyGroup(seeder);
  await seedTripGroup(seeder);
}
