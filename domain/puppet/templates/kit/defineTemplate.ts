import { isPositiveD } from 'clipper2-ts';
import { FIGURE_SIZE } from '@/domain/puppet/skeleton';
import { once } from '@/domain/remember';
import type { Point, Shape } from '@/types/geometry';
import type { PartKind } from '@/types/puppet';
import type { PartPattern, Template } from '@/types/template';
import { at } from './areas';
import { guidesOf, zonesOf, type PartDrawing } from './panels';
import { toFigureLength, toFigureSpace } from './space';

interface FigureDrawing extends Omit<Template, 'parts'> {
  head: () => PartDrawing;
  torso: () => PartDrawing;
  /** Drawn once, hanging straight down, and used for both arms. */
  upperArm: () => PartDrawing;
  forearm: () => PartDrawing;
  /** The same sleeve with another hand, such as one that holds a fan. */
  nearForearm: () => PartDrawing;
  legs: () => PartDrawing;
  /** The near arm hangs this far in front of where it was drawn, and the far arm as far behind. */
  shoulderOffset: number;
  /** Below 1, the figure shrinks towards its feet, which leaves room for plumes above the sheet. */
  stature: number;
}

/** `joints` are the pivots of the parts that hang from this one. */
function toPattern(drawing: PartDrawing, joints: Point[] = []): PartPattern {
  const pieces = drawing.outline.filter(isPositiveD);
  if (pieces.length !== 1) {
    throw new Error(`The outline round "${drawing.panels[0].name}" is not one piece`);
  }
  const [outline, [pivot]] = toFigureSpace([pieces[0], [drawing.pivot]]);
  const guides = once(() => guidesOf(drawing, [drawing.pivot, ...joints]));
  return { outline, pivot, zones: zonesOf(drawing), guides };
}

function fitted(pattern: PartPattern, stature: number, forward = 0): PartPattern {
  const left = (FIGURE_SIZE / 2) * (1 - stature) + toFigureLength(forward) * stature;
  const corner = at(Math.round(left), Math.round(FIGURE_SIZE * (1 - stature)));
  const fitPoint = ({ x, y }: Point): Point => ({
    x: corner.x + Math.round(x * stature),
    y: corner.y + Math.round(y * stature),
  });
  const fit = (shape: Shape): Shape => shape.map((ring) => ring.map(fitPoint));
  return {
    outline: pattern.outline.map(fitPoint),
    pivot: fitPoint(pattern.pivot),
    zones: pattern.zones.map((zone) => ({ ...zone, shape: fit(zone.shape) })),
    guides: once(() => pattern.guides().map(({ name, cuts }) => ({ name, cuts: cuts.map(fit) }))),
  };
}

function partsOf(figure: FigureDrawing): Record<PartKind, PartPattern> {
  const { shoulderOffset, stature } = figure;
  const head = figure.head();
  const legs = figure.legs();
  const upperArm = figure.upperArm();
  const forearm = figure.forearm();
  const shoulders = [-shoulderOffset, shoulderOffset].map((forward) =>
    at(upperArm.pivot.x + forward, upperArm.pivot.y),
  );
  const eitherUpperArm = toPattern(upperArm, [forearm.pivot]);
  return {
    head: fitted(toPattern(head), stature),
    torso: fitted(toPattern(figure.torso(), [head.pivot, legs.pivot, ...shoulders]), stature),
    upperArmL: fitted(eitherUpperArm, stature, -shoulderOffset),
    upperArmR: fitted(eitherUpperArm, stature, shoulderOffset),
    forearmL: fitted(toPattern(forearm), stature, -shoulderOffset),
    forearmR: fitted(toPattern(figure.nearForearm()), stature, shoulderOffset),
    legs: fitted(toPattern(legs), stature),
  };
}

/** Turns a drawing into a template. Nothing is drawn until the template is used. */
export function defineTemplate(figure: FigureDrawing): Template {
  const { id, name, description } = figure;
  return { id, name, description, parts: once(() => partsOf(figure)) };
}
