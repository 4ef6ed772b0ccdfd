import {
  at,
  band,
  blossoms,
  border,
  circle,
  fromPanels,
  garment,
  join,
  lace,
  pompom,
  ribbon,
  scroll,
  slits,
  strands,
  tassel,
  windows,
  without,
  type Panel,
  type PartDrawing,
} from '../kit';

const NECK_PIVOT = at(326, 366);

const PROFILE = `M290 146 C340 116 400 146 402 200 C402 216 395 226 397 234 C402 242 410 239 417 236
  C433 235 435 260 421 267 C414 271 408 271 404 272 C405 278 410 282 412 287 C396 297 378 296 362 286
  C370 306 388 312 404 306 C406 312 400 317 399 321 C407 333 397 347 378 346 C330 346 280 322 262 270
  C250 220 256 170 290 146 Z`;
const NECK = 'M290 300 L360 336 C350 344 346 354 345 368 L307 366 C306 344 300 322 290 300 Z';
const LIPS = 'M414 284 C396 296 376 293 358 281 C366 306 386 316 408 307';
const EYE_PATCH =
  'M394 226 C396 196 380 178 358 178 C332 178 318 198 318 222 C318 248 336 262 358 262 C380 262 393 248 394 226 Z';
const MOUSTACHE = 'M406 274 C392 282 378 280 372 270 C370 264 374 260 379 263';
const HAIR = 'M292 164 C306 190 304 222 308 250 L290 250 L290 312 C252 296 232 250 244 200 Z';
const PIGTAIL = 'M254 266 C214 290 178 272 172 232';
const EAR = 'M308 246 C304 222 272 222 272 248 C272 264 284 268 287 280 C294 292 310 286 310 272 Z';

const CAP = 'M236 196 C206 150 226 96 268 84 C304 76 334 98 342 128 Z';
const CAP_GORE = 'M250 92 C246 120 252 152 266 178 L316 144 C302 116 278 96 250 92 Z';
const SPRING = 'M330 116 C326 92 350 96 346 80 C342 64 362 66 368 52';
const BRIM = 'M232 204 C262 168 302 138 350 128';

/** Nothing is whiter than a hole, so his white patch is cut away, all but the brow and the eye. */
function eyePatch(): Panel {
  const brow = ribbon('M388 196 C368 188 340 196 318 220', 3, 8, 8, 5, 2.4);
  const upperLid = ribbon('M384 236 C380 208 346 206 336 240', 2.4, 4.4, 2.4);
  const lowerLid = ribbon('M392 240 Q360 224 326 246', 2.6);
  const pupil = without(circle(at(364, 224), 10), circle(at(367, 222), 2.8));
  return {
    name: 'Eye',
    area: EYE_PATCH,
    dye: 'black',
    cuts: (patch) => [windows(patch, brow, upperLid, lowerLid, pupil)],
  };
}

/** Yin carving: the hide stays and is painted, and the lines of the face are slits. */
function face(): Panel[] {
  return [
    {
      name: 'Face',
      area: PROFILE,
      dye: 'bare',
      edge: 'seam',
      cuts: () => [
        scroll(at(411, 257), 8, 150),
        slits(
          'M358 270 Q344 282 354 300 M372 326 Q382 332 392 328  M336 169 Q358 161 380 171',
          2.8,
        ),
      ],
    },
    { name: 'Lips', area: join(ribbon(LIPS, 8)), dye: 'red', edge: 'wash' },
    ...blossoms('Cheek', 'red', [[332, 292, 14]]),
    { name: 'Whiskers', area: ribbon(MOUSTACHE, 7, 6, 2), dye: 'black', edge: 'wash' },
    eyePatch(),
  ];
}

export function head(): PartDrawing {
  return fromPanels(NECK_PIVOT, [
    { name: 'Neck', area: join(NECK, circle(NECK_PIVOT, 19)), dye: 'bare' },
    ...face(),
    tassel('Pigtail', 'black', at(173, 238), 62, 176),
    {
      name: 'Pigtail',
      area: ribbon(PIGTAIL, 20, 17, 12),
      dye: 'black',
      cuts: () => [border('crescent', PIGTAIL, 9)],
    },
    pompom('Pigtail', 'red', at(173, 234), 13),
    {
      name: 'Hair',
      area: HAIR,
      dye: 'black',
      cuts: () => [
        strands('M248 218 C242 250 254 284 282 302 M294 186 C256 216 256 256 283 288', 5, 2),
      ],
    },
    { name: 'Ear', area: EAR, dye: 'bare', cuts: () => [scroll(at(290, 250), 12, 170)] },
    { name: 'Pompom', area: ribbon(SPRING, 5), dye: 'black' },
    pompom('Pompom', 'red', at(376, 40), 24),
    pompom('Cap', 'red', at(240, 80), 17),
    ...garment(
      lace('Cap', 'black', 'plumBlossom', 20, CAP),
      lace('Cap', 'green', 'coin', 22, CAP_GORE),
    ),
    band('Brim', 'red', 'keyFret', 22, BRIM),
  ]);
}
