import { ApiError, type DeletionScope, hasUserContent } from '@messenger/protocol';
import fc from 'fast-check';
import {
  addMembers,
  clearChat,
  deleteMessage,
  editMessage,
  joinChat,
  leaveChat,
  markChatRead,
  type MessageView,
  NetworkError,
  sendText,
  setPinnedMessage,
  setReaction,
  updateChatSettings,
} from '../../src';
import { getChat, listMessages } from '../support/device-state';
import { ACKNOWLEDGEMENT_FRAME, dropPackets, EVENT_FRAME } from '../support/faults';
import type { Packet } from '../support/network-proxy';
import { removeMember } from '../support/test-chats';
import type { TestDevice } from '../support/test-device';
import { getMemberKey, getOriginalText, type Model } from './model';

interface CommandContext {
  model: Model;
  device: TestDevice;
  chatId: string;
  /** The owner runs no command of its own, and has no network fault. */
  group: { id: string; owner: TestDevice; inviteCode: string };
  /** Selects one of several candidates, modulo their count. */
  targetIndex: number;
}

async function selectMessage(
  { device, chatId, targetIndex }: CommandContext,
  isCandidate: (message: MessageView) => boolean = (message) => message.seq !== null,
) {
  const messages = (await listMessages(device, chatId)).filter(hasUserContent).filter(isCandidate);
  return messages[targetIndex % messages.length];
}

/** Returns false if operation fails because of a network fault or because the user has left the chat. */
async function attemptOperation(operation: Promise<unknown>) {
  try {
    await operation;
    return true;
  } catch (error) {
    const isNotAMember = error instanceof ApiError && error.code === 'not_a_member';
    const isChatRemoved = String(error).endsWith('is not in the local database');
    if (error instanceof NetworkError || isNotAMember || isChatRemoved) return false;
    throw error;
  }
}

async function sendMessage({ model, device, chatId }: CommandContext, options = {}) {
  const text = `message ${model.sentMessages.length}`;
  if (await attemptOperation(sendText(device.client, chatId, text, options))) {
    model.sentMessages.push({ chatId, text, device });
  }
}

async function sendReply(context: CommandContext) {
  await sendMessage(context, { replyTo: await selectMessage(context) });
}

async function editOwnMessage(context: CommandContext) {
  const { device, chatId, targetIndex } = context;
  const message = await selectMessage(context, ({ senderId }) => senderId === device.account.id);
  if (!message) return;
  await editMessage(
    device.client,
    chatId,
    message.id,
    `${getOriginalText(message.text)}, edit ${targetIndex}`,
  );
}

/** A user deletes each message once, so the result does not depend on which device's request arrives first. */
async function deleteMessageOnce(
  { model, device, chatId }: CommandContext,
  message: MessageView,
  scope: DeletionScope,
) {
  const text = getOriginalText(message.text);
  const userId = device.account.id;
  if (model.deletions.some((deletion) => deletion.text === text && deletion.userId === userId)) return;
  model.deletions.push({ text, userId, scope });
  await deleteMessage(device.client, chatId, message.id, scope);
}

async function deleteForEveryone(context: CommandContext) {
  const message = await selectMessage(context, ({ senderId }) => senderId === context.device.account.id);
  if (message) await deleteMessageOnce(context, message, 'everyone');
}

async function deleteForSelf(context: CommandContext) {
  const message = await selectMessage(context);
  if (message) await deleteMessageOnce(context, message, 'self');
}

async function changeReaction(context: CommandContext) {
  const { device, chatId, targetIndex } = context;
  const message = await selectMessage(context);
  if (message) await setReaction(device.client, chatId, message.id, ['👍', '🔥'][targetIndex % 3] ?? null);
}

async function pinMessage(context: CommandContext) {
  const message = await selectMessage(context);
  await attemptOperation(setPinnedMessage(context.device.client, context.chatId, message?.id ?? null));
}

async function toggleSetting({ device, chatId, targetIndex }: CommandContext) {
  const name = targetIndex % 2 === 0 ? 'isMuted' : 'isPinned';
  const chat = await getChat(device, chatId);
  if (chat) await updateChatSettings(device.client, chatId, { [name]: !chat.settings[name] });
}

