// Each picture shows what its caption in domain/lessons says.
import { boxAbout } from '@/domain/boxes';
import { DYES } from '@/domain/puppet/dyes';
import { fillWithLattice } from '@/domain/puppet/motifs';
import { dot } from '@/domain/puppet/motifs/blades';
import { ORIGIN } from '@/domain/puppet/motifs/lines';
import { encodePath } from '@/domain/puppet/path';
import { traditionalFigure, traditionalPart } from '@/domain/puppet/templates';
import { clown } from '@/domain/puppet/templates/clown';
import { general } from '@/domain/puppet/templates/general';
import { lady } from '@/domain/puppet/templates/lady';
import { scholar } from '@/domain/puppet/templates/scholar';
import { warrior } from '@/domain/puppet/templates/warrior';
import type { PartArt, PartKind } from '@/types/puppet';
import type { MotifId } from '@/types/template';
import { grid, onCloth, padded, showing, type Painter, type Picture } from './picture';
import { closeUp, paintTracing, piece, scene, undyed } from './subjects';

const SIZE = { width: 1000, height: 750 };
const TWO_HEADS = { x: 3800, y: 100, width: 4900, height: 3400 };
const SWATCH = { radius: 560, fieldRadius: 530, motifSize: 270, corners: 96 };

/** How far each of the scholar's parts is moved, so that they lie apart on the bench. */
const LAID_OUT: [kind: PartKind, x: number, y: number][] = [
  ['head', 0, 0],
  ['torso', 0, 700],
  ['upperArmL', -2400, -2600],
  ['forearmL', -1500, -1300],
  ['upperArmR', 1700, -2600],
  ['forearmR', 1800, -1500],
  ['legs', 5600, -4400],
];

function sevenParts(): Painter {
  return showing({ x: 1900, y: 0, width: 10_200, height: 6800 }, (canvas, scale) => {
    for (const [kind, x, y] of LAID_OUT) {
      canvas.save();
      canvas.translate(x, y);
      paintTracing(canvas, scholar, kind, scale);
      canvas.restore();
    }
  });
}

function faceToFace(left: PartArt[], right: PartArt[]): Painter {
  const angles = { upperArmR: 22, forearmR: 70 };
  return closeUp(TWO_HEADS, { parts: left, angles }, { parts: right, angles, x: 2500, facing: -1 });
}

function generalInPaint(dye: string): Painter {
  const fills = general.parts().head.zones.map(({ name, shape, traditionalDye }) => ({
    path: encodePath(shape),
    color: name === 'Face' ? dye : traditionalDye,
  }));
  return padded(0.02, piece({ ...traditionalPart(general, 'head'), fills }));
}

/** A disc of dyed hide, filled with one lattice. It is held by its uncut rim. */
function swatch(id: MotifId, color: string): Painter {
  const { radius, fieldRadius, motifSize, corners } = SWATCH;
  const outlinePath = encodePath([dot(radius, ORIGIN, corners)]);
  const disc: PartArt = {
    kind: 'torso',
    parentKind: null,
    outlinePath,
    cutPaths: fillWithLattice(id, [dot(fieldRadius, ORIGIN, corners)], motifSize).map(encodePath),
    fills: [{ path: outlinePath, color }],
    pivotX: 0,
    pivotY: fieldRadius,
  };
  return piece(disc, boxAbout(ORIGIN, radius * 1.06));
}

function subjects(): Record<string, Painter> {
  const [sheng, dan, wusheng, jing, chou] = [scholar, lady, warrior, general, clown].map(
    traditionalFigure,
  );
  const { red, green, black, yellow } = DYES;
  return {
    'history-1': scene({ parts: sheng }, { parts: dan, x: 8500, facing: -1 }),
    'history-2': grid(
      [scene({ parts: sheng }, { parts: dan, x: 8200 }, { parts: wusheng, x: 16_400 })],
      [scene({ parts: jing }, { parts: chou, x: 8200 })],
    ),
    'pattern-1': sevenParts(),
    'pattern-2': faceToFace(sheng, wusheng),
    'carving-1': faceToFace(dan, jing),
    'carving-2': grid(
      [
        swatch('snowflake', red),
        swatch('fishScale', green),
        swatch('coin', black),
        swatch('cloud', red),
      ],
      [
        swatch('plumBlossom', black),
        swatch('keyFret', yellow),
        swatch('wave', red),
        swatch('pineNeedle', green),
      ],
    ),
    'colouring-1': scene({ parts: dan.map(undyed) }, { parts: dan, x: 7300 }),
    'colouring-2': grid([generalInPaint(red), generalInPaint(black)]),
    'performing-1': scene({
      parts: sheng,
      angles: { torso: 20, legs: -14, head: -16, upperArmL: 10, upperArmR: -30 },
      extraRodCoats: 5,
    }),
    'performing-2': scene(
      { parts: sheng, angles: { legs: -8, upperArmR: 20, forearmR: 10 } },
      {
        parts: sheng,
        x: 7600,
        angles: { torso: 28, legs: -28, head: 10, upperArmL: -75, forearmL: -60, upperArmR: -6 },
      },
      { parts: sheng, x: 16_800, facing: -1, angles: { upperArmR: 25, forearmR: 10 } },
    ),
  };
}

export function lessonPictures(): Picture[] {
  return Object.entries(subjects()).map(([name, subject]) => ({
    file: `assets/lessons/${name}.webp`,
    size: SIZE,
    paint: onCloth(padded(0.05, subject)),
  }));
}
