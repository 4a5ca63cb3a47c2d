import { createViewport, getBounds, type Size } from '../src/features/media/editor/geometry';
import type { Scene, Shape } from '../src/features/media/editor/scene';
import type { MediaProcessor } from '../src/platform/media-processor';

type Context = OffscreenCanvasRenderingContext2D;

function createContext({ width, height }: Size): Context {
  const context = new OffscreenCanvas(width, height).getContext('2d');
  if (!context) throw new Error(`cannot create a canvas of ${width}x${height} pixels`);
  return Object.assign(context, { lineCap: 'round', lineJoin: 'round', textAlign: 'center' });
}

async function saveCanvas({ canvas }: Context, type: string): Promise<string> {
  return URL.createObjectURL(await canvas.convertToBlob({ type, quality: 0.9 }));
}

async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

function setFontSize(context: Context, fontSize: number): void {
  context.font = `bold ${fontSize}px ${getComputedStyle(document.body).fontFamily}`;
}

function drawShape(context: Context, shape: Shape): void {
  context.fillStyle = context.strokeStyle = shape.color;
  switch (shape.type) {
    case 'stroke':
      context.lineWidth = shape.width;
      context.stroke(new Path2D(shape.path));
      break;
    case 'rectangle':
      context.beginPath();
      context.roundRect(shape.x, shape.y, shape.width, shape.height, shape.radius);
      context.fill();
      break;
    case 'text':
      setFontSize(context, shape.fontSize);
      context.fillText(shape.text, 0, shape.baselineY);
  }
}

async function renderScene({ viewport, background, layers }: Scene): Promise<string> {
  const context = createContext(viewport.size);
  let mimeType = 'image/png';
  context.transform(...viewport.matrix);
  if (background) {
    const blob = await fetchBlob(background.uri);
    context.drawImage(await createImageBitmap(blob), 0, 0, background.width, background.height);
    const [firstByte] = new Uint8Array(await blob.slice(0, 1).arrayBuffer());
    if (firstByte === 0xff) mimeType = 'image/jpeg';
  }
  for (const { matrix, shapes } of layers) {
    context.save();
    context.transform(...matrix);
    for (const shape of shapes) drawShape(context, shape);
    context.restore();
  }
  return saveCanvas(context, mimeType);
}

export const browserMediaProcessor: MediaProcessor = {
  async readPhoto(uri) {
    const { width, height } = await createImageBitmap(await fetchBlob(uri));
    return { uri, width, height };
  },
  async readVideo(uri) {
    const video = Object.assign(document.createElement('video'), { src: uri, currentTime: 0.001 });
    await new Promise((resolve, reject) => Object.assign(video, { onseeked: resolve, onerror: reject }));
    const size = { width: video.videoWidth, height: video.videoHeight };
    const context = createContext(size);
    context.drawImage(video, 0, 0);
    // A file from MediaRecorder has no duration in its header.
    const durationMs = Number.isFinite(video.duration) ? Math.round(video.duration * 1000) : 0;
    return { ...size, durationMs, posterUri: await saveCanvas(context, 'image/jpeg') };
  },
  async resizePhoto({ uri }, size) {
    const viewport = createViewport(getBounds(size), 0, 1);
    return { ...size, uri: await renderScene({ viewport, background: { uri, ...size }, layers: [] }) };
  },
  renderScene,
  measureText(text, fontSize) {
    const context = createContext({ width: 1, height: 1 });
    setFontSize(context, fontSize);
    return context.measureText(text).width;
  },
};
