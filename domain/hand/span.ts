import { clamp } from '@/domain/numbers';

export interface Span {
  from: number;
  to: number;
}

/** How far along the span the value lies: 0 at or before its start, 1 at or past its end. */
export function shareOf(value: number, { from, to }: Span): number {
  return clamp((value - from) / (to - from), 0, 1);
}
