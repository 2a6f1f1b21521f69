import * as fc from 'fast-check';

import {
  clearMeasuredValues,
  createFormState,
  findFirstBlankKey,
  setFormText,
  type FormState,
} from './formState';
import { parseInputs } from './parseInputs';
import {
  createDecimalTextArbitrary,
  inputsArbitrary,
  PROPERTY_OPTIONS,
} from '../../../test/fixtures/arbitraries';
import {
  buildForm,
  buildInputs,
  createFormatDecimal,
  formatDecimal,
} from '../../../test/fixtures/builders';
import { UNIT_SYSTEMS } from '../types';

function reopenForm(form: FormState): FormState {
  return createFormState(parseInputs('all', form).inputs, form.unitSystem, formatDecimal);
}

describe('reopening stored inputs', () => {
  it('shows 110 µmol/L as 110', () => {
    expect(reopenForm(buildForm({ creatinine: '110', unit: 'µmol/L' }))).toMatchObject({
      texts: { creatinine: '110' },
      creatinineUnit: 'µmol/L',
    });
  });

  it('uses the decimal separator of the language', () => {
    const form = createFormState(
      buildInputs({ creatinineMgDl: 1.25 }),
      'metric',
      createFormatDecimal('de'),
    );
    expect(form.texts.creatinine).toBe('1,25');
  });

  it.each([
    { key: 'creatinine', options: { unit: 'mg/dL' }, min: 0.1, max: 20, decimals: 4 },
    { key: 'creatinine', options: { unit: 'µmol/L' }, min: 9, max: 1768, decimals: 4 },
    { key: 'cystatin', options: {}, min: 0.2, max: 10, decimals: 4 },
    { key: 'weight', options: { unitSystem: 'metric' }, min: 20, max: 300, decimals: 2 },
    { key: 'weight', options: { unitSystem: 'imperial' }, min: 44.1, max: 661.3, decimals: 2 },
    { key: 'height', options: { unitSystem: 'metric' }, min: 100, max: 250, decimals: 2 },
    {
      key: 'inches',
      options: { unitSystem: 'imperial', height: '5' },
      min: 0,
      max: 11.99,
      decimals: 2,
    },
  ] as const)(
    'shows the typed number for $key with $options',
    ({ key, options, min, max, decimals }) => {
      fc.assert(
        fc.property(createDecimalTextArbitrary(min, max, decimals), (text) => {
          const form = reopenForm(buildForm({ ...options, [key]: text }));
          expect(Number(form.texts[key])).toBe(Number(text));
        }),
        PROPERTY_OPTIONS,
      );
    },
  );

  it.each(UNIT_SYSTEMS)('keeps every untouched value exact in %s', (unitSystem) => {
    fc.assert(
      fc.property(inputsArbitrary, (inputs) => {
        const form = createFormState(inputs, unitSystem, formatDecimal);
        expect(parseInputs('all', form)).toEqual({
          inputs: { ...inputs, black: false },
          errors: {},
        });
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('replaces only the edited value', () => {
    const form = createFormState(
      buildInputs({ weightKg: 70, heightCm: 175 }),
      'imperial',
      formatDecimal,
    );
    expect(parseInputs('bmi', setFormText(form, 'inches', '10')).inputs).toMatchObject({
      weightKg: 70,
      heightCm: expect.closeTo(177.8, 10),
    });
  });
});

describe('clearMeasuredValues', () => {
  it('keeps only age, sex and height', () => {
    const form = reopenForm(
      buildForm({
        age: '60',
        sex: 'male',
        creatinine: '1',
        cystatin: '1',
        weight: '70',
        height: '175',
      }),
    );
    expect(parseInputs('all', clearMeasuredValues(form)).inputs).toEqual(
      buildInputs({ ageYears: 60, sex: 'male', heightCm: 175 }),
    );
  });
});

describe('findFirstBlankKey', () => {
  it('skips filled and unused fields', () => {
    expect(findFirstBlankKey(buildForm({ age: '60' }), ['ageYears', 'sex', 'cystatinMgL'])).toBe(
      'cystatin',
    );
  });

  it('does not count blank inches', () => {
    expect(
      findFirstBlankKey(buildForm({ unitSystem: 'imperial', height: '6' }), ['heightCm']),
    ).toBeUndefined();
  });
});
