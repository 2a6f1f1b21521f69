import { TestIds } from 'react-native-google-mobile-ads';

import type { AdsService } from '../ads';
import { createAdConsent } from './admob/adConsent';
import { GoogleBanner } from './admob/GoogleBanner';
import { createRewardedAds } from './admob/rewardedAds';

/** The ad units of the current platform. A missing or empty id selects Google's test unit. */
interface AdUnitIds {
  banner?: string;
  rewarded?: string;
}

export function createGoogleAds(unitIds: AdUnitIds = {}): AdsService {
  const { prepareSdk, isPrivacyOptionsRequired, showPrivacyOptions } = createAdConsent();
  const bannerUnitId = unitIds.banner || TestIds.BANNER;
  const rewardedUnitId = unitIds.rewarded || TestIds.REWARDED;

  return {
    showBanner: () => <GoogleBanner unitId={bannerUnitId} prepareSdk={prepareSdk} />,
    ...createRewardedAds(rewardedUnitId, prepareSdk),
    isPrivacyOptionsRequired,
    showPrivacyOptions,
  };
}
