import { Platform } from 'react-native';

import {
  chooseMenuAction,
  fillForm,
  pressButton,
  pressDialogButton,
  pressHardwareBack,
} from './support/actions';
import { consumeConsoleMessages } from './support/failOnConsoleOutput';
import { getResultValue, queryButton, queryHeading } from './support/queries';
import { renderApp, renderCalculator } from './support/renderApp';
import { buildHistory, INDIVIDUAL_URL, readStoredHistories } from './support/storedData';

const PATIENT_A = buildHistory({}, [{ date: '2026-01-15', creatinineMgDl: 1.3 }]);

describe('not found', () => {
  it.each([
    '/no-such-page',
    '/calculator/unknown',
    '/calculator/mdrd?individualId=deleted',
    '/individual/deleted',
    '/individual/deleted/edit',
    `${INDIVIDUAL_URL}/measurement/deleted`,
  ])('is shown for %s and leads to the calculators', async (url) => {
    await renderApp({ url, histories: [PATIENT_A] });
    expect(queryHeading('Nothing here')).toBeOnTheScreen();

    await pressButton('Go to calculators');
    expect(queryButton('Calculate all')).toBeOnTheScreen();
  });
});

it('returns to the list after an individual is deleted from their menu', async () => {
  await renderApp({ url: '/follow-up', histories: [PATIENT_A] });
  await pressButton(/^Patient A/);
  await chooseMenuAction('Delete individual');
  await pressDialogButton('Delete');
  expect(queryHeading('No individuals yet')).toBeOnTheScreen();
});

describe('recovery', () => {
  const ERROR_MESSAGE = 'Intl.NumberFormat failed.';
  // `format` is an accessor, although TypeScript declares it as a method.
  const numberFormatPrototype: { format: unknown } = Intl.NumberFormat.prototype;
  let formatSpy: jest.SpyInstance;

  // The calculator formats numbers while it renders, and the list of calculators does not.
  beforeEach(async () => {
    await renderApp({ histories: [PATIENT_A] });
    formatSpy = jest.spyOn(numberFormatPrototype, 'format', 'get').mockImplementation(() => {
      throw new Error(ERROR_MESSAGE);
    });
    await pressButton('BMI');
  });

  afterEach(() => {
    formatSpy.mockRestore();
    consumeConsoleMessages(ERROR_MESSAGE);
  });

  it('replaces a screen that throws and touches no data', async () => {
    expect(queryHeading('Something went wrong')).toBeOnTheScreen();
    expect(await readStoredHistories()).toEqual([PATIENT_A]);
  });

  it('returns to a working app on Try again', async () => {
    formatSpy.mockRestore();
    await pressButton('Try again');
    await pressButton('BMI');
    fillForm({ weight: '70', height: '175' });
    expect(getResultValue()).toBe('22.9');
  });

  it('does not return to a screen that still throws', async () => {
    await pressButton('Try again');
    expect(queryButton('Calculate all')).toBeOnTheScreen();
  });
});

// iOS has no back button, and its BackHandler ignores listeners.
if (Platform.OS === 'android') {
  describe('back button', () => {
    async function openSaveSheet(): Promise<void> {
      await renderCalculator('bmi');
      fillForm({ weight: '70', height: '175' });
      await pressButton('Save to individual');
    }

    it('leaves a screen', async () => {
      await renderCalculator();
      await pressHardwareBack();
      expect(queryButton('Calculate all')).toBeOnTheScreen();
    });

    it('closes a sheet before the screen', async () => {
      await openSaveSheet();
      await pressHardwareBack();
      expect(queryHeading('Body mass index')).toBeOnTheScreen();
    });

    it('closes a page of a sheet before the sheet', async () => {
      await openSaveSheet();
      await pressButton(/^Measurement date/);
      await pressHardwareBack();
      expect(queryHeading('Save to individual')).toBeOnTheScreen();
    });

    it('cancels a dialog before the screen', async () => {
      await renderApp({ url: INDIVIDUAL_URL, histories: [PATIENT_A] });
      await chooseMenuAction('Delete individual');
      await pressHardwareBack();
      expect(queryHeading('Delete Patient A?')).toBeNull();
      expect(queryHeading('Patient A')).toBeOnTheScreen();
    });

    it('asks before discarding an edited form', async () => {
      await renderApp({ url: '/individual/new' });
      fillForm({ label: 'Ada' });
      await pressHardwareBack();
      expect(queryHeading('Discard changes?')).toBeOnTheScreen();
    });
  });
}
