import { mediaEndpoints, mediaTransferRoutes } from '@messenger/protocol';
import type { ServerContext } from '../../context';
import type { HttpServer } from '../../http/http-server';
import { issueUploadToken } from '../auth/tokens';
import { getReadableUpload } from './downloads';
import { listMissingPartIndexes, PART_SIZE_BYTES, storePart } from './parts';
import { sendMedia } from './send-media';
import { listSharedMedia } from './shared-media';
import { getSignedUpload } from './signed-thumbnails';
import { cancelUpload, completeUpload, getOwnUpload, startUpload, UPLOAD_LIFETIME_MS } from './uploads';

/** The route has its own plugin scope, in which a body of any content type is left unparsed. */
function registerPartRoute(http: HttpServer, context: ServerContext): void {
  http.register((scope: HttpServer, _options, done) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', (_request, _payload, onParsed) => onParsed(null));
    scope.route({
      ...mediaTransferRoutes.uploadPart,
      async handler({ identity, params, raw }) {
        const upload = await getOwnUpload(context.database, identity.userId, params.key);
        // After an error the rest of the body is discarded, since destroying the stream would lose the response.
        const content = raw.iterator({ destroyOnReturn: false });
        await storePart(context, upload, params.partIndex, content).finally(() => raw.resume());
        return {};
      },
    });
    done();
  });
}

export function registerMediaRoutes(http: HttpServer, context: ServerContext): void {
  const { database } = context;

  http.route({
    ...mediaEndpoints.startUpload,
    async handler({ identity, params: { key }, body }) {
      const upload = await startUpload(context, identity.userId, key, body);
      const partIndexes = await listMissingPartIndexes(database, upload);
      return {
        partSizeBytes: PART_SIZE_BYTES,
        // iOS starts queued parts while the app is suspended and cannot refresh its access token.
        uploadToken: await issueUploadToken(context, identity, UPLOAD_LIFETIME_MS),
        missingParts: partIndexes.map((partIndex) => ({
          partIndex,
          path: `/uploads/${key}/parts/${partIndex}`,
        })),
      };
    },
  });

  registerPartRoute(http, context);

  http.route({
    ...mediaEndpoints.completeUpload,
    handler: async ({ identity, params }) => ({
      attachment: await completeUpload(context, identity.userId, params.key),
    }),
  });

  http.route({
    ...mediaEndpoints.cancelUpload,
    async handler({ identity, params }) {
      await cancelUpload(database, identity.userId, params.key);
      return {};
    },
  });

  http.route({
    ...mediaEndpoints.listSharedMedia,
    handler: ({ identity, params, query }) =>
      listSharedMedia(database, identity.userId, params.chatId, query),
  });

  http.route({
    ...mediaTransferRoutes.downloadMedia,
    // Fastify's generated HEAD route would read the whole file and discard it.
    exposeHeadRoute: false,
    async handler({ identity, params }, reply) {
      const upload = await getReadableUpload(database, identity.userId, params.key, context.clock.now());
      await sendMedia(context, reply, upload, params.variant);
    },
  });

  http.route({
    ...mediaTransferRoutes.downloadSignedThumbnail,
    async handler({ query }, reply) {
      await sendMedia(context, reply, await getSignedUpload(context, query.token), 'thumbnail');
    },
  });
}
