import {
  at,
  band,
  circle,
  framed,
  fringe,
  fromPanels,
  garment,
  join,
  lace,
  openFace,
  pompom,
  repeatAlong,
  ribbon,
  seam,
  shape,
  slits,
  strands,
  tassel,
  type Dye,
  type Panel,
  type PartDrawing,
} from '../kit';

const NECK_PIVOT = at(300, 280);

const PROFILE = `M332 100 C358 104 373 126 373 150 C373 158 370 163 372 168 C377 179 385 190 389 197
  C390 202 383 205 376 206 C375 210 377 213 380 216 C378 219 375 221 371 222
  C374 223 376 225 376 227 C375 231 370 232 370 236 C373 247 367 256 354 256
  C328 256 300 246 290 214 L280 140 Z`;
const NECK =
  'M268 200 L300 206 L332 250 C322 256 319 266 319 280 L281 280 C282 256 278 232 268 200 Z';
const SIDE_LOCK =
  'M334 106 C318 118 308 132 306 150 C305 176 312 200 308 230 C296 214 284 190 280 140 Z';

const DOME = 'M330 96 C330 52 298 22 260 30 C216 42 202 104 234 174 L280 170 Z';
const SPIKE = 'M250 38 L244 20 L230 14 L226 -22 L252 4 L252 18 L262 34 Z';
const BROW_BAND = 'M354 104 C312 96 276 120 268 176';
const CREST = 'M346 86 C300 78 258 108 250 172';
const NECK_GUARD =
  'M236 160 L284 172 C284 200 278 222 266 240 C234 242 196 228 172 200 C206 202 228 188 236 160 Z';

const LONG_PLUME = 'M316 76 C334 -10 270 -70 176 -62 C80 -54 6 20 8 140';
const SHORT_PLUME = 'M304 66 C304 -4 256 -44 186 -34 C108 -22 62 60 84 176';
const PLUME_BAR = 'M-7 -12 L0 -12 L7 0 L0 12 L-7 12 L0 0 Z';

function face(): Panel[] {
  return openFace({
    profile: PROFILE,
    brow: ribbon('M372 164 C354 158 334 142 312 124', 2, 6, 8.5, 7, 3),
    upperLid: 'M365 180 C354 165 332 167 303 147',
    lowerLid: 'M377 180 L365 180 C348 185 328 180 314 155',
    pupil: at(346, 175),
    nostril: 'M379 204 C369 204 367 196 375 194',
    lips: 'M377 212 L382 216 L378 229 L371 231 C367 227 362 225 356 225 C362 220 371 217 377 212 Z',
  });
}

/** The barred tail feather of a pheasant. */
function plume(dye: Dye, path: string): Panel[] {
  const feather = ribbon(path, 7, 15, 19, 19, 14, 2);
  return garment(
    { name: 'Plumes', area: feather, dye, cuts: () => [seam(path, 2.6)] },
    {
      name: 'Plumes',
      area: repeatAlong(path, shape(PLUME_BAR), 23).flat(),
      dye: 'black',
      edge: 'wash',
    },
  );
}

function helmet(): Panel[] {
  return [
    ...fringe('Neck guard', ['red', 'yellow'], 22, 'M166 206 C192 236 232 251 266 249'),
    lace('Neck guard', 'black', 'fishScale', 15, NECK_GUARD),
    tassel('Spike', 'red', at(250, 24), 60, 62),
    { name: 'Spike', area: SPIKE, dye: 'yellow', cuts: () => [slits('M232 -8 L244 13', 4)] },
    ...framed('black', lace('Helmet', 'red', 'coin', 20, DOME)),
    { name: 'Pompoms', area: ribbon('M338 90 Q346 60 366 44', 5), dye: 'black' },
    band('Crest', 'yellow', 'cloud', 25, CREST),
    band('Crest', 'red', 'beads', 15, BROW_BAND),
    pompom('Pompoms', 'red', at(372, 34), 23),
    pompom('Pompoms', 'green', at(356, 92), 14),
    pompom('Ear guard', 'yellow', at(273, 184), 24),
  ];
}

export function head(): PartDrawing {
  return fromPanels(NECK_PIVOT, [
    ...plume('yellow', LONG_PLUME),
    ...plume('red', SHORT_PLUME),
    { name: 'Neck', area: join(NECK, circle(NECK_PIVOT, 19)), dye: 'bare' },
    ...face(),
    {
      name: 'Hair',
      area: SIDE_LOCK,
      dye: 'black',
      cuts: () => [strands('M298 130 Q286 146 288 162 M308 124 Q296 146 301 176', 3)],
    },
    ...helmet(),
  ]);
}
