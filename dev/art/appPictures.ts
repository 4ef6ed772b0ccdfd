import { traditionalFigure, traditionalPart } from '@/domain/puppet/templates';
import { clown, lady, scholar, warrior } from './cast';
import { inDisc, onCloth, padded, type Painter, type Picture } from './picture';
import { piece, scene, undyed } from './subjects';

/** Android may mask away all but the middle 66 of an adaptive icon's 108 units. */
const ADAPTIVE_MARGIN = (108 - 66) / 2 / 108;

function square(file: string, side: number, paint: Painter): Picture {
  return { file: `assets/${file}`, size: { width: side, height: side }, paint };
}

/** The icons, the splash and the pictures of empty lists. */
export function appPictures(): Picture[] {
  const emblem = piece(traditionalPart(lady, 'head'));
  const lamp = inDisc(onCloth(padded(0.13, emblem)));
  const meeting = scene(
    { parts: traditionalFigure(scholar), angles: { upperArmR: 25, upperArmL: -20 } },
    {
      parts: traditionalFigure(lady),
      x: 6400,
      facing: -1,
      angles: { upperArmR: 25, upperArmL: -20 },
    },
  );
  return [
    square('icon.png', 1024, onCloth(padded(0.08, emblem))),
    square('adaptive-icon.png', 1024, padded(ADAPTIVE_MARGIN, lamp)),
    square('splash.png', 800, lamp),
    square(
      'empty/workshop.webp',
      660,
      onCloth(padded(0.15, piece(undyed(traditionalPart(warrior, 'head'))))),
    ),
    square('empty/scripts.webp', 660, onCloth(padded(0.14, meeting))),
    square(
      'empty/stage.webp',
      660,
      onCloth(padded(0.1, scene({ parts: traditionalFigure(clown) }))),
    ),
  ];
}
