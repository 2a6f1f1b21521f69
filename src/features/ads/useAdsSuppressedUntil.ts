import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useSetting } from '@/storage/stores';

/** Timers ignore changes to the clock, so a long wait is split into short ones. */
const MAX_CHECK_INTERVAL_MS = 60_000;

/** The end of the current reward, or null while banners are shown. */
export function useAdsSuppressedUntil(): string | null {
  const suppressedUntil = useSetting('adsSuppressedUntil');
  const expiryMs = suppressedUntil === null ? 0 : Date.parse(suppressedUntil);

  const subscribeToExpiry = useCallback(
    (notifyChange: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      function checkExpiry(): void {
        clearTimeout(timer);
        notifyChange();
        const remainingMs = expiryMs - Date.now();
        if (remainingMs > 0)
          timer = setTimeout(checkExpiry, Math.min(remainingMs, MAX_CHECK_INTERVAL_MS));
      }
      checkExpiry();
      const subscription = AppState.addEventListener('change', checkExpiry);
      return () => {
        clearTimeout(timer);
        subscription.remove();
      };
    },
    [expiryMs],
  );

  return useSyncExternalStore(subscribeToExpiry, () =>
    expiryMs > Date.now() ? suppressedUntil : null,
  );
}
