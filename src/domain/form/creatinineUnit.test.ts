import * as fc from 'fast-check';

import { isCreatinineUnitAmbiguous, setCreatinineUnit } from './creatinineUnit';
import { evaluateForm } from './evaluateForm';
import { setFormText, type FormState } from './formState';
import { createDecimalTextArbitrary, PROPERTY_OPTIONS } from '../../../test/fixtures/arbitraries';
import { buildForm, formatDecimal } from '../../../test/fixtures/builders';
import type { CreatinineUnit } from '../types';
import { getOtherCreatinineUnit } from '../units';

function typeCreatinine(creatinine: string, unit: CreatinineUnit): FormState {
  return buildForm({ sex: 'male', age: '68', creatinine, unit });
}

function toggleUnit(form: FormState): FormState {
  return setCreatinineUnit(form, getOtherCreatinineUnit(form.creatinineUnit), formatDecimal);
}

function getEgfr(form: FormState): number | undefined {
  return evaluateForm('ckdepi2021cr', form).results[0]?.value;
}

describe('toggling a valid value', () => {
  it.each([
    ['1.0', 'mg/dL', '88.4'],
    ['117', 'µmol/L', '1.32'],
    ['20.5', 'µmol/L', '0.23'],
  ] as const)('displays %s %s as %s', (text, unit, expectedText) => {
    expect(toggleUnit(typeCreatinine(text, unit)).texts.creatinine).toBe(expectedText);
  });

  it('keeps 59 for 117 µmol/L, although 1.32 mg/dL is rounded', () => {
    expect(getEgfr(toggleUnit(typeCreatinine('117', 'µmol/L')))).toBeCloseTo(59, 0);
  });

  it('keeps 0.1 mg/dL valid, although it is below 9 µmol/L', () => {
    expect(
      evaluateForm('ckdepi2021cr', toggleUnit(typeCreatinine('0.1', 'mg/dL'))).isComplete,
    ).toBe(true);
  });

  it('shows the typed digits again after a second toggle', () => {
    expect(toggleUnit(toggleUnit(typeCreatinine('1.234', 'mg/dL'))).texts.creatinine).toBe('1.234');
  });

  it('reads the next edit in the new unit', () => {
    const form = setFormText(toggleUnit(typeCreatinine('1.0', 'mg/dL')), 'creatinine', '176.8');
    expect(evaluateForm('ckdepi2021cr', form).inputs).toMatchObject({
      creatinineMgDl: 2,
      creatinineEnteredUnit: 'µmol/L',
    });
  });

  it.each([
    ['mg/dL', 0.1, 8.999999],
    ['µmol/L', 20.000001, 1768],
  ] as const)('never changes the evaluation of %s from %d to %d', (unit, min, max) => {
    fc.assert(
      fc.property(
        createDecimalTextArbitrary(min, max, 6),
        fc.integer({ min: 1, max: 5 }),
        (text, toggleCount) => {
          const typedForm = typeCreatinine(text, unit);
          let form = typedForm;
          for (let index = 0; index < toggleCount; index += 1) form = toggleUnit(form);
          expect(evaluateForm('all', form)).toEqual(evaluateForm('all', typedForm));
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});

describe('toggling to correct the unit', () => {
  it.each(['115', '12', '1.2.3', ''])('keeps the text %j of a mg/dL field', (text) => {
    expect(toggleUnit(typeCreatinine(text, 'mg/dL')).texts.creatinine).toBe(text);
  });

  it('reads an invalid 115 mg/dL as 115 µmol/L', () => {
    expect(getEgfr(toggleUnit(typeCreatinine('115', 'mg/dL')))).toBe(
      getEgfr(typeCreatinine('115', 'µmol/L')),
    );
  });

  it('reads an ambiguous 12 µmol/L as 12 mg/dL', () => {
    const form = typeCreatinine('12', 'µmol/L');
    expect([getEgfr(form), getEgfr(toggleUnit(form))]).toEqual([
      expect.closeTo(165, 0),
      expect.closeTo(4, 0),
    ]);
  });

  it('does nothing when the unit is already selected', () => {
    const form = typeCreatinine('1', 'mg/dL');
    expect(setCreatinineUnit(form, 'mg/dL', formatDecimal)).toBe(form);
  });
});

describe('isCreatinineUnitAmbiguous', () => {
  describe.each(['mg/dL', 'µmol/L'] as const)('in %s', (unit) => {
    it.each([
      ['8.9', false],
      ['9', true],
      ['20', true],
      ['20.1', false],
      ['', false],
    ])('for %j is %s', (text, expected) => {
      expect(isCreatinineUnitAmbiguous(typeCreatinine(text, unit))).toBe(expected);
    });
  });

  it('is false for 1000 µmol/L displayed as 11.31 mg/dL', () => {
    expect(isCreatinineUnitAmbiguous(toggleUnit(typeCreatinine('1000', 'µmol/L')))).toBe(false);
  });
});
