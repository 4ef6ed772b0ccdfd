import { knifeShape } from '@/domain/editor/strokeShapes';
import { mix } from '@/domain/numbers';
import { distance } from '@/domain/points';
import { dot } from '@/domain/puppet/motifs/blades';
import { polar } from '@/domain/puppet/motifs/lines';
import { encodePath } from '@/domain/puppet/path';
import { pivotOf } from '@/domain/puppet/skeleton';
import { bareFigure, TEMPLATES } from '@/domain/puppet/templates';
import type { Stroke } from '@/types/editor';
import type { Point } from '@/types/geometry';
import type { PartArt } from '@/types/puppet';
import { seededRandom } from './seededRandom';

/** A finger at an easy pace moves this far between two touch events. */
const STEP_PT = 3;
const TREMOR_PT = 0.6;

/** The scholar's legs are redrawn as a disc, as 3,000 strokes would cut the real ones to shreds. */
export const CARVED_DISC = { centre: { x: 5000, y: 6000 }, radius: 3900 };

/** A curved, slightly shaky stroke from a point of figure space. */
export function fingerStroke(
  random: () => number,
  from: Point,
  lengthPt: number,
  scale: number,
): Stroke {
  const count = Math.ceil(lengthPt / STEP_PT);
  const [firstBearing, bend] = [random() * 360, mix(-150, 150, random())];
  let point = from;
  const points = Array.from({ length: count }, (_, step) => {
    point = polar(STEP_PT / scale, firstBearing + (bend * step) / count, point);
    return polar((random() * TREMOR_PT) / scale, random() * 360, point);
  });
  return { points, scale };
}

/** A short stroke, zoomed in, anywhere on the disc. Such strokes often cross. */
export function strokeOnDisc(random: () => number): Stroke {
  const from = polar(CARVED_DISC.radius * Math.sqrt(random()), random() * 360, CARVED_DISC.centre);
  return fingerStroke(random, from, mix(25, 90, random()), 0.35);
}

/** A scholar with so many strokes of the fine knife, all on one part. */
export function carvedFigure(cutCount: number, seed = 1): PartArt[] {
  const random = seededRandom(seed);
  return bareFigure(TEMPLATES[0]).map((part) => {
    if (part.kind !== 'legs') return part;
    const cutPaths = [];
    while (cutPaths.length < cutCount) {
      const stroke = strokeOnDisc(random);
      if (distance(stroke.points[0], pivotOf(part)) > 800)
        cutPaths.push(encodePath(knifeShape(stroke, 22)));
    }
    return {
      ...part,
      outlinePath: encodePath([dot(CARVED_DISC.radius, CARVED_DISC.centre, 200)]),
      cutPaths,
    };
  });
}
