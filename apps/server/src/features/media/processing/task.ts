import type { Attachment } from '@messenger/protocol';
import type { ServerServices } from '../../../context';
import type { Upload } from '../tables';
import type { Thumbnail } from './images';

/** One attempt to process an upload whose parts are all stored. */
export interface ProcessingTask {
  services: ServerServices;
  upload: Upload;
  /** On the local disk. It is deleted when the attempt ends. */
  temporaryDirectory: string;
  /** Aborted when the server shuts down. */
  signal: AbortSignal;
}

export interface ConvertedMedia {
  /** A file in temporaryDirectory. */
  path: string;
  properties: Pick<Attachment, 'mimeType' | 'width' | 'height' | 'durationMs' | 'waveform'>;
  thumbnail?: Thumbnail;
}
