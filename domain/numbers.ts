export function clamp(value: number, lowest: number, highest: number): number {
  'worklet';
  return Math.min(Math.max(value, lowest), highest);
}

/** The value that lies `share` of the way from one number to another. */
export function mix(from: number, to: number, share: number): number {
  'worklet';
  return from + (to - from) * share;
}

export function toRadians(degrees: number): number {
  'worklet';
  return (degrees * Math.PI) / 180;
}

export function toDegrees(radians: number): number {
  'worklet';
  return (radians * 180) / Math.PI;
}
