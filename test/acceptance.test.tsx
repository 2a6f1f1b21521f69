import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import tr from '@/i18n/locales/tr.json';

import {
  advanceTime,
  chooseMenuAction,
  closeKeyboard,
  fillForm,
  openTab,
  pickDate,
  pressButton,
  returnToForeground,
  selectRadio,
  typeText,
} from './support/actions';
import { HOUR_MS } from './support/device';
import {
  getGraphMarkers,
  getIndividualRows,
  getResultText,
  getResultValue,
  getText,
  queryAlert,
  queryBanner,
  queryHeading,
} from './support/queries';
import { renderApp, renderCalculator, restartApp } from './support/renderApp';
import { buildHistory, INDIVIDUAL_URL, SETTINGS_KEY } from './support/storedData';
import { createFakeAds } from '../dev/fakeAds';

const PATIENT_A = buildHistory({ sex: 'female' }, [
  { date: '2026-03-10', ageYears: 50, creatinineMgDl: 1 },
]);

it('estimates 69, stage G2, for a woman of 50 with creatinine 1.0 mg/dL in a fresh app', async () => {
  await renderApp({ settings: null });
  await pressButton('I understand');
  await pressButton('CKD-EPI 2021, Creatinine');

  fillForm({ age: '50', sex: 'Female', creatinine: '1.0' });

  expect(getResultValue()).toBe('69');
  expect(getResultText()).toContain('mL/min/1.73 m²');
  expect(getResultText()).toContain('Stage G2');
});

it('gives the same result for 88.4 µmol/L', async () => {
  await renderCalculator();
  await selectRadio('µmol/L');

  fillForm({ age: '50', sex: 'Female', creatinine: '88.4' });

  expect(getResultValue()).toBe('69');
  expect(getResultText()).toContain('Stage G2');
});

it('estimates a Cockcroft-Gault clearance of 78 mL/min without a stage', async () => {
  await renderCalculator('cockcroftGault');

  fillForm({ age: '60', sex: 'Male', creatinine: '1.0', weight: '70' });

  expect(getResultValue()).toBe('78');
  expect(getResultText()).toContain('Creatinine clearance · mL/min');
  expect(getResultText()).not.toMatch(/G[1-5]/);
});

it('shows three values in Calculate all and names cystatin C as missing', async () => {
  await renderCalculator('all');

  fillForm({ age: '50', sex: 'Female', creatinine: '1.0', weight: '70' });

  expect(getResultText('ckdepi2021cr')).toContain(' 69 ');
  expect(getResultText('mdrd')).toContain(' 59 ');
  expect(getResultText('cockcroftGault')).toContain(' 74 ');
  expect(getResultText('ckdepi2021crcys')).toContain('needs cystatin C');
});

it('shows an inline error and no result for age 15', async () => {
  await renderCalculator();

  fillForm({ age: '15', sex: 'Female', creatinine: '1.0' });

  expect(queryAlert('Enter an age from 18 to 120.')).toBeOnTheScreen();
  expect(getResultValue()).toBe('–');
});

it('lists a new individual after the first save and shows the single-point message', async () => {
  await renderCalculator();
  fillForm({ age: '50', sex: 'Female', creatinine: '1.0' });

  await pressButton('Save to individual');
  fillForm({ label: 'Patient A' });
  await pressButton('Save');
  await pressButton('Back');
  await openTab('Follow-up');

  expect(getIndividualRows()).toEqual([expect.stringMatching(/^Patient A · 69 /)]);
  await pressButton(/^Patient A/);
  expect(screen.getByText('Add another measurement to see a trend')).toBeOnTheScreen();
});

it('graphs two points in date order after an earlier measurement is added', async () => {
  await renderApp({ url: INDIVIDUAL_URL, histories: [PATIENT_A] });

  await pressButton('New measurement');
  fillForm({ creatinine: '0.8' });
  await pressButton('Save to individual');
  await pickDate('2026-01-15');
  await pressButton('Save');

  const markers = getGraphMarkers();
  expect(markers).toHaveLength(2);
  expect(markers[0]!.x).toBeLessThan(markers[1]!.x);
  expect(screen.getByRole('adjustable')).toHaveAccessibleName(
    /from 90 on 15 Jan 2026 to 69 on 10 Mar 2026/,
  );
});

it('keeps a deleted individual and their records deleted after a restart', async () => {
  await renderApp({ url: INDIVIDUAL_URL, histories: [PATIENT_A] });

  await chooseMenuAction('Delete individual');
  await pressButton('Delete');
  await restartApp('/follow-up');

  expect(queryHeading('No individuals yet')).toBeOnTheScreen();
  expect(await AsyncStorage.getAllKeys()).toEqual([SETTINGS_KEY]);
});

it('calculates BMI 22.7 from 154 lb and 5 ft 9 in', async () => {
  await renderApp({ url: '/settings' });
  await selectRadio('Imperial');
  await openTab('Calculators');
  await pressButton('BMI');

  fillForm({ weight: '154', feet: '5', inches: '9' });

  expect(getResultValue()).toBe('22.7');
});

it('hides the banner after a rewarded ad and shows it again 25 hours later', async () => {
  await renderApp({ url: '/settings' });

  await pressButton(/^Remove banner ads/);
  await advanceTime(2000);
  expect(queryBanner()).toBeNull();

  jest.setSystemTime(Date.now() + 25 * HOUR_MS);
  returnToForeground();
  expect(queryBanner()).toBeOnTheScreen();
});

it('shares an image of the result without the visible banner', async () => {
  const { fileExport } = await renderCalculator();
  fillForm({ age: '50', sex: 'Female', creatinine: '1.0' });
  expect(queryBanner()).toBeOnTheScreen();

  await pressButton('Share');

  expect(fileExport.shareFile).toHaveBeenCalledTimes(1);
  expect(fileExport.capturedImages[0]?.text).toMatch(/ 69 .*Stage G2/);
  expect(fileExport.capturedImages[0]?.text).not.toContain('Banner ad');
});

it('calculates offline with Turkish labels', async () => {
  await renderApp({ url: '/settings', ads: createFakeAds('fail') });
  await pressButton(/^Language/);
  await selectRadio('Türkçe');
  await openTab(tr.tabs.calculators);
  await pressButton('CKD-EPI 2021, Kreatinin');

  typeText('Yaş', '50');
  await selectRadio('Kadın');
  typeText('Serum kreatinin', '1,0');
  closeKeyboard();

  expect(getResultValue()).toBe('69');
  expect(getResultText()).toContain(tr.bands.G2);
  expect(getText(screen.root)).not.toMatch(/\b(Age|Sex|Female|Male|Stage|Save|Share|years)\b/);
});
