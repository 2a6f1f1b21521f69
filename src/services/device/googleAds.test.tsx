import { act, render, screen } from '@testing-library/react-native';
import {
  AppState,
  type AppStateStatus,
  DeviceEventEmitter,
  Platform,
  TurboModuleRegistry,
} from 'react-native';
import {
  AdEventType,
  BannerAd,
  RewardedAdEventType,
  TestIds,
} from 'react-native-google-mobile-ads';

import type { AdsService } from '../ads';
import { LATE_REWARD_TIMEOUT_MS, UNSHOWN_AD_LIFETIME_MS } from './admob/rewardedAds';
import { createGoogleAds } from './googleAds';

// The library's JavaScript runs unmocked. Its native modules all resolve to one set of mocks.
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const methodNames = [
    'addListener',
    'removeListeners',
    'eventsNotifyReady',
    'eventsAddListener',
    'initialize',
    'requestInfoUpdate',
    'loadAndShowConsentFormIfRequired',
    'getConsentInfo',
    'showPrivacyOptionsForm',
    'rewardedLoad',
    'rewardedShow',
    'rewardedDestroy',
  ];
  const adModule = Object.fromEntries(methodNames.map((name) => [name, jest.fn()]));
  return {
    ...registry,
    getEnforcing: (name: string) =>
      /^RN(AppModule|GoogleMobileAds)/.test(name) ? adModule : registry.getEnforcing(name),
  };
});

const native = TurboModuleRegistry.getEnforcing('RNGoogleMobileAdsModule') as Record<
  | 'initialize'
  | 'requestInfoUpdate'
  | 'loadAndShowConsentFormIfRequired'
  | 'getConsentInfo'
  | 'showPrivacyOptionsForm'
  | 'rewardedLoad'
  | 'rewardedShow'
  | 'rewardedDestroy',
  jest.Mock
>;

const CONSENT_OBTAINED = {
  status: 'OBTAINED',
  canRequestAds: true,
  privacyOptionsRequirementStatus: 'REQUIRED',
};
const CONSENT_UNKNOWN = {
  status: 'UNKNOWN',
  canRequestAds: false,
  privacyOptionsRequirementStatus: 'UNKNOWN',
};
const OFFLINE_ERROR = new Error('Error making request.');

let ads: AdsService;

function flushPromises(): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(0));
}

function getRequestId(loadIndex: number): number {
  return native.rewardedLoad.mock.calls.at(loadIndex)[0];
}

/** Emits a native event for the rewarded ad of the given load, by default the latest. */
function emitAdEvent(type: string, { loadIndex = -1, errorCode = '' } = {}): void {
  const [requestId, adUnitId] = native.rewardedLoad.mock.calls.at(loadIndex);
  const error = errorCode ? { code: errorCode, message: errorCode } : undefined;
  DeviceEventEmitter.emit('rnapp_google_mobile_ads_rewarded_event', {
    requestId,
    adUnitId,
    body: { type, error },
  });
}

/** Starts a load and lets the consent flow finish. The load's promise stays pending. */
async function startLoad(): Promise<{ load: Promise<void> }> {
  const load = ads.loadRewarded();
  load.catch(() => undefined);
  await flushPromises();
  return { load };
}

async function loadAd(): Promise<void> {
  const { load } = await startLoad();
  emitAdEvent(RewardedAdEventType.LOADED);
  await load;
}

async function renderBanner(): Promise<void> {
  render(ads.showBanner());
  await flushPromises();
}

function queryNativeBanner() {
  return screen.UNSAFE_root.findAll(
    (node) => typeof node.type === 'string' && 'unitId' in node.props,
  )[0];
}

async function returnToForeground(): Promise<void> {
  const listener = jest.mocked(AppState.addEventListener).mock.lastCall![1];
  for (const status of ['background', 'active'] satisfies AppStateStatus[]) listener(status);
  await flushPromises();
}

function simulateFirstLaunchOffline(): void {
  native.requestInfoUpdate.mockRejectedValueOnce(OFFLINE_ERROR);
  native.getConsentInfo.mockResolvedValueOnce(CONSENT_UNKNOWN);
}

