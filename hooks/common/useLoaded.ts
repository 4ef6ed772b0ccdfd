import { useEffect, useState } from 'react';

interface Loaded<Value> {
  /** While a new value loads, this is still the one before. */
  value?: Value;
  failure?: string;
}

/** Runs `load` whenever it is another function, and keeps what the latest one gives. */
export function useLoaded<Value>(load: () => Promise<Value>): Loaded<Value> {
  const [loaded, setLoaded] = useState<Loaded<Value>>({});
  useEffect(() => {
    let isLatest = true;
    load().then(
      (value) => isLatest && setLoaded({ value }),
      (error: Error) => isLatest && setLoaded({ failure: error.message }),
    );
    return () => {
      isLatest = false;
    };
  }, [load]);
  return loaded;
}
