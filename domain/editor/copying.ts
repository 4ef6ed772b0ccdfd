import { itemsNear } from '@/domain/boxes';
import { hideOf } from '@/domain/puppet/hide';
import { place } from '@/domain/puppet/motifs/blades';
import { patchHolds, rimsMeet, toPatch } from '@/domain/puppet/patch';
import { decodePath, encodePath } from '@/domain/puppet/path';
import type { Shape } from '@/types/geometry';
import type { MakingStep, PartArt } from '@/types/puppet';
import { cutAll } from './carving';
import { layOn } from './dyeing';
import { setOutline } from './outlining';
import type { Workpiece } from './workpiece';

export function hasWorkAt(step: MakingStep, { outlinePath, cutPaths, fills }: PartArt): boolean {
  return { pattern: outlinePath, carving: cutPaths, colouring: fills }[step].length > 0;
}

/** Repeats on one part what its twin was given at this step, measured from their pivots. */
export function copyWork(step: MakingStep, from: PartArt, to: Workpiece): Workpiece {
  const offset = { x: to.part.pivotX - from.pivotX, y: to.part.pivotY - from.pivotY };
  const moved = (path: string): Shape => place(decodePath(path), offset);

  if (step === 'pattern') return setOutline(to, moved(from.outlinePath));
  if (step === 'colouring') {
    return layOn(
      to,
      from.fills.map(({ path, color }) => ({ path: encodePath(moved(path)), color })),
    );
  }

  // Where the two differ, as when one hand holds a fan, an inner cut must not bite the other's edge.
  const source = toPatch(moved(from.outlinePath));
  const { blank } = hideOf(to.part);
  const fitting = itemsNear(from.cutPaths.map(moved).map(toPatch), blank.box).filter((cut) =>
    rimsMeet(blank, cut) ? rimsMeet(source, cut) : patchHolds(blank, cut.shape[0][0]),
  );
  return cutAll(
    to,
    fitting.map(({ shape }) => shape),
  );
}
