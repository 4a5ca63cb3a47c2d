import { z } from 'zod';
import { idSchema } from './primitives';

export const MAX_ALBUM_ITEM_COUNT = 10;

export const attachmentTypeSchema = z.enum(['photo', 'video', 'voice', 'circle', 'file']);
export type AttachmentType = z.infer<typeof attachmentTypeSchema>;

export const attachmentSchema = z
  .object({
    key: idSchema,
    type: attachmentTypeSchema,
    mimeType: z.string(),
    sizeBytes: z.int(),
    fileName: z.string().optional(),
    width: z.int().optional(),
    height: z.int().optional(),
    durationMs: z.int().optional(),
    placeholder: z
      .string()
      .optional()
      .describe('A Base64 ThumbHash. Present if the attachment has a thumbnail.'),
    waveform: z.array(z.int()).optional().describe('Amplitudes from 0 to 255.'),
  })
  .meta({ id: 'Attachment' });
export type Attachment = z.infer<typeof attachmentSchema>;

/** Stickers ship with the app, so a message names one as `<packId>/<name>`. */
export const stickerIdSchema = z.string().regex(/^[a-z0-9-]{1,32}\/[a-z0-9-]{1,64}$/);
