import { open } from 'node:fs/promises';
import {
  Conversion,
  FilePathSource,
  Input,
  type InputTrack,
  MATROSKA,
  MP4,
  Mp4OutputFormat,
  Output,
  PCM_AUDIO_CODECS,
  QTFF,
  StreamTarget,
  type StreamTargetChunk,
  WEBM,
} from 'mediabunny';
import { rethrowDecodingError } from '../media-errors';
import type { Dimensions } from './images';

// Playlist formats are excluded, because a playlist refers to other files.
const INPUT_FORMATS = [MP4, QTFF, WEBM, MATROSKA];

async function readInput<Result>(path: string, read: (input: Input) => Promise<Result>): Promise<Result> {
  const input = new Input({ source: new FilePathSource(path), formats: INPUT_FORMATS });
  try {
    return await read(input).catch(rethrowDecodingError);
  } finally {
    input.dispose();
  }
}

/** mediabunny's own estimate of the index size is too small or far too large for a variable frame rate. */
async function getTrackOptions(track: InputTrack): Promise<{ maximumPacketCount: number }> {
  const codec = await track.getCodec();
  // mediabunny fills gaps in PCM audio with silence, so a small input could produce a huge output.
  if (PCM_AUDIO_CODECS.some((pcmCodec) => pcmCodec === codec)) throw new Error('PCM audio is unsupported');
  return { maximumPacketCount: (await track.computePacketStats()).packetCount };
}

async function copyTracks(
  input: Input,
  target: StreamTarget,
  mainTrackType: 'video' | 'audio',
): Promise<void> {
  const conversion = await Conversion.init({
    input,
    output: new Output({ format: new Mp4OutputFormat({ fastStart: 'reserve' }), target }),
    tracks: 'primary',
    video: mainTrackType === 'video' ? getTrackOptions : { discard: true },
    audio: getTrackOptions,
    copy: { mode: 'forced', shiftTolerance: Infinity },
    tags: {},
    showWarnings: false,
  });
  const lostTrack = conversion.discardedTracks.find(({ reason }) => reason !== 'discarded_by_user');
  if (lostTrack) throw new Error(`the ${lostTrack.track.type} track is unsupported: ${lostTrack.reason}`);
  if (!conversion.utilizedTracks.some(({ type }) => type === mainTrackType)) {
    throw new Error(`the file has no ${mainTrackType} track`);
  }
  await conversion.execute();
}

/** Writes an MP4 with the index first and without metadata. The packets are copied, not encoded again. */
export async function remuxToMp4(
  inputPath: string,
  outputPath: string,
  mainTrackType: 'video' | 'audio',
): Promise<void> {
  // mediabunny's FilePathTarget leaves its file open after a failed write, which would keep a full disk full.
  const file = await open(outputPath, 'w');
  const stream = new WritableStream<StreamTargetChunk>({
    async write({ data, position }) {
      for (let offset = 0; offset < data.length;) {
        offset += (await file.write(data, offset, data.length - offset, position + offset)).bytesWritten;
      }
    },
  });
  try {
    await readInput(inputPath, (input) =>
      copyTracks(input, new StreamTarget(stream, { chunked: true }), mainTrackType),
    );
  } finally {
    await file.close();
  }
}

export function readDurationMs(path: string): Promise<number> {
  return readInput(path, async (input) => {
    const durationMs = Math.round((await input.computeDuration()) * 1000);
    if (durationMs <= 0) throw new Error('the recording is empty');
    return durationMs;
  });
}

/** Returns the dimensions of the upright frame. */
export function readVideoDimensions(path: string): Promise<Dimensions> {
  return readInput(path, async (input) => {
    const track = await input.getPrimaryVideoTrack();
    if (!track) throw new Error('the file has no video track');
    return { width: await track.getDisplayWidth(), height: await track.getDisplayHeight() };
  });
}
