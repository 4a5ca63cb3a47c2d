import { z } from 'zod';
import { attachmentSchema, attachmentTypeSchema } from './attachment';
import { emptyResponseSchema, type Endpoint } from './endpoint';
import { ApiError } from './errors';
import { messageSchema } from './message';
import { chatParamsSchema } from './messages';
import { counterParameterSchema, createTextSchema, idSchema } from './primitives';

export const MAX_FILE_BYTES = 2 * 1024 ** 3;
export const MAX_PHOTO_BYTES = 20 * 1024 ** 2;
export const MAX_SHORT_VIDEO_DURATION_MS = 60_000;
export const WAVEFORM_SAMPLE_COUNT = 48;

const fractionSchema = z.number().min(0).max(1);

/** The server draws the overlay on the upright frame, then crops, then rotates clockwise. */
export const videoEditsSchema = z.object({
  overlayKey: idSchema
    .optional()
    .describe('An own upload of type file: a transparent PNG, stretched to the frame.'),
  crop: z
    .object({ x: fractionSchema, y: fractionSchema, width: fractionSchema, height: fractionSchema })
    .optional(),
  rotation: z.literal([0, 90, 180, 270]).optional(),
});
export type VideoEdits = z.infer<typeof videoEditsSchema>;

export const uploadRequestSchema = z.object({
  type: attachmentTypeSchema,
  sizeBytes: z.int().nonnegative(),
  fileName: createTextSchema(1024).optional(),
  waveform: z.array(z.int().min(0).max(255)).max(WAVEFORM_SAMPLE_COUNT).optional(),
  posterKey: idSchema
    .optional()
    .describe("An own upload of type photo, from which a video's thumbnail is made."),
  videoEdits: videoEditsSchema.optional(),
});
export type UploadRequest = z.infer<typeof uploadRequestSchema>;

export function assertSizeAllowed({ type, sizeBytes }: Pick<UploadRequest, 'type' | 'sizeBytes'>): void {
  if (type === 'photo' && sizeBytes > MAX_PHOTO_BYTES) {
    throw new ApiError('photo_too_large', `sizeBytes ${sizeBytes} exceeds the limit of ${MAX_PHOTO_BYTES}`);
  }
  if (sizeBytes > MAX_FILE_BYTES) {
    throw new ApiError('file_too_large', `sizeBytes ${sizeBytes} exceeds the limit of ${MAX_FILE_BYTES}`);
  }
}

export const MEDIA_CATEGORIES = ['media', 'files', 'voice'] as const;
export type MediaCategory = (typeof MEDIA_CATEGORIES)[number];

const mediaParamsSchema = z.object({ key: idSchema });

const mediaVariantSchema = z.enum(['original', 'thumbnail']);
export type MediaVariant = z.infer<typeof mediaVariantSchema>;

export function getMediaPath(key: string, variant: MediaVariant): string {
  return `/media/${key}/${variant}`;
}

export const mediaEndpoints = {
  startUpload: {
    method: 'PUT',
    url: '/uploads/:key',
    schema: {
      summary: 'Start or resume the upload of a key that the client chose',
      params: mediaParamsSchema,
      body: uploadRequestSchema,
      response: {
        200: z.object({
          partSizeBytes: z.int(),
          uploadToken: z.string().describe('A bearer token for parts only. It outlives the access token.'),
          missingParts: z.array(
            z.object({ partIndex: z.int(), path: z.string().describe('PUT the bytes here.') }),
          ),
        }),
      },
    },
  },
  completeUpload: {
    method: 'POST',
    url: '/uploads/:key/completion',
    schema: {
      summary:
        'Process an upload; idempotent; attachment is null while processing continues, and the client asks again',
      params: mediaParamsSchema,
      response: { 200: z.object({ attachment: attachmentSchema.nullable() }) },
    },
  },
  cancelUpload: {
    method: 'DELETE',
    url: '/uploads/:key',
    schema: {
      summary: 'Delete an own upload that nothing refers to; idempotent',
      params: mediaParamsSchema,
      response: { 200: emptyResponseSchema },
    },
  },
  listSharedMedia: {
    method: 'GET',
    url: '/chats/:chatId/media',
    schema: {
      summary: 'List the messages of a chat that have attachments of one category, newest first',
      params: chatParamsSchema,
      querystring: z.object({
        category: z.enum(MEDIA_CATEGORIES),
        cursor: z
          .string()
          .regex(/^\d{1,9}$/)
          .optional(),
      }),
      response: { 200: z.object({ messages: z.array(messageSchema), nextCursor: z.string().nullable() }) },
    },
  },
} as const satisfies Record<string, Endpoint>;

/** The routes whose request or response body is binary. */
export const mediaTransferRoutes = {
  uploadPart: {
    method: 'PUT',
    url: '/uploads/:key/parts/:partIndex',
    config: { acceptsUploadToken: true },
    schema: {
      summary: 'Store the request body as one part of an own upload; a stored part is never replaced',
      params: mediaParamsSchema.extend({ partIndex: counterParameterSchema }),
      response: { 200: emptyResponseSchema },
    },
  },
  downloadMedia: {
    method: 'GET',
    url: '/media/:key/:variant',
    schema: {
      summary: 'Download an own upload, or one that something readable refers to; supports Range',
      params: mediaParamsSchema.extend({ variant: mediaVariantSchema }),
    },
  },
  downloadSignedThumbnail: {
    method: 'GET',
    url: '/thumbnail.jpg',
    config: { isPublic: true },
    schema: {
      summary: 'Download the thumbnail of a push notification with a short-lived token',
      querystring: z.object({ token: z.string() }),
    },
  },
} as const;
