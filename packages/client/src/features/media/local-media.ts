import {
  attachmentSchema,
  type AttachmentType,
  type MediaVariant,
  type VideoEdits,
  videoEditsSchema,
} from '@messenger/protocol';
import { z } from 'zod';

const videoQualitySchema = z.enum(['standard', 'high']);
export type VideoQuality = z.infer<typeof videoQualitySchema>;

/** A file on this device that the user has picked or recorded. */
export interface LocalMedia {
  type: AttachmentType;
  uri: string;
  fileName?: string;
  width?: number;
  height?: number;
  durationMs?: number;
  waveform?: number[];
  posterUri?: string;
  /** If present, the video is compressed before its upload. */
  videoQuality?: VideoQuality;
  videoEdits?: Omit<VideoEdits, 'overlayKey'> & { overlayUri?: string };
}

const stagedFileSchema = z.object({ key: z.string(), path: z.string(), sizeBytes: z.int() });
export type StagedFile = z.infer<typeof stagedFileSchema>;

/** Imported media with its upload keys. An outbox action stores a list of them in its `media` field. */
export const stagedMediaSchema = attachmentSchema.omit({ placeholder: true }).extend({
  ...stagedFileSchema.shape,
  poster: stagedFileSchema.optional(),
  overlay: stagedFileSchema.optional(),
  videoQuality: videoQualitySchema.optional(),
  videoEdits: videoEditsSchema.optional(),
});
export type StagedMedia = z.infer<typeof stagedMediaSchema>;

export function listStagedFiles(staged: StagedMedia): StagedFile[] {
  return [staged, staged.poster, staged.overlay].filter((file) => file !== undefined);
}

export function findStagedPath(staged: StagedMedia, variant: MediaVariant): string | undefined {
  return variant === 'original' || staged.type === 'photo' ? staged.path : staged.poster?.path;
}

export function getCompressedPath(sourcePath: string, quality: VideoQuality): string {
  return `${sourcePath}.${quality}.mp4`;
}

/** Returns sourcePath and every path to which a compression of it can write. */
export function listDerivedPaths(sourcePath: string): string[] {
  return [sourcePath, ...videoQualitySchema.options.map((quality) => getCompressedPath(sourcePath, quality))];
}
