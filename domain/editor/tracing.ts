import { hideOf } from '@/domain/puppet/hide';
import type { Blank, Cut } from '@/domain/puppet/openings';
import { nearestPatch, patchHolds, rimsMeet, toPatch } from '@/domain/puppet/patch';
import { encodePath } from '@/domain/puppet/path';
import { remember } from '@/domain/remember';
import type { Point } from '@/types/geometry';
import type { PartPattern } from '@/types/template';
import { cutAll, isClearOf } from './carving';
import { Refusal, type Workpiece } from './workpiece';

export interface Guide extends Cut {
  group: string;
}

const knownGuides = new WeakMap<Blank, Guide[]>();

function guidesOn(blank: Blank, pattern: PartPattern): Guide[] {
  const guides = pattern
    .guides()
    .flatMap(({ name, cuts }) =>
      cuts.map((shape) => ({ ...toPatch(shape), path: encodePath(shape), group: name })),
    );
  const isRedrawn = encodePath(blank.shape) !== encodePath([pattern.outline]);
  if (!isRedrawn) return guides;
  return guides.filter((guide) => patchHolds(blank, guide.shape[0][0]) && !rimsMeet(blank, guide));
}

/** The template's cuts for this part. On a redrawn outline, only those that lie wholly inside it. */
export function guidesOf({ part, pattern }: Workpiece): Guide[] {
  const { blank } = hideOf(part);
  return pattern ? remember(knownGuides, blank, () => guidesOn(blank, pattern)) : [];
}

export function untracedGuides(piece: Workpiece): Guide[] {
  const made = new Set(piece.part.cutPaths);
  return guidesOf(piece).filter(({ path }) => !made.has(path));
}

function cutGuides(piece: Workpiece, guides: Guide[]): Workpiece {
  return cutAll(
    piece,
    guides.map(({ shape }) => shape),
  );
}

/** Cuts the whole group of the guide that lies nearest to each point. */
export function trace(piece: Workpiece, points: Point[], reach: number): Workpiece {
  const untraced = untracedGuides(piece);
  const groups = new Set(
    points.flatMap((point) => nearestPatch(untraced, point, reach)?.group ?? []),
  );
  if (groups.size > 0)
    return cutGuides(
      piece,
      untraced.filter(({ group }) => groups.has(group)),
    );
  throw new Refusal(
    untraced.length > 0
      ? 'There is no guide there. Tap one of the faint lines.'
      : 'Every guide on this part is cut. Pick another part or tool.',
  );
}

export function traceAll(piece: Workpiece): Workpiece {
  return cutGuides(piece, untracedGuides(piece));
}

/** Cuts every guide that keeps clear of the maker's own cuts. */
export function traceAround(piece: Workpiece): Workpiece {
  const guidePaths = new Set(guidesOf(piece).map(({ path }) => path));
  const ownCuts = hideOf(piece.part).openings.flatMap(({ cuts }) =>
    cuts.filter(({ path }) => !guidePaths.has(path)),
  );
  return cutGuides(
    piece,
    untracedGuides(piece).filter(({ shape }) => shape.every((ring) => isClearOf(ownCuts, ring))),
  );
}
