import {
  at,
  blossoms,
  circle,
  fromPanels,
  join,
  leaves,
  lobed,
  motif,
  openFace,
  peonies,
  ribbon,
  seam,
  strands,
  tassel,
  type Panel,
  type PartDrawing,
} from '../kit';

const NECK_PIVOT = at(300, 280);

const PROFILE = `M322 104 C352 104 370 126 370 152 C370 160 368 165 370 171 C373 181 379 191 382 198
  C383 202 378 205 372 205.5 C371 209 373 212 375 215 C373 218 371 219 367 220
  C370 221 372 223 371.5 225 C370 228 366 229 365 232 C366 241 360 248 350 248
  C328 247 304 234 294 210 L284 150 Z`;
const NECK =
  'M278 204 L300 206 L326 241 C317 250 314 264 314 280 L286 280 C288 256 286 232 278 204 Z';

const HAIR = `M354 114 C340 88 296 80 266 96 C232 114 222 160 236 196 C244 218 262 232 283 234 L292 204
  C297 216 304 226 316 229 C306 208 305 184 308 164 C312 138 330 120 354 114 Z`;
const FRINGE = 'M348 114 Q358 124 360 138 M343 116 Q351 125 352 136 M337 119 Q343 126 344 135';
const TALL_LOOP = 'M280 96 C296 50 276 -6 238 -14 C200 -20 186 26 216 58 C230 74 246 86 256 104';
const LOW_LOOP = 'M244 118 C220 84 180 66 160 90 C142 116 176 154 234 158';
const TAIL = 'M250 200 C222 232 228 276 198 310 C176 334 146 338 130 372';

const HAIR_DASH_PITCH = 64;

const PHOENIX = `M312 92 C316 76 332 72 346 76 C358 74 348 56 354 46 C359 37 371 39 374 46 C380 47 386 50 388 56
  L372 54 C362 58 376 72 370 86 C362 104 332 106 312 92 Z`;
const PHOENIX_WING = `M358 88 C350 72 330 70 304 58 L308 72 L296 70 L306 84 L298 86 C316 102 344 106 358 88 Z`;
const PHOENIX_TAIL =
  'M334 78 C324 68 316 60 314 46 M336 78 C328 56 320 34 322 12 M340 78 C336 56 338 36 348 20';

function face(): Panel[] {
  return openFace({
    profile: PROFILE,
    brow: ribbon('M369 162 C356 144 330 140 305 156', 1.8, 3, 3.6, 2.8, 1.8),
    upperLid: 'M362 180 C351 167 330 173 304 163',
    lowerLid: 'M373 180 L362 180 C349 184 331 186 316 167',
    pupil: at(345, 177.5),
    nostril: 'M374 204 C366 204 365 198 370 196',
    lips: 'M372 210 L378 215 L374 227 L366 230 C363 226 360 222 355 217 C362 218 367 215 372 210 Z',
    alsoKept: [ribbon(FRINGE, 3.4, 2.6, 1)],
  });
}

/** A coil of hair, combed along its length. */
function tress(path: string, ...widths: number[]): Panel {
  const core = ribbon(path, ...widths.map((width) => width * 0.3));
  return {
    name: 'Hair',
    area: ribbon(path, ...widths),
    dye: 'black',
    cuts: () => [seam(core, 1.7, HAIR_DASH_PITCH)],
  };
}

function hair(): Panel[] {
  return [
    tress(TAIL, 24, 30, 30, 20, 2),
    tress(TALL_LOOP, 26, 32, 34, 30, 24),
    tress(LOW_LOOP, 22, 28, 30, 28, 24),
    {
      name: 'Hair',
      area: HAIR,
      dye: 'black',
      cuts: () => [
        strands('M262 112 C226 146 234 204 270 225 M330 114 C296 130 290 160 286 196', 11, 1.9),
      ],
    },
    ...blossoms('Hair tie', 'red', [[229, 238, 20]]),
  ];
}

function phoenix(): Panel[] {
  const tailEyes = [at(314, 38), at(322, 6), at(352, 10)];
  return [
    { name: 'Pearls', area: ribbon('M385 53 L391 108', 3.4), dye: 'black' },
    {
      name: 'Pearls',
      area: [at(387, 68), at(388, 81), at(389.5, 94)].flatMap((pearl) => circle(pearl, 5)),
      dye: 'green',
    },
    tassel('Pearls', 'red', at(391, 104), 34, -6),
    {
      name: 'Phoenix',
      area: ribbon(PHOENIX_TAIL, 5, 8, 13),
      dye: 'green',
      cuts: () => [seam(PHOENIX_TAIL, 1.8)],
    },
    {
      name: 'Phoenix',
      area: tailEyes.flatMap((eye) => lobed(eye, 13, 7)),
      dye: 'red',
      cuts: () => tailEyes.map((eye) => motif('petal', eye, 13)),
    },
    {
      name: 'Phoenix',
      area: 'M372 44 C376 34 370 28 364 32 C362 26 352 28 354 36 C346 36 346 46 356 48 Z',
      dye: 'green',
    },
    { name: 'Phoenix', area: PHOENIX, dye: 'yellow', cuts: () => [[circle(at(365, 47), 2.2)]] },
    {
      name: 'Phoenix',
      area: PHOENIX_WING,
      dye: 'red',
      edge: 'seam',
      cuts: () => [strands('M312 68 Q334 76 348 84 M310 87 Q328 98 346 92', 3, 2)],
    },
  ];
}

function flowers(): Panel[] {
  return [
    leaves('Flowers', 'green', [
      [246, 112, 42, -34],
      [240, 124, 40, -100],
      [284, 186, 30, -50],
      [284, 190, 30, -120],
    ]),
    ...blossoms('Flowers', 'white', [
      [285, 95, 15],
      [232, 156, 15],
    ]),
    ...peonies('Flowers', 'red', [[252, 118, 28]]),
    { name: 'Earring', area: ribbon('M291 200 L294 232', 2.4), dye: 'black', edge: 'wash' },
    {
      name: 'Earring',
      area: 'M294 226 C304 240 300 248 295 248 C289 248 286 240 294 226 Z',
      dye: 'green',
      edge: 'wash',
    },
    ...blossoms('Flowers', 'yellow', [[288, 188, 16]]),
  ];
}

export function head(): PartDrawing {
  return fromPanels(NECK_PIVOT, [
    { name: 'Neck', area: join(NECK, circle(NECK_PIVOT, 14)), dye: 'bare' },
    ...face(),
    ...hair(),
    ...phoenix(),
    ...flowers(),
  ]);
}
