import { createChat } from '../../src/features/chats/create-chat';
import { setPinnedMessage } from '../../src/features/chats/update-chat';
import type { DemoUser } from './demo-accounts';
import { seedAlbum, seedVoice } from './media';
import { markRead, MINUTES_PER_DAY, seedConversation, type Seeder, seedReactions, seedText } from './seeder';

async function createChatWithAlex({ context, userIds }: Seeder, peer: DemoUser): Promise<string> {
  const chat = await createChat(context, userIds.alex, { type: 'direct', memberIds: [userIds[peer]] });
  return chat.id;
}

async function seedMayaChat(seeder: Seeder): Promise<void> {
  const chatId = await createChatWithAlex(seeder, 'maya');
  await seedConversation(seeder, chatId, MINUTES_PER_DAY + 90, [
    ['maya', 'Are you free this weekend? The forecast finally looks good ☀️'],
    ['alex', 'I am! What do you have in mind?'],
  ]);
  const proposal = await seedText(
    seeder,
    chatId,
    'maya',
    'The ridge trail. It is about 14 km, with a cabin at the top: https://example.com/ridge-trail',
  );
  await seedReactions(seeder, proposal, [['alex', '🔥']]);
  await seedText(seeder, chatId, 'alex', 'Count me in');
  await setPinnedMessage(seeder.context, seeder.userIds.alex, chatId, proposal.id);

  seeder.time.minutesAgo = 40;
  await seedAlbum(seeder, chatId, 'maya');
  await seedVoice(seeder, chatId, 'maya');
  const question = await seedText(seeder, chatId, 'maya', 'Saturday or Sunday?');
  await seedText(seeder, chatId, 'alex', 'Saturday works', { replyToId: question.id });
  const offer = await seedText(seeder, chatId, 'alex', 'I’ll bring the coffee ☕');
  await seedReactions(seeder, offer, [['maya', '❤️']]);
  await seedConversation(seeder, chatId, 37, [
    ['maya', 'Perfect, the cabin is booked'],
    ['maya', 'Meet at the station at 7?'],
  ]);
}

/** Long enough to need several pages of history. */
async function seedLeoChat(seeder: Seeder): Promise<void> {
  const chatId = await createChatWithAlex(seeder, 'leo');
  const replies = [
    'Nice pace!',
    'I am still on the sofa 🛋️',
    'See you at the track',
    'That hill again?',
    '💪',
  ];
  for (let day = 1; day <= 60; day++) {
    await seedConversation(seeder, chatId, (61 - day) * MINUTES_PER_DAY, [
      ['leo', `Training day ${day}: ${5 + ((day * 7) % 11)} km`],
      ['alex', replies[day % replies.length] ?? ''],
    ]);
  }
  await seedConversation(seeder, chatId, 150, [
    ['leo', 'I signed up for the half marathon. No way back now'],
  ]);
  await markRead(seeder, 'leo', await seedText(seeder, chatId, 'alex', 'I’ll be at the finish line 🏁'));
}

export async function seedDirectChats(seeder: Seeder): Promise<void> {
  await seedLeoChat(seeder);
  await seedConversation(seeder, await createChatWithAlex(seeder, 'sam'), 3 * MINUTES_PER_DAY, [
    ['sam', 'First Arabic lesson done'],
    ['sam', 'مرحبا يا صديقي، كيف حالك اليوم؟'],
    ['alex', 'Impressive! Now teach me'],
  ]);
  await seedConversation(seeder, await createChatWithAlex(seeder, 'irina'), 2 * MINUTES_PER_DAY, [
    ['alex', 'Did the book arrive?'],
    ['irina', 'Да, спасибо! I am already on chapter four 📖'],
  ]);
  await seedMayaChat(seeder);
}
