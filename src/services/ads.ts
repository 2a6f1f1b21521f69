import type { ReactElement } from 'react';

export const BANNER_SIZE = { width: 320, height: 50 } as const;

/** `dismissed` means that the user closed the ad before earning the reward. */
export type RewardedOutcome = 'completed' | 'dismissed';

/** No implementation contacts the network before one of these methods is used. */
export interface AdsService {
  /** Returns the content of the banner slot. A failed banner renders nothing. */
  showBanner(): ReactElement;
  /** Resolves when an ad is ready and rejects when none is. The caller applies the timeout. */
  loadRewarded(): Promise<void>;
  /** Plays the loaded ad. Resolves after it closes and rejects when it cannot be shown. */
  showRewarded(): Promise<RewardedOutcome>;
  /** Whether the user's region requires an entry point to the consent form. Never rejects. */
  isPrivacyOptionsRequired(): Promise<boolean>;
  showPrivacyOptions(): Promise<void>;
}
