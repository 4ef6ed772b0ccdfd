import type { Lesson } from '@/types/lesson';

export const performing: Lesson = {
  id: 'performing',
  title: 'Performing',
  summary: 'Bring the figure to life',
  images: ['performing-1', 'performing-2'],
  body: `
The screen may be only about one square metre, yet whole armies cross it. Behind it, one player may work several figures, make up songs and play an instrument. Players learn in their family, in a troupe or from a master.

## Three rods

Many figures have three rods, though some traditions use five. One is fixed at the collar and carries the body. The other two move the hands. The player holds the neck rod in one hand, and works both hand rods with the other.

![One rod at the collar, and one on each hand.](performing-1)

## Stay on the cloth

Pressed to the cloth, a figure is sharp and bright. Moved towards the lamp, it grows and softens.

Beginners let their figure float, or drag its feet. A good walk is a level glide with swinging arms. Women’s roles move slowly and evenly, and fighters move briskly. To turn round, the whole figure is flipped over.

![Walking on, bowing, and turning away.](performing-2)

## Your hand for the rods

On Lamphide’s stage the camera watches your hand. These gestures are the app’s own, and not part of the tradition.

- **Move your hand** to walk. Go some way backwards, and the figure turns round.
- **Tilt your hand** to lean or bow.
- **Point your index or little finger** to swing an arm.
- **Pinch** thumb and index finger to turn the head.

Prop the phone up in good light, with your whole hand in view. Small, slow movements read best. When your character is listening, keep it still, so that the audience knows who is speaking.

## Your turn

Finish a puppet in the Workshop and give it a role in a script. Then practise on the Stage: walk on, stop, bow, turn and leave.
`,
};
