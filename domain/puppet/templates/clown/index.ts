import { defineTemplate } from '../kit';
import { forearm, forearmWithSweets, upperArm } from './arms';
import { legs, torso } from './body';
import { head } from './head';

export const clown = defineTemplate({
  id: 'clown',
  name: 'Clown',
  description: 'The chou: a joker with a white patch round his eye.',
  head,
  torso,
  upperArm,
  forearm,
  nearForearm: forearmWithSweets,
  legs,
  shoulderOffset: 48,
  stature: 0.87,
});
