import { messageEndpoints, SEARCH_PAGE_SIZE } from '@messenger/protocol';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  createDirectChat,
  createTitledChat,
  deleteMessage,
  editMessage,
  sendMessages,
  setUpServer,
  updateChatSettings,
} from '../support';

const server = setUpServer();

function searchMessages(user, querystring) {
  return user.callEndpoint(messageEndpoints.searchMessages, { querystring });
}

async function searchTexts(user, query, options = {}) {
  return (await searchMessages(user, { query, ...options })).messages.map((message) => message.text);
}

async function createChatWithText(text) {
  const chat = await createDirectChat(server);
  return { ...chat, message: await chat.sender.sendMessage({ chatId: chat.chatId, text }) };
}

describe('message search', () => {
  it.each([
    ['jose', 'Call José tomorrow'],
    ['tom CALL', 'Call José tomorrow'],
    ['strasse', 'Große Straße'],
    ['ири', 'Привет, Ирина'],
    ['ΟΔΟΣ', 'η οδός'],
    ['مرحبا', 'مَرْحَبًا يا صديقي'],
    ['جميل', 'جمـــيل'],
    ['שלום', 'שָׁלוֹם'],
    ['ספר', 'בית־ספר'],
    ['नमस्', 'नमस्ते दोस्त'],
    ['東京', '明日は東京へ行きます'],
    ['안녕', '안녕하세요'],
    ['ครับ', 'สวัสดีครับ'],
    ['ດີ', 'ສະບາຍດີ'],
    ['🎉', 'Done🎉'],
    ['ridge', 'https://example.com/ridge-trail'],
  ])('matches %s in %s', async (query, text) => {
    const { recipient } = await createChatWithText(text);

    expect(await searchTexts(recipient, query)).toEqual([text]);
  });

  it.each([
    'ello',
    'hello other',
    'hello | other',
    '!other',
    ':*',
    '%',
    '\\',
    "'); drop table messages; --",
    'a\0(',
  ])('does not match %j in Hello', async (query) => {
    const { recipient } = await createChatWithText('Hello');

    expect(await searchTexts(recipient, query)).toEqual([]);
  });

  it('finds any message by its own text', async () => {
    const { chatId, sender } = await createDirectChat(server);
    const unit = fc.oneof(
      fc.constantFrom(...'\'"\\:*&|!()<-> '),
      fc.string({ unit: 'binary', maxLength: 1 }),
    );
    await fc.assert(
      fc.asyncProperty(fc.string({ unit, maxLength: 30 }), async (suffix) => {
        const { text } = await sender.sendMessage({ chatId, text: `a${suffix}` });

        expect(await searchTexts(sender, text)).toContain(text);
      }),
      { numRuns: 30 },
    );
  });

  it.each(['a', '\ufdfa', '한'])('finds a message of 4,096 repetitions of %s', async (character) => {
    const { recipient, message } = await createChatWithText(character.repeat(4096));

    expect(await searchTexts(recipient, character.repeat(128))).toEqual([message.text]);
  });

  it('returns each match once across pages, newest first', async () => {
    const { chatId, sender } = await createDirectChat(server);
    const messages = await sendMessages(sender, chatId, SEARCH_PAGE_SIZE + 2);

    const firstPage = await searchMessages(sender, { query: 'hello' });
    const lastPage = await searchMessages(sender, { query: 'hello', cursor: firstPage.nextCursor });

    expect([...firstPage.messages, ...lastPage.messages]).toEqual(messages.toReversed());
  });

  it('is limited to chatId when it is given', async () => {
    const { chatId, sender } = await createChatWithText('Hello direct');
    await sender.sendMessage({ chatId: (await createTitledChat(sender, 'group')).id, text: 'Hello group' });

    expect(await searchTexts(sender, 'hello')).toEqual(['Hello group', 'Hello direct']);
    expect(await searchTexts(sender, 'hello', { chatId })).toEqual(['Hello direct']);
  });

  it('matches only the new text of an edited message', async () => {
    const { sender, message } = await createChatWithText('Before');

    await editMessage(sender, message, 'After');

    expect(await searchTexts(sender, 'before')).toEqual([]);
    expect(await searchTexts(sender, 'after')).toEqual(['After']);
  });

  it.each([
    ['deleted for everyone', (user, message) => deleteMessage(user, message)],
    ['deleted for oneself', (user, message) => deleteMessage(user, message, 'self')],
    [
      'in a cleared history',
      (user, { chatId, seq }) => updateChatSettings(user, chatId, { clearedSeq: seq }),
    ],
    ['in a hidden chat', (user, { chatId }) => updateChatSettings(user, chatId, { isHidden: true })],
  ])('omits a message that is %s', async (_title, applyChange) => {
    const { sender, message } = await createChatWithText('Hello');

    await applyChange(sender, message);

    expect(await searchTexts(sender, 'hello')).toEqual([]);
  });
});
