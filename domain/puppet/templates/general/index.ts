import { defineTemplate } from '../kit';
import { forearm, forearmWithGlaive, upperArm } from './arms';
import { legs, torso } from './body';
import { head } from './head';

export const general = defineTemplate({
  id: 'general',
  name: 'General',
  description: 'The jing: a mighty commander, whose red face shows his loyalty.',
  head,
  torso,
  upperArm,
  forearm,
  nearForearm: forearmWithGlaive,
  legs,
  shoulderOffset: 76,
  stature: 0.97,
});
