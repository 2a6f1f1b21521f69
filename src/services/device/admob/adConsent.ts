import mobileAds, {
  AdsConsent,
  type AdsConsentInfo,
  AdsConsentPrivacyOptionsRequirementStatus,
} from 'react-native-google-mobile-ads';

import type { AdsService } from '../../ads';

interface AdConsent extends Pick<AdsService, 'isPrivacyOptionsRequired' | 'showPrivacyOptions'> {
  /** Runs the consent flow and initializes the ad SDK. Rejects when ads may not be requested. */
  prepareSdk(): Promise<void>;
}

/** Shares one run of `task` between all callers, and starts another only after a failure. */
function memoizeUntilRejected<Value>(task: () => Promise<Value>): () => Promise<Value> {
  let promise: Promise<Value> | null = null;
  return () => {
    promise ??= task().catch((error: unknown) => {
      promise = null;
      throw error;
    });
    return promise;
  };
}

export function createAdConsent(): AdConsent {
  const gatherConsent = memoizeUntilRejected(() => AdsConsent.gatherConsent());
  const initializeSdk = memoizeUntilRejected(() => mobileAds().initialize());

  async function getConsentInfo(): Promise<AdsConsentInfo> {
    // After a failed update, the SDK still reports the consent of an earlier launch.
    await gatherConsent().catch(() => undefined);
    return AdsConsent.getConsentInfo();
  }

  return {
    async prepareSdk() {
      const { canRequestAds, status } = await getConsentInfo();
      if (!canRequestAds) throw new Error(`canRequestAds is false (consent status ${status}).`);
      await initializeSdk();
    },

    async isPrivacyOptionsRequired() {
      const consentInfo = await getConsentInfo().catch(() => null);
      return (
        consentInfo?.privacyOptionsRequirementStatus ===
        AdsConsentPrivacyOptionsRequirementStatus.REQUIRED
      );
    },

    async showPrivacyOptions() {
      await gatherConsent();
      await AdsConsent.showPrivacyOptionsForm();
    },
  };
}
