import { areaD } from 'clipper2-ts';
import { boxesOverlap } from '@/domain/boxes';
import { boxAround } from '@/domain/points';
import { BARE_HIDE, DYES } from '@/domain/puppet/dyes';
import { trimCut } from '@/domain/puppet/motifs/trim';
import type { Point, Shape } from '@/types/geometry';
import type { ColourZone, GuideGroup } from '@/types/template';
import { circle, inset, join, within, without, type Area } from './areas';
import { seam } from './seam';
import { toFigureSpace } from './space';

/** The hide that ornament leaves along the edge of a part, and round each panel above it. */
const RIM = 2.9;

/** The hide that stays round a joint: room for its rivet, even on a figure of small stature. */
const RIVET_SEAT = 7.5;

/** A gap in an outline with less area than this is too small to cut out. */
const SMALLEST_GAP = 12;

const PALETTE = { ...DYES, bare: BARE_HIDE };
export type Dye = keyof typeof PALETTE;

/** A patch of costume. Panels are laid one over another, and each hides what is beneath it. */
export interface Panel {
  /** Names its colour zone and its guide cuts. Panels of one name are traced together. */
  name: string;
  /** Only a wash may run past the outline of the part. Any other panel adds to it. */
  area: Area;
  dye: Dye;
  /** `seam` cuts dashes along its edge. A `wash` is only dye: the ornament beneath carries on. */
  edge?: 'seam' | 'wash';
  /** Its ornament, which is trimmed to `field`: what shows of the panel, less a rim. */
  cuts?: (field: Shape) => Shape[][];
}

export interface PartDrawing {
  /** One piece. A gap that it closes right round is left for the maker to cut out. */
  outline: Shape;
  pivot: Point;
  panels: Panel[];
}

export function zonesOf({ outline, panels }: PartDrawing): ColourZone[] {
  return panels.map(({ name, area, dye, edge }) => ({
    name,
    shape: toFigureSpace(edge === 'wash' ? within(area, outline) : join(area)),
    traditionalDye: PALETTE[dye],
  }));
}

function trimmed(cuts: Shape[], area: Shape): Shape[] {
  const bounds = toFigureSpace(area);
  return cuts.map((cut) => trimCut(toFigureSpace(cut), bounds)).filter((cut) => cut.length > 0);
}

function cutPanel({ area, edge, cuts }: Panel, uncovered: Shape): Shape[] {
  const whole = join(area);
  const seamCuts = edge === 'seam' ? trimmed(seam(whole), uncovered) : [];
  if (!cuts) return seamCuts;
  const field = within(inset(whole, RIM), uncovered);
  return [...seamCuts, ...trimmed(cuts(field).flat(), field)];
}

/** Clipper is slow without a JIT, so it is given only the rings that a panel can touch. */
function ringsNear(panel: Shape, rings: Shape): Shape {
  const box = boxAround(panel.flat());
  return rings.filter((ring) => boxesOverlap(box, boxAround(ring)));
}

function gapsIn(outline: Shape): Shape[] {
  const holes = outline.filter((ring) => areaD(ring) < -SMALLEST_GAP);
  return holes.map((ring) => toFigureSpace([[...ring].reverse()]));
}

/** Works from the top panel down, so that the cuts of two panels never meet. */
export function guidesOf({ outline, panels }: PartDrawing, joints: Point[]): GuideGroup[] {
  const cutsByName = new Map([['Gaps', gapsIn(outline)]]);
  let uncovered = without(inset(outline, RIM), ...joints.map((joint) => circle(joint, RIVET_SEAT)));
  for (const panel of panels.filter(({ edge }) => edge !== 'wash').reverse()) {
    const covered = inset(panel.area, -RIM);
    const near = ringsNear(covered, uncovered);
    const earlier = cutsByName.get(panel.name) ?? [];
    cutsByName.set(panel.name, [...earlier, ...cutPanel(panel, near)]);
    uncovered = [...uncovered.filter((ring) => !near.includes(ring)), ...without(near, covered)];
  }
  const groups = [...cutsByName].map(([name, cuts]) => ({ name, cuts }));
  return groups.filter(({ cuts }) => cuts.length > 0).reverse();
}

/** A part whose outline is all its panels together. */
export function fromPanels(pivot: Point, panels: Panel[]): PartDrawing {
  const solid = panels.filter(({ edge }) => edge !== 'wash');
  return { outline: join(...solid.map(({ area }) => area)), pivot, panels };
}

/** A garment with other panels on it. They are cut off at its edge, so no dye runs beyond it. */
export function garment(cloth: Panel, ...sewnOn: Panel[]): Panel[] {
  return [cloth, ...sewnOn.map((panel) => ({ ...panel, area: within(panel.area, cloth.area) }))];
}
