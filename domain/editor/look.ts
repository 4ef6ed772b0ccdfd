import { growBox, joinBoxes } from '@/domain/boxes';
import { changedItems } from '@/domain/lists';
import { boxAround } from '@/domain/points';
import { changedBox, hideOf, type Hide } from '@/domain/puppet/hide';
import type { Blank } from '@/domain/puppet/openings';
import { toPatch, type Patch } from '@/domain/puppet/patch';
import { decodePath } from '@/domain/puppet/path';
import { remember } from '@/domain/remember';
import type { Box, Point } from '@/types/geometry';
import type { Fill, MakingStep } from '@/types/puppet';
import { guideOutlineOf } from './outlining';
import { guidesOf } from './tracing';
import type { Workpiece } from './workpiece';

/** Room round a guide, for an outline that is grander than it. */
const DRAWING_MARGIN = 500;
const EDGE_MARGIN = 20;

/** The faint help on a part. It stays the same object for as long as the outline does. */
export interface Markings {
  joints: Point[];
  /** Traced on the hide: guide cuts, or the borders of zones. */
  lines: Patch[];
  /** Shown whether or not there is hide: the outline to draw over. */
  guideOutline: Patch | null;
  /** All that there is to see. */
  box: Box;
}

/** A part as the workbench shows it. */
export interface Look {
  hide: Hide;
  fills: Fill[];
  markings: Markings;
}

function markingsFor(step: MakingStep, piece: Workpiece): Markings {
  const { joints, pattern } = piece;
  const { blank } = hideOf(piece.part);
  if (step === 'pattern') {
    const guideOutline = toPatch(guideOutlineOf(piece));
    const { x, y, width, height } = growBox(guideOutline.box, DRAWING_MARGIN);
    const box = boxAround([{ x, y }, { x: x + width, y: y + height }, ...blank.shape.flat()]);
    return { joints, lines: [], guideOutline, box };
  }
  const lines =
    step === 'carving'
      ? guidesOf(piece)
      : (pattern?.zones ?? []).map(({ shape }) => toPatch(shape));
  return { joints, lines, guideOutline: null, box: growBox(blank.box, EDGE_MARGIN) };
}

const knownMarkings: Record<MakingStep, WeakMap<Blank, Markings>> = {
  pattern: new WeakMap(),
  carving: new WeakMap(),
  colouring: new WeakMap(),
};

export function lookOf(step: MakingStep, piece: Workpiece): Look {
  const hide = hideOf(piece.part);
  const markings = remember(knownMarkings[step], hide.blank, () => markingsFor(step, piece));
  return { hide, fills: piece.part.fills, markings };
}

const knownFillBoxes = new WeakMap<Fill, Box>();

export function boxOfFill(fill: Fill): Box {
  return remember(knownFillBoxes, fill, () => boxAround(decodePath(fill.path).flat()));
}

/** The box outside which two looks of one outline are alike; null when they are the same. */
export function differenceBetween(before: Look, after: Look): Box | null {
  const recarved = before.hide === after.hide ? null : changedBox(before.hide, after.hide);
  const redyed = changedItems(before.fills, after.fills).map(boxOfFill);
  return joinBoxes(recarved ? [recarved, ...redyed] : redyed);
}
