import type { Box, Point } from '@/types/geometry';
import { boxAround } from './points';

export function growBox({ x, y, width, height }: Box, margin: number): Box {
  return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
}

/** The square that reaches `reach` from a point on each side. */
export function boxAbout({ x, y }: Point, reach: number): Box {
  return { x: x - reach, y: y - reach, width: 2 * reach, height: 2 * reach };
}

export function boxesOverlap(a: Box, b: Box): boolean {
  return (
    a.x <= b.x + b.width && b.x <= a.x + a.width && a.y <= b.y + b.height && b.y <= a.y + a.height
  );
}

export function boxContains(outer: Box, inner: Box): boolean {
  return (
    outer.x <= inner.x &&
    outer.y <= inner.y &&
    inner.x + inner.width <= outer.x + outer.width &&
    inner.y + inner.height <= outer.y + outer.height
  );
}

/** The smallest box round all the boxes, or null when there are none. */
export function joinBoxes(boxes: Box[]): Box | null {
  if (boxes.length === 0) return null;
  return boxAround(boxes.flatMap((box) => [box, { x: box.x + box.width, y: box.y + box.height }]));
}

export function itemsNear<Item extends { box: Box }>(items: Item[], box: Box): Item[] {
  return items.filter((item) => boxesOverlap(item.box, box));
}

/** Each two items whose boxes overlap, found in one sweep from top to bottom. */
export function overlappingPairs<Item extends { box: Box }>(items: Item[]): [Item, Item][] {
  const downwards = [...items].sort((a, b) => a.box.y - b.box.y);
  const pairs: [Item, Item][] = [];
  downwards.forEach((upper, index) => {
    const bottom = upper.box.y + upper.box.height;
    for (let next = index + 1; next < downwards.length && downwards[next].box.y <= bottom; next++) {
      if (boxesOverlap(upper.box, downwards[next].box)) pairs.push([upper, downwards[next]]);
    }
  });
  return pairs;
}
