import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import type { IndividualHistory } from '@/domain/types';

import { deferNextWrite, DISK_FULL_ERROR } from '../fixtures/storage';
import {
  advanceTime,
  fillForm,
  pickDate,
  pressButton,
  pressButtonTwice,
  selectRadio,
  typeText,
  waitForTransitions,
  type FormValues,
} from '../support/actions';
import { restoreTimeZone, setClock, setTimeZone, TODAY } from '../support/device';
import {
  getButton,
  getInput,
  getRadio,
  getRecordRows,
  getSavePreviewText,
  queryAlert,
  queryHeading,
} from '../support/queries';
import { renderCalculator, restartApp } from '../support/renderApp';
import {
  buildEmptyHistories,
  buildHistory,
  failNextStorageCall,
  INDIVIDUAL_URL,
  readStoredHistories,
  readStoredMeasurements,
} from '../support/storedData';

const MALE_68: FormValues = { age: '68', sex: 'Male', creatinine: '1.3' };

async function openSaveSheet(histories: IndividualHistory[] = [], values = MALE_68): Promise<void> {
  await renderCalculator('ckdepi2021cr', { histories });
  fillForm(values);
  await pressButton('Save to individual');
}

async function openSaveSheetFor(history: IndividualHistory, values = MALE_68): Promise<void> {
  await openSaveSheet([history], values);
  await selectRadio(/^Patient A/);
}

describe('choosing the individual', () => {
  it('preselects no individual', async () => {
    await openSaveSheet([buildHistory()]);
    expect(getRadio(/^Patient A/)).not.toBeChecked();
    expect(getButton('Save')).toBeDisabled();
  });

  it('creates an individual and their record in one write', async () => {
    await openSaveSheet([buildHistory()]);
    await selectRadio('New individual');
    fillForm({ label: '  Patient B ' });
    jest.mocked(AsyncStorage.setItem).mockClear();
    await pressButton('Save');
    expect(AsyncStorage.setItem).toHaveBeenCalledTimes(1);
    expect((await readStoredHistories())[1]).toMatchObject({
      individual: { label: 'Patient B', sex: 'male' },
      measurements: [{ date: TODAY }],
    });
  });

  it('asks for the label of a new individual', async () => {
    await openSaveSheet();
    await pressButton('Save');
    expect(queryAlert('Enter a label of 1 to 40 characters.')).toBeOnTheScreen();
  });

  it('creates no individual when the sheet is cancelled', async () => {
    await openSaveSheet();
    fillForm({ label: 'Patient A' });
    await pressButton('Close');
    expect(await readStoredHistories()).toEqual([]);
  });

  it('offers search once the list is long', async () => {
    await openSaveSheet(buildEmptyHistories(['Ada', 'Ben', 'Cem', 'İpek']));
    await pressButton('Search all 4 individuals');
    typeText('Search', 'ipek');
    await selectRadio(/^İpek/);
    expect(getRadio(/^İpek/)).toBeChecked();
    expect(getButton('Save')).toBeEnabled();
  });
});

describe('age and sex', () => {
  it('previews the result for the age from the birth year, and says why', async () => {
    await openSaveSheetFor(buildHistory({ birthYear: 1957 }));
    expect(getSavePreviewText()).toMatch(/ 59 G3a .*Age 69 on this date, from the birth year/);
  });

  it('stores the previewed result', async () => {
    await openSaveSheetFor(buildHistory({ birthYear: 1957 }));
    await pickDate('2026-03-01');
    await pressButton('Save');
    await restartApp(INDIVIDUAL_URL);
    expect(getRecordRows()).toEqual([expect.stringMatching(/^1 Mar 2026 · 59 /)]);
  });

  it('blocks a date on which the individual was under 18', async () => {
    await openSaveSheetFor(buildHistory({ birthYear: 2005 }));
    await pickDate('2020-06-01');
    expect(queryAlert(/^Patient A would be 15 on 1 Jun 2020/)).toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();
  });

  it('keeps a typed age for a date in another year and offers the shifted one', async () => {
    await openSaveSheetFor(buildHistory(), { ...MALE_68, age: '60' });
    await pickDate('2021-03-10');
    expect(getSavePreviewText()).toContain(' 63 ');

    await pressButton('Use 55, the age in 2021');
    expect(getSavePreviewText()).toContain(' 65 ');
  });

  it('blocks an invalid age on the date', async () => {
    await openSaveSheetFor(buildHistory());
    await pickDate('2021-03-10');
    typeText('Age on this date', '17');
    expect(queryAlert('Enter an age from 18 to 120.')).toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();
  });

  it("previews the result for the individual's sex, and says so", async () => {
    await openSaveSheetFor(buildHistory({ sex: 'female' }));
    expect(getSavePreviewText()).toMatch(/ 45 G3a .*Calculated as female/);
  });

  it('saves BMI with the sex of the individual and without an age', async () => {
    await renderCalculator('bmi', { histories: [buildHistory({ sex: 'female' })] });
    fillForm({ weight: '70', height: '175' });
    await pressButton('Save to individual');
    await selectRadio(/^Patient A/);
    await pressButton('Save');
    expect(await readStoredMeasurements()).toMatchObject([
      { module: 'bmi', inputs: { sex: 'female', ageYears: null } },
    ]);
  });
});