beforeEach(() => {
  jest.useFakeTimers();
  Object.values(native).forEach((method) => method.mockReset().mockResolvedValue(undefined));
  native.getConsentInfo.mockResolvedValue(CONSENT_OBTAINED);
  ads = createGoogleAds({ banner: 'banner-unit', rewarded: 'rewarded-unit' });
});

afterEach(() => {
  jest.clearAllTimers();
});

describe('consent', () => {
  it('contacts no server before the first use', async () => {
    await flushPromises();

    expect(native.requestInfoUpdate).not.toHaveBeenCalled();
    expect(native.initialize).not.toHaveBeenCalled();
  });

  it('runs once for all uses', async () => {
    render(ads.showBanner());
    await loadAd();
    await ads.isPrivacyOptionsRequired();

    expect(native.requestInfoUpdate).toHaveBeenCalledTimes(1);
    expect(native.initialize).toHaveBeenCalledTimes(1);
  });

  it('does not initialize the SDK while the consent form is open', async () => {
    native.loadAndShowConsentFormIfRequired.mockReturnValue(new Promise(() => undefined));

    await startLoad();

    expect(native.initialize).not.toHaveBeenCalled();
  });

  it('requests no ad without consent', async () => {
    simulateFirstLaunchOffline();

    await expect(ads.loadRewarded()).rejects.toThrow('canRequestAds is false');
    expect(native.rewardedLoad).not.toHaveBeenCalled();
  });

  it('runs again after it failed', async () => {
    simulateFirstLaunchOffline();
    await startLoad();

    await loadAd();

    expect(native.requestInfoUpdate).toHaveBeenCalledTimes(2);
  });

  it('uses the consent of an earlier launch when the update fails', async () => {
    native.requestInfoUpdate.mockRejectedValue(OFFLINE_ERROR);

    await expect(loadAd()).resolves.toBeUndefined();
  });

  it.each([
    ['REQUIRED', true],
    ['NOT_REQUIRED', false],
    ['UNKNOWN', false],
  ])('maps the privacy options status %s to %s', async (status, expected) => {
    native.getConsentInfo.mockResolvedValue({ privacyOptionsRequirementStatus: status });

    expect(await ads.isPrivacyOptionsRequired()).toBe(expected);
  });

  it('requires no privacy options when the consent SDK fails', async () => {
    native.getConsentInfo.mockRejectedValue(new Error('Internal error.'));

    expect(await ads.isPrivacyOptionsRequired()).toBe(false);
  });

  it('opens the privacy options form', async () => {
    await ads.showPrivacyOptions();

    expect(native.showPrivacyOptionsForm).toHaveBeenCalledTimes(1);
  });
});

describe('banner', () => {
  const reloadMock = jest.spyOn(BannerAd.prototype, 'load').mockImplementation();

  beforeEach(() => reloadMock.mockClear());

  it('requests a non-personalized 320 × 50 ad', async () => {
    await renderBanner();

    expect(queryNativeBanner()?.props).toMatchObject({
      unitId: 'banner-unit',
      sizeConfig: { sizes: ['BANNER'] },
      request: expect.stringContaining('"requestNonPersonalizedAdsOnly":true'),
    });
  });

  it("defaults to Google's test unit", async () => {
    ads = createGoogleAds({ banner: '' });

    await renderBanner();

    expect(queryNativeBanner()?.props.unitId).toBe(TestIds.BANNER);
  });

  it('renders nothing without consent', async () => {
    simulateFirstLaunchOffline();

    await renderBanner();

    expect(screen.toJSON()).toBeNull();
  });

  it('retries the consent flow on return to the foreground', async () => {
    simulateFirstLaunchOffline();
    await renderBanner();

    await returnToForeground();

    expect(queryNativeBanner()).toBeDefined();
  });

  it('retries a failed load on return to the foreground', async () => {
    await renderBanner();
    queryNativeBanner()?.props.onNativeEvent({
      nativeEvent: { type: 'onAdFailedToLoad', code: 'no-fill', message: 'No fill.' },
    });

    await returnToForeground();

    expect(reloadMock).toHaveBeenCalledTimes(1);
  });

  it('reloads a working banner in the foreground on iOS only', async () => {
    await renderBanner();

    await returnToForeground();

    expect(reloadMock).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
  });
});

