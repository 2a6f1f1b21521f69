import { screen } from '@testing-library/react-native';

import { createFakeAds, type FakeAds } from '../../dev/fakeAds';
import {
  advanceTime,
  fillForm,
  openTab,
  pressButton,
  returnToForeground,
} from '../support/actions';
import { MINUTE_MS, setClock } from '../support/device';
import { getButton, getText, queryAlert, queryBanner, queryButton } from '../support/queries';
import { renderApp, renderCalculator, restartApp, type FakeServices } from '../support/renderApp';

const UNAVAILABLE_TEXT = 'No ad available, try later';
const REWARD_END = new Date('2026-03-11T10:00').toISOString();

function openSettings(adsOverrides: Partial<FakeAds> = {}): Promise<FakeServices> {
  return renderApp({ url: '/settings', ads: Object.assign(createFakeAds(), adsOverrides) });
}

async function requestRewardedAd(waitDurationMs = 2000): Promise<void> {
  await pressButton(/^Remove banner ads/);
  await advanceTime(waitDurationMs);
}

describe('banner', () => {
  it('is requested once and stays across screens', async () => {
    const { ads } = await renderApp();
    await pressButton('BMI');
    expect(queryBanner()).toBeOnTheScreen();
    expect(ads.calls).toEqual(['showBanner']);
  });

  it('leaves its slot empty, without a message, when it fails', async () => {
    await renderApp({ ads: createFakeAds('fail') });
    expect(getText(screen.getByTestId('banner-slot'))).toBe('');
    expect(queryAlert()).toBeNull();
  });

  it('has no slot and is not requested during a reward', async () => {
    const { ads } = await renderApp({ settings: { adsSuppressedUntil: REWARD_END } });
    expect(screen.queryByTestId('banner-slot')).toBeNull();
    expect(ads.calls).toEqual([]);
  });

  it('returns when the reward expires while the app is open', async () => {
    await renderApp({ settings: { adsSuppressedUntil: REWARD_END }, now: '2026-03-11T09:55' });
    await advanceTime(4 * MINUTE_MS);
    expect(queryBanner()).toBeNull();

    await advanceTime(MINUTE_MS);
    expect(queryBanner()).toBeOnTheScreen();
  });

  it('stays hidden after a share during a reward', async () => {
    await renderCalculator('bmi', {
      settings: { adsSuppressedUntil: REWARD_END },
      now: '2026-03-10T11:00',
    });
    fillForm({ weight: '70', height: '175' });
    await pressButton('Share');
    setClock('2026-03-11T09:59');
    returnToForeground();
    expect(queryBanner()).toBeNull();
  });
});

describe('rewarded ad', () => {
  it('shows a loading state that cannot be pressed again', async () => {
    await openSettings({ behavior: 'hang' });
    await requestRewardedAd(9000);
    expect(getButton('Remove banner ads, Loading the ad')).toBeDisabled();
  });

  it('shows when the 24-hour reward ends', async () => {
    await openSettings();
    await requestRewardedAd();
    expect(screen.getByText('Ads off until 11 Mar, 10:00')).toBeOnTheScreen();
  });

  it('keeps the reward after a restart', async () => {
    await openSettings();
    await requestRewardedAd();
    await restartApp();
    expect(queryBanner()).toBeNull();
  });

  it('rewards an ad that plays longer than the load timeout', async () => {
    await openSettings({ playDurationMs: 30_000 });
    await requestRewardedAd(31_000);
    expect(screen.getByText(/^Ads off until/)).toBeOnTheScreen();
  });

  it('earns nothing when it is closed early', async () => {
    await openSettings({ behavior: 'dismiss' });
    await requestRewardedAd();
    expect(queryBanner()).toBeOnTheScreen();
    expect(getButton(/^Remove banner ads/)).toBeEnabled();
    expect(screen.queryByText(UNAVAILABLE_TEXT)).toBeNull();
  });

  it.each([
    ['fails', 'fail'],
    ['never responds', 'hang'],
  ] as const)('is unavailable when loading %s', async (_description, behavior) => {
    await openSettings({ behavior });
    await requestRewardedAd(10_000);
    expect(screen.getByText(UNAVAILABLE_TEXT)).toBeOnTheScreen();
    expect(screen.getByTestId('banner-slot')).toBeOnTheScreen();
  });

  it('is not shown when it loads after 11 seconds', async () => {
    const { ads } = await openSettings({ loadDurationMs: 11_000 });
    await requestRewardedAd(15_000);
    expect(screen.getByText(UNAVAILABLE_TEXT)).toBeOnTheScreen();
    expect(ads.calls).not.toContain('showRewarded');
  });

  it('can be requested again after a failure', async () => {
    const { ads } = await openSettings({ behavior: 'fail' });
    await requestRewardedAd();
    ads.behavior = 'complete';
    await requestRewardedAd();
    expect(screen.getByText(/^Ads off until/)).toBeOnTheScreen();
  });

  it('is not shown after the user has left Settings', async () => {
    const { ads } = await openSettings({ loadDurationMs: 5000 });
    await requestRewardedAd(0);
    await openTab('Calculators');
    await advanceTime(5000);
    expect(ads.calls).not.toContain('showRewarded');
  });

  it.each([
    ['complete', 'completed'],
    ['dismiss', 'dismissed'],
    ['fail', 'unavailable'],
  ] as const)('reports behavior "%s" to analytics as "%s"', async (behavior, outcome) => {
    const { analytics } = await openSettings({ behavior });
    await requestRewardedAd();
    expect(analytics.events).toEqual([{ event: 'rewarded_result', props: { outcome } }]);
  });
});

describe('privacy options', () => {
  it('are absent where no consent is required', async () => {
    await openSettings();
    expect(queryButton('Ad privacy options')).toBeNull();
  });

  it('reopen from Settings where consent is required', async () => {
    const { ads } = await openSettings({ hasPrivacyOptions: true });
    await pressButton('Ad privacy options');
    expect(ads.calls).toContain('showPrivacyOptions');
  });

  it('report a failure to open', async () => {
    await openSettings({ hasPrivacyOptions: true, behavior: 'fail' });
    await pressButton('Ad privacy options');
    expect(screen.getByText(/^Could not open the privacy options/)).toBeOnTheScreen();
  });
});
