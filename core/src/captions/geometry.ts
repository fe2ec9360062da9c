// Functions marked 'worklet' also run on the app's UI thread during a drag, so they call no library.

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A rectangle whose `x` and `y` locate its center. */
export type Frame = Point & Size;

/** Captions are laid out in points on a canvas of this width, whatever the picture's resolution. */
export const CANVAS_WIDTH = 360;
export const MAX_EXPORT_EDGE = 2048;

export function getCanvasSize(picture: Size): Size {
  return { width: CANVAS_WIDTH, height: (CANVAS_WIDTH * picture.height) / picture.width };
}

/** The picture's size in pixels, scaled down so that its long edge is at most `maxEdge`. */
export function getExportSize({ width, height }: Size, maxEdge = MAX_EXPORT_EDGE): Size {
  const scale = Math.min(1, maxEdge / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

function clampCenter(center: number, length: number, canvasLength: number): number {
  'worklet';
  const margin = Math.min(length, canvasLength) / 2;
  return Math.min(Math.max(center, margin), canvasLength - margin);
}

/** Moves `frame` by the shortest distance that puts it inside `canvas`. */
export function clampFrame({ x, y, width, height }: Frame, canvas: Size): Frame {
  'worklet';
  return { x: clampCenter(x, width, canvas.width), y: clampCenter(y, height, canvas.height), width, height };
}

/** Centers `frame` on each axis on which it is within `snapDistance` of the middle of `canvas`. */
export function snapFrame({ x, y, width, height }: Frame, canvas: Size, snapDistance: number): Frame {
  'worklet';
  return {
    x: Math.abs(x - canvas.width / 2) <= snapDistance ? canvas.width / 2 : x,
    y: Math.abs(y - canvas.height / 2) <= snapDistance ? canvas.height / 2 : y,
    width,
    height,
  };
}

/**
 * The index of the frame nearest to `point`, or -1 when none is within `maxDistance`. Of several frames
 * that contain `point`, the smallest wins, so that a large caption cannot make a small one unreachable.
 */
export function findFrameIndex(frames: Frame[], point: Point, maxDistance: number): number {
  'worklet';
  const candidates = frames
    .map((frame, index) => ({
      index,
      area: frame.width * frame.height,
      distance: Math.max(
        0,
        Math.abs(point.x - frame.x) - frame.width / 2,
        Math.abs(point.y - frame.y) - frame.height / 2,
      ),
    }))
    .filter((candidate) => candidate.distance <= maxDistance)
    .sort((first, second) => first.distance - second.distance || first.area - second.area);
  return candidates[0]?.index ?? -1;
}
