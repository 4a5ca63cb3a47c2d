import { firstValueFrom } from 'rxjs';
import { describe, expect, it } from 'vitest';
import {
  deleteMessage,
  editMessage,
  setContactName,
  setPinnedMessage,
  setReaction,
  updateChatSettings,
} from '../../src';
import { expectTexts, findMessageId, getChat, listMessages } from '../support/device-state';
import { rejectNextWrite } from '../support/faults';
import { setUpServer } from '../support/set-up-server';
import { createDirectChat, expectEmptyOutbox, sendTexts } from '../support/test-chats';
import { createSecondDevice, type TestDevice } from '../support/test-device';

const server = await setUpServer();

async function createChatWithContact() {
  const { sender: device, recipient, chatId } = await createDirectChat(server);
  await setContactName(device.client, recipient.account, 'Old name');
  await sendTexts(device, chatId, ['hello']);
  return { device, peer: recipient.account, chatId, messageId: await findMessageId(device, chatId, 'hello') };
}

async function getVisibleState(device: TestDevice, chatId: string) {
  const chat = await getChat(device, chatId);
  const [message] = await listMessages(device, chatId);
  return {
    text: message?.text,
    isEdited: message?.editedAt !== undefined,
    reactions: message?.reactions,
    ownReaction: message?.ownReaction,
    pinnedText: chat?.pinnedMessageView?.text,
    isMuted: chat?.settings.isMuted,
    isPinned: chat?.settings.isPinned,
    contactName: chat?.peer?.contactName,
  };
}

const INITIAL_STATE = {
  text: 'hello',
  isEdited: false,
  isMuted: false,
  isPinned: false,
  contactName: 'Old name',
};

interface ActionCase {
  name: string;
  runAction: (fixture: Awaited<ReturnType<typeof createChatWithContact>>) => Promise<void>;
  expectedChanges: object;
}

const ACTION_CASES: ActionCase[] = [
  {
    name: 'an edit',
    runAction: ({ device, chatId, messageId }) => editMessage(device.client, chatId, messageId, 'edited'),
    expectedChanges: { text: 'edited', isEdited: true },
  },
  {
    name: 'a reaction',
    runAction: ({ device, chatId, messageId }) => setReaction(device.client, chatId, messageId, '👍'),
    expectedChanges: { ownReaction: '👍', reactions: [{ emoji: '👍', count: 1 }] },
  },
  {
    name: 'a deletion for everyone',
    runAction: ({ device, chatId, messageId }) => deleteMessage(device.client, chatId, messageId, 'everyone'),
    expectedChanges: { text: undefined },
  },
  {
    name: 'a deletion for oneself',
    runAction: ({ device, chatId, messageId }) => deleteMessage(device.client, chatId, messageId, 'self'),
    expectedChanges: { text: undefined },
  },
  {
    name: 'a message pin',
    runAction: ({ device, chatId, messageId }) => setPinnedMessage(device.client, chatId, messageId),
    expectedChanges: { pinnedText: 'hello' },
  },
  {
    name: 'a mute',
    runAction: ({ device, chatId }) => updateChatSettings(device.client, chatId, { isMuted: true }),
    expectedChanges: { isMuted: true },
  },
  {
    name: 'a chat pin',
    runAction: ({ device, chatId }) => updateChatSettings(device.client, chatId, { isPinned: true }),
    expectedChanges: { isPinned: true },
  },
  {
    name: 'a contact rename',
    runAction: ({ device, peer }) => setContactName(device.client, peer, 'New name'),
    expectedChanges: { contactName: 'New name' },
  },
  {
    name: 'a contact removal',
    runAction: ({ device, peer }) => setContactName(device.client, peer, undefined),
    expectedChanges: { contactName: undefined },
  },
];

describe.each(ACTION_CASES)('$name', ({ runAction, expectedChanges }) => {
  const expectedState = { ...INITIAL_STATE, ...expectedChanges };

  it('shows at once without a network', async () => {
    const fixture = await createChatWithContact();
    fixture.device.disableNetwork();

    await runAction(fixture);

    expect(await getVisibleState(fixture.device, fixture.chatId)).toEqual(expectedState);
  });

  it('reaches every device of the account after an offline restart', async () => {
    const fixture = await createChatWithContact();
    const { device, chatId } = fixture;
    const secondDevice = await createSecondDevice(server, device);
    await expectTexts(secondDevice, chatId, ['hello']);
    device.disableNetwork();
    await runAction(fixture);
    await device.restartClient();
    expect(await getVisibleState(device, chatId)).toEqual(expectedState);

    device.enableNetwork();

    await expectEmptyOutbox(device);
    await expect.poll(() => getVisibleState(secondDevice, chatId)).toEqual(expectedState);
    await expect.poll(() => getVisibleState(device, chatId)).toEqual(expectedState);
  });

  it('is undone when it is rejected', async () => {
    const fixture = await createChatWithContact();
    const { device, chatId } = fixture;
    const error = rejectNextWrite(device);
    const rejection = firstValueFrom(device.client.outbox.actionRejected);

    await runAction(fixture);

    expect(await rejection).toBe(error);
    await expect.poll(() => getVisibleState(device, chatId)).toEqual(INITIAL_STATE);
  });
});
