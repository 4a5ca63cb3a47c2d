export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Rect = Point & Size;

/** Clockwise, in degrees. */
export type Rotation = 0 | 90 | 180 | 270;

/** An affine transform, in the order of SVG's matrix(a b c d e f). */
export type Matrix = [number, number, number, number, number, number];

/** An output of `size`, such as the preview or a file. `matrix` maps source pixels onto it. */
export interface Viewport {
  size: Size;
  scale: number;
  rotation: Rotation;
  matrix: Matrix;
}

export function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

export function transformPoint([a, b, c, d, e, f]: Matrix, { x, y }: Point): Point {
  'worklet';
  return { x: a * x + c * y + e, y: b * x + d * y + f };
}

export function invertMatrix([a, b, c, d, e, f]: Matrix): Matrix {
  const factor = 1 / (a * d - b * c);
  return [
    d * factor,
    -b * factor,
    -c * factor,
    a * factor,
    (c * f - d * e) * factor,
    (b * e - a * f) * factor,
  ];
}

/** matrix must rotate by a multiple of 90 degrees. */
export function transformRect(matrix: Matrix, rect: Rect): Rect {
  const start = transformPoint(matrix, rect);
  const end = transformPoint(matrix, { x: rect.x + rect.width, y: rect.y + rect.height });
  return {
    x: Math.min(start.x, end.x),
    y: Math.min(start.y, end.y),
    width: Math.abs(end.x - start.x),
    height: Math.abs(end.y - start.y),
  };
}

export function getBounds({ width, height }: Size): Rect {
  return { x: 0, y: 0, width, height };
}

export function getCenter({ x, y, width, height }: Rect): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

export function rotateSize({ width, height }: Size, rotation: Rotation): Size {
  return rotation % 180 === 0 ? { width, height } : { width: height, height: width };
}

/** Rounds down to whole pixels, so that the scaled content covers every pixel of the result. */
export function scaleSize({ width, height }: Size, scale: number): Size {
  return { width: Math.max(1, Math.floor(width * scale)), height: Math.max(1, Math.floor(height * scale)) };
}

export function getFitScale(size: Size, container: Size): number {
  return Math.min(container.width / size.width, container.height / size.height);
}

/** Returns the viewport that crops the source, then rotates it, then scales it. */
export function createViewport(crop: Rect, rotation: Rotation, scale: number): Viewport {
  const cosine = Math.round(Math.cos((rotation * Math.PI) / 180)) * scale;
  const sine = Math.round(Math.sin((rotation * Math.PI) / 180)) * scale;
  const { x, y } = transformRect([cosine, sine, -sine, cosine, 0, 0], crop);
  const size = scaleSize(rotateSize(crop, rotation), scale);
  return { size, scale, rotation, matrix: [cosine, sine, -sine, cosine, -x, -y] };
}

export function fitViewport(crop: Rect, rotation: Rotation, container: Size): Viewport {
  return createViewport(crop, rotation, getFitScale(rotateSize(crop, rotation), container));
}
