import { useEffect, useState } from 'react';

export type AsyncValue<T> = { value?: T; hasFailed?: boolean };

/** Runs `load` whenever its identity changes, so callers memoize it. Empty while it is pending. */
export function useAsyncValue<T>(load: () => Promise<T>): AsyncValue<T> {
  const [result, setResult] = useState<AsyncValue<T> & { load?: () => Promise<T> }>({});
  useEffect(() => {
    let isCurrent = true;
    load().then(
      (value) => isCurrent && setResult({ load, value }),
      () => isCurrent && setResult({ load, hasFailed: true }),
    );
    return () => {
      isCurrent = false;
    };
  }, [load]);
  return result.load === load ? result : {};
}
