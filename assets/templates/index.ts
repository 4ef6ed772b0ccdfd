// Written by `npm run art`.
import clown from './clown.webp';
import general from './general.webp';
import lady from './lady.webp';
import scholar from './scholar.webp';
import warrior from './warrior.webp';

export const TEMPLATE_PICTURES: Record<string, number> = {
  clown,
  general,
  lady,
  scholar,
  warrior,
};
