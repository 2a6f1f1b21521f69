import { useEffect, useEffectEvent } from 'react';

/** Longer than the gap between two digits of one number. */
const DEBOUNCE_MS = 800;

/** Calls `runEffect` once `value` has stayed the same for `DEBOUNCE_MS`. A null value calls nothing. */
export function useDebouncedEffect(value: unknown, runEffect: () => void): void {
  const runLatestEffect = useEffectEvent(runEffect);
  useEffect(() => {
    if (value === null) return;
    const timer = setTimeout(() => runLatestEffect(), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [value]);
}
