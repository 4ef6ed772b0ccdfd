import { defineTemplate } from '../kit';
import { forearm, forearmWithFan, upperArm } from './arms';
import { legs, torso } from './body';
import { head } from './head';

export const scholar = defineTemplate({
  id: 'scholar',
  name: 'Scholar',
  description: 'The sheng: a gentle young man of letters, with a level brow.',
  head,
  torso,
  upperArm,
  forearm,
  nearForearm: forearmWithFan,
  legs,
  shoulderOffset: 34,
  stature: 0.98,
});
