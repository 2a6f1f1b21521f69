import { screen } from '@testing-library/react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import {
  advanceTime,
  fillForm,
  pressButton,
  selectRadio,
  typeIntoFocusedInput,
  typeText,
  waitForDebounce,
} from '../support/actions';
import { setWindowMetrics } from '../support/device';
import { getFocusedLabel } from '../support/fakeKeyboard';
import {
  getButton,
  getInput,
  getResultText,
  getResultValue,
  getText,
  isInsideScrollView,
  queryAlert,
  queryButton,
} from '../support/queries';
import { renderApp, renderCalculator } from '../support/renderApp';

describe('numbers', () => {
  it.each(['1,9', ' 1.9 '])('reads creatinine "%s" as 1.9', async (creatinine) => {
    await renderCalculator();
    fillForm({ age: '68', sex: 'Male', creatinine });
    expect(getResultValue()).toBe('38');
  });

  it('rejects a number that is followed by other characters', async () => {
    await renderCalculator();
    fillForm({ age: '68', sex: 'Male', creatinine: '1.9x' });
    expect(queryAlert(/^Enter a number/)).toBeOnTheScreen();
    expect(getResultValue()).toBe('–');
  });

  it('rejects a fractional age', async () => {
    await renderCalculator();
    fillForm({ age: '50.5' });
    expect(queryAlert('Enter the age in whole years.')).toBeOnTheScreen();
  });
});

describe('creatinine unit', () => {
  const MICROMOLAR = { settings: { creatinineUnit: 'µmol/L' } } as const;

  it('states the range in the entered unit', async () => {
    await renderCalculator('ckdepi2021cr', MICROMOLAR);
    fillForm({ creatinine: '1769' });
    expect(queryAlert('Enter a value from 9 to 1768 µmol/L.')).toBeOnTheScreen();
  });

  it('asks to omit a thousands separator instead of suggesting mg/dL', async () => {
    await renderCalculator('ckdepi2021cr', MICROMOLAR);
    fillForm({ creatinine: '1.200' });
    expect(queryAlert()).toHaveTextContent('Leave out the thousands separator, as in 1200.');
  });

  it('converts a valid value when toggled', async () => {
    await renderCalculator();
    fillForm({ age: '50', sex: 'Female', creatinine: '1.0' });
    await selectRadio('µmol/L');
    expect(getInput('Serum creatinine')).toHaveDisplayValue('88.4');
    expect(getResultValue()).toBe('69');
  });

  it('keeps the result when the converted text is rounded', async () => {
    await renderCalculator('ckdepi2021cr', MICROMOLAR);
    fillForm({ age: '68', sex: 'Male', creatinine: '117' });
    await selectRadio('mg/dL');
    expect(getResultValue()).toBe('59');
  });

  it('keeps the lowest valid value valid when toggled', async () => {
    await renderCalculator();
    fillForm({ creatinine: '0.1' });
    await selectRadio('µmol/L');
    expect(queryAlert()).toBeNull();
  });

  it('suggests µmol/L for 115 mg/dL and keeps the digits when toggled', async () => {
    await renderCalculator();
    fillForm({ creatinine: '115' });
    expect(queryAlert(/switch the unit to µmol\/L/)).toBeOnTheScreen();

    await selectRadio('µmol/L');
    expect(getInput('Serum creatinine')).toHaveDisplayValue('115');
    expect(queryAlert()).toBeNull();
  });

  it('keeps the digits of a value that is valid in both units when toggled', async () => {
    await renderCalculator('ckdepi2021cr', MICROMOLAR);
    fillForm({ age: '68', sex: 'Male', creatinine: '12' });
    expect(getResultValue()).toBe('165');

    await selectRadio('mg/dL');
    expect(getInput('Serum creatinine')).toHaveDisplayValue('12');
    expect(getResultValue()).toBe('4');
  });

  it('shows a non-blocking hint for a value that is valid in both units', async () => {
    await renderCalculator();
    fillForm({ age: '68', sex: 'Male', creatinine: '12' });
    expect(screen.getByText(/^Check the unit/)).toBeOnTheScreen();
    expect(getButton('Save to individual')).toBeEnabled();
  });
});

describe('imperial units', () => {
  const IMPERIAL = { settings: { unitSystem: 'imperial' } } as const;

  it('calculates BMI 25.3 from 176 lb and 5 ft 10 in', async () => {
    await renderCalculator('bmi', IMPERIAL);
    fillForm({ weight: '176', feet: '5', inches: '10' });
    expect(getResultValue()).toBe('25.3');
  });

  it('reads blank inches as 0', async () => {
    await renderCalculator('bmi', IMPERIAL);
    fillForm({ weight: '176', feet: '6' });
    expect(getResultValue()).toBe('23.9');
  });

  it.each([
    [{ weight: '44' }, 'Enter a value from 44.1 to 661.3 lb.'],
    [{ feet: '8', inches: '3' }, 'Enter a height from 3 ft 4 in to 8 ft 2 in.'],
    [{ feet: '5', inches: '12' }, 'Inches must be below 12.'],
  ])('rejects %j in imperial terms', async (values, expectedError) => {
    await renderCalculator('bmi', IMPERIAL);
    fillForm(values);
    expect(queryAlert(expectedError)).toBeOnTheScreen();
  });
});

