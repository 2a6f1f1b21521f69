import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import de from '@/i18n/locales/de.json';
import pt from '@/i18n/locales/pt.json';
import tr from '@/i18n/locales/tr.json';
import { ACCENT_COLORS, NEUTRAL_COLORS } from '@/ui/theme/tokens';

import {
  closeKeyboard,
  openTab,
  pressButton,
  selectRadio,
  toggleSwitch,
  typeText,
  waitForDebounce,
} from '../support/actions';
import { setDeviceLanguage } from '../support/device';
import { getRadio, getResultValue, getSwitch, queryButton, queryHeading } from '../support/queries';
import { renderApp, renderCalculator, restartApp } from '../support/renderApp';
import { buildHistory, failNextStorageCall, FIRST_RECORD_URL } from '../support/storedData';

describe('first launch', () => {
  it('shows the disclaimer instead of a linked screen', async () => {
    await renderCalculator('bmi', { settings: null });
    expect(screen.getByText(/^Results are estimates, not a diagnosis/)).toBeOnTheScreen();
    expect(queryHeading('Body mass index')).toBeNull();
  });

  it('requests no ad and sends no event before the disclaimer is accepted', async () => {
    const { ads, analytics } = await renderApp({ settings: null });
    await selectRadio('µmol/L');
    expect(ads.calls).toEqual([]);
    expect(analytics.events).toEqual([]);
  });

  it('is not shown again once accepted', async () => {
    await renderApp({ settings: null });
    await pressButton('I understand');
    await restartApp();
    expect(queryButton('Calculate all')).toBeOnTheScreen();
  });

  it('keeps the chosen creatinine unit and analytics opt-out', async () => {
    await renderApp({ settings: null });
    await selectRadio('µmol/L');
    await toggleSwitch(/^Opt out of analytics/);
    await pressButton('I understand');
    await restartApp('/settings');
    expect(getRadio('µmol/L')).toBeChecked();
    expect(getSwitch(/^Opt out of analytics/)).toBeChecked();
  });

  it('defaults to metric units on a US phone', async () => {
    await renderApp({ settings: null });
    await pressButton('I understand');
    await openTab('Settings');
    expect(getRadio('Metric')).toBeChecked();
  });
});

describe('settings', () => {
  beforeEach(() => renderApp({ url: '/settings' }));

  it.each(['Dark', 'Violet', 'Imperial', 'µmol/L'])('keeps "%s" after a restart', async (name) => {
    await selectRadio(name);
    await restartApp('/settings');
    expect(getRadio(name)).toBeChecked();
  });

  it('applies the dark theme at once', async () => {
    await selectRadio('Dark');
    expect(queryHeading('Settings')).toHaveStyle({ color: NEUTRAL_COLORS.dark.text });
  });

  it('applies an accent at once', async () => {
    await selectRadio('Violet');
    await openTab('Calculators');
    expect(queryHeading('Glomera')).toHaveStyle({ color: ACCENT_COLORS.violet.light.primary });
  });

  it('opens calculators in the default creatinine unit', async () => {
    await selectRadio('µmol/L');
    await openTab('Calculators');
    await pressButton('CKD-EPI 2021, Creatinine');
    expect(getRadio('µmol/L')).toBeChecked();
  });

  it('applies a setting that cannot be stored, and says so', async () => {
    failNextStorageCall('setItem');
    await selectRadio('Imperial');
    expect(screen.getByText(/^Could not store this setting/)).toBeOnTheScreen();
    expect(getRadio('Imperial')).toBeChecked();
  });

  it('reopens the disclaimer', async () => {
    await pressButton('Disclaimer');
    expect(screen.getByText(/^Results are estimates, not a diagnosis/)).toBeOnTheScreen();
  });
});

describe('language', () => {
  it.each([
    ['de-AT', de.welcome.title],
    ['pt-BR', pt.welcome.title],
    ['nl', 'Welcome to Glomera'],
  ])('follows the base language of a phone set to %s', async (languageTag, expectedTitle) => {
    setDeviceLanguage(languageTag);
    await renderApp({ settings: null });
    expect(queryHeading(expectedTitle)).toBeOnTheScreen();
  });

  it('keeps the chosen language after a restart', async () => {
    await renderApp({ url: '/settings' });
    await pressButton(/^Language/);
    await selectRadio('Türkçe');
    await restartApp('/follow-up');
    expect(queryHeading('Takip')).toBeOnTheScreen();
  });

  it('formats a result for the language, in the shared image too', async () => {
    const { fileExport } = await renderCalculator('bmi', { settings: { language: 'tr' } });
    typeText(tr.fields.weightKg, '69.5');
    typeText(tr.fields.heightCm, '175');
    closeKeyboard();
    await pressButton(tr.common.share);
    expect(getResultValue()).toBe('22,7');
    expect(fileExport.capturedImages[0]?.text).toMatch(/22,7 .*kg\/m².* 69,5 kg/);
  });

  it('localizes the calendar', async () => {
    const history = buildHistory({}, [{ date: '2026-01-15', creatinineMgDl: 1.3 }]);
    await renderApp({ url: FIRST_RECORD_URL, histories: [history], settings: { language: 'de' } });
    await pressButton(new RegExp(`^${de.save.date}`));
    expect(getRadio('15. Januar 2026')).toBeChecked();
  });

  it('explains mg/L in the French unit hint', async () => {
    await renderCalculator('ckdepi2021cr', { settings: { language: 'fr' } });
    typeText('Créatinine sérique', '12');
    await waitForDebounce();
    expect(screen.getByText(/mg\/L.*10/)).toBeOnTheScreen();
  });

  it('shows µmol/L and Turkish labels without an uppercase transform', async () => {
    await renderCalculator('all', { settings: { language: 'tr' } });
    const transformedElements = screen.root.findAll(
      ({ props }) => StyleSheet.flatten(props.style)?.textTransform === 'uppercase',
    );
    expect(screen.getByText('µmol/L')).toBeOnTheScreen();
    expect(transformedElements).toHaveLength(0);
  });
});
