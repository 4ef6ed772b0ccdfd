import {
  at,
  blossoms,
  border,
  circle,
  join,
  OPEN_HAND,
  peonies,
  put,
  ribbon,
  wheel,
  type PartDrawing,
} from '../kit';

const SHOULDER = at(300, 326);
const ELBOW = at(300, 480);

export function upperArm(): PartDrawing {
  const sleeve = 'M284 324 L316 324 C324 370 332 430 328 480 L272 480 C262 430 274 370 284 324 Z';
  const outline = join(sleeve, circle(SHOULDER, 17), circle(ELBOW, 28));
  return {
    outline,
    pivot: SHOULDER,
    panels: [
      { name: 'Sleeve', area: outline, dye: 'green' },
      ...blossoms('Blossoms', 'red', [[298, 420, 18]]),
      { name: 'Elbow', area: circle(ELBOW, 28), dye: 'bare', cuts: () => [wheel(ELBOW, 23)] },
    ],
  };
}

export function forearm(): PartDrawing {
  const sleeve = join(
    'M328 480 C328 530 332 570 336 612 Q260 630 190 606 C236 574 264 530 272 480 Z',
    circle(ELBOW, 28),
  );
  const hand = put(OPEN_HAND, at(308, 620));
  const cuff = 'M180 594 Q260 622 340 602';
  return {
    outline: join(sleeve, hand),
    pivot: ELBOW,
    panels: [
      { name: 'Hand', area: hand, dye: 'bare' },
      { name: 'Sleeve', area: sleeve, dye: 'green' },
      ...peonies('Peony', 'red', [[290, 556, 28]]),
      {
        name: 'Cuff',
        area: ribbon(cuff, 24),
        dye: 'black',
        edge: 'seam',
        cuts: () => [border('keyFret', cuff, 15)],
      },
    ],
  };
}
