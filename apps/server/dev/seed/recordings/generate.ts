// Regenerates the recordings in this directory. They are committed, so that `npm run dev` needs no ffmpeg.
import { execFileSync } from 'node:child_process';
import { drawLandscape, type LandscapeName } from '../landscapes';

function runFfmpeg(commandLine: string, input?: Buffer): void {
  execFileSync('ffmpeg', `-v error -y ${commandLine}`.split(' '), { cwd: import.meta.dirname, input });
}

async function generateVideo(
  fileName: string,
  name: LandscapeName,
  width: number,
  height: number,
): Promise<void> {
  const zoomFilter = `zoompan=z=1+on/300:x=(iw-iw/zoom)/2:y=(ih-ih/zoom)/2:d=125:s=${width}x${height}`;
  runFfmpeg(
    `-f jpeg_pipe -i pipe: -vf ${zoomFilter} -c:v libx264 -crf 28 -pix_fmt yuv420p ${fileName}`,
    await drawLandscape(name, width * 6, height * 6),
  );
}

await generateVideo('video.mp4', 'sunset', 640, 360);
await generateVideo('circle.mp4', 'day', 384, 384);
const melody = "aevalsrc='0.4*sin(2*PI*t*(330+55*mod(floor(t*2)*3,5)))*exp(-6*mod(t,0.5))':s=22050";
runFfmpeg(`-f lavfi -i ${melody} -t 12 -c:a aac -b:a 16k voice.m4a`);
