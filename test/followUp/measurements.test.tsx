import { screen } from '@testing-library/react-native';

import type { Settings } from '@/storage/settingsSchema';

import { fillForm, pickDate, pressButton } from '../support/actions';
import { swipeRowLeft } from '../support/gestures';
import {
  getButton,
  getInput,
  getRadio,
  getRecordRows,
  queryAlert,
  queryHeading,
} from '../support/queries';
import { renderApp } from '../support/renderApp';
import {
  buildHistory,
  failNextStorageCall,
  INDIVIDUAL_URL,
  readStoredHistories,
  readStoredMeasurements,
} from '../support/storedData';

const PATIENT_A = buildHistory({}, [{ date: '2026-01-15', creatinineMgDl: 1.3 }]);

describe('editing a record', () => {
  async function openEditor(history = PATIENT_A, settings: Partial<Settings> = {}): Promise<void> {
    await renderApp({ url: INDIVIDUAL_URL, histories: [history], settings });
    await pressButton(/^15 Jan 2026/);
  }

  it('recalculates the record from the edited inputs', async () => {
    await openEditor();
    fillForm({ creatinine: '1.5' });
    await pressButton('Save');
    expect(getRecordRows()).toEqual([expect.stringMatching(/^15 Jan 2026 · 53 .* 1\.5 mg\/dL$/)]);
  });

  it('shifts the stored age with the edited date', async () => {
    await openEditor();
    await pickDate('2021-03-10');
    await pressButton('Save');
    expect(getRecordRows()).toEqual([expect.stringMatching(/^10 Mar 2021 · 65 /)]);
  });

  it('reopens a value in the unit that it was entered in', async () => {
    await openEditor(
      buildHistory({}, [
        { date: '2026-01-15', creatinineMgDl: 110 / 88.4, creatinineEnteredUnit: 'µmol/L' },
      ]),
    );
    expect(getInput('Serum creatinine')).toHaveDisplayValue('110');
    expect(getRadio('µmol/L')).toBeChecked();
  });

  describe('in imperial units', () => {
    const BMI_HISTORY = buildHistory({}, [
      { date: '2026-01-15', module: 'bmi', ageYears: null, weightKg: 70.3, heightCm: 182.8 },
    ]);

    it('keeps the exact value of an untouched field', async () => {
      await openEditor(BMI_HISTORY, { unitSystem: 'imperial' });
      await pickDate('2026-01-20');
      await pressButton('Save');
      expect(await readStoredMeasurements()).toMatchObject([
        { date: '2026-01-20', inputs: { weightKg: 70.3, heightCm: 182.8 } },
      ]);
    });

    it('never shows 182.8 cm as 5 ft 12 in', async () => {
      await openEditor(BMI_HISTORY, { unitSystem: 'imperial' });
      expect(Number(getInput('Height, inches').props.value)).toBeLessThan(12);
    });
  });

  it('blocks a date on which the individual was under 18', async () => {
    await openEditor(
      buildHistory({ birthYear: 2005 }, [{ date: '2026-01-15', creatinineMgDl: 1 }]),
    );
    await pickDate('2020-06-01');
    expect(queryAlert(/^Patient A would be 15 on 1 Jun 2020/)).toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();
  });

  it('keeps a future date editable after the clock has moved back', async () => {
    await renderApp({ url: INDIVIDUAL_URL, histories: [PATIENT_A], now: '2026-01-02T10:00' });
    await pressButton(/^15 Jan 2026/);
    fillForm({ creatinine: '1.5' });
    await pressButton('Save');
    expect(getRecordRows()).toEqual([expect.stringMatching(/^15 Jan 2026 · 53 /)]);
  });

  it('reports a failed write and keeps the edit', async () => {
    await openEditor();
    fillForm({ creatinine: '1.5' });
    failNextStorageCall('setItem');
    await pressButton('Save');
    expect(queryAlert(/^Could not save/)).toBeOnTheScreen();
    expect(getInput('Serum creatinine')).toHaveDisplayValue('1.5');
    expect(await readStoredHistories()).toEqual([PATIENT_A]);
  });

  it('asks before discarding an edit', async () => {
    await openEditor();
    fillForm({ creatinine: '1.5' });
    await pressButton('Back');
    await pressButton('Discard');
    expect(getRecordRows()).toEqual([expect.stringMatching(/^15 Jan 2026 · 63 /)]);
  });

  it('leaves an unchanged record without a question', async () => {
    await openEditor();
    await pressButton('Back');
    expect(queryHeading('Patient A')).toBeOnTheScreen();
  });
});

describe('deleting a record', () => {
  beforeEach(() => renderApp({ url: INDIVIDUAL_URL, histories: [PATIENT_A] }));

  async function deleteBySwipe(): Promise<void> {
    await swipeRowLeft(/^15 Jan 2026/);
    await pressButton('Delete');
  }

  it('deletes from the editor and returns to the individual', async () => {
    await pressButton(/^15 Jan 2026/);
    await pressButton('Delete record');
    expect(queryHeading('No records yet')).toBeOnTheScreen();
  });

  it('deletes with the button that a swipe reveals', async () => {
    await deleteBySwipe();
    expect(await readStoredMeasurements()).toEqual([]);
  });

  it('restores the identical record on Undo', async () => {
    await deleteBySwipe();
    await pressButton('Undo');
    expect(getRecordRows()).toHaveLength(1);
    expect(await readStoredMeasurements()).toEqual(PATIENT_A.measurements);
  });

  it('reports a failed deletion and keeps the record', async () => {
    failNextStorageCall('setItem');
    await deleteBySwipe();
    expect(screen.getByText(/^Could not delete/)).toBeOnTheScreen();
    expect(getRecordRows()).toHaveLength(1);
  });

  it('reports a failed Undo', async () => {
    await deleteBySwipe();
    failNextStorageCall('setItem');
    await pressButton('Undo');
    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
  });
});
