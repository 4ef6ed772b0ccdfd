import { useEffect, useState } from 'react';

/** Longer than a double tap, whose second half would land on the next step's button. */
const SETTLING_MS = 400;

/** False for a moment after mounting, and after each change of `place`. */
export function useHasSettled(place: string): boolean {
  const [settledPlace, setSettledPlace] = useState<string | null>(null);
  useEffect(() => {
    const settling = setTimeout(() => setSettledPlace(place), SETTLING_MS);
    return () => clearTimeout(settling);
  }, [place]);
  return settledPlace === place;
}
