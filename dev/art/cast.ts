import { TEMPLATES } from '@/domain/puppet/templates';

// The scholar plays every role that has not been drawn yet.
export const [scholar, lady = scholar, warrior = scholar, general = scholar, clown = scholar] =
  TEMPLATES;
