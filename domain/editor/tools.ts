import { MOTIFS, stampMotif } from '@/domain/puppet/motifs';
import { ORIGIN, spread } from '@/domain/puppet/motifs/lines';
import type { Kit, Stroke, Tip, ToolId, ToolSize } from '@/types/editor';
import type { Point, Shape } from '@/types/geometry';
import { areaChosenBy } from './areas';
import { cut, mend } from './carving';
import { dye } from './dyeing';
import { cutLattice } from './latticing';
import { drawOutline } from './outlining';
import { brushShape, endOf, isTap, knifeShape } from './strokeShapes';
import { trace } from './tracing';
import type { Workpiece } from './workpiece';

/** In figure space, so that a cut is as wide at any zoom. */
type Widths = Record<ToolSize, number>;

const KNIFE: Widths = { fine: 22, medium: 45, broad: 90 };
const PLAIN_PUNCH: Widths = { fine: 60, medium: 130, broad: 240 };
const MOTIF_PUNCH: Widths = { fine: 190, medium: 320, broad: 520 };
const LATTICE: Widths = { fine: 170, medium: 240, broad: 340 };
const BRUSH: Widths = { fine: 50, medium: 140, broad: 340 };

/** How far a finger may miss what it aims at. */
const REACH_PT = 20;
const POINTS_TRACED_A_STROKE = 8;

interface Tool {
  hasSizes: boolean;
  tip: (kit: Kit) => Tip;
  apply: (piece: Workpiece, stroke: Stroke, kit: Kit) => Workpiece;
}

const pencil = (): Tip => ({ kind: 'pencil' });

function punchShape({ stamp, size }: Kit, centre: Point): Shape {
  const widths = MOTIFS.some(({ id }) => id === stamp) ? MOTIF_PUNCH : PLAIN_PUNCH;
  return stampMotif(stamp, centre, widths[size]);
}

function pointsAlong(stroke: Stroke): Point[] {
  const count = isTap(stroke) ? 1 : POINTS_TRACED_A_STROKE;
  return spread(count, (share) => stroke.points[Math.round(share * (stroke.points.length - 1))]);
}

export const TOOLS: Record<ToolId, Tool> = {
  outline: { hasSizes: false, tip: pencil, apply: drawOutline },
  trace: {
    hasSizes: false,
    tip: pencil,
    apply: (piece, stroke) => trace(piece, pointsAlong(stroke), REACH_PT / stroke.scale),
  },
  knife: {
    hasSizes: true,
    tip: ({ size }) => ({ kind: 'blade', width: KNIFE[size] }),
    apply: (piece, stroke, { size }) => cut(piece, knifeShape(stroke, KNIFE[size])),
  },
  punch: {
    hasSizes: true,
    tip: (kit) => ({ kind: 'stamp', shape: punchShape(kit, ORIGIN) }),
    apply: (piece, stroke, kit) => cut(piece, punchShape(kit, endOf(stroke))),
  },
  lattice: {
    hasSizes: true,
    tip: pencil,
    apply: (piece, stroke, { lattice, size }) =>
      cutLattice(piece, areaChosenBy(piece, stroke), lattice, LATTICE[size]),
  },
  mend: {
    hasSizes: false,
    tip: pencil,
    apply: (piece, stroke) => mend(piece, endOf(stroke), REACH_PT / stroke.scale),
  },
  fill: {
    hasSizes: false,
    tip: pencil,
    apply: (piece, stroke, kit) => dye(piece, areaChosenBy(piece, stroke), kit.dye),
  },
  brush: {
    hasSizes: true,
    tip: (kit) => ({ kind: 'dye', width: BRUSH[kit.size], color: kit.dye }),
    apply: (piece, stroke, kit) => dye(piece, brushShape(stroke, BRUSH[kit.size]), kit.dye),
  },
};
