import { useEffect, useEffectEvent } from 'react';

/** Longer than the gap between two digits of one number. */
const TYPING_PAUSE_MS = 800;

/** Calls `onPause` once `value` has stayed the same for the pause. A null value calls nothing. */
export function useAfterTypingPause(value: unknown, onPause: () => void): void {
  const handlePause = useEffectEvent(onPause);
  useEffect(() => {
    if (value === null) return;
    const timer = setTimeout(() => handlePause(), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);
}
