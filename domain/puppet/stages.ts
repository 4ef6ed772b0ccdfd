import { PUPPET_STAGES, type MakingStep, type PartArt, type PuppetStage } from '@/types/puppet';

export const MAKING_STEPS: MakingStep[] = ['pattern', 'carving', 'colouring'];

export const STAGE_NAMES: Record<PuppetStage, string> = {
  pattern: 'Pattern',
  carving: 'Carving',
  colouring: 'Colouring',
  complete: 'Complete',
};

export function comesBefore(stage: PuppetStage, other: PuppetStage): boolean {
  return PUPPET_STAGES.indexOf(stage) < PUPPET_STAGES.indexOf(other);
}

export function isDrawn(part: PartArt): boolean {
  return part.outlinePath !== '';
}

/** Where Next leads, or null when it leads nowhere. Only Finish goes on from colouring. */
export function nextStep(stage: PuppetStage, parts: PartArt[]): MakingStep | null {
  if (stage === 'pattern') return parts.every(isDrawn) ? 'carving' : null;
  return stage === 'carving' ? 'colouring' : null;
}
