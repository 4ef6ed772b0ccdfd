import { difference, FillRule, intersect } from 'clipper2-ts';
import { growBox, itemsNear } from '@/domain/boxes';
import { boxAround } from '@/domain/points';
import { hideOf } from '@/domain/puppet/hide';
import { fillWithLattice } from '@/domain/puppet/motifs';
import { dot, toWholeNumbers } from '@/domain/puppet/motifs/blades';
import { RIVET_RADIUS } from '@/domain/puppet/skeleton';
import type { Shape } from '@/types/geometry';
import type { MotifId } from '@/types/template';
import { BRIDGE, cutAll, isClearOf } from './carving';
import { Refusal, type Workpiece } from './workpiece';

/** Fills an area with a repeating motif, keeping clear of its rim, the joints and earlier cuts. */
export function cutLattice(piece: Workpiece, area: Shape, motif: MotifId, size: number): Workpiece {
  const { body, holes } = hideOf(piece.part);
  const rivets = piece.joints.map((joint) => dot(RIVET_RADIUS, joint));
  const field = difference(
    intersect(area, body.edge.shape, FillRule.NonZero),
    toWholeNumbers(rivets),
    FillRule.NonZero,
  );
  const repeats = fillWithLattice(motif, field, size)
    .map((repeat) => {
      const nearby = itemsNear(holes, growBox(boxAround(repeat.flat()), BRIDGE));
      return repeat.filter((ring) => isClearOf(nearby, ring));
    })
    .filter((repeat) => repeat.length > 0);
  if (repeats.length === 0) {
    throw new Refusal(
      'A lattice needs more uncut hide than that. Try a finer size, or another place.',
    );
  }
  return cutAll(piece, repeats);
}
