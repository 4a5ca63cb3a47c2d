import { clampValue, type Point, type Size } from '../editor/geometry';

const MAX_SCALE = 6;

/** x and y, like a focal point, are offsets from the center of the viewport. */
type Zoom = Record<'x' | 'y' | 'scale', number>;

export const NO_ZOOM: Zoom = { x: 0, y: 0, scale: 1 };

/** Changes the scale, within 1 to MAX_SCALE, so that the content under focalPoint stays there. */
export function scaleAroundPoint(zoom: Zoom, requestedScale: number, focalPoint: Point): Zoom {
  'worklet';
  const scale = clampValue(requestedScale, 1, MAX_SCALE);
  const factor = scale / zoom.scale;
  return {
    scale,
    x: focalPoint.x + (zoom.x - focalPoint.x) * factor,
    y: focalPoint.y + (zoom.y - focalPoint.y) * factor,
  };
}

/** Centers the content along an axis on which it is smaller than viewport, and otherwise makes it cover viewport. */
export function clampZoomOffset({ x, y, scale }: Zoom, aspectRatio: number, viewport: Size): Zoom {
  'worklet';
  const contentWidth = Math.min(viewport.width, viewport.height * aspectRatio) * scale;
  const maxX = Math.max(0, (contentWidth - viewport.width) / 2);
  const maxY = Math.max(0, (contentWidth / aspectRatio - viewport.height) / 2);
  return { scale, x: clampValue(x, -maxX, maxX), y: clampValue(y, -maxY, maxY) };
}