describe('defaults', () => {
  it('gives no result until sex is chosen', async () => {
    await renderCalculator();
    fillForm({ age: '50', creatinine: '1.0' });
    expect(getResultText()).toContain('Needs sex');
    expect(getButton('Save to individual')).toBeDisabled();
  });

  it('carries no value over to the next visit', async () => {
    await renderCalculator();
    fillForm({ age: '50', sex: 'Female', creatinine: '1.0' });
    await pressButton('Back');
    await pressButton('CKD-EPI 2021, Creatinine');
    expect(getInput('Serum creatinine')).toHaveDisplayValue('');
  });

  it('empties the form on Clear', async () => {
    await renderCalculator();
    fillForm({ age: '50', sex: 'Female', creatinine: '1.0' });
    await pressButton('Clear');
    expect(getResultText()).toContain('Needs age, sex and creatinine');
  });
});

describe('error timing', () => {
  it('withdraws a stale result at once', async () => {
    await renderCalculator();
    fillForm({ age: '50', sex: 'Female', creatinine: '1.0' });
    typeText('Age', '5');
    expect(getResultValue()).toBe('–');
  });

  it('shows no error for 5 on the way to 50', async () => {
    await renderCalculator();
    typeText('Age', '5');
    await advanceTime(300);
    expect(queryAlert()).toBeNull();
  });

  it('shows a range error after a typing pause, without blur', async () => {
    await renderCalculator();
    typeText('Age', '15');
    await waitForDebounce();
    expect(queryAlert('Enter an age from 18 to 120.')).toBeOnTheScreen();
  });

  it('shows a range error at once when focus moves on', async () => {
    await renderCalculator();
    typeText('Age', '15');
    typeText('Serum creatinine', '1');
    expect(queryAlert('Enter an age from 18 to 120.')).toBeOnTheScreen();
  });
});

describe('keyboard', () => {
  it('gives a result in two taps plus the digits', async () => {
    await renderApp();
    await pressButton('CKD-EPI 2021, Creatinine');
    typeIntoFocusedInput('50');
    await selectRadio('Female');
    typeIntoFocusedInput('1.0');
    expect(getResultValue()).toBe('69');
  });

  it('focuses the first field after Clear', async () => {
    await renderCalculator();
    fillForm({ age: '50', sex: 'Female', creatinine: '1.0' });
    await pressButton('Clear');
    expect(getFocusedLabel()).toBe('Age');
  });

  it('keeps a compact result, without the band scale, outside the scrolling form', async () => {
    await renderCalculator();
    fillForm({ age: '50', sex: 'Female' });
    typeText('Serum creatinine', '1.0');
    expect(getResultText()).toMatch(/^69 .*Stage G2 Mildly decreased$/);
    expect(isInsideScrollView(screen.getByTestId('result'))).toBe(false);
  });

  it('lets the result scroll when large text would hide the field on a small phone', async () => {
    setWindowMetrics(320, 568, 2);
    await renderCalculator();
    expect(isInsideScrollView(screen.getByTestId('result'))).toBe(true);
  });

  it('keeps the four values of Calculate all outside the scrolling form', async () => {
    await renderCalculator('all');
    fillForm({ age: '50', sex: 'Female', creatinine: '1.0', cystatin: '1.0' });
    typeText('Weight', '70');
    const tiles = screen.getAllByTestId(/^result-/);
    expect(tiles.map(getText)).toEqual([
      'CKD-EPI 2021 Cr 69 G2 mL/min/1.73 m²',
      'CKD-EPI 2021 Cr-Cys 74 G2 mL/min/1.73 m²',
      'MDRD 59 G3a mL/min/1.73 m²',
      'Cockcroft-Gault 74 mL/min',
    ]);
    expect(tiles.filter(isInsideScrollView)).toHaveLength(0);
  });

  it('shows the toolbar instead of the actions until Done closes the keyboard', async () => {
    await renderCalculator();
    expect(queryButton('Save to individual')).toBeNull();

    await pressButton('Done');
    expect(getFocusedLabel()).toBeUndefined();
    expect(queryButton('Save to individual')).toBeOnTheScreen();
  });

  it.each([
    ['Next field', 'next'],
    ['Previous field', 'prev'],
  ])('moves focus with the toolbar button "%s"', async (buttonName, expectedDirection) => {
    await renderCalculator();
    await pressButton(buttonName);
    expect(KeyboardController.setFocusTo).toHaveBeenCalledWith(expectedDirection);
  });
});
