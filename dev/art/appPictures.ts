import { traditionalFigure, traditionalPart } from '@/domain/puppet/templates';
import { clown } from '@/domain/puppet/templates/clown';
import { lady } from '@/domain/puppet/templates/lady';
import { scholar } from '@/domain/puppet/templates/scholar';
import { warrior } from '@/domain/puppet/templates/warrior';
import { inDisc, onCloth, padded, type Painter, type Picture } from './picture';
import { closeUp, piece, scene } from './subjects';

/** Android may mask away all but the middle 66 of an adaptive icon's 108 units. */
const ADAPTIVE_MARGIN = (108 - 66) / 2 / 108;

const HEAD_AND_SHOULDERS = { x: 3300, y: 100, width: 2900, height: 3200 };

function square(file: string, side: number, paint: Painter): Picture {
  return { file: `assets/${file}`, size: { width: side, height: side }, paint };
}

/** The icons, the splash and the pictures of empty lists. */
export function appPictures(): Picture[] {
  const emblem = closeUp(HEAD_AND_SHOULDERS, {
    parts: traditionalFigure(lady),
    angles: { forearmR: 60 },
  });
  const lamp = inDisc(onCloth(padded(0.08, emblem)));
  const head = traditionalPart(warrior, 'head');
  const halfDyed = { ...head, fills: head.fills.slice(0, head.fills.length / 2) };
  const meeting = scene(
    { parts: traditionalFigure(scholar), angles: { upperArmR: 22, forearmR: -30, upperArmL: -12 } },
    {
      parts: traditionalFigure(lady),
      x: 7200,
      facing: -1,
      angles: { upperArmR: 22, forearmR: -10, upperArmL: -12, forearmL: -20 },
    },
  );
  return [
    square('icon.png', 1024, onCloth(padded(0.03, emblem))),
    square('adaptive-icon.png', 1024, padded(ADAPTIVE_MARGIN, lamp)),
    square('splash.png', 800, lamp),
    square('empty/workshop.webp', 660, onCloth(padded(0.13, piece(halfDyed)))),
    square('empty/scripts.webp', 660, onCloth(padded(0.14, meeting))),
    square(
      'empty/stage.webp',
      660,
      onCloth(padded(0.1, scene({ parts: traditionalFigure(clown) }))),
    ),
  ];
}
