import type { Size } from '../../effects/particles';

export const MAX_SCALE = 6;

/** An offset from the center of the viewport. */
export interface Point {
  x: number;
  y: number;
}

export type Zoom = Record<keyof Point | 'scale', number>;

export const NO_ZOOM: Zoom = { x: 0, y: 0, scale: 1 };

/** Changes the scale, within 1 to MAX_SCALE, so that the content under focalPoint stays there. */
export function scaleAroundPoint(zoom: Zoom, requestedScale: number, focalPoint: Point): Zoom {
  'worklet';
  const scale = Math.min(MAX_SCALE, Math.max(1, requestedScale));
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
  return { scale, x: Math.min(maxX, Math.max(-maxX, x)), y: Math.min(maxY, Math.max(-maxY, y)) };
}
