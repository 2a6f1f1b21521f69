import { type ReactElement, useCallback, useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { BannerAd, BannerAdSize, useForeground } from 'react-native-google-mobile-ads';

import { REQUEST_OPTIONS } from './requestOptions';

interface GoogleBannerProps {
  unitId: string;
  prepareSdk(): Promise<void>;
}

/** A 320 × 50 banner. It has no size until an ad has loaded, so a failure shows nothing. */
export function GoogleBanner({ unitId, prepareSdk }: GoogleBannerProps): ReactElement | null {
  const [isSdkReady, setIsSdkReady] = useState(false);
  const bannerRef = useRef<BannerAd>(null);
  const hasLoadFailedRef = useRef(false);

  const updateSdkReadiness = useCallback(() => {
    prepareSdk().then(
      () => setIsSdkReady(true),
      () => setIsSdkReady(false),
    );
  }, [prepareSdk]);

  useEffect(updateSdkReadiness, [updateSdkReadiness]);

  useForeground(() => {
    if (!bannerRef.current) {
      updateSdkReadiness();
    } else if (hasLoadFailedRef.current || Platform.OS === 'ios') {
      // iOS can terminate the banner's web view while the app is suspended.
      bannerRef.current.load();
    }
  });

  if (!isSdkReady) return null;
  return (
    <BannerAd
      ref={bannerRef}
      unitId={unitId}
      size={BannerAdSize.BANNER}
      requestOptions={REQUEST_OPTIONS}
      onAdLoaded={() => {
        hasLoadFailedRef.current = false;
      }}
      onAdFailedToLoad={() => {
        hasLoadFailedRef.current = true;
      }}
    />
  );
}
