import { getTextColor } from './drawing-colors';
import type { Edits, Label, LabelTransform, Stroke } from './edits';
import type { Matrix, Point, Size, Viewport } from './geometry';
import { LABEL_METRICS } from './labels';

/** The one description of a drawing, for the preview and for the file. */
export type Shape =
  /** An SVG path with round caps and joins. */
  | { type: 'stroke'; color: string; path: string; width: number }
  | { type: 'rectangle'; color: string; x: number; y: number; width: number; height: number; radius: number }
  /** One line in the bold system font, centered on x = 0. */
  | { type: 'text'; color: string; text: string; fontSize: number; baselineY: number };

export interface Layer {
  /** Maps the shapes' coordinates to source pixels. */
  matrix: Matrix;
  shapes: Shape[];
}

export interface ImageFile extends Size {
  uri: string;
}

export interface Scene {
  viewport: Viewport;
  /** Stretched to its width and height in source pixels. Without it, the scene is transparent. */
  background?: ImageFile;
  layers: Layer[];
}

export function buildStrokePath(points: Point[]): string {
  'worklet';
  const coordinates = points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`);
  // The first point is repeated, so that a single tap draws a dot.
  return coordinates[0] ? `M${coordinates[0]}L${coordinates.join('L')}` : '';
}

export function buildStrokeShape({ points, color, width }: Stroke): Shape {
  return { type: 'stroke', color, width, path: buildStrokePath(points) };
}

/** The shapes are centered on the origin. */
export function buildLabelShapes({ lines, size, color }: Label): Shape[] {
  const { fontSize, lineHeight, baseline, paddingY, radius } = LABEL_METRICS;
  const top = -size.height / 2;
  const textShapes = lines.map((text, index): Shape => {
    const baselineY = top + paddingY + index * lineHeight + baseline;
    return { type: 'text', color: getTextColor(color), text, fontSize, baselineY };
  });
  return [{ type: 'rectangle', color, x: -size.width / 2, y: top, ...size, radius }, ...textShapes];
}

function getLabelMatrix({ center, scale, angleRadians }: LabelTransform): Matrix {
  const cosine = Math.cos(angleRadians) * scale;
  const sine = Math.sin(angleRadians) * scale;
  return [cosine, sine, -sine, cosine, center.x, center.y];
}

export function buildLayers({ strokes, labels }: Edits): Layer[] {
  return [
    ...strokes.map((stroke): Layer => ({ matrix: [1, 0, 0, 1, 0, 0], shapes: [buildStrokeShape(stroke)] })),
    ...labels.map((label) => ({ matrix: getLabelMatrix(label.transform), shapes: buildLabelShapes(label) })),
  ];
}
