import type { ProgressByKey } from '@messenger/client';
import type { Attachment } from '@messenger/protocol';

/** Returns a fraction from 0 to 1. Attachments are uploaded in order, so those before the active one are complete. */
export function getUploadProgress(attachments: Attachment[], progressByKey: ProgressByKey): number {
  const totalBytes = attachments.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
  let completedBytes = 0;
  for (const { key, sizeBytes } of attachments) {
    const progress = progressByKey[key];
    if (progress !== undefined) return (completedBytes + progress * sizeBytes) / Math.max(1, totalBytes);
    completedBytes += sizeBytes;
  }
  return 0;
}
