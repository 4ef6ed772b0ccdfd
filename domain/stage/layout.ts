import { clamp, mix } from '@/domain/numbers';
import { FIGURE_SIZE } from '@/domain/puppet/skeleton';
import type { Viewport } from '@/types/editor';
import type { Box, Point, Size } from '@/types/geometry';

/** The cloth has this shape on every phone, so that everyone in a room sees the same show. */
export const STAGE_ASPECT = 2;

/** Where figures go on a cloth. Each number is a share of the cloth's width or height. */
export interface Staging {
  figureHeight: number;
  /** The middle of a figure, as its pose's x runs from 0 to 1. */
  middle: { from: number; to: number };
  /** Its feet, as y runs from 0 to 1. */
  feet: { from: number; to: number };
}

/** A larger cast is drawn smaller, so that its figures stand clear of one another. */
export function stagingForCast(castSize: number): Staging {
  return {
    figureHeight: clamp(3.4 / castSize, 0.46, 0.76),
    middle: { from: 0.1, to: 0.9 },
    feet: { from: 0.77, to: 0.975 },
  };
}

/** How much of a cloth a figure fills when it stands there alone. */
const LONE_FIGURE_SHARE = 0.9;

/** Centres the box that one figure fills at rest, and leaves it a little room to move. */
export function stagingForOne(figure: Box, cloth: Size): Staging {
  const scale =
    LONE_FIGURE_SHARE * Math.min(cloth.width / figure.width, cloth.height / figure.height);
  const middle = 0.5 + ((FIGURE_SIZE / 2 - figure.x - figure.width / 2) * scale) / cloth.width;
  const feet = 0.5 + ((FIGURE_SIZE - figure.y - figure.height / 2) * scale) / cloth.height;
  return {
    figureHeight: (FIGURE_SIZE * scale) / cloth.height,
    middle: { from: middle - 0.2, to: middle + 0.2 },
    feet: { from: feet - 0.1, to: feet },
  };
}

/** The largest cloth of the stage's shape that fits a space. */
export function fitCloth(room: Size): Size {
  const height = Math.floor(Math.max(1, Math.min(room.height, room.width / STAGE_ASPECT)));
  return { width: height * STAGE_ASPECT, height };
}

/** Where figure space lies on the cloth, for a figure whose pose has this x and y. */
export function placeOnCloth(cloth: Size, staging: Staging, { x, y }: Point): Viewport {
  const { figureHeight, middle, feet } = staging;
  const side = cloth.height * figureHeight;
  return {
    x: cloth.width * mix(middle.from, middle.to, x) - side / 2,
    y: cloth.height * mix(feet.from, feet.to, y) - side,
    scale: side / FIGURE_SIZE,
  };
}
