import type { Template } from '@/types/template';
import { scholar } from './scholar';

export { bareFigure, barePart, traditionalFigure, traditionalPart } from './figures';

export const TEMPLATES: Template[] = [scholar];

/** A puppet drawn from nothing has no template. */
export function findTemplate(id: string | null): Template | undefined {
  return TEMPLATES.find((template) => template.id === id);
}