describe('loadRewarded', () => {
  it('requests a non-personalized ad', async () => {
    await startLoad();

    expect(native.rewardedLoad).toHaveBeenCalledWith(
      expect.any(Number),
      'rewarded-unit',
      expect.objectContaining({ requestNonPersonalizedAdsOnly: true }),
    );
  });

  it('rejects when there is no ad', async () => {
    const { load } = await startLoad();

    emitAdEvent(AdEventType.ERROR, { errorCode: 'no-fill' });

    await expect(load).rejects.toThrow('no-fill');
  });

  it('does not show the ad', async () => {
    await loadAd();

    expect(native.rewardedShow).not.toHaveBeenCalled();
  });

  it('destroys an ad that is never shown', async () => {
    await loadAd();

    jest.advanceTimersByTime(UNSHOWN_AD_LIFETIME_MS);

    expect(native.rewardedDestroy).toHaveBeenCalledWith(getRequestId(0));
  });

  it('rejects and destroys a superseded load', async () => {
    const { load } = await startLoad();

    await startLoad();

    await expect(load).rejects.toThrow('superseded');
    expect(native.rewardedDestroy.mock.calls).toEqual([[getRequestId(0)]]);
  });

  it('sends no request for a load superseded during the consent flow', async () => {
    ads.loadRewarded().catch(() => undefined);

    await startLoad();

    expect(native.rewardedLoad).toHaveBeenCalledTimes(1);
  });
});

describe('showRewarded', () => {
  it.each([
    ['before', [RewardedAdEventType.EARNED_REWARD, AdEventType.CLOSED]],
    ['after', [AdEventType.CLOSED, RewardedAdEventType.EARNED_REWARD]],
  ])('completes when the reward arrives %s the ad closes', async (_order, eventTypes) => {
    await loadAd();
    const outcome = ads.showRewarded();

    for (const eventType of eventTypes) {
      emitAdEvent(eventType);
      await jest.advanceTimersByTimeAsync(LATE_REWARD_TIMEOUT_MS - 1);
    }

    expect(await outcome).toBe('completed');
  });

  it('stays pending until the ad closes', async () => {
    await loadAd();
    const onOutcome = jest.fn();
    void ads.showRewarded().then(onOutcome);

    emitAdEvent(RewardedAdEventType.EARNED_REWARD);
    await jest.runAllTimersAsync();

    expect(onOutcome).not.toHaveBeenCalled();
  });

  it('is dismissed when the ad closes without a reward', async () => {
    await loadAd();
    const outcome = ads.showRewarded();

    emitAdEvent(AdEventType.CLOSED);
    jest.advanceTimersByTime(LATE_REWARD_TIMEOUT_MS);

    expect(await outcome).toBe('dismissed');
  });

  it('destroys the ad only after it has played', async () => {
    await loadAd();
    const outcome = ads.showRewarded();
    jest.advanceTimersByTime(UNSHOWN_AD_LIFETIME_MS);
    expect(native.rewardedDestroy).not.toHaveBeenCalled();

    emitAdEvent(RewardedAdEventType.EARNED_REWARD);
    emitAdEvent(AdEventType.CLOSED);
    await outcome;

    expect(native.rewardedDestroy).toHaveBeenCalledWith(getRequestId(0));
  });

  it('rejects when the SDK fails to present the ad', async () => {
    await loadAd();
    const outcome = ads.showRewarded();

    emitAdEvent(AdEventType.ERROR, { errorCode: 'internal-error' });

    await expect(outcome).rejects.toThrow('internal-error');
  });

  it('rejects when the platform declines to show the ad', async () => {
    await loadAd();
    native.rewardedShow.mockRejectedValue(new Error('The current Activity was null.'));

    await expect(ads.showRewarded()).rejects.toThrow('Activity');
  });

  it('rejects without a load', async () => {
    await expect(ads.showRewarded()).rejects.toThrow('requires a loaded ad');
  });

  it('never shows the late ad of a superseded load', async () => {
    await startLoad();
    await startLoad();

    emitAdEvent(RewardedAdEventType.LOADED, { loadIndex: 0 });

    await expect(ads.showRewarded()).rejects.toThrow('requires a loaded ad');
  });
});