async function clearHistory({ model, device, chatId }: CommandContext) {
  const chat = await getChat(device, chatId);
  if (!chat) return;
  model.resetMemberKeys.add(getMemberKey(chatId, device));
  await clearChat(device.client, chat);
}

async function removeFromGroup({ model, device, group }: CommandContext) {
  model.resetMemberKeys.add(getMemberKey(group.id, device));
  await removeMember(group.owner, group.id, device);
}

function addToGroup({ device, group }: CommandContext) {
  return addMembers(group.owner.client, group.id, [device.account.id]);
}

async function leaveGroup({ model, device, group }: CommandContext) {
  model.resetMemberKeys.add(getMemberKey(group.id, device));
  await attemptOperation(leaveChat(device.client, group.id));
}

async function rejoinGroup({ device, group }: CommandContext) {
  await attemptOperation(joinChat(device.client, group.inviteCode));
}

function readChat({ device, chatId }: CommandContext) {
  return markChatRead(device.client, chatId);
}

function toggleNetwork({ device }: CommandContext) {
  if (device.hasNetwork.value) device.disableNetwork();
  else device.enableNetwork();
}

function restartClient({ device }: CommandContext) {
  return device.restartClient();
}

function startPacketLoss({ model, device }: CommandContext, type: Packet['type'], pattern: RegExp) {
  model.devicesWithPacketLoss.add(device);
  model.faultRemovers.push(dropPackets(device, type, pattern));
}

function dropAcknowledgements(context: CommandContext) {
  startPacketLoss(context, 'serverFrame', ACKNOWLEDGEMENT_FRAME);
}

function dropEvents(context: CommandContext) {
  startPacketLoss(context, 'serverFrame', EVENT_FRAME);
}

function dropResponses(context: CommandContext) {
  startPacketLoss(context, 'response', /./);
}

export function endPacketLoss({ model }: Pick<CommandContext, 'model'>) {
  for (const removeFault of model.faultRemovers.splice(0)) removeFault();
}

interface WeightedAction {
  runAction: (context: CommandContext) => Promise<void> | void;
  weight: number;
}

/** A new user action is one function above and one entry here. */
export const MESSAGE_ACTIONS: WeightedAction[] = [
  { runAction: sendMessage, weight: 10 },
  { runAction: sendReply, weight: 3 },
  { runAction: editOwnMessage, weight: 4 },
  { runAction: deleteForEveryone, weight: 3 },
  { runAction: deleteForSelf, weight: 3 },
  { runAction: changeReaction, weight: 4 },
  { runAction: pinMessage, weight: 2 },
  { runAction: toggleSetting, weight: 3 },
  { runAction: readChat, weight: 3 },
  { runAction: toggleNetwork, weight: 2 },
  { runAction: restartClient, weight: 2 },
];

export const MEMBERSHIP_ACTIONS: WeightedAction[] = [
  { runAction: clearHistory, weight: 1 },
  { runAction: removeFromGroup, weight: 2 },
  { runAction: leaveGroup, weight: 2 },
  { runAction: addToGroup, weight: 4 },
  { runAction: rejoinGroup, weight: 4 },
];

export const PACKET_LOSS_ACTIONS: WeightedAction[] = [
  { runAction: dropAcknowledgements, weight: 1 },
  { runAction: dropEvents, weight: 2 },
  { runAction: dropResponses, weight: 1 },
  { runAction: endPacketLoss, weight: 2 },
];

function createActionArbitrary({ runAction, weight }: WeightedAction) {
  // A counterexample then lists function names instead of source code.
  const namedAction = Object.assign(runAction, { [fc.toStringMethod]: () => runAction.name });
  return { arbitrary: fc.constant(namedAction), weight };
}

export function createCommandsArbitrary(actions: WeightedAction[]) {
  const commandArbitrary = fc.record({
    runAction: fc.oneof(...actions.map(createActionArbitrary)),
    deviceName: fc.constantFrom('sender', 'secondDevice', 'recipient'),
    chatName: fc.constantFrom('direct', 'group'),
    targetIndex: fc.nat(20),
    // A round trip to the server lets background work progress before the next command.
    roundTripCount: fc.nat(3),
  });
  return fc.array(commandArbitrary, { minLength: 50, maxLength: 80 });
}
