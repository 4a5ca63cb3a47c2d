import type { ExportedFile, MediaExporter } from '../src/platform/media-exporter';

function downloadFile({ uri, fileName = '' }: ExportedFile): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
  return Promise.resolve();
}

async function convertToPng(uri: string): Promise<Blob> {
  const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
  const canvas = new OffscreenCanvas(bitmap.width, bitmap.height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0);
  return canvas.convertToBlob({ type: 'image/png' });
}

/** A browser has no share sheet or gallery, so it downloads the file. Its clipboard accepts only PNG images. */
export const browserMediaExporter: MediaExporter = {
  shareFile: downloadFile,
  openFile: downloadFile,
  copyImage: ({ uri }) => navigator.clipboard.write([new ClipboardItem({ 'image/png': convertToPng(uri) })]),
  saveToGallery: (file) => downloadFile(file).then(() => true),
};
