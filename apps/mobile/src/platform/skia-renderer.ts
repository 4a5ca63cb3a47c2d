import {
  FilterMode,
  FontWeight,
  ImageFormat,
  MipmapMode,
  PaintStyle,
  type SkCanvas,
  Skia,
  type SkParagraph,
  StrokeCap,
  StrokeJoin,
} from '@shopify/react-native-skia';
import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import type { Matrix } from '../features/media/editor/geometry';
import type { ImageFile, Scene, Shape } from '../features/media/editor/scene';
import { readImageFormat } from './image-format';
import { prepareDestination } from './native-files';

// A paragraph, unlike matchFont, does not resolve the alias "System".
const SYSTEM_FONT_FAMILY = Platform.OS === 'ios' ? '.AppleSystemUIFont' : 'sans-serif';
/** Wider than any label, so that Skia never breaks a line. */
const PARAGRAPH_WIDTH = 100_000;
const ENCODING_QUALITY = 92;
const PNG_ENCODING = { format: ImageFormat.PNG, extension: 'png' };
const ENCODING_BY_SOURCE_FORMAT = {
  jpeg: { format: ImageFormat.JPEG, extension: 'jpg' },
  webp: { format: ImageFormat.WEBP, extension: 'webp' },
  png: PNG_ENCODING,
  gif: PNG_ENCODING,
};

/** Unlike drawText, a paragraph shapes right-to-left text and finds fonts for emoji and other scripts. */
function buildParagraph(text: string, fontSize: number, color: string): SkParagraph {
  const paragraph = Skia.ParagraphBuilder.Make()
    .pushStyle({
      fontSize,
      color: Skia.Color(color),
      fontFamilies: [SYSTEM_FONT_FAMILY],
      fontStyle: { weight: FontWeight.Bold },
    })
    .addText(text)
    .build();
  paragraph.layout(PARAGRAPH_WIDTH);
  return paragraph;
}

export function measureText(text: string, fontSize: number): number {
  return buildParagraph(text, fontSize, 'black').getLongestLine();
}

function applyMatrix(canvas: SkCanvas, [a, b, c, d, e, f]: Matrix): void {
  canvas.concat(Skia.Matrix([a, c, e, b, d, f, 0, 0, 1]));
}

function drawShape(canvas: SkCanvas, shape: Shape): void {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(shape.color));
  switch (shape.type) {
    case 'stroke': {
      const path = Skia.Path.MakeFromSVGString(shape.path);
      if (!path) throw new Error(`invalid SVG path: ${shape.path}`);
      paint.setStyle(PaintStyle.Stroke);
      paint.setStrokeWidth(shape.width);
      paint.setStrokeCap(StrokeCap.Round);
      paint.setStrokeJoin(StrokeJoin.Round);
      canvas.drawPath(path, paint);
      break;
    }
    case 'rectangle': {
      const { x, y, width, height, radius } = shape;
      canvas.drawRRect(Skia.RRectXY(Skia.XYWHRect(x, y, width, height), radius, radius), paint);
      break;
    }
    case 'text': {
      const paragraph = buildParagraph(shape.text, shape.fontSize, shape.color);
      const baseline = paragraph.getLineMetrics()[0]?.baseline ?? 0;
      paragraph.paint(canvas, -paragraph.getLongestLine() / 2, shape.baselineY - baseline);
    }
  }
}

async function drawBackground(canvas: SkCanvas, { uri, width, height }: ImageFile): Promise<void> {
  // Skia's decoder applies the EXIF orientation.
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(await new File(uri).bytes()));
  if (!image) throw new Error(`Skia cannot decode ${uri}`);
  const imageBounds = Skia.XYWHRect(0, 0, image.width(), image.height());
  canvas.drawImageRectOptions(
    image,
    imageBounds,
    Skia.XYWHRect(0, 0, width, height),
    FilterMode.Linear,
    MipmapMode.Linear,
  );
  image.dispose();
}

export async function renderScene({ viewport, background, layers }: Scene): Promise<string> {
  const { width, height } = viewport.size;
  // A CPU surface is not bound by the GPU's maximum texture size, which a panorama exceeds.
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error(`cannot allocate a surface of ${width}x${height} pixels`);
  try {
    const canvas = surface.getCanvas();
    applyMatrix(canvas, viewport.matrix);
    if (background) await drawBackground(canvas, background);
    for (const { matrix, shapes } of layers) {
      canvas.save();
      applyMatrix(canvas, matrix);
      for (const shape of shapes) drawShape(canvas, shape);
      canvas.restore();
    }

    const sourceFormat = background && readImageFormat(background.uri);
    const { format, extension } = ENCODING_BY_SOURCE_FORMAT[sourceFormat ?? 'png'];
    const snapshot = surface.makeImageSnapshot();
    const bytes = snapshot.encodeToBytes(format, ENCODING_QUALITY);
    snapshot.dispose();
    const file = prepareDestination(`temporary/${randomUUID()}.${extension}`);
    file.write(bytes);
    return file.uri;
  } finally {
    surface.dispose();
  }
}
