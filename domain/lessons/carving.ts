import type { Lesson } from '@/types/lesson';

export const carving: Lesson = {
  id: 'carving',
  title: 'Carving',
  summary: 'Drawing with light',
  images: ['carving-1', 'carving-2'],
  body: `
On a shadow figure, every bright line is a hole. The carver draws by taking hide away, and the lamp does the rest. A single figure is often said to take more than 3,000 cuts.

## The tools

One carver’s kit from Huazhou holds about ten blades and nearly as many punches, with a needle, a wooden hammer, a board, a damp cloth and sharpening stones.

You might expect the knife to do the moving. In Huaxian it is the other way round: the carver holds the blade still and pushes the hide against it.

## Two kinds of face

In **yang carving** (阳刻) the lines are kept and the skin between them is cut away. This open face belongs to refined men and women.

In **yin carving** (阴刻) the hide stays and the lines are slits. This solid face suits forceful characters.

![An open face beside a solid one.](carving-1)

## Leave bridges

Cut all the way round a shape and it drops out. So a long seam is cut as a row of dashes, with small bridges of hide between them. Even the pupil of an eye must hold on to its lids. Nothing can float.

Qinghai carvers work from the inside outwards, and do the most intricate areas first.

## Patterns that speak

Robes are filled with small shapes, repeated. Fish scales make armour, and snowflakes make a fine gown. Coins stand for wealth, and clouds are a good omen. Leave plain hide between the panels, so that the eye can rest.

![Snowflake, fish scale, coin, cloud, plum blossom, key fret, wave and pine needle.](carving-2)

## Your turn

Punch one plum blossom into a robe, then turn on the backlight. If you cut a piece loose by mistake, Undo brings it back.
`,
};
