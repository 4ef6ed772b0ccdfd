import { encodePath } from '@/domain/puppet/path';
import { isDrawn } from '@/domain/puppet/stages';
import type { MakingStep, PartArt, PartKind } from '@/types/puppet';
import { dyeBeneath, dyeTraditionally, isDyedTraditionally } from './dyeing';
import { followGuideOutline, guideOutlineOf } from './outlining';
import { traceAll, traceAround, untracedGuides } from './tracing';
import type { Work, Workpiece } from './workpiece';

interface Offer {
  label: string;
  work: Work;
}

interface StepShortcuts {
  thisPart: Offer;
  /** It is done out of sight, so it keeps whatever the maker has done on a part. */
  theRest: Offer;
  isDone: (piece: Workpiece) => boolean;
}

const SHORTCUTS: Record<MakingStep, StepShortcuts> = {
  pattern: {
    thisPart: { label: 'Use the guide', work: followGuideOutline },
    theRest: { label: 'Use it for the rest', work: followGuideOutline },
    isDone: (piece) => piece.part.outlinePath === encodePath(guideOutlineOf(piece)),
  },
  carving: {
    thisPart: { label: 'Carve this part for me', work: traceAll },
    theRest: { label: 'Carve the rest too', work: traceAround },
    isDone: (piece) => untracedGuides(piece).length === 0,
  },
  colouring: {
    thisPart: { label: 'Traditional colours', work: dyeTraditionally },
    theRest: { label: 'Colour the rest too', work: dyeBeneath },
    isDone: isDyedTraditionally,
  },
};

export interface Shortcut extends Offer {
  /** The parts that it would do. None when there is nothing left for it. */
  kinds: PartKind[];
}

/** Offers to do a step by the pattern: first for this part, then for the others. */
export function shortcutFor(step: MakingStep, piece: Workpiece, parts: PartArt[]): Shortcut | null {
  if (!piece.pattern && step !== 'pattern') return null;
  const { thisPart, theRest, isDone } = SHORTCUTS[step];
  if (!isDone(piece)) return { ...thisPart, kinds: [piece.part.kind] };
  const others = parts.filter((part) =>
    step === 'pattern' ? !isDrawn(part) : part !== piece.part,
  );
  return { ...(others.length > 0 ? theRest : thisPart), kinds: others.map(({ kind }) => kind) };
}
