import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rm } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import type { ServerDependencies } from '../../../context';

export const TEMPORARY_DIRECTORY_LIFETIME_MS = 2 * 3_600_000;

/** The system's temporary directory is often held in memory, and too small for a video. */
async function ensureParentDirectory({ config }: ServerDependencies): Promise<string> {
  const directory = resolve(config.MEDIA_DIRECTORY, 'processing');
  await mkdir(directory, { recursive: true, mode: 0o700 });
  return directory;
}

export async function runInTemporaryDirectory<Result>(
  dependencies: ServerDependencies,
  run: (directory: string) => Promise<Result>,
): Promise<Result> {
  const name = `${dependencies.clock.now().getTime()}-${randomUUID()}`;
  const directory = join(await ensureParentDirectory(dependencies), name);
  await mkdir(directory);
  try {
    return await run(directory);
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}

/** Deletes the directories that a crashed process left. Each name starts with its creation time. */
export async function deleteStaleTemporaryDirectories(dependencies: ServerDependencies): Promise<void> {
  const parentDirectory = await ensureParentDirectory(dependencies);
  const minCreatedAt = dependencies.clock.now().getTime() - TEMPORARY_DIRECTORY_LIFETIME_MS;
  for (const name of await readdir(parentDirectory)) {
    if (Number.parseInt(name) < minCreatedAt) {
      await rm(join(parentDirectory, name), { recursive: true, force: true });
    }
  }
}
