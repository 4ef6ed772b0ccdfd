import { mix } from '@/domain/numbers';
import { strip } from '@/domain/puppet/motifs/blades';
import { lengthOf, walkAlong, type Line } from '@/domain/puppet/motifs/lines';
import type { Shape } from '@/types/geometry';
import { headingOf, linesOf, type Track } from './cuts';

const DASH_PITCH = 23;
const BRIDGE = 2.8;
const CORNER_DEGREES = 38;

/** Where a dash has its points, from one end to the other: close to the ends, to sharpen them. */
const DASH_SHARES = [0, 0.14, 0.32, 0.5, 0.68, 0.86, 1];

function isCorner(line: Line, index: number): boolean {
  const turn = headingOf(line[index], line[index + 1]) - headingOf(line[index - 1], line[index]);
  return Math.abs(turn) > CORNER_DEGREES && Math.abs(turn) < 360 - CORNER_DEGREES;
}

function splitAtCorners(line: Line): Line[] {
  const runs: Line[] = [[line[0]]];
  for (let index = 1; index < line.length; index++) {
    runs[runs.length - 1].push(line[index]);
    if (index < line.length - 1 && isCorner(line, index)) runs.push([line[index]]);
  }
  return runs;
}

/** A closed line may start anywhere, such as half-way round a petal. This starts it at a corner. */
function fromFirstCorner(loop: Line): Line {
  const [firstRun] = splitAtCorners(loop);
  return [...loop.slice(firstRun.length - 1), ...firstRun.slice(1)];
}

function dashes(run: Line, width: number): Shape[] {
  const length = lengthOf(run);
  if (length < 2.5 * BRIDGE) return [];
  const pointAt = walkAlong(run);
  const count = Math.max(1, Math.round(length / DASH_PITCH));
  const gap = BRIDGE / 2 / length;
  return Array.from({ length: count }, (_, index) => {
    const line = DASH_SHARES.map((share) =>
      pointAt(mix(index / count + gap, (index + 1) / count - gap, share)),
    );
    return [strip(line, (share) => (share === 0 || share === 1 ? 0 : width))];
  });
}

/** A long line cut as dashes, with a bridge of hide between them and at every corner. */
export function seam(track: Track, width = 2.1): Shape[] {
  const lines = typeof track === 'string' ? linesOf(track) : linesOf(track).map(fromFirstCorner);
  return lines.flatMap(splitAtCorners).flatMap((run) => dashes(run, width));
}
