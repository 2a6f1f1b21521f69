import { screen } from '@testing-library/react-native';

import {
  fillForm,
  pickDate,
  pressButton,
  selectRadio,
  typeIntoFocusedInput,
} from '../support/actions';
import { getFocusedLabel } from '../support/fakeKeyboard';
import {
  getInput,
  getRadio,
  getRecordRows,
  getSavePreviewText,
  getSwitch,
  queryButton,
} from '../support/queries';
import { renderApp } from '../support/renderApp';
import { buildHistory, INDIVIDUAL_URL, readStoredMeasurements } from '../support/storedData';

const PATIENT_A = buildHistory({}, [{ date: '2026-01-15', creatinineMgDl: 1.3 }]);

async function openNewMeasurement(history = PATIENT_A): Promise<void> {
  await renderApp({ url: INDIVIDUAL_URL, histories: [history] });
  await pressButton('New measurement');
}

it('saves a value from the list in five taps plus the digits', async () => {
  await renderApp({ url: '/follow-up', histories: [PATIENT_A] });
  await pressButton(/^Patient A/);
  await pressButton('New measurement');
  typeIntoFocusedInput('1.5');
  await pressButton('Done');
  await pressButton('Save to individual');
  await pressButton('Save');
  expect(getRecordRows()[0]).toMatch(/^10 Mar 2026 · 53 /);
});

it('prefills sex and the age from the birth year, but no laboratory value', async () => {
  await openNewMeasurement(
    buildHistory({ birthYear: 1957 }, [{ date: '2026-01-15', creatinineMgDl: 1.3 }]),
  );
  expect(screen.getByText('For Patient A')).toBeOnTheScreen();
  expect(getRadio('Male')).toBeChecked();
  expect(getInput('Age')).toHaveDisplayValue('69');
  expect(getInput('Serum creatinine')).toHaveDisplayValue('');
});

it("prefills the latest record's age plus the elapsed years without a birth year", async () => {
  await openNewMeasurement(buildHistory({}, [{ date: '2023-05-01', creatinineMgDl: 1.3 }]));
  expect(getInput('Age')).toHaveDisplayValue('63');
});

it('shifts a prefilled age with the date', async () => {
  await openNewMeasurement();
  fillForm({ creatinine: '1.3' });
  await pressButton('Save to individual');
  await pickDate('2021-03-10');
  expect(getInput('Age on this date')).toHaveDisplayValue('55');
  expect(getSavePreviewText()).toContain(' 65 ');
});

it('prefills the race factor only from a record of the same module', async () => {
  await openNewMeasurement(
    buildHistory({}, [{ date: '2026-01-15', module: 'mdrd', creatinineMgDl: 1.4, black: true }]),
  );
  expect(getSwitch(/^Black race/)).toBeChecked();

  await pressButton('Change equation');
  await selectRadio(/^CKD-EPI 2009/);
  expect(getSwitch(/^Black race/)).not.toBeChecked();
});

it('keeps the individual when the equation changes', async () => {
  await openNewMeasurement();
  await pressButton('Change equation');
  await selectRadio(/^MDRD/);
  fillForm({ creatinine: '1.4' });
  await pressButton('Save to individual');
  await pressButton('Save');
  expect(getRecordRows()[0]).toMatch(/^10 Mar 2026 · 52 .* MDRD/);
});

it('clears and focuses the laboratory value after "Save and add another"', async () => {
  await openNewMeasurement();
  fillForm({ creatinine: '1.5' });
  await pressButton('Save to individual');
  await pressButton('Save and add another');
  expect(await readStoredMeasurements()).toHaveLength(2);
  expect(getInput('Serum creatinine')).toHaveDisplayValue('');
  expect(getFocusedLabel()).toBe('Serum creatinine');
});

it('keeps the month of the calendar after "Save and add another"', async () => {
  await openNewMeasurement();
  fillForm({ creatinine: '1.5' });
  await pressButton('Save to individual');
  await pickDate('2024-06-03');
  await pressButton('Save and add another');
  fillForm({ creatinine: '1.6' });
  await pressButton('Save to individual');
  await pressButton(/^Measurement date/);
  expect(queryButton(/^June 2024/)).toBeOnTheScreen();
});
