import { distance } from '@/domain/points';
import { between, spread, type Line } from '@/domain/puppet/motifs/lines';
import type { Point } from '@/types/geometry';

const COMMANDS = /[A-Za-z][^A-Za-z]*/g;
const NUMBERS = /-?\d*\.?\d+/g;
const POINTS_TAKEN: Record<string, number> = { M: 1, L: 1, Q: 2, C: 3, Z: 0 };

/** How far straight steps may stray from the curve that they follow, in drawing units. */
export const CURVE_TOLERANCE = 0.1;

function pointOnBezier(controls: Point[], share: number): Point {
  if (controls.length === 1) return controls[0];
  const nearer = controls.slice(1).map((point, index) => between(controls[index], point, share));
  return pointOnBezier(nearer, share);
}

function flatten(controls: Point[]): Line {
  const bends = controls
    .slice(2)
    .map((point, index) => distance(controls[index + 1], between(controls[index], point, 0.5)));
  const steps = Math.ceil(Math.sqrt((1.5 * Math.max(0, ...bends)) / CURVE_TOLERANCE));
  return spread(Math.max(steps, 1) + 1, (share) => pointOnBezier(controls, share));
}

function pointsOf(command: string): Point[] {
  const numbers = (command.match(NUMBERS) ?? []).map(Number);
  const count = POINTS_TAKEN[command[0]];
  if (numbers.length !== 2 * count) {
    throw new Error(`"${command.trim()}" is not one M, L, Q, C or Z command`);
  }
  return Array.from({ length: count }, (_, at) => ({ x: numbers[2 * at], y: numbers[2 * at + 1] }));
}

/** Reads an SVG path of absolute M, L, Q, C and Z commands, as one line for each M. */
export function curves(path: string): Line[] {
  const lines: Line[] = [];
  for (const command of path.match(COMMANDS) ?? []) {
    const points = pointsOf(command);
    const line = lines[lines.length - 1];
    if (command[0] === 'M') lines.push(points);
    else if (command[0] !== 'Z') line.push(...flatten([line[line.length - 1], ...points]).slice(1));
  }
  return lines;
}
