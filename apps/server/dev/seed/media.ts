import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { type UploadRequest, WAVEFORM_SAMPLE_COUNT } from '@messenger/protocol';
import { storePart } from '../../src/features/media/parts';
import { startUpload } from '../../src/features/media/uploads';
import { updateAccount } from '../../src/features/users/accounts';
import type { DemoUser } from './demo-accounts';
import { drawLandscape } from './landscapes';
import { type Seeder, seedMessage, seedReactions } from './seeder';

/** Uploads content, which must fit in one part. Returns its key. */
export async function seedUpload(
  { context, userIds }: Seeder,
  owner: DemoUser,
  content: Buffer,
  fields: Omit<UploadRequest, 'sizeBytes'> = { type: 'photo' },
): Promise<string> {
  const upload = await startUpload(context, userIds[owner], randomUUID(), {
    ...fields,
    sizeBytes: content.length,
  });
  await storePart(context, upload, 0, Readable.from(content));
  await context.uploadProcessor.processOnce(upload);
  return upload.key;
}

function readRecording(fileName: string): Promise<Buffer> {
  return readFile(new URL(`recordings/${fileName}`, import.meta.url));
}

export async function seedAlbum(seeder: Seeder, chatId: string, sender: DemoUser): Promise<void> {
  const attachmentKeys = [
    await seedUpload(seeder, sender, await drawLandscape('sunset', 1280, 1200)),
    await seedUpload(seeder, sender, await drawLandscape('day', 1280, 1080)),
    await seedUpload(seeder, sender, await drawLandscape('desert', 1280, 1080)),
  ];
  const album = await seedMessage(seeder, chatId, sender, {
    kind: 'album',
    text: 'The view from the ridge',
    attachmentKeys,
  });
  await seedReactions(seeder, album, [['alex', '❤️']]);
}

export async function seedVoice(seeder: Seeder, chatId: string, sender: DemoUser): Promise<void> {
  const waveform = Array.from(
    { length: WAVEFORM_SAMPLE_COUNT },
    (_value, index) => 40 + ((index ** 2 * 37) % 211),
  );
  const key = await seedUpload(seeder, sender, await readRecording('voice.m4a'), { type: 'voice', waveform });
  await seedMessage(seeder, chatId, sender, { kind: 'voice', attachmentKeys: [key] });
}

export async function seedVideo(
  seeder: Seeder,
  chatId: string,
  sender: DemoUser,
  type: 'video' | 'circle',
): Promise<void> {
  const poster = await (type === 'video'
    ? drawLandscape('sunset', 640, 360)
    : drawLandscape('day', 384, 384));
  const posterKey = await seedUpload(seeder, sender, poster);
  const key = await seedUpload(seeder, sender, await readRecording(`${type}.mp4`), { type, posterKey });
  await seedMessage(seeder, chatId, sender, { kind: type, attachmentKeys: [key] });
}

export async function seedFile(seeder: Seeder, chatId: string, sender: DemoUser): Promise<void> {
  const content = Buffer.from(
    'Saturday: Central 07:20, Ridge Foot 08:45\nSunday: Ridge Foot 17:10, Central 18:35\n',
  );
  const key = await seedUpload(seeder, sender, content, { type: 'file', fileName: 'Train times.txt' });
  await seedMessage(seeder, chatId, sender, { kind: 'file', attachmentKeys: [key] });
}

export async function seedAvatars(seeder: Seeder): Promise<void> {
  for (const [user, landscapeName] of [
    ['irina', 'sunset'],
    ['sam', 'desert'],
  ] as const) {
    const avatarKey = await seedUpload(seeder, user, await drawLandscape(landscapeName, 512, 512));
    await updateAccount(seeder.context, seeder.userIds[user], { avatarKey });
  }
}
