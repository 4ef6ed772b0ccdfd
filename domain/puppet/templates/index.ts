import type { Template } from '@/types/template';
import { clown } from './clown';
import { general } from './general';
import { lady } from './lady';
import { scholar } from './scholar';
import { warrior } from './warrior';

export { bareFigure, barePart, traditionalFigure, traditionalPart } from './figures';

export const TEMPLATES: Template[] = [scholar, lady, warrior, general, clown];

/** A puppet drawn from nothing has no template. */
export function findTemplate(id: string | null): Template | undefined {
  return TEMPLATES.find((template) => template.id === id);
}
