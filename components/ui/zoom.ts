const MAX_ZOOM_SCALE = 4;

export type Point = { x: number; y: number };
export type Size = { width: number; height: number };
export type ZoomTransform = Point & { scale: number };

/** The midpoint of the touches relative to the viewport's centre, and their distance (0 for one touch). */
export type TouchSample = Point & { distance: number };

export const IDENTITY_TRANSFORM: ZoomTransform = { scale: 1, x: 0, y: 0 };

function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function sampleTouches(first: Point, second: Point, viewport: Size): TouchSample {
  return {
    x: (first.x + second.x - viewport.width) / 2,
    y: (first.y + second.y - viewport.height) / 2,
    distance: Math.hypot(first.x - second.x, first.y - second.y),
  };
}

/** Pans and scales `transform` so that the content under `previous` moves to `current`, within the viewport. */
export function applyTouchMove(
  transform: ZoomTransform,
  previous: TouchSample,
  current: TouchSample,
  viewport: Size,
): ZoomTransform {
  const pinchRatio = previous.distance > 0 && current.distance > 0 ? current.distance / previous.distance : 1;
  const scale = clampValue(transform.scale * pinchRatio, 1, MAX_ZOOM_SCALE);
  const appliedRatio = scale / transform.scale;
  const maxX = (viewport.width * (scale - 1)) / 2;
  const maxY = (viewport.height * (scale - 1)) / 2;
  return {
    scale,
    x: clampValue(current.x - (previous.x - transform.x) * appliedRatio, -maxX, maxX),
    y: clampValue(current.y - (previous.y - transform.y) * appliedRatio, -maxY, maxY),
  };
}
