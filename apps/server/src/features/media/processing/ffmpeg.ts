import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { ApiError, type VideoEdits } from '@messenger/protocol';
import { createStorageFullError, getSystemErrorCode } from '../media-errors';
import type { Dimensions } from './images';
import type { ProcessingTask } from './task';

const FFMPEG_TIMEOUT_MS = 30 * 60_000;
const FILTER_BY_ROTATION = { 0: 'null', 90: 'transpose=clock', 180: 'hflip,vflip', 270: 'transpose=cclock' };
const FULL_FRAME = { x: 0, y: 0, width: 1, height: 1 };

interface RenderOptions {
  inputPath: string;
  overlayPath?: string;
  outputPath: string;
  frame: Dimensions;
  edits: VideoEdits;
}

/** The fixed format and protocol prevent the content from making ffmpeg open another file or a URL. */
function buildInputArguments(format: 'mp4' | 'png_pipe', path: string): string[] {
  return ['-protocol_whitelist', 'file', '-f', format, '-i', path];
}

async function runFfmpeg({ services, signal }: ProcessingTask, ffmpegArguments: string[]): Promise<void> {
  try {
    await promisify(execFile)(
      services.config.FFMPEG_PATH,
      ['-nostdin', '-v', 'error', '-xerror', ...ffmpegArguments],
      {
        signal,
        timeout: FFMPEG_TIMEOUT_MS,
        killSignal: 'SIGKILL',
      },
    );
  } catch (error) {
    signal.throwIfAborted();
    services.logger.warn({ err: error }, 'ffmpeg failed');
    if (getSystemErrorCode(error) === 'ENOENT') {
      throw new ApiError('video_editing_unavailable', 'videoEdits requires ffmpeg, which the server lacks');
    }
    if (String(error).includes('No space left on device')) throw createStorageFullError(error);
    throw new ApiError('invalid_media', 'ffmpeg cannot render videoEdits', { cause: error });
  }
}

/** Converts fractions of one side to pixels within that side. Both are even, as 4:2:0 chroma requires. */
export function getCropSpan(
  startFraction: number,
  lengthFraction: number,
  sidePixels: number,
): { offset: number; length: number } {
  const pairCount = Math.floor(sidePixels / 2);
  const start = Math.min(Math.round(startFraction * pairCount), pairCount - 1);
  const end = Math.min(Math.round((startFraction + lengthFraction) * pairCount), pairCount);
  return { offset: 2 * start, length: 2 * Math.max(end - start, 1) };
}

function buildFilterGraph({
  overlayPath,
  frame,
  edits: { crop = FULL_FRAME, rotation = 0 },
}: RenderOptions): string {
  const horizontal = getCropSpan(crop.x, crop.width, frame.width);
  const vertical = getCropSpan(crop.y, crop.height, frame.height);
  const uprightFrame = `[0:v]scale=${frame.width}:${frame.height},setsar=1`;
  return [
    overlayPath ? `${uprightFrame}[frame];[frame][1:v]overlay` : uprightFrame,
    `crop=${horizontal.length}:${vertical.length}:${horizontal.offset}:${vertical.offset}`,
    FILTER_BY_ROTATION[rotation],
    'format=yuv420p[video]',
  ].join(',');
}

export function renderEdits(task: ProcessingTask, options: RenderOptions): Promise<void> {
  return runFfmpeg(task, [
    ...buildInputArguments('mp4', options.inputPath),
    ...(options.overlayPath ? buildInputArguments('png_pipe', options.overlayPath) : []),
    ...['-filter_complex', buildFilterGraph(options)],
    ...['-map', '[video]', '-map', '0:a:0?', '-fps_mode', 'vfr'],
    ...['-c:v', 'libx264', '-preset', 'veryfast', '-c:a', 'aac'],
    ...['-map_metadata', '-1', '-movflags', '+faststart', '-f', 'mp4', options.outputPath],
  ]);
}

export function extractFirstFrame(
  task: ProcessingTask,
  videoPath: string,
  outputPath: string,
): Promise<void> {
  return runFfmpeg(task, [
    ...buildInputArguments('mp4', videoPath),
    ...['-frames:v', '1', '-c:v', 'png', '-f', 'image2pipe', outputPath],
  ]);
}
