import { hasHideAt, hideOf } from '@/domain/puppet/hide';
import { MAX_PART_BYTES, partBytes } from '@/domain/puppet/schema';
import { jointsOf } from '@/domain/puppet/skeleton';
import { findTemplate } from '@/domain/puppet/templates';
import type { Point } from '@/types/geometry';
import type { PartArt, PartKind, Puppet, PuppetPart } from '@/types/puppet';
import type { PartPattern } from '@/types/template';

/** One part on the workbench. Each rule takes one, and returns the next or the very same. */
export interface Workpiece {
  part: PuppetPart;
  joints: Point[];
  /** Undefined for a puppet drawn from nothing. */
  pattern: PartPattern | undefined;
}

export type Work = (piece: Workpiece) => Workpiece;

/** Work that the hide does not allow. Its message tells the maker why. */
export class Refusal extends Error {}

export function partOfKind<Part extends PartArt>(parts: Part[], kind: PartKind): Part {
  const part = parts.find((each) => each.kind === kind);
  if (!part) throw new Error(`This figure has no ${kind}.`);
  return part;
}

export function workpieceOf(
  { parts, templateId }: Pick<Puppet, 'parts' | 'templateId'>,
  kind: PartKind,
): Workpiece {
  return {
    part: partOfKind(parts, kind),
    joints: jointsOf(kind, parts),
    pattern: findTemplate(templateId)?.parts()[kind],
  };
}

/** Whether the hide that is left still reaches every joint. */
export function holdsTogether(part: PartArt, joints: Point[]): boolean {
  return joints.every((joint) => hasHideAt(hideOf(part), joint));
}

export function refuseIfFull(part: PartArt): void {
  if (partBytes(part) <= MAX_PART_BYTES) return;
  throw new Refusal(
    `This part is full: it holds ${MAX_PART_BYTES / 1e6} MB of work. Mend some cuts to make room.`,
  );
}
