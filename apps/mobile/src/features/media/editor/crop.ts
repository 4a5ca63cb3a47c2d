import {
  clampValue,
  getFitScale,
  invertMatrix,
  type Point,
  type Rect,
  type Size,
  transformRect,
  type Viewport,
} from './geometry';

// A frame is the crop rectangle in the preview's coordinates, in pt.
const MIN_FRAME_LENGTH = 64;
const EDGE_TOUCH_DISTANCE = 24;

type Edge = 'start' | 'end' | null;

/** The edges that a drag moves. With neither, it moves the whole frame. */
export interface CropHandle {
  horizontal: Edge;
  vertical: Edge;
}

function findEdge(offset: number, length: number): Edge {
  'worklet';
  if (offset < Math.min(EDGE_TOUCH_DISTANCE, length / 2)) return 'start';
  return offset > length - EDGE_TOUCH_DISTANCE ? 'end' : null;
}

export function findCropHandle(frame: Rect, touch: Point): CropHandle {
  'worklet';
  return {
    horizontal: findEdge(touch.x - frame.x, frame.width),
    vertical: findEdge(touch.y - frame.y, frame.height),
  };
}

function dragEdge(
  edge: Edge,
  [start, end]: [number, number],
  distance: number,
  limit: number,
): [number, number] {
  'worklet';
  const minLength = Math.min(MIN_FRAME_LENGTH, end - start);
  if (edge === 'start') return [clampValue(start + distance, 0, end - minLength), end];
  if (edge === 'end') return [start, clampValue(end + distance, start + minLength, limit)];
  return [start, end];
}

export function moveFrame({ x, y, width, height }: Rect, offset: Point, bounds: Size): Rect {
  'worklet';
  return {
    x: clampValue(x + offset.x, 0, bounds.width - width),
    y: clampValue(y + offset.y, 0, bounds.height - height),
    width,
    height,
  };
}

export function dragFrame(frame: Rect, handle: CropHandle, offset: Point, bounds: Size): Rect {
  'worklet';
  if (!handle.horizontal && !handle.vertical) return moveFrame(frame, offset, bounds);
  const [left, right] = dragEdge(handle.horizontal, [frame.x, frame.x + frame.width], offset.x, bounds.width);
  const [top, bottom] = dragEdge(handle.vertical, [frame.y, frame.y + frame.height], offset.y, bounds.height);
  return { x: left, y: top, width: right - left, height: bottom - top };
}

/** Returns the nearest non-empty rectangle of whole pixels inside the source. */
function roundCrop(crop: Rect, source: Size): Rect {
  const x = clampValue(Math.round(crop.x), 0, source.width - 1);
  const y = clampValue(Math.round(crop.y), 0, source.height - 1);
  return {
    x,
    y,
    width: clampValue(Math.round(crop.width), 1, source.width - x),
    height: clampValue(Math.round(crop.height), 1, source.height - y),
  };
}

export function convertFrameToCrop(frame: Rect, viewport: Viewport, source: Size): Rect {
  return roundCrop(transformRect(invertMatrix(viewport.matrix), frame), source);
}

/** Returns the largest centered crop with the proportions of aspectRatio. */
export function getAspectRatioCrop(aspectRatio: Size, source: Size): Rect {
  const scale = getFitScale(aspectRatio, source);
  const width = aspectRatio.width * scale;
  const height = aspectRatio.height * scale;
  return roundCrop({ x: (source.width - width) / 2, y: (source.height - height) / 2, width, height }, source);
}
