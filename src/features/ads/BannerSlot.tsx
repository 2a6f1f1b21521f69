import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { BANNER_SIZE } from '@/services/ads';
import { useServices } from '@/services/context';

import { useAdsSuppressedUntil } from './useAdsSuppressedUntil';

/** The height is fixed, so a banner that loads late or fails moves nothing. */
function Banner(): ReactElement {
  const { ads } = useServices();
  const banner = useMemo(() => ads.showBanner(), [ads]);
  return (
    <View testID="banner-slot" className="items-center border-b border-border py-1">
      <View style={BANNER_SIZE}>{banner}</View>
    </View>
  );
}

export function BannerSlot(): ReactElement | null {
  return useAdsSuppressedUntil() === null ? <Banner /> : null;
}
