// A signature is SVG path data of straight segments, such as "M10 20L14 26", on a canvas of fixed size.
// It needs no upload, and both react-native-svg and a PDF draw it at any scale.

export const SIGNATURE_WIDTH = 600;
export const SIGNATURE_HEIGHT = 360;
export const SIGNATURE_STROKE_WIDTH = 4;
export const MAX_SIGNATURE_LENGTH = 20_000;

const SIGNATURE_PATTERN = /^(M\d{1,3} \d{1,3}(L\d{1,3} \d{1,3})+)*$/;
const MIN_SEGMENT_LENGTH = 3;

/** In canvas units, from the top left corner. */
export interface SignaturePoint {
  x: number;
  y: number;
}

export function isSignaturePath(path: string): boolean {
  return path.length <= MAX_SIGNATURE_LENGTH && SIGNATURE_PATTERN.test(path);
}

function clampPoint({ x, y }: SignaturePoint): SignaturePoint {
  return {
    x: Math.round(Math.min(Math.max(x, 0), SIGNATURE_WIDTH)),
    y: Math.round(Math.min(Math.max(y, 0), SIGNATURE_HEIGHT)),
  };
}

function appendCommands(path: string, commands: string): string {
  return path.length + commands.length > MAX_SIGNATURE_LENGTH ? path : path + commands;
}

/** A stroke starts with a segment of length 0, so that a tap draws a dot. */
export function startStroke(path: string, point: SignaturePoint): string {
  const { x, y } = clampPoint(point);
  return appendCommands(path, `M${x} ${y}L${x} ${y}`);
}

/** Skips a point within MIN_SEGMENT_LENGTH of the previous one. `path` must have a stroke. */
export function extendStroke(path: string, point: SignaturePoint): string {
  const { x, y } = clampPoint(point);
  const [lastX, lastY] = path.slice(path.lastIndexOf('L') + 1).split(' ');
  const segmentLength = Math.hypot(x - Number(lastX), y - Number(lastY));
  return segmentLength >= MIN_SEGMENT_LENGTH ? appendCommands(path, `L${x} ${y}`) : path;
}
