import type { Attachment, ErrorCode, UploadRequest } from '@messenger/protocol';
import type { Generated, GeneratedAlways, Selectable } from 'kysely';

export interface MediaTables {
  /** An upload is unfinished until processing sets either attachment or error. */
  uploads: {
    key: string;
    ownerId: string;
    directory: Generated<string>;
    request: UploadRequest;
    attachment: Attachment | null;
    /** Holds one file per variant. Null for type file, which is served from its parts. */
    outputDirectory: string | null;
    error: { code: ErrorCode; message: string } | null;
  };
  uploadParts: { directory: string; partIndex: number; path: string };
  referenceChecks: { id: GeneratedAlways<string>; key: string; dueAt: Generated<Date> };
  obsoletePaths: { path: string };
}

export type Upload = Selectable<MediaTables['uploads']>;
