import type { Lesson } from '@/types/lesson';

export const history: Lesson = {
  id: 'history',
  title: 'History',
  summary: 'A thousand years of lamplight',
  images: ['history-1', 'history-2'],
  body: `
Hang up a white cloth and light a lamp behind it. Press a flat figure against the cloth, move it with rods, and add a singer and a few instruments. That is *piying* (皮影), which means “hide shadow”.

![Light passes through the hide, so the shadows have colour.](history-1)

## A legend

People tell of Emperor Wu of Han, who could not stop grieving for Lady Li. One night, the story goes, a likeness of her was held up in the lamplight, and he was comforted.

It is a lovely tale, but it is only a legend. The first firm records come from the Song dynasty, in the 11th century. Storytellers then used shadows to show the heroes of the Three Kingdoms.

The early figures were paper, and skin came later. By the Qing dynasty the art had spread across China.

## Many schools

Each region found its own way.

- **Shaanxi** carvers cut cowhide very finely, and give their figures high foreheads.
- **Tangshan** figures are donkey hide, with a straight nose and a brow that joins the eye.
- **Chengdu** figures are large, with about fourteen joints and hats that come off.
- In **Hunan** they are made of layered paper.

![A scholar, a lady, a warrior, a general and a clown.](history-2)

## Still alive

A troupe may be as small as two players or as large as nine. They play at weddings, funerals and rituals. Some are farmers, who perform in the quiet season when the fields can spare them.

In November 2011, UNESCO added Chinese shadow puppetry to its list of the intangible cultural heritage of humanity. A craft like this lasts only as long as somebody learns it, and the next somebody could be you.

## Your turn

Go to the Workshop and choose a character. Whose story would you like to tell?
`,
};
