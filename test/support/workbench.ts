import { hasHideAt, hideOf, remainingHide } from '@/domain/puppet/hide';
import { bareFigure, findTemplate } from '@/domain/puppet/templates';
import { createEditorStore } from '@/stores/editorStore';
import type { Kit } from '@/types/editor';
import type { MakingStep, PartArt, PartKind, Puppet } from '@/types/puppet';
import { blockFigure } from './blockFigure';

export type Spot = [x: number, y: number];

const FITTED_SCALE = 0.1;

/** A finger's way through some corners, with a point every so often. */
function wayThrough(corners: Spot[]) {
  return corners.flatMap(([x, y], index) => {
    const [toX, toY] = corners[index + 1] ?? [x, y];
    const steps = Math.max(1, Math.round(Math.hypot(toX - x, toY - y) / 25));
    return Array.from({ length: steps }, (_, step) => ({
      x: x + ((toX - x) * step) / steps,
      y: y + ((toY - y) * step) / steps,
    }));
  });
}

/** Round a square, and on past its start. */
export function loopRound([x, y]: Spot, reach: number): Spot[] {
  const corners: Spot[] = [
    [x - reach, y - reach],
    [x + reach, y - reach],
    [x + reach, y + reach],
    [x - reach, y + reach],
  ];
  return [...corners, ...corners.slice(0, 2)];
}

interface BenchOptions {
  kind?: PartKind;
  templateId?: string;
  parts?: PartArt[];
}

/** The editor with no screen. By default it holds the block figure's torso: x 4000–6000, y 2200–6500. */
export function openWorkbench(
  step: MakingStep,
  { kind = 'torso', templateId, parts }: BenchOptions = {},
) {
  const template = findTemplate(templateId ?? null);
  const puppet = { templateId, parts: parts ?? (template ? bareFigure(template) : blockFigure()) };
  const saved: PartArt[] = [];
  const store = createEditorStore(puppet as Puppet, step, (part) => saved.push(part));
  const piece = () => store.getState().history.present;
  store.getState().choosePart(kind);

  return {
    ...store.getState(),
    saved,
    piece,
    part: () => piece().part,
    allParts: () => store.getState().parts,
    refusal: () => store.getState().refusal,
    hasHideAt: (x: number, y: number) => hasHideAt(hideOf(piece().part), { x, y }),
    holeCount: () => remainingHide(piece().part).length - 1,
    stroke(kit: Partial<Kit>, ...corners: Spot[]) {
      store.getState().changeKit(kit);
      store.getState().applyStroke({ points: wayThrough(corners), scale: FITTED_SCALE });
    },
  };
}

export const KNIFE = { tool: 'knife', size: 'medium' } as const;
export const DOT = { tool: 'punch', stamp: 'dot', size: 'medium' } as const;