describe('date', () => {
  afterEach(restoreTimeZone);

  it.each([
    ['Europe/Istanbul', '2026-03-10T00:30', '2026-03-09T21:30:00.000Z'],
    ['America/Los_Angeles', '2026-03-10T23:30', '2026-03-11T06:30:00.000Z'],
  ])('defaults to and ends at the local date in %s at %s', async (timeZone, now, utcTime) => {
    setTimeZone(timeZone);
    expect(new Date(now).toISOString()).toBe(utcTime);
    await renderCalculator('ckdepi2021cr', { now });
    fillForm(MALE_68);
    await pressButton('Save to individual');
    await pressButton('Measurement date, Today, 10 Mar 2026');
    expect(getRadio('10 March 2026')).toBeEnabled();
    expect(getRadio('11 March 2026')).toBeDisabled();
  });

  it('reads today when the calendar opens', async () => {
    await openSaveSheet();
    setClock('2026-03-11T00:05');
    await pressButton(/^Measurement date/);
    expect(getRadio('11 March 2026')).toBeEnabled();
  });

  it('offers no future month', async () => {
    await openSaveSheet();
    await pressButton(/^Measurement date/);
    await pressButton(/choose year and month/);
    expect(getButton('Next month')).toBeDisabled();
    expect(getRadio('Apr')).toBeDisabled();
  });
});

describe('writing', () => {
  it('shows "Saved" only after the write resolves', async () => {
    await openSaveSheetFor(buildHistory());
    const releaseWrite = deferNextWrite();
    await pressButton('Save');
    expect(screen.queryByText('Saved')).toBeNull();

    releaseWrite();
    await waitForTransitions();
    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });

  it('opens the individual from the toast', async () => {
    await openSaveSheetFor(buildHistory());
    await pressButton('Save');
    await pressButton('View');
    expect(queryHeading('Patient A')).toBeOnTheScreen();
  });

  it('stores one record on a double tap', async () => {
    await openSaveSheetFor(buildHistory());
    await pressButtonTwice('Save');
    expect(await readStoredMeasurements()).toHaveLength(1);
  });

  it('reports a failed write and keeps the form', async () => {
    await openSaveSheet();
    fillForm({ label: 'Patient A' });
    failNextStorageCall('setItem');
    await pressButton('Save');
    expect(queryAlert(/^Could not save/)).toBeOnTheScreen();
    expect(getInput('Label')).toHaveDisplayValue('Patient A');
    expect(await readStoredHistories()).toEqual([]);
  });

  it('saves on a second attempt after a failed write', async () => {
    await openSaveSheetFor(buildHistory());
    failNextStorageCall('setItem');
    await pressButton('Save');
    await pressButton('Save');
    expect(await readStoredMeasurements()).toHaveLength(1);
  });

  it('shows "Saved" for a write that resolves after the sheet was closed', async () => {
    await openSaveSheetFor(buildHistory());
    const releaseWrite = deferNextWrite();
    await pressButton('Save');
    await pressButton('Close');
    releaseWrite();
    await waitForTransitions();
    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });

  it('reports a write that fails after the sheet was closed', async () => {
    await openSaveSheetFor(buildHistory());
    jest
      .mocked(AsyncStorage.setItem)
      .mockImplementationOnce(
        () => new Promise((_resolve, reject) => setTimeout(reject, 2000, DISK_FULL_ERROR)),
      );
    await pressButton('Save');
    await pressButton('Close');
    await advanceTime(2000);
    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
  });

  it('refuses a record beyond 2,000 for one individual', async () => {
    const seeds = Array.from({ length: 2000 }, () => ({ date: TODAY, creatinineMgDl: 1 }));
    await openSaveSheetFor(buildHistory({}, seeds));
    await pressButton('Save');
    expect(queryAlert('Patient A can have at most 2000 records.')).toBeOnTheScreen();
    expect(await readStoredMeasurements()).toHaveLength(2000);
  });
});
