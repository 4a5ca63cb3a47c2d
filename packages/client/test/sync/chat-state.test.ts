import fc from 'fast-check';
import { expect, it } from 'vitest';
import { advanceChat, applyReadHorizon, createLocalChat, mergeSnapshot } from '../../src/sync/chat-state';
import { buildChat, buildMessage } from '../support/builders';

const EMPTY_CHAT = createLocalChat(buildChat(), 0);

it('counts each incoming message once when change ranges overlap', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom('user', 'peer')), fc.nat(10), (senderIds, pageSize) => {
      const messages = senderIds.map((senderId, index) => buildMessage(index + 1, { senderId }));
      const page = messages.slice(0, pageSize);
      const chat = advanceChat(
        advanceChat(EMPTY_CHAT, page, page.length, 'user'),
        messages,
        messages.length,
        'user',
      );
      expect(chat.unreadCount).toBe(senderIds.filter((senderId) => senderId === 'peer').length);
    }),
  );
});

it.each([
  ['user', 'lastReadSeq'],
  ['peer', 'peerReadSeq'],
] as const)('keeps the highest receipt of %s in any order of events', (userId, field) => {
  fc.assert(
    fc.property(fc.array(fc.nat(50)), (seqs) => {
      const events = seqs.map((seq) => ({ chatId: 'chat', userId, lastDeliveredSeq: seq, lastReadSeq: seq }));
      const chat = events.reduce((result, event) => applyReadHorizon(result, event, 'user'), EMPTY_CHAT);
      expect(chat[field]).toBe(Math.max(0, ...seqs));
    }),
  );
});

it('never moves the cursor when it merges a snapshot', () => {
  fc.assert(
    fc.property(fc.nat(5), fc.nat(5), (cursor, version) => {
      expect(mergeSnapshot({ ...EMPTY_CHAT, version: cursor }, buildChat({ version })).version).toBe(cursor);
    }),
  );
});

it('keeps the settings when it merges a snapshot with a lower settingsVersion', () => {
  const chat = { ...EMPTY_CHAT, settings: { ...EMPTY_CHAT.settings, isHidden: true }, settingsVersion: 1 };

  expect(mergeSnapshot(chat, buildChat({ settingsVersion: 0 })).settings).toEqual(chat.settings);
});
