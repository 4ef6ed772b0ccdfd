import {
  at,
  blossoms,
  circle,
  fromPanels,
  join,
  leaves,
  openFace,
  peonies,
  ribbon,
  slits,
  strands,
  tassel,
  type Panel,
  type PartDrawing,
} from '../kit';

const NECK_PIVOT = at(300, 280);

const PROFILE = `M322 104 C352 104 370 126 370 152 C370 160 368 165 369.5 171 C372 181 378 191 381 197
  C382.5 202 377 205 372 205.5 C371 209 372 212 374 215 C372 218 370 219 367 220
  C369 221 371 223 370.5 225 C369 228 365 229 364 232 C364 241 358 247 348 246.5
  C328 246 304 236 294 210 L284 150 Z`;
const NECK =
  'M278 204 L300 206 L326 241 C317 250 314 264 314 280 L286 280 C288 256 286 232 278 204 Z';

const HAIR = `M354 114 C340 88 296 80 266 96 C232 114 222 160 236 196 C244 218 262 232 283 234 L292 204
  C295 214 301 226 311 233 C306 208 305 184 308 164 C312 138 330 120 354 114 Z`;
const FRINGE = 'M348 114 Q358 124 360 138 M343 116 Q351 125 352 136 M337 119 Q343 126 344 135';
const TALL_LOOP = 'M280 96 C296 50 276 -6 238 -14 C200 -20 186 26 216 58 C230 74 246 86 256 104';
const LOW_LOOP = 'M244 118 C220 84 180 66 160 90 C142 116 176 154 234 158';
const TAIL = 'M250 200 C222 232 228 276 198 310 C176 334 146 338 130 372';

// Each pair of curves is the first and the last of a row of combed slits.
const COMBING = [
  'M289 88 C302 44 284 -12 243 -23 M273 84 C283 46 270 4 239 -4',
  'M237 -24 C184 -28 172 46 234 88 M235 -5 C206 -6 198 42 246 79',
  'M226 84 C196 60 146 70 147 100 M216 97 C194 80 165 86 163 101',
  'M147 106 C150 138 186 162 220 165 M163 106 C168 128 194 146 220 149',
  'M213 256 C198 322 156 316 136 358 M228 260 C212 332 168 332 139 360',
];

const PHOENIX = `M312 94 C316 78 334 76 348 79 C362 76 348 60 355 49 C360 41 371 42 374 48 C380 49 385 52 387 57
  L371 56 C360 60 378 74 370 88 C362 104 332 108 312 94 Z`;
const PHOENIX_WING = `M358 88 C350 72 330 70 304 58 L308 72 L296 70 L306 84 L298 86 C316 102 344 106 358 88 Z`;
const PHOENIX_TAIL =
  'M330 80 C312 62 304 48 308 20 M334 80 C322 50 314 20 330 -16 M338 80 C334 54 338 26 362 4';
const PHOENIX_CREST =
  'M371 46 C376 40 378 34 376 27 C371 30 368 34 366 38 C365 32 362 28 357 26 C356 34 357 42 360 47 Z';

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

function hair(): Panel[] {
  return [
    {
      name: 'Hair',
      area: [
        ...ribbon(TAIL, 24, 30, 30, 20, 2),
        ...ribbon(TALL_LOOP, 26, 32, 34, 30, 24),
        ...ribbon(LOW_LOOP, 22, 28, 30, 28, 24),
      ],
      dye: 'black',
      cuts: () => COMBING.map((row) => strands(row, 4, 2)),
    },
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
  const tailEyes = [at(307.5, 38), at(322.5, 10), at(347.5, 22)];
  return [
    { name: 'Pearls', area: ribbon('M385 55 L391 108', 3.4), dye: 'black' },
    {
      name: 'Pearls',
      area: [at(387, 68), at(388, 81), at(389.5, 94)].flatMap((pearl) => circle(pearl, 5)),
      dye: 'green',
    },
    tassel('Pearls', 'red', at(391, 104), 34, -6),
    {
      name: 'Phoenix',
      area: ribbon(PHOENIX_TAIL, 5, 5, 6, 11, 19, 16, 1),
      dye: 'green',
      cuts: () => [tailEyes.map((eye) => circle(eye, 2.8))],
    },
    { name: 'Phoenix', area: tailEyes.flatMap((eye) => circle(eye, 6)), dye: 'red', edge: 'wash' },
    { name: 'Phoenix', area: PHOENIX_CREST, dye: 'red' },
    {
      name: 'Phoenix',
      area: PHOENIX,
      dye: 'yellow',
      cuts: () => [[circle(at(366, 49.5), 2)], slits('M360 56 C358 66 370 78 363 89', 2)],
    },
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
