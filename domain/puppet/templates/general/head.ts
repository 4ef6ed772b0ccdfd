import {
  at,
  band,
  circle,
  framed,
  fromPanels,
  join,
  lace,
  pompom,
  scroll,
  slits,
  strands,
  windows,
  type Panel,
  type PartDrawing,
} from '../kit';

const NECK_PIVOT = at(300, 284);

const PROFILE = `M326 88 C366 84 396 110 394 142 C393 153 386 158 384 164 C394 172 412 182 410 197
  C408 208 396 211 386 210 L386 240 L340 262 C310 256 284 236 274 206 L272 130 Z`;
const NECK = 'M256 200 L340 250 C328 258 324 270 324 284 L276 284 C276 256 270 232 256 200 Z';
const EYE_PATCH =
  'M386 154 C378 122 344 106 296 104 C290 146 310 186 342 195 C364 199 380 184 382 166 Z';
const BROW = `M384 152 C374 132 356 128 342 114 L342 124 C332 120 324 116 318 110 L320 124 L302 120
  C318 146 356 142 381 160 Z`;
const EYE_SOCKET =
  'M380 172 C372 152 340 154 304 142 C316 170 334 192 356 190 C368 189 376 182 380 172 Z';
const EYE_WHITE =
  'M374 172 C366 159 344 160 324 155 C332 173 343 184 356 183 C364 182 371 178 374 172 Z';
const EAR = 'M296 176 C292 158 266 158 266 180 C266 194 276 198 278 210 C284 220 298 214 298 202 Z';

const BEARD = `M296 196 C312 218 340 222 362 214 L396 226 C412 270 420 330 404 380 C398 402 400 420 408 438
  C384 428 372 410 368 392 L360 408 C340 380 342 340 334 306 C326 272 296 250 296 196 Z`;
const MOUSTACHE =
  'M398 210 C378 204 360 214 342 210 C332 208 326 202 322 196 C320 222 346 236 372 227 C384 223 394 224 402 226 Z';
const LIP = 'M366 229 C378 222 392 222 402 225 C406 232 402 240 394 241 C384 241 374 236 366 229 Z';

const DOME = 'M340 80 C336 36 300 12 262 22 C216 36 202 100 226 170 L270 160 Z';
const TRIDENT = `M258 28 L254 14 C238 16 228 6 226 -10 C234 -2 242 0 247 -2 L244 -30 L260 -6
  C266 -10 268 -18 268 -26 C278 -12 276 4 264 11 L270 26 Z`;
const WING = `M262 150 C240 150 214 132 200 104 C190 120 192 136 200 148 L182 144 C182 162 190 174 204 180
  L190 186 C204 210 240 216 266 200 Z`;
const BROW_BAND = 'M376 98 C330 78 276 96 266 164';
const CROWN = 'M376 77 C322 54 256 78 246 160';

/** Yin carving: the hide stays and is painted, and the lines of the face are slits. */
function face(): Panel[] {
  return [
    {
      name: 'Face',
      area: PROFILE,
      dye: 'red',
      cuts: () => [scroll(at(393, 195), 10, 150), slits('M372 112 Q386 122 388 138', 2.8)],
    },
    { name: 'Eye', area: EYE_PATCH, dye: 'white', edge: 'seam' },
    {
      name: 'Brow',
      area: BROW,
      dye: 'black',
      cuts: () => [slits('M314 128 Q348 136 376 150', 4.5)],
    },
    {
      name: 'Eye',
      area: EYE_SOCKET,
      dye: 'black',
      cuts: () => [windows(EYE_WHITE, circle(at(356, 169), 10.5))],
    },
    {
      name: 'Face',
      area: EAR,
      dye: 'red',
      edge: 'seam',
      cuts: () => [scroll(at(281, 182), 11, 170)],
    },
  ];
}

function beard(): Panel[] {
  return [
    {
      name: 'Beard',
      area: BEARD,
      dye: 'black',
      cuts: () => [
        strands('M306 222 C314 258 338 276 344 314 M394 246 Q404 280 405 322', 9, 2.4),
        strands('M345 320 Q348 360 358 392 M405 328 C404 360 388 390 396 422', 7, 2.4),
      ],
    },
    { name: 'Mouth', area: LIP, dye: 'red', cuts: () => [slits('M374 230 Q386 232 399 230', 3)] },
    {
      name: 'Beard',
      area: MOUSTACHE,
      dye: 'black',
      edge: 'seam',
      cuts: () => [slits('M330 212 C348 228 370 212 394 217', 2.2)],
    },
  ];
}

function helmet(): Panel[] {
  return [
    { name: 'Spike', area: TRIDENT, dye: 'yellow' },
    ...framed('black', lace('Helmet', 'green', 'fishScale', 14, DOME)),
    {
      name: 'Wing',
      area: WING,
      dye: 'yellow',
      edge: 'seam',
      cuts: () => [strands('M201 122 Q214 156 250 164 M202 191 Q226 206 256 195', 6, 3.4)],
    },
    pompom('Pompoms', 'red', at(306, 48), 17),
    pompom('Pompoms', 'red', at(342, 40), 19),
    band('Crown', 'yellow', 'coin', 27, CROWN),
    band('Crown', 'green', 'beads', 16, BROW_BAND),
    pompom('Pompoms', 'red', at(386, 66), 25),
  ];
}

export function head(): PartDrawing {
  return fromPanels(NECK_PIVOT, [
    { name: 'Neck', area: join(NECK, circle(NECK_PIVOT, 24)), dye: 'bare' },
    lace(
      'Neck guard',
      'green',
      'fishScale',
      14,
      'M230 150 L290 150 L304 246 C274 262 236 258 208 238 C226 220 232 190 230 150 Z',
    ),
    ...face(),
    ...beard(),
    ...helmet(),
  ]);
}
