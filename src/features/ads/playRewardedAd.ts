import type { AdsService, RewardedOutcome } from '@/services/ads';

const LOAD_TIMEOUT_MS = 10_000;

function loadWithTimeout(ads: AdsService): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`loadRewarded exceeded ${LOAD_TIMEOUT_MS} ms.`)),
      LOAD_TIMEOUT_MS,
    );
    ads
      .loadRewarded()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** The timeout covers loading only. `canShow` is asked once the ad is ready. Never rejects. */
export async function playRewardedAd(
  ads: AdsService,
  canShow: () => boolean,
): Promise<RewardedOutcome | 'unavailable'> {
  try {
    await loadWithTimeout(ads);
    return canShow() ? await ads.showRewarded() : 'dismissed';
  } catch {
    return 'unavailable';
  }
}
