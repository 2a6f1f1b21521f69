import type { Analytics } from '@/services/analytics';
import { useServices } from '@/services/context';
import { useStores } from '@/storage/stores';

/** The only way to the analytics service. It checks consent at the time of each event. */
export function useTrackEvent(): Analytics['track'] {
  const { analytics } = useServices();
  const stores = useStores();
  return (event, props) => {
    const { settings, unreadableValue } = stores.settings.getState();
    const isAllowed =
      settings.disclaimerAcceptedAt !== null && !settings.analyticsOptOut && !unreadableValue;
    if (isAllowed) analytics.track(event, props);
  };
}
