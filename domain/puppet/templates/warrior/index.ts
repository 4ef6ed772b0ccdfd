import { defineTemplate } from '../kit';
import { forearm, forearmWithSword, upperArm } from './arms';
import { legs, torso } from './body';
import { head } from './head';

export const warrior = defineTemplate({
  id: 'warrior',
  name: 'Warrior',
  description: 'The martial sheng: a daring young fighter in pheasant plumes.',
  head,
  torso,
  upperArm,
  forearm,
  nearForearm: forearmWithSword,
  legs,
  shoulderOffset: 48,
  stature: 0.93,
});
