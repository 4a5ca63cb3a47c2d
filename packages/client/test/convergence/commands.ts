import fc from 'fast-check';
import { deleteMessage, markChatRead, sendText } from '../../src';
import { listMessages } from '../support/device-state';
import { ACKNOWLEDGEMENT_FRAME, dropPackets, EVENT_FRAME } from '../support/faults';
import type { Packet } from '../support/network-proxy';
import type { TestDevice } from '../support/test-device';

/** What the users did, independent of what any device or the server stores. */
export interface Model {
  sentMessages: { chatId: string; text: string; device: TestDevice }[];
  deletedTexts: Set<string | null>;
  devicesWithPacketLoss: Set<TestDevice>;
  /** Each function ends one packet loss. */
  faultRemovers: (() => void)[];
}

interface CommandContext {
  model: Model;
  device: TestDevice;
  chatId: string;
  /** Selects one of several candidates, modulo their count. */
  targetIndex: number;
}

async function sendMessage({ model, device, chatId }: CommandContext) {
  const text = `message ${model.sentMessages.length}`;
  model.sentMessages.push({ chatId, text, device });
  await sendText(device.client, chatId, text);
}

async function deleteOwnMessage({ model, device, chatId, targetIndex }: CommandContext) {
  const messages = (await listMessages(device, chatId)).filter(
    ({ senderId }) => senderId === device.account.id,
  );
  const message = messages[targetIndex % messages.length];
  if (!message) return;
  model.deletedTexts.add(message.text);
  await deleteMessage(device.client, chatId, message.id);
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
export const USER_ACTIONS: WeightedAction[] = [
  { runAction: sendMessage, weight: 10 },
  { runAction: deleteOwnMessage, weight: 4 },
  { runAction: readChat, weight: 4 },
  { runAction: toggleNetwork, weight: 2 },
  { runAction: restartClient, weight: 2 },
];

export const PACKET_LOSS_ACTIONS: WeightedAction[] = [
  { runAction: dropAcknowledgements, weight: 1 },
  { runAction: dropEvents, weight: 2 },
  { runAction: dropResponses, weight: 1 },
  { runAction: endPacketLoss, weight: 2 },
];

export function createCommandsArbitrary(actions: WeightedAction[]) {
  const commandArbitrary = fc.record({
    runAction: fc.oneof(
      ...actions.map(({ runAction, weight }) => ({ arbitrary: fc.constant(runAction), weight })),
    ),
    deviceName: fc.constantFrom('sender', 'secondDevice', 'recipient'),
    chatName: fc.constantFrom('direct', 'group'),
    targetIndex: fc.nat(20),
    // A round trip to the server lets background work progress before the next command.
    roundTripCount: fc.nat(3),
  });
  return fc.array(commandArbitrary, { minLength: 30, maxLength: 60 });
}
