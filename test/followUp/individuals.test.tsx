import { screen, within } from '@testing-library/react-native';

import type { IndividualHistory } from '@/domain/types';

import {
  chooseMenuAction,
  fillForm,
  pressButton,
  pressButtonTwice,
  pressDialogButton,
  typeText,
  type FormValues,
} from '../support/actions';
import { TODAY } from '../support/device';
import { swipeRowLeft } from '../support/gestures';
import {
  getButton,
  getIndividualRows,
  getInput,
  getRecordRows,
  queryAlert,
  queryHeading,
} from '../support/queries';
import { renderApp } from '../support/renderApp';
import {
  buildEmptyHistories,
  buildHistory,
  failNextStorageCall,
  INDIVIDUAL_URL,
  readStoredHistories,
} from '../support/storedData';

const PATIENT_A = buildHistory({}, [
  { date: '2025-06-01', ageYears: 68, creatinineMgDl: 1.3 },
  { date: '2026-01-15', ageYears: 68, creatinineMgDl: 1.3 },
]);

function getListedLabels(): (string | undefined)[] {
  return getIndividualRows().map((row) => row.split(' · ')[0]);
}

describe('list', () => {
  it('shows the latest eGFR by date, with its stage, equation and the record count', async () => {
    const history = buildHistory({}, [
      { date: '2026-01-15', creatinineMgDl: 1.3 },
      { date: '2021-04-01', creatinineMgDl: 1 },
    ]);
    await renderApp({ url: '/follow-up', histories: [history] });
    expect(getIndividualRows()).toEqual([
      'Patient A · 63 mL/min/1.73 m² · G2 · CKD-EPI 2021 Cr · 2 records · 15 Jan 2026',
    ]);
  });

  it('shows a dash for an individual without a staged result', async () => {
    const history = buildHistory({}, [{ date: TODAY, module: 'bmi', weightKg: 70, heightCm: 175 }]);
    await renderApp({ url: '/follow-up', histories: [history] });
    expect(within(getButton(/^Patient A/)).getByText('–')).toBeOnTheScreen();
  });

  it('moves the individual with the most recent activity to the top', async () => {
    await renderApp({ url: '/follow-up', histories: buildEmptyHistories(['Ada', 'Ben']) });
    await pressButton(/^Ben/);
    await chooseMenuAction('Edit individual');
    fillForm({ notes: 'Transplant in 2019' });
    await pressButton('Save');
    await pressButton('Back');
    expect(getListedLabels()).toEqual(['Ben', 'Ada']);
  });

  it('mounts a bounded number of rows for 500 individuals', async () => {
    const labels = Array.from({ length: 500 }, (_, index) => `Patient ${index}`);
    await renderApp({ url: '/follow-up', histories: buildEmptyHistories(labels) });
    expect(getListedLabels()[0]).toBe('Patient 0');
    expect(getListedLabels().length).toBeLessThan(30);
  });
});

describe('search', () => {
  beforeEach(() =>
    renderApp({ url: '/follow-up', histories: buildEmptyHistories(['İpek', 'Çelik']) }),
  );

  it.each([
    ['ipek', 'İpek'],
    ['celik', 'Çelik'],
  ])('finds by "%s" only %s', (query, expectedLabel) => {
    typeText('Search', query);
    expect(getListedLabels()).toEqual([expectedLabel]);
  });

  it('shows the no-match state until the search is cleared', async () => {
    typeText('Search', 'zoe');
    expect(queryHeading('No match')).toBeOnTheScreen();

    await pressButton('Clear search');
    expect(getListedLabels()).toEqual(['İpek', 'Çelik']);
  });
});

