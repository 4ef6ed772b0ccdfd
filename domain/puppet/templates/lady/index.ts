import { defineTemplate } from '../kit';
import { forearm, forearmWithFlower, upperArm } from './arms';
import { legs, torso } from './body';
import { head } from './head';

export const lady = defineTemplate({
  id: 'lady',
  name: 'Lady',
  description: 'The dan: a graceful heroine, with a phoenix in her hair.',
  head,
  torso,
  upperArm,
  forearm,
  nearForearm: forearmWithFlower,
  legs,
  shoulderOffset: 34,
  stature: 0.96,
});
