import type { Lesson } from '@/types/lesson';

export const colouring: Lesson = {
  id: 'colouring',
  title: 'Colouring',
  summary: 'Five hues, five characters',
  images: ['colouring-1', 'colouring-2'],
  body: `
A Chinese shadow is not black. The hide is so thin that light comes through it, and carries the colour onto the cloth like stained glass.

## Colour that goes in

The maker warms the pigment with clear hide glue, and brushes it on while it is hot. The piece is then pressed with heat, which drives the colour in and the water out.

A few strong colours are laid on flat, side by side. The carving has already drawn the lines, so there is no need for shading.

![The same figure, bare and dyed.](colouring-1)

## The five hues

Black, red, yellow and green do most of the work. With white they make five, which are linked to the five elements. On a face, each tells the audience what to expect before a word is sung.

- **Red** is loyal and brave, like the general Guan Yu.
- **Yellow** is fierce or cruel. On a robe, it marks the highest rank.
- **Green** is bold and quick-tempered, and sometimes a monster.
- **Black** is honest and blunt, like Judge Bao.
- **White** is scheming, like Cao Cao.

These meanings vary with the region and the play. White is often no paint at all, only pale hide or a hole. An open, cut-away face does not mark a villain.

![One face in red, then in black.](colouring-2)

## Mind the joints

Where two pieces overlap, the light must pass through both, so joints look darker. Red over green turns muddy. Leave one side of each joint bare, and it stays clear.

Bare hide is a colour too. With the lamp behind it, it glows like honey.

## Your turn

Dye a face red and look at it in the backlight. Now dye the same face black. Who is it now?
`,
};