describe('adding', () => {
  async function openAddForm(histories: IndividualHistory[] = []): Promise<void> {
    await renderApp({ url: '/follow-up', histories });
    await pressButton('Add individual');
  }

  it('opens the new individual with their details and notes', async () => {
    await openAddForm();
    fillForm({ label: 'Ada', sex: 'Female', birthYear: '1957', notes: 'Transplant in 2019' });
    await pressButton('Save');
    expect(queryHeading('Ada')).toBeOnTheScreen();
    expect(screen.getByText('Female · born 1957')).toBeOnTheScreen();
    expect(screen.getByText('Transplant in 2019')).toBeOnTheScreen();
  });

  it('accepts a label that is already in use', async () => {
    await openAddForm(buildEmptyHistories(['Ada']));
    fillForm({ label: 'Ada', sex: 'Female' });
    await pressButton('Save');
    await pressButton('Back');
    expect(getListedLabels()).toEqual(['Ada', 'Ada']);
  });

  it.each<[string, FormValues, RegExp]>([
    ['a blank label', { label: '   ' }, /^Enter a label/],
    ['a label of 41 characters', { label: 'a'.repeat(41) }, /^Enter a label/],
    ['a missing sex', { sex: undefined }, /^Choose the sex/],
    ['the birth year of a child', { birthYear: '2015' }, /^Enter a year from/],
    ['notes of 501 characters', { notes: 'a'.repeat(501) }, /^Notes can have 500/],
  ])('rejects %s', async (_description, values, expectedError) => {
    await openAddForm();
    fillForm({ label: 'Ada', sex: 'Female', ...values });
    await pressButton('Save');
    expect(queryAlert(expectedError)).toBeOnTheScreen();
    expect(await readStoredHistories()).toEqual([]);
  });

  it('creates one individual on a double tap', async () => {
    await openAddForm();
    fillForm({ label: 'Ada', sex: 'Female' });
    await pressButtonTwice('Save');
    expect(await readStoredHistories()).toHaveLength(1);
  });

  it('reports a failed write and keeps the form', async () => {
    await openAddForm();
    fillForm({ label: 'Ada', sex: 'Female' });
    failNextStorageCall('setItem');
    await pressButton('Save');
    expect(queryAlert(/^Could not save/)).toBeOnTheScreen();
    expect(getInput('Label')).toHaveDisplayValue('Ada');
  });

  it('keeps the typed text when the user declines to discard it', async () => {
    await openAddForm();
    fillForm({ label: 'Ada' });
    await pressButton('Back');
    await pressButton('Keep editing');
    expect(getInput('Label')).toHaveDisplayValue('Ada');
  });

  it('leaves the form when the user discards it', async () => {
    await openAddForm();
    fillForm({ label: 'Ada' });
    await pressButton('Back');
    await pressButton('Discard');
    expect(queryHeading('No individuals yet')).toBeOnTheScreen();
  });
});

describe('editing', () => {
  async function submitChanges(values: FormValues): Promise<void> {
    await renderApp({ url: INDIVIDUAL_URL, histories: [PATIENT_A] });
    await chooseMenuAction('Edit individual');
    fillForm(values);
    await pressButton('Save');
  }

  it('changes the label without a confirmation', async () => {
    await submitChanges({ label: 'Patient B' });
    expect(queryHeading('Patient B')).toBeOnTheScreen();
  });

  it('recalculates the records for a changed sex after a confirmation with their count', async () => {
    await submitChanges({ sex: 'Female' });
    expect(queryHeading('Recalculate 2 records?')).toBeOnTheScreen();

    await pressButton('Recalculate');
    expect(getRecordRows()).toEqual([
      expect.stringContaining(' · 45 '),
      expect.stringContaining(' · 45 '),
    ]);
  });

  it('changes nothing when the recalculation is cancelled', async () => {
    await submitChanges({ sex: 'Female' });
    await pressButton('Cancel');
    expect(await readStoredHistories()).toEqual([PATIENT_A]);
  });

  it('refuses a birth year that puts a record under age 18', async () => {
    await submitChanges({ birthYear: '2008' });
    await pressButton('Recalculate');
    expect(queryAlert(/^Patient A would be 17 on 1 Jun 2025/)).toBeOnTheScreen();
    expect(await readStoredHistories()).toEqual([PATIENT_A]);
  });
});

describe('deleting', () => {
  beforeEach(async () => {
    await renderApp({ url: '/follow-up', histories: [PATIENT_A] });
    await swipeRowLeft(/^Patient A/);
    await pressButton('Delete');
  });

  it('asks for confirmation with the label and the record count', () => {
    expect(queryHeading('Delete Patient A?')).toBeOnTheScreen();
    expect(screen.getByText(/^This also deletes 2 records/)).toBeOnTheScreen();
  });

  it('removes the individual once confirmed', async () => {
    await pressDialogButton('Delete');
    expect(queryHeading('No individuals yet')).toBeOnTheScreen();
  });

  it('keeps the individual when cancelled', async () => {
    await pressDialogButton('Cancel');
    expect(await readStoredHistories()).toEqual([PATIENT_A]);
  });

  it('reports a failed deletion and keeps the individual', async () => {
    failNextStorageCall('removeItem');
    await pressDialogButton('Delete');
    expect(screen.getByText(/^Could not delete/)).toBeOnTheScreen();
    expect(getListedLabels()).toEqual(['Patient A']);
  });
});
