import {
  at,
  band,
  border,
  circle,
  fromPanels,
  inset,
  join,
  lattice,
  lobed,
  openFace,
  ribbon,
  rosette,
  slits,
  strands,
  streamer,
  type Panel,
  type PartDrawing,
} from '../kit';

const NECK_PIVOT = at(300, 280);

const PROFILE = `M330 101 C356 104 372 124 371.5 149 C371 157 369 162 370.5 168 C373 178 381 190 385 197
  C387 202 381 205 374 206 C373 210 375 213 378 216 C376 219 373 220.5 369 221.5
  C372 222.5 374.5 224 374.5 226 C373 230 368 231 367.5 235 C369 245 363 253 351 253
  C328 253 302 240 292 214 L284 150 Z`;
const NECK =
  'M274 200 L300 206 L330 246 C320 254 317 266 317 280 L283 280 C285 256 283 232 274 200 Z';
const HAIR = `M339 102 C336 120 320 126 313 138 C306 152 310 186 298 222 L298 184 L288 200
  C288 216 286 228 281 240 C256 230 242 202 248 166 Z`;
const EAR = 'M299 182 C296 170 280 169 279 184 C279 194 285 198 287 206 C290 213 299 211 299 203 Z';

const CROWN = `M312 78 C312 52 304 28 288 10 C262 20 232 30 206 54 C200 60 199 66 203 74
  C220 104 232 140 244 174 L320 110 Z`;
const CAP_FRONT = 'M338 102 C342 78 326 60 304 64 C276 72 246 108 234 146 L244 174 Z';
const CAP_BAND = 'M240 173 C268 138 302 112 342 97';
const HIGH_STREAMER = 'M240 150 C206 150 200 196 172 218 C152 234 128 232 110 222';
const LOW_STREAMER = 'M246 168 C222 190 228 236 204 264 C188 284 164 290 142 286';

function face(): Panel[] {
  return openFace({
    profile: PROFILE,
    brow: ribbon('M370 159 C354 147 332 144 306 149', 1.8, 4.6, 5.4, 4, 1.6),
    upperLid: 'M364 177 C352 164 330 170 306 159',
    lowerLid: 'M374 177 L364 177 C350 181 332 184 316 164',
    pupil: at(346, 174.5),
    nostril: 'M376 204 C367 204 365 196 372 194',
    lips: `M375 211 L380 216 L376 228 L369 231 C366 226 362 222 355 217.5 C363 219 369 216 375 211 Z`,
  });
}

function cap(): Panel[] {
  const jewel = lobed(at(341, 88), 13, 6);
  return [
    { name: 'Cap', area: CROWN, dye: 'black' },
    {
      name: 'Cap coins',
      area: inset(CROWN, 7),
      dye: 'green',
      cuts: (field) => [lattice('coin', field, 24)],
    },
    {
      name: 'Cap',
      area: CAP_FRONT,
      dye: 'black',
      edge: 'seam',
      cuts: () => [border('cloud', 'M246 142 C266 108 290 88 328 77', 24)],
    },
    band('Cap band', 'red', 'beads', 16, CAP_BAND),
    { name: 'Jewel', area: jewel, dye: 'yellow', cuts: () => [rosette(at(341, 88), 2, 9.5, 6)] },
  ];
}

export function head(): PartDrawing {
  const panels: Panel[] = [
    streamer('Ribbons', 'red', HIGH_STREAMER, 9, 14, 19, 22),
    streamer('Ribbons', 'green', LOW_STREAMER, 9, 14, 19, 22),
    { name: 'Neck', area: join(NECK, circle(NECK_PIVOT, 17)), dye: 'bare' },
    ...face(),
    {
      name: 'Hair',
      area: HAIR,
      dye: 'black',
      cuts: () => [
        strands('M255 172 C250 196 258 218 276 230 M312 126 C274 150 264 182 282 214', 6, 1.7),
      ],
    },
    {
      name: 'Ear',
      area: EAR,
      dye: 'bare',
      cuts: () => [slits('M294 184 C288 172 279 186 292 199', 2.6)],
    },
    ...cap(),
  ];
  return fromPanels(NECK_PIVOT, panels);
}
