import { chatEndpoints, memberEndpoints, messageEndpoints, receiptEndpoints } from '@messenger/protocol';
import { createTestUser } from './test-users';

export async function createDirectChat(server) {
  const [sender, recipient] = await Promise.all([createTestUser(server), createTestUser(server)]);
  const { chat } = await sender.callEndpoint(chatEndpoints.createChat, {
    body: { type: 'direct', memberIds: [recipient.id] },
  });
  return { chatId: chat.id, sender, recipient };
}

export async function createTitledChat(owner, type, members = [], fields = {}) {
  const body = { type, title: `Test ${type}`, memberIds: members.map((member) => member.id), ...fields };
  return (await owner.callEndpoint(chatEndpoints.createChat, { body })).chat;
}

/** memberCount does not include the owner. */
export async function createGroup(server, memberCount = 1, type = 'group') {
  const [owner, ...members] = await Promise.all(
    Array.from({ length: memberCount + 1 }, () => createTestUser(server)),
  );
  const chat = await createTitledChat(owner, type, members);
  return { chatId: chat.id, owner, members, member: members[0] };
}

export function createChannel(server, subscriberCount = 1) {
  return createGroup(server, subscriberCount, 'channel');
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

export async function deleteMessage(user, { chatId, id }, scope?) {
  const request = { params: { chatId, messageId: id }, querystring: scope && { scope } };
  return (await user.callEndpoint(messageEndpoints.deleteMessage, request)).message;
}

export async function editMessage(user, { chatId, id }, text) {
  const request = { params: { chatId, messageId: id }, body: { text } };
  return (await user.callEndpoint(messageEndpoints.editMessage, request)).message;
}

export async function setReaction(user, { chatId, id }, emoji) {
  const request = { params: { chatId, messageId: id }, body: { emoji } };
  return (await user.callEndpoint(messageEndpoints.setReaction, request)).message;
}

/** Returns the current state of a message, as user sees it. */
export async function fetchMessage(user, { chatId, seq }) {
  return (await listMessages(user, chatId, { beforeSeq: seq + 1, limit: 1 }))[0];
}

export function setPinnedMessage(user, chatId, messageId) {
  return user.callEndpoint(chatEndpoints.setPinnedMessage, { params: { chatId }, body: { messageId } });
}

export async function updateChatSettings(user, chatId, body) {
  return (await user.callEndpoint(chatEndpoints.updateChatSettings, { params: { chatId }, body })).chat;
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

export function addMember(admin, chatId, user) {
  return admin.callEndpoint(memberEndpoints.addMembers, { params: { chatId }, body: { userIds: [user.id] } });
}

export function setMemberRole(admin, chatId, member, body) {
  return admin.callEndpoint(memberEndpoints.setMemberRole, { params: { chatId, userId: member.id }, body });
}

export async function getInviteCode(admin, chatId) {
  return (await admin.callEndpoint(memberEndpoints.getInviteCode, { params: { chatId } })).inviteCode;
}

export async function joinChat(user, inviteCode) {
  return (await user.callEndpoint(memberEndpoints.joinChat, { params: { inviteCode } })).chat;
}

export function removeMember(admin, chatId, member) {
  return admin.callEndpoint(memberEndpoints.removeMember, { params: { chatId, userId: member.id } });
}
