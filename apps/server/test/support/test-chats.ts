import { chatEndpoints, messageEndpoints, receiptEndpoints } from '@messenger/protocol';
import { createTestUser } from './test-users';

export async function createDirectChat(server) {
  const [sender, recipient] = await Promise.all([createTestUser(server), createTestUser(server)]);
  const { chat } = await sender.callEndpoint(chatEndpoints.createChat, {
    body: { type: 'direct', memberIds: [recipient.id] },
  });
  return { chatId: chat.id, sender, recipient };
}

/** memberCount does not include the owner. */
export async function createGroup(server, memberCount = 1) {
  const [owner, ...members] = await Promise.all(
    Array.from({ length: memberCount + 1 }, () => createTestUser(server)),
  );
  const { chat } = await owner.callEndpoint(chatEndpoints.createChat, {
    body: { type: 'group', title: 'Test group', memberIds: members.map((member) => member.id) },
  });
  return { chatId: chat.id, owner, members, member: members[0] };
}

export function sendMessages(sender, chatId, messageCount) {
  return Promise.all(Array.from({ length: messageCount }, () => sender.sendMessage({ chatId })));
}

export async function getChat(user, chatId) {
  return (await user.callEndpoint(chatEndpoints.getChat, { params: { chatId } })).chat;
}

export async function listMessages(user, chatId, querystring = {}) {
  return (await user.callEndpoint(messageEndpoints.listMessages, { params: { chatId }, querystring }))
    .messages;
}

export async function deleteMessage(user, { chatId, id }) {
  return (await user.callEndpoint(messageEndpoints.deleteMessage, { params: { chatId, messageId: id } }))
    .message;
}

/** Returns one page of changes, or undefined if user is not a member. */
export async function syncChat(user, chatId, afterVersion) {
  const body = { cursors: [{ chatId, afterVersion }] };
  return (await user.callEndpoint(messageEndpoints.syncMessages, { body })).changes[0];
}

/** An omitted lastDeliveredSeq or lastReadSeq is 0. */
export function updateReceipts(user, ...receipts) {
  const body = { receipts: receipts.map((receipt) => ({ lastDeliveredSeq: 0, lastReadSeq: 0, ...receipt })) };
  return user.callEndpoint(receiptEndpoints.updateReceipts, { body });
}

export function removeMember(admin, chatId, member) {
  return admin.callEndpoint(chatEndpoints.removeMember, { params: { chatId, userId: member.id } });
}
