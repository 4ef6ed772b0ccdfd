import type { Lesson } from '@/types/lesson';

export const pattern: Lesson = {
  id: 'pattern',
  title: 'Pattern drawing',
  summary: 'Every figure begins as a line',
  images: ['pattern-1', 'pattern-2'],
  body: `
Making a figure takes eight steps: choose the hide, prepare it, draw, transfer, carve, colour, press with heat, and join. Half of them are done before the first cut.

## From skin to page

The hide is soaked, then scraped again and again. It is stretched on a frame and dried in the shade, until light passes through it.

The maker then scratches the design onto it with a steel needle. Designs are kept in pattern books, which are handed down from one maker to the next.

![The seven parts, traced and ready for the knife.](pattern-1)

## A body in pieces

Hide does not bend at the elbow, so each piece that moves is drawn on its own. A real figure often has eleven. In Lamphide there are seven: head, torso, legs, two upper arms and two forearms.

Where two pieces meet, they overlap. Draw each end round, like a coin centred on the joint, and no gap opens when it turns. Make the arms long, so that the back row can see a gesture.

The head ends in a tab that slots into the collar. By changing heads, a troupe lets one body play several people.

## Who is it?

The roles come from opera:

- **Sheng** (生) are the men.
- **Dan** (旦) are the women.
- **Jing** (净) are the painted faces.
- **Chou** (丑) are the clowns.

Most faces are drawn from the side, with one long eye. A single line can tell the audience a great deal. A level brow suggests a scholar, and a steep one a fighter.

![The scholar’s brow lies level. The warrior’s climbs.](pattern-2)

## Your turn

Open the templates in the Workshop, and compare the scholar’s brow with the warrior’s. Then redraw one part in your own way.
`,
};
