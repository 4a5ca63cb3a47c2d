import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe } from 'vitest';
import { createLocalFileStore } from '../../src/adapters/local-file-store';
import { testFileStoreContract } from './file-store-contract';

const directory = await mkdtemp(join(tmpdir(), 'file-store-'));
afterAll(() => rm(directory, { recursive: true }));

describe('the local FileStore', () => testFileStoreContract(() => createLocalFileStore(directory)));
