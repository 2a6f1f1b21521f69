import type { AdsService } from '@/services/ads';
import { createElement, Fragment } from 'react';

import { PlaceholderBanner } from './PlaceholderBanner';

export const FAKE_ADS_BEHAVIORS = ['complete', 'dismiss', 'fail', 'hang'] as const;

/** The settings can be changed at any time; each call reads them anew. */
export interface FakeAds extends AdsService {
  behavior: (typeof FAKE_ADS_BEHAVIORS)[number];
  loadDurationMs: number;
  playDurationMs: number;
  hasPrivacyOptions: boolean;
  /** The names of the methods called so far. */
  calls: (keyof AdsService)[];
}

export function createFakeAds(behavior: FakeAds['behavior'] = 'complete'): FakeAds {
  function simulateResponse(method: keyof AdsService, durationMs: number): Promise<void> {
    ads.calls.push(method);
    if (ads.behavior === 'hang') return new Promise(() => undefined);
    if (ads.behavior === 'fail')
      return Promise.reject(new Error(`${method} failed: behavior is "fail".`));
    return new Promise((resolve) => setTimeout(resolve, durationMs));
  }

  const ads: FakeAds = {
    behavior,
    loadDurationMs: 600,
    playDurationMs: 600,
    hasPrivacyOptions: false,
    calls: [],
    showBanner: () => {
      ads.calls.push('showBanner');
      const isAvailable = ads.behavior !== 'fail' && ads.behavior !== 'hang';
      return createElement(isAvailable ? PlaceholderBanner : Fragment);
    },
    loadRewarded: () => simulateResponse('loadRewarded', ads.loadDurationMs),
    showRewarded: async () => {
      await simulateResponse('showRewarded', ads.playDurationMs);
      return ads.behavior === 'complete' ? 'completed' : 'dismissed';
    },
    isPrivacyOptionsRequired: async () => {
      ads.calls.push('isPrivacyOptionsRequired');
      return ads.hasPrivacyOptions;
    },
    showPrivacyOptions: () => simulateResponse('showPrivacyOptions', 0),
  };
  return ads;
}
