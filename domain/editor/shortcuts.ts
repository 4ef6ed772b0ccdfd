import { encodePath } from '@/domain/puppet/path';
import type { MakingStep, PartArt, PartKind } from '@/types/puppet';
import { hasWorkAt } from './copying';
import { dyeTraditionally, isDyedTraditionally } from './dyeing';
import { followGuideOutline, guideOutlineOf } from './outlining';
import { traceAll, untracedGuides } from './tracing';
import type { Work, Workpiece } from './workpiece';

interface StepShortcut {
  forThisPart: string;
  forTheOthers: string;
  work: Work;
  isDone: (piece: Workpiece) => boolean;
}

const SHORTCUTS: Record<MakingStep, StepShortcut> = {
  pattern: {
    forThisPart: 'Use the guide',
    forTheOthers: 'Use it for the rest',
    work: followGuideOutline,
    isDone: (piece) => piece.part.outlinePath === encodePath(guideOutlineOf(piece)),
  },
  carving: {
    forThisPart: 'Carve this part for me',
    forTheOthers: 'Carve the rest too',
    work: traceAll,
    isDone: (piece) => untracedGuides(piece).length === 0,
  },
  colouring: {
    forThisPart: 'Traditional colours',
    forTheOthers: 'Colour the rest too',
    work: dyeTraditionally,
    isDone: isDyedTraditionally,
  },
};

export interface Shortcut {
  label: string;
  work: Work;
  /** The parts that it would do. None when there is nothing left for it. */
  kinds: PartKind[];
}

/** Offers to do a step by the pattern: first for this part, then for all that are still untouched. */
export function shortcutFor(step: MakingStep, piece: Workpiece, parts: PartArt[]): Shortcut | null {
  if (!piece.pattern && step !== 'pattern') return null;
  const { forThisPart, forTheOthers, work, isDone } = SHORTCUTS[step];
  if (!isDone(piece)) return { label: forThisPart, work, kinds: [piece.part.kind] };
  const kinds = parts
    .filter((part) => part !== piece.part && !hasWorkAt(step, part))
    .map(({ kind }) => kind);
  return { label: kinds.length > 0 ? forTheOthers : forThisPart, work, kinds };
}
