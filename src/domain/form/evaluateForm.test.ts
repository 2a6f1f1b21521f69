import { evaluateForm } from './evaluateForm';
import { buildForm, buildInputs } from '../../../test/fixtures/builders';

const FEMALE_50 = { sex: 'female', age: '50', creatinine: '1.0' } as const;

describe('a single calculator', () => {
  it('calculates from a decimal comma', () => {
    const form = buildForm({ sex: 'male', age: '68', creatinine: '1,9' });
    expect(evaluateForm('ckdepi2021cr', form).results[0]?.value).toBeCloseTo(38, 0);
  });

  it('has neither result nor error until sex is chosen', () => {
    const { results, errors, isComplete } = evaluateForm(
      'ckdepi2021cr',
      buildForm({ ...FEMALE_50, sex: null }),
    );
    expect([results, errors, isComplete]).toEqual([[], {}, false]);
  });

  it('has an error and no result for age 15', () => {
    expect(evaluateForm('ckdepi2021cr', buildForm({ ...FEMALE_50, age: '15' }))).toMatchObject({
      results: [],
      errors: { ageYears: 'outOfRange' },
      isComplete: false,
    });
  });

  it('drops the fields that the module does not use', () => {
    const form = buildForm({ ...FEMALE_50, cystatin: '1', weight: '70', black: true });
    expect(evaluateForm('ckdepi2021cr', form).inputs).toEqual(
      buildInputs({ sex: 'female', ageYears: 50, creatinineMgDl: 1 }),
    );
  });

  it('is complete despite an invalid field that the module does not use', () => {
    expect(
      evaluateForm('ckdepi2021cr', buildForm({ ...FEMALE_50, cystatin: '50' })).isComplete,
    ).toBe(true);
  });

  it.each([
    ['154', '5', '9', 22.7],
    ['176', '5', '10', 25.3],
  ])('gives %s lb at %s ft %s in a BMI of %d', (weight, height, inches, bmi) => {
    const form = buildForm({ unitSystem: 'imperial', weight, height, inches });
    expect(evaluateForm('bmi', form).results[0]?.value).toBeCloseTo(bmi, 1);
  });
});

describe('Calculate all', () => {
  it('computes MDRD without the race factor', () => {
    const { results } = evaluateForm('all', buildForm({ ...FEMALE_50, black: true }));
    expect(results.find(({ module }) => module === 'mdrd')?.value).toBeCloseTo(59, 0);
  });

  it('is complete with blank optional fields', () => {
    expect(evaluateForm('all', buildForm(FEMALE_50)).isComplete).toBe(true);
  });

  it('suppresses only the results that depend on an invalid field', () => {
    const { results } = evaluateForm(
      'all',
      buildForm({ ...FEMALE_50, weight: '70', cystatin: '50' }),
    );
    expect(results.map(({ module }) => module)).toEqual(['ckdepi2021cr', 'mdrd', 'cockcroftGault']);
  });

  it.each([{ cystatin: '50' }, { height: '17' }])(
    'is incomplete with the invalid field %j',
    (texts) => {
      expect(evaluateForm('all', buildForm({ ...FEMALE_50, ...texts })).isComplete).toBe(false);
    },
  );
});
