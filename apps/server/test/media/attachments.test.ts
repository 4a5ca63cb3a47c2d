import { chatEndpoints, mediaEndpoints, userEndpoints } from '@messenger/protocol';
import { beforeEach, describe, expect, it } from 'vitest';
import { SHARED_MEDIA_PAGE_SIZE } from '../../src/features/media/shared-media';
import {
  createGroup,
  createTitledChat,
  deleteMessage,
  fetchMessage,
  sendMediaMessage,
  setUpServer,
  uploadMedia,
  uploadParts,
} from '../support';

const server = setUpServer();
let chatId, owner, member;
beforeEach(async () => {
  ({ chatId, owner, member } = await createGroup(server));
});

function sendAttachments(kind, attachments) {
  return owner.sendMessage({ chatId, kind, attachmentKeys: attachments.map(({ key }) => key) });
}

function uploadTypes(types) {
  return Promise.all(types.map((type) => uploadMedia(owner, { type })));
}

describe('sending attachments', () => {
  it('keeps the order of an album', async () => {
    const attachments = await uploadTypes(['video', 'photo', 'photo']);

    const message = await sendAttachments('album', attachments);

    expect((await fetchMessage(member, message)).attachments).toEqual(attachments);
  });

  it.each([
    ['photo', ['file']],
    ['photo', ['photo', 'photo']],
    ['circle', ['video']],
    ['album', ['photo']],
    ['album', ['photo', 'voice']],
  ])('refuses kind %s with %j', async (kind, types) => {
    await expect(sendAttachments(kind, await uploadTypes(types))).rejects.toThrow('validation_failed');
  });

  it('refuses a repeated key', async () => {
    const photo = await uploadMedia(owner);

    await expect(sendAttachments('album', [photo, photo])).rejects.toThrow('validation_failed');
  });

  it("refuses another user's upload that the sender can read", async () => {
    const { message } = await sendMediaMessage(member, chatId);

    await expect(sendAttachments('photo', message.attachments)).rejects.toThrow('media_not_found');
  });

  it('refuses an upload that is not completed', async () => {
    await expect(sendAttachments('photo', [{ key: await uploadParts(owner) }])).rejects.toThrow(
      'media_not_found',
    );
  });
});

describe.each([
  ['a user', (avatarKey) => owner.callEndpoint(userEndpoints.updateAccount, { body: { avatarKey } })],
  [
    'a chat',
    (avatarKey) => owner.callEndpoint(chatEndpoints.updateChat, { params: { chatId }, body: { avatarKey } }),
  ],
  ['a new chat', (avatarKey) => createTitledChat(owner, 'group', [], { avatarKey })],
])('the avatar of %s', (_description, setAvatar) => {
  it("cannot be another user's photo", async () => {
    await expect(setAvatar((await uploadMedia(member)).key)).rejects.toThrow('media_not_found');
  });

  it('cannot be a file', async () => {
    await expect(setAvatar((await uploadMedia(owner, { type: 'file' })).key)).rejects.toThrow(
      'validation_failed',
    );
  });
});

describe('shared media', () => {
  function listSharedMedia(querystring) {
    return member.callEndpoint(mediaEndpoints.listSharedMedia, { params: { chatId }, querystring });
  }

  it.each([
    ['media', ['video', 'photo']],
    ['files', ['file']],
    ['voice', ['circle', 'voice']],
  ])('lists category %s, newest first', async (category, expectedKinds) => {
    await owner.sendMessage({ chatId });
    for (const type of ['photo', 'video', 'file', 'voice', 'circle']) {
      await sendMediaMessage(owner, chatId, { type });
    }

    const { messages } = await listSharedMedia({ category });

    expect(messages.map(({ kind }) => kind)).toEqual(expectedKinds);
  });

  it('omits a message that the viewer has deleted', async () => {
    const { message } = await sendMediaMessage(owner, chatId);
    await deleteMessage(member, message, 'self');

    expect((await listSharedMedia({ category: 'media' })).messages).toEqual([]);
  });

  it('continues at the cursor', async () => {
    const { message } = await sendMediaMessage(owner, chatId);
    for (let index = 0; index < SHARED_MEDIA_PAGE_SIZE; index++) {
      await sendAttachments('photo', message.attachments);
    }
    const { nextCursor } = await listSharedMedia({ category: 'media' });

    expect(await listSharedMedia({ category: 'media', cursor: nextCursor })).toEqual({
      messages: [message],
      nextCursor: null,
    });
  });
});
