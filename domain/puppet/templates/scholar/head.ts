import {
  at,
  beads,
  circle,
  inset,
  join,
  lattice,
  ribbon,
  strands,
  windows,
  type Panel,
  type PartDrawing,
} from '../kit';

const NECK_PIVOT = at(300, 280);

const FACE = `M330 104 C356 108 371 130 370 158 C370 170 378 186 385 198 C387 203 381 206 374 207
  C373 211 375 214 377 217 L370 222 L374 226 C373 230 368 231 368 235 C370 246 362 253 350 253
  C326 253 300 240 290 214 L284 150 Z`;
const NECK = 'M280 210 L326 240 C319 252 317 266 317 280 L283 280 C284 256 284 236 280 210 Z';
const HAIR = `M338 104 C330 122 314 132 310 150 C307 170 310 196 304 218 C298 210 296 204 292 200
  C290 218 286 230 280 238 C256 228 244 200 250 166 Z`;
const CAP = `M338 106 C340 84 328 68 308 66 C304 46 292 26 274 16 C244 20 212 44 198 76
  C212 110 230 146 248 178 Z`;

function face(): Panel[] {
  const brow = ribbon('M371 160 C354 146 330 144 304 156', 2, 5, 4.5, 2);
  const upperLid = ribbon('M364 176 C350 163 328 163 304 166', 2, 3.6, 3, 2);
  const lowerLid = ribbon('M375 177 C350 177 336 184 314 166', 1.8);
  const pupil = circle(at(346, 172), 5);
  return [
    {
      name: 'Face',
      area: FACE,
      dye: 'black',
      cuts: (field) => [windows(field, brow, upperLid, lowerLid, pupil)],
    },
  ];
}

export function head(): PartDrawing {
  const neck = join(NECK, circle(NECK_PIVOT, 17));
  const band = 'M244 172 C272 140 304 114 340 100';
  return {
    outline: join(neck, FACE, HAIR, CAP, ribbon(band, 16)),
    pivot: NECK_PIVOT,
    panels: [
      { name: 'Neck', area: neck, dye: 'bare' },
      ...face(),
      {
        name: 'Hair',
        area: HAIR,
        dye: 'black',
        cuts: () => [strands('M258 170 Q252 206 276 230 M296 140 Q280 180 284 214', 7)],
      },
      {
        name: 'Cap',
        area: CAP,
        dye: 'black',
        cuts: (field) => [lattice('coin', inset(field, 3), 22)],
      },
      {
        name: 'Cap band',
        area: ribbon(band, 16),
        dye: 'red',
        edge: 'seam',
        cuts: () => [beads(band, 2.4)],
      },
    ],
  };
}
