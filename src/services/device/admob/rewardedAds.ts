import { AdEventType, RewardedAd, RewardedAdEventType } from 'react-native-google-mobile-ads';

import { REQUEST_OPTIONS } from './requestOptions';
import type { AdsService, RewardedOutcome } from '../../ads';

/** Releases an ad that the caller abandoned after its own, shorter timeout. */
export const UNSHOWN_AD_LIFETIME_MS = 60_000;
/** Some ad networks send `EARNED_REWARD` after `CLOSED`. */
export const LATE_REWARD_TIMEOUT_MS = 1_500;

interface AdRequest {
  ad: RewardedAd;
  expiryTimer: ReturnType<typeof setTimeout>;
  /** Destroys the ad, and rejects its load with `reason` if that is still pending. */
  discard(reason: unknown): void;
}

function playAd(ad: RewardedAd): Promise<RewardedOutcome> {
  let lateRewardTimer: ReturnType<typeof setTimeout> | undefined;

  return new Promise<RewardedOutcome>((resolve, reject) => {
    let isRewardEarned = false;
    let isClosed = false;

    ad.addAdEventListener(RewardedAdEventType.EARNED_REWARD, () => {
      isRewardEarned = true;
      if (isClosed) resolve('completed');
    });
    ad.addAdEventListener(AdEventType.CLOSED, () => {
      isClosed = true;
      if (isRewardEarned) resolve('completed');
      else lateRewardTimer = setTimeout(() => resolve('dismissed'), LATE_REWARD_TIMEOUT_MS);
    });
    ad.addAdEventListener(AdEventType.ERROR, reject);
    ad.show().catch(reject);
  }).finally(() => {
    clearTimeout(lateRewardTimer);
    ad.destroy();
  });
}

/** Holds at most one unshown ad: each load discards the previous one. */
export function createRewardedAds(
  unitId: string,
  prepareSdk: () => Promise<void>,
): Pick<AdsService, 'loadRewarded' | 'showRewarded'> {
  let request: AdRequest | null = null;

  return {
    loadRewarded() {
      request?.discard(new Error('A newer loadRewarded call superseded this one.'));

      return new Promise((resolve, reject) => {
        const ad = RewardedAd.createForAdRequest(unitId, REQUEST_OPTIONS);
        const expiryTimer = setTimeout(() => {
          discard(new Error(`The rewarded ad did not load within ${UNSHOWN_AD_LIFETIME_MS} ms.`));
        }, UNSHOWN_AD_LIFETIME_MS);

        function discard(reason: unknown): void {
          clearTimeout(expiryTimer);
          ad.destroy();
          reject(reason);
        }

        request = { ad, expiryTimer, discard };
        ad.addAdEventListener(RewardedAdEventType.LOADED, () => resolve());
        ad.addAdEventListener(AdEventType.ERROR, discard);
        // `load` does nothing if the ad was destroyed during the consent flow.
        prepareSdk()
          .then(() => ad.load())
          .catch(discard);
      });
    },

    async showRewarded() {
      if (!request?.ad.loaded) throw new Error('showRewarded requires a loaded ad.');

      const { ad, expiryTimer } = request;
      request = null;
      clearTimeout(expiryTimer);
      ad.removeAllListeners();
      return playAd(ad);
    },
  };
}
