// Written by `npm run art`.
import scholar from './scholar.webp';

export const TEMPLATE_PICTURES: Record<string, number> = {
  scholar,
};
