import type { Point } from '@/types/geometry';
import type { PartArt } from '@/types/puppet';
import { bareFigure } from './templates/figures';
import { at, circle, defineTemplate, join, type Area, type PartDrawing } from './templates/kit';

const NECK = at(300, 280);
const SHOULDER = at(300, 332);
const ELBOW = at(300, 486);
const WAIST = at(300, 556);

const HEAD = `M282 280 C284 258 282 242 276 230 C250 218 236 192 238 160 C239 138 248 120 262 108
  C236 96 240 56 270 54 C290 53 302 68 300 90 C344 86 372 116 372 152 C372 160 369 164 371 170 L385 197
  C386 203 380 206 374 207 L377 217 L371 222 L374 227 L368 235 C370 250 356 256 330 251 C321 257 318 268 318 280 Z`;
const TORSO = `M277 280 L323 280 C328 302 350 306 356 332 C366 380 360 430 352 470 C348 500 352 530 354 556
  L246 556 C248 530 254 500 250 470 C242 420 238 370 244 332 C250 306 272 302 277 280 Z`;
const UPPER_ARM = 'M279 332 L321 332 C328 380 331 436 330 486 L270 486 C267 436 272 380 279 332 Z';
const FOREARM = `M330 486 C329 530 331 574 337 616 L316 620 C316 640 326 650 334 666 C332 676 322 674 316 664
  C318 690 312 708 300 708 C284 708 280 680 283 656 C284 642 288 632 288 622 C262 622 238 618 214 610
  C240 572 268 540 270 486 Z`;
const LEGS = `M246 556 L354 556 C362 670 384 810 438 912 C418 922 398 929 376 933 C374 958 394 964 422 958
  C428 976 420 996 406 1000 L326 1000 L328 939 Q290 942 252 937 C252 958 272 964 298 958
  C304 976 296 996 282 1000 L202 1000 L204 929 C184 924 166 918 150 908 C210 814 238 670 246 556 Z`;

function plainPart(pivot: Point, ...areas: Area[]): PartDrawing {
  return { outline: join(...areas), pivot, panels: [] };
}

function forearm(): PartDrawing {
  return plainPart(ELBOW, FOREARM, circle(ELBOW, 30));
}

const plain = defineTemplate({
  id: 'plain',
  name: 'Plain figure',
  description: 'A figure with no costume.',
  head: () => plainPart(NECK, HEAD, circle(NECK, 18)),
  torso: () => plainPart(NECK, TORSO, circle(NECK, 23), circle(WAIST, 54)),
  upperArm: () => plainPart(SHOULDER, UPPER_ARM, circle(SHOULDER, 21), circle(ELBOW, 30)),
  forearm,
  nearForearm: forearm,
  legs: () => plainPart(WAIST, LEGS, circle(WAIST, 54)),
  shoulderOffset: 32,
  stature: 1,
});

/** A figure with no costume: the guide for a puppet that is drawn from nothing. */
export function plainFigure(): PartArt[] {
  return bareFigure(plain);
}
