import { BARE_HIDE, DYES } from '@/domain/puppet/dyes';
import { trimCut } from '@/domain/puppet/motifs/trim';
import type { Point, Shape } from '@/types/geometry';
import type { ColourZone, GuideGroup } from '@/types/template';
import { inset, join, within, without, type Area } from './areas';
import { seam } from './seam';
import { toFigureSpace } from './space';

/** The hide that ornament leaves along the edge of a part, and round each panel above it. */
const RIM = 2.9;

const PALETTE = { ...DYES, bare: BARE_HIDE };
export type Dye = keyof typeof PALETTE;

/** A patch of costume. Panels are laid one over another, and each hides what is beneath it. */
export interface Panel {
  /** Names its colour zone and its guide cuts. Panels of one name are traced together. */
  name: string;
  /** May run past the outline of the part. */
  area: Area;
  dye: Dye;
  /** `seam` cuts dashes along its edge. A `wash` is only dye: the ornament beneath carries on. */
  edge?: 'seam' | 'wash';
  /** Its ornament, which is trimmed to `field`: what shows of the panel, less a rim. */
  cuts?: (field: Shape) => Shape[][];
}

export interface PartDrawing {
  /** One piece. A gap that it closes right round stays as bare hide. */
  outline: Shape;
  pivot: Point;
  panels: Panel[];
}

export function zonesOf({ outline, panels }: PartDrawing): ColourZone[] {
  return panels.map(({ name, area, dye }) => ({
    name,
    shape: toFigureSpace(within(area, outline)),
    traditionalDye: PALETTE[dye],
  }));
}

function trimmed(cuts: Shape[], area: Shape): Shape[] {
  const bounds = toFigureSpace(area);
  return cuts.map((cut) => trimCut(toFigureSpace(cut), bounds)).filter((cut) => cut.length > 0);
}

function cutPanel({ area, edge, cuts }: Panel, uncovered: Shape): Shape[] {
  const seamCuts = edge === 'seam' ? trimmed(seam(join(area)), uncovered) : [];
  if (!cuts) return seamCuts;
  const field = within(inset(join(area), RIM), uncovered);
  return [...seamCuts, ...trimmed(cuts(field).flat(), field)];
}

/** Works from the top panel down, so that the cuts of two panels never meet. */
export function guidesOf({ outline, panels }: PartDrawing): GuideGroup[] {
  const cutsByName = new Map<string, Shape[]>();
  let uncovered = inset(outline, RIM);
  for (const panel of panels.filter(({ edge }) => edge !== 'wash').reverse()) {
    const earlier = cutsByName.get(panel.name) ?? [];
    cutsByName.set(panel.name, [...earlier, ...cutPanel(panel, uncovered)]);
    uncovered = without(uncovered, inset(panel.area, -RIM));
  }
  const groups = [...cutsByName].map(([name, cuts]) => ({ name, cuts }));
  return groups.filter(({ cuts }) => cuts.length > 0).reverse();
}

/** A part whose outline is simply all its panels together. */
export function fromPanels(pivot: Point, panels: Panel[]): PartDrawing {
  const solid = panels.filter(({ edge }) => edge !== 'wash');
  return { outline: join(...solid.map(({ area }) => area)), pivot, panels };
}
