import {
  at,
  border,
  circle,
  join,
  lattice,
  peonies,
  ribbon,
  wheel,
  type PartDrawing,
} from '../kit';

const COLLAR_ROD = at(318, 296);
const WAIST = at(300, 560);

export function torso(): PartDrawing {
  const robe =
    'M278 280 L322 280 C350 310 366 360 364 410 C362 460 350 500 356 560 L244 560 C252 500 240 450 242 400 C242 350 256 310 278 280 Z';
  const outline = join(robe, circle(at(300, 280), 22), circle(WAIST, 40));
  return {
    outline,
    pivot: COLLAR_ROD,
    panels: [
      { name: 'Robe', area: outline, dye: 'green' },
      ...peonies('Peony', 'red', [[302, 440, 36]]),
    ],
  };
}

export function legs(): PartDrawing {
  const skirt =
    'M246 556 L354 556 C372 700 396 830 446 920 Q300 970 144 920 C204 830 228 700 246 556 Z';
  const boots =
    'M200 920 L250 920 L250 965 L290 970 L280 1000 L200 1000 Z M330 920 L380 920 L380 965 L420 970 L410 1000 L330 1000 Z';
  const hem = 'M140 904 Q300 954 450 904';
  return {
    outline: join(skirt, boots, circle(WAIST, 36)),
    pivot: WAIST,
    panels: [
      { name: 'Boots', area: boots, dye: 'black' },
      {
        name: 'Skirt',
        area: skirt,
        dye: 'green',
        cuts: (field) => [lattice('snowflake', field, 24)],
      },
      {
        name: 'Hem',
        area: ribbon(hem, 32),
        dye: 'red',
        edge: 'seam',
        cuts: () => [border('cloud', hem, 24)],
      },
      { name: 'Waist', area: circle(WAIST, 40), dye: 'bare', cuts: () => [wheel(WAIST, 30, 8)] },
    ],
  };
}
