import { isPositiveD } from 'clipper2-ts';
import { place } from '@/domain/puppet/motifs/blades';
import type { Shape } from '@/types/geometry';
import type { PartPattern, Template } from '@/types/template';
import { guidesOf, zonesOf, type PartDrawing } from './panels';
import { toFigureLength, toFigureSpace } from './space';

interface FigureDrawing extends Omit<Template, 'parts'> {
  head: () => PartDrawing;
  torso: () => PartDrawing;
  /** Drawn once, hanging straight down, and used for both arms. */
  upperArm: () => PartDrawing;
  forearm: () => PartDrawing;
  /** For a near hand that differs from the far one, such as by holding a fan. */
  nearForearm?: () => PartDrawing;
  legs: () => PartDrawing;
  /** The near arm hangs this far in front of where it was drawn, and the far arm as far behind. */
  shoulderOffset: number;
}

function once<T>(make: () => T): () => T {
  let made: T | undefined;
  return () => (made ??= make());
}

function toPattern(drawing: PartDrawing): PartPattern {
  const pieces = drawing.outline.filter(isPositiveD);
  if (pieces.length !== 1) {
    throw new Error(`The outline round "${drawing.panels[0].name}" is not one piece`);
  }
  const [outline, [pivot]] = toFigureSpace([pieces[0], [drawing.pivot]]);
  return { outline, pivot, zones: zonesOf(drawing), guides: once(() => guidesOf(drawing)) };
}

function movedForward(pattern: PartPattern, distance: number): PartPattern {
  const move = (shape: Shape): Shape => place(shape, { x: toFigureLength(distance), y: 0 });
  const [outline, [pivot]] = move([pattern.outline, [pattern.pivot]]);
  return {
    outline,
    pivot,
    zones: pattern.zones.map((zone) => ({ ...zone, shape: move(zone.shape) })),
    guides: once(() => pattern.guides().map(({ name, cuts }) => ({ name, cuts: cuts.map(move) }))),
  };
}

/** Turns a drawing into a template. Nothing is drawn until the template is used. */
export function defineTemplate(figure: FigureDrawing): Template {
  const { id, name, description, shoulderOffset } = figure;
  const parts = once(() => {
    const upperArm = toPattern(figure.upperArm());
    const forearm = toPattern(figure.forearm());
    const nearForearm = figure.nearForearm ? toPattern(figure.nearForearm()) : forearm;
    return {
      head: toPattern(figure.head()),
      torso: toPattern(figure.torso()),
      upperArmL: movedForward(upperArm, -shoulderOffset),
      upperArmR: movedForward(upperArm, shoulderOffset),
      forearmL: movedForward(forearm, -shoulderOffset),
      forearmR: movedForward(nearForearm, shoulderOffset),
      legs: toPattern(figure.legs()),
    };
  });
  return { id, name, description, parts };
}
