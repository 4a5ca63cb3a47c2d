import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import type { MediaVariant } from '@messenger/protocol';
import contentDisposition from 'content-disposition';
import type { FastifyReply } from 'fastify';
import parseRange from 'range-parser';
import type { ByteRange } from '../../adapters/file-store';
import type { ServerServices } from '../../context';
import { readVariant } from './downloads';
import { createMediaNotFoundError } from './media-errors';
import { BINARY_MIME_TYPE } from './processing/mime-type';
import type { Upload } from './tables';

const UNSATISFIABLE_RANGE = -1;

interface Download {
  mimeType: string;
  sizeBytes: number;
  fileName?: string;
  readContent: (range?: ByteRange) => Readable | Buffer;
}

async function prepareDownload(
  services: ServerServices,
  upload: Upload,
  variant: MediaVariant,
): Promise<Download> {
  const { attachment } = upload;
  if (!attachment) throw createMediaNotFoundError(upload.key);
  if (variant === 'original') {
    return {
      // Only content that the server has written itself is served with its real type.
      mimeType: attachment.type === 'file' ? BINARY_MIME_TYPE : attachment.mimeType,
      sizeBytes: attachment.sizeBytes,
      fileName: attachment.fileName,
      readContent: (range) =>
        Readable.from(readVariant(services, upload, variant, range), { objectMode: false }),
    };
  }
  if (!attachment.placeholder) throw createMediaNotFoundError(upload.key);
  const thumbnail = await buffer(readVariant(services, upload, variant));
  return {
    mimeType: 'image/jpeg',
    sizeBytes: thumbnail.length,
    readContent: (range) => (range ? thumbnail.subarray(range.start, range.end + 1) : thumbnail),
  };
}

/** Responds with a variant of upload, or with one requested range of it. The caller has authorized the request. */
export async function sendMedia(
  services: ServerServices,
  reply: FastifyReply,
  upload: Upload,
  variant: MediaVariant,
): Promise<void> {
  const { mimeType, sizeBytes, fileName, readContent } = await prepareDownload(services, upload, variant);
  const entityTag = `"${upload.directory}"`;
  const { range: rangeHeader = '', 'if-range': expectedEntityTag = entityTag } = reply.request.headers;
  const isRangeRequest = rangeHeader.startsWith('bytes=') && expectedEntityTag === entityTag;
  const ranges = isRangeRequest ? parseRange(sizeBytes, rangeHeader, { combine: true }) : [];
  if (ranges === UNSATISFIABLE_RANGE) {
    await reply.status(416).header('content-range', `bytes */${sizeBytes}`).send();
    return;
  }

  const range = Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;
  if (range) reply.status(206).header('content-range', `bytes ${range.start}-${range.end}/${sizeBytes}`);
  await reply
    .headers({
      'accept-ranges': 'bytes',
      'cache-control': 'private, max-age=31536000, immutable',
      'content-disposition': contentDisposition(fileName, { fallback: fileName?.replace(/[^ -~]/g, '_') }),
      'content-length': range ? range.end - range.start + 1 : sizeBytes,
      'content-security-policy': "default-src 'none'; sandbox",
      'content-type': mimeType,
      etag: entityTag,
      'x-content-type-options': 'nosniff',
    })
    .send(readContent(range));
}
