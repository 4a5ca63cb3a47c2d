import { describe, expect, it } from 'vitest';
import { createDirectChat, getChat, sendMessages, setUpServer, updateChatSettings } from '../support';

const server = setUpServer();

describe('chat settings', () => {
  it('change only the given fields', async () => {
    const { chatId, sender } = await createDirectChat(server);
    await updateChatSettings(sender, chatId, { isMuted: true });

    const { settings } = await updateChatSettings(sender, chatId, { isPinned: true });

    expect(settings).toEqual({ isMuted: true, isPinned: true, isHidden: false, clearedSeq: 0 });
  });

  it("leave the other member's snapshot unchanged", async () => {
    const { chatId, sender, recipient } = await createDirectChat(server);
    await sender.sendMessage({ chatId });
    const expectedChat = await getChat(recipient, chatId);

    await updateChatSettings(sender, chatId, { isMuted: true, clearedSeq: 1 });

    expect(await getChat(recipient, chatId)).toEqual(expectedChat);
  });

  it("emit chatChanged to the user's devices", async () => {
    const { chatId, sender } = await createDirectChat(server);
    const connection = await sender.connectSocket();

    await updateChatSettings(sender, chatId, { isMuted: true });

    expect(await connection.listEvents('chatChanged')).toEqual([{ chatId }]);
  });
});

describe('clearedSeq', () => {
  it('removes the history from the snapshot', async () => {
    const { chatId, sender, recipient } = await createDirectChat(server);
    await sender.sendMessage({ chatId });

    const chat = await updateChatSettings(recipient, chatId, { clearedSeq: 1 });

    expect(chat).toMatchObject({ lastMessage: null, unreadCount: 0 });
  });

  it.each([1, 99])('stays at lastSeq 2 when it is then set to %i', async (clearedSeq) => {
    const { chatId, sender } = await createDirectChat(server);
    await sendMessages(sender, chatId, 2);
    await updateChatSettings(sender, chatId, { clearedSeq: 2 });

    expect((await updateChatSettings(sender, chatId, { clearedSeq })).settings.clearedSeq).toBe(2);
  });
});
