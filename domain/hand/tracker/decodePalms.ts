import type { Point } from '@/types/geometry';

export const PALM_INPUT_SIDE = 192;

/** A palm, in the pixels of the palm model's input. Its box is square. */
export interface Palm {
  score: number;
  centre: Point;
  side: number;
  wrist: Point;
  middleBase: Point;
}

// The model answers once for each anchor. They stand row by row at the cell centres of two grids.
const FINE_GRID = { cells: 24, anchorsPerCell: 2, firstAnchor: 0 };
const COARSE_GRID = { cells: 12, anchorsPerCell: 6, firstAnchor: 24 * 24 * 2 };

/** The box's centre, width and height, then seven keypoints. Points are offsets from the anchor. */
const VALUES_PER_ANCHOR = 18;

/** Boxes that share more than this of their joint area are guesses at the same palm. */
const SAME_PALM_OVERLAP = 0.3;

function anchorPoint(anchor: number): Point {
  'worklet';
  const grid = anchor < COARSE_GRID.firstAnchor ? FINE_GRID : COARSE_GRID;
  const cell = Math.floor((anchor - grid.firstAnchor) / grid.anchorsPerCell);
  const cellSide = PALM_INPUT_SIDE / grid.cells;
  return {
    x: ((cell % grid.cells) + 0.5) * cellSide,
    y: (Math.floor(cell / grid.cells) + 0.5) * cellSide,
  };
}

function guessAt(anchor: number, boxes: Float32Array, logit: number): Palm {
  'worklet';
  const { x, y } = anchorPoint(anchor);
  const values = boxes.subarray(anchor * VALUES_PER_ANCHOR);
  return {
    score: 1 / (1 + Math.exp(-logit)),
    centre: { x: x + values[0], y: y + values[1] },
    side: Math.max(values[2], values[3]),
    wrist: { x: x + values[4], y: y + values[5] },
    middleBase: { x: x + values[8], y: y + values[9] },
  };
}

function overlap(a: Palm, b: Palm): number {
  'worklet';
  const sharedLength = (apart: number): number =>
    Math.max(0, Math.min(a.side, b.side, (a.side + b.side) / 2 - Math.abs(apart)));
  const shared = sharedLength(a.centre.x - b.centre.x) * sharedLength(a.centre.y - b.centre.y);
  return shared / (a.side * a.side + b.side * b.side - shared);
}

/** The mean of several guesses at one palm, weighted by score. It is steadier than the best alone. */
function blend(guesses: Palm[]): Palm {
  'worklet';
  const totalScore = guesses.reduce((sum, guess) => sum + guess.score, 0);
  const mean = (valueOf: (guess: Palm) => number): number =>
    guesses.reduce((sum, guess) => sum + valueOf(guess) * guess.score, 0) / totalScore;
  const meanPoint = (name: 'centre' | 'wrist' | 'middleBase'): Point => ({
    x: mean((guess) => guess[name].x),
    y: mean((guess) => guess[name].y),
  });
  return {
    score: guesses[0].score,
    centre: meanPoint('centre'),
    side: mean((guess) => guess.side),
    wrist: meanPoint('wrist'),
    middleBase: meanPoint('middleBase'),
  };
}

/** Each palm that the model thinks more likely than not, the likeliest first. */
export function decodePalms(boxes: Float32Array, logits: Float32Array): Palm[] {
  'worklet';
  const guesses: Palm[] = [];
  for (let anchor = 0; anchor < logits.length; anchor++) {
    if (logits[anchor] > 0) guesses.push(guessAt(anchor, boxes, logits[anchor]));
  }
  guesses.sort((a, b) => b.score - a.score);

  const groups: Palm[][] = [];
  guesses.forEach((guess) => {
    const samePalm = groups.find((group) => overlap(group[0], guess) > SAME_PALM_OVERLAP);
    if (samePalm) samePalm.push(guess);
    else groups.push([guess]);
  });
  return groups.map((group) => blend(group));
}
