import { execFileSync } from 'node:child_process';
import { expect, it } from 'vitest';
import { createTestUser, setUpServer, uploadMedia } from '../support';

const server = setUpServer();

it('refuses to edit a video whose frame exceeds 8,192 × 4,320 pixels', async () => {
  const user = await createTestUser(server);
  const inputArguments = '-v error -f lavfi -i color=size=8194x4320 -frames:v 1'.split(' ');
  const outputArguments = '-c:v libx264 -preset ultrafast -movflags empty_moov -f mp4 pipe:'.split(' ');
  const content = execFileSync('ffmpeg', [...inputArguments, ...outputArguments]);

  const upload = uploadMedia(user, { type: 'video', content, videoEdits: { rotation: 90 } });

  await expect(upload).rejects.toThrow('too_many_pixels');
});
