import { randomUUID } from 'node:crypto';
import { chatEndpoints, mediaEndpoints, mediaTransferRoutes, userEndpoints } from '@messenger/protocol';
import { createSignedThumbnailPath } from '../../../src/features/media/signed-thumbnails';
import { findUpload } from '../../../src/features/media/uploads';
import { sendMediaMessage, startUpload, uploadMedia } from '../../support';
import { createSignedInPolicy, EVERYONE, MEMBERS, SIGNED_IN_USERS } from '../policies';

const READERS = { ...SIGNED_IN_USERS, nonMember: 'media_not_found', removedMember: 'media_not_found' };
const EMPTY_FILE = { type: 'file', content: Buffer.alloc(0) };

/** Starts an upload of owner, with chatId as its key. */
async function buildUploadParams({ owner, chatId }) {
  await startUpload(owner, { key: chatId });
  return { params: { key: chatId, partIndex: 0 } };
}

export const mediaRows = [
  {
    endpoint: mediaEndpoints.startUpload,
    policy: SIGNED_IN_USERS,
    buildRequest: () => ({ params: { key: randomUUID() }, body: { type: 'file', sizeBytes: 1 } }),
  },
  {
    endpoint: mediaEndpoints.startUpload,
    variant: "another user's key",
    policy: createSignedInPolicy('media_not_found'),
    buildRequest: async (fixture) => ({
      ...(await buildUploadParams(fixture)),
      body: { type: 'file', sizeBytes: 1 },
    }),
  },
  {
    endpoint: mediaTransferRoutes.uploadPart,
    policy: createSignedInPolicy('media_not_found'),
    buildRequest: async (fixture) => ({ ...(await buildUploadParams(fixture)), body: 1 }),
  },
  {
    endpoint: mediaEndpoints.completeUpload,
    policy: createSignedInPolicy('media_not_found'),
    buildRequest: buildUploadParams,
  },
  {
    endpoint: mediaEndpoints.cancelUpload,
    policy: createSignedInPolicy('ignored'),
    buildRequest: buildUploadParams,
    hasEffect: async (_body, { server, chatId }) => !(await findUpload(server.context.database, chatId)),
  },
  {
    endpoint: mediaEndpoints.listSharedMedia,
    policy: MEMBERS,
    buildRequest: ({ chatId }) => ({ params: { chatId }, querystring: { category: 'media' } }),
  },
  {
    endpoint: mediaTransferRoutes.downloadMedia,
    variant: 'an attachment',
    policy: READERS,
    async buildRequest({ owner, chatId }) {
      const { key } = await sendMediaMessage(owner, chatId, EMPTY_FILE);
      return { params: { key, variant: 'original' } };
    },
  },
  {
    endpoint: mediaTransferRoutes.downloadMedia,
    variant: "a private chat's avatar",
    policy: READERS,
    async buildRequest({ owner, chatId }) {
      const { key } = await uploadMedia(owner);
      await owner.callEndpoint(chatEndpoints.updateChat, { params: { chatId }, body: { avatarKey: key } });
      return { params: { key, variant: 'thumbnail' } };
    },
  },
  {
    endpoint: mediaTransferRoutes.downloadMedia,
    variant: "a user's avatar",
    policy: SIGNED_IN_USERS,
    async buildRequest({ owner }) {
      const { key } = await uploadMedia(owner);
      await owner.callEndpoint(userEndpoints.updateAccount, { body: { avatarKey: key } });
      return { params: { key, variant: 'thumbnail' } };
    },
  },
  {
    endpoint: mediaTransferRoutes.downloadSignedThumbnail,
    policy: EVERYONE,
    async buildRequest({ server, owner }) {
      const path = await createSignedThumbnailPath(server.context, (await uploadMedia(owner)).key);
      return { querystring: new URL(path, server.url).searchParams };
    },
  },
];
