import { getPrefilledInputs } from './prefill';
import { buildHistory, buildInputs } from '../../../test/fixtures/builders';
import type { IndividualHistory, Inputs, ModuleId } from '../types';

function getInputs(history: IndividualHistory, moduleId: ModuleId = 'ckdepi2021cr'): Inputs {
  return getPrefilledInputs(history, moduleId, '2026-03-10', 'µmol/L');
}

describe('age', () => {
  it('comes from the birth year', () => {
    expect(getInputs(buildHistory({ birthYear: 1957 })).ageYears).toBe(69);
  });

  it('is the age of the latest measurement plus the elapsed years', () => {
    const history = buildHistory({}, [
      { date: '2023-11-01', ageYears: 57 },
      { date: '2020-01-01', ageYears: 40 },
    ]);
    expect(getInputs(history).ageYears).toBe(60);
  });

  it('skips a later measurement without an age', () => {
    const history = buildHistory({}, [
      { date: '2023-11-01', ageYears: 57 },
      { date: '2025-01-01', module: 'bmi', ageYears: null, weightKg: 70, heightCm: 175 },
    ]);
    expect(getInputs(history).ageYears).toBe(60);
  });

  it('is null without birth year or measurements', () => {
    expect(getInputs(buildHistory()).ageYears).toBeNull();
  });
});

describe('race factor', () => {
  const history = buildHistory({}, [
    { date: '2024-01-01', module: 'mdrd', black: true },
    { date: '2023-01-01', module: 'mdrd', black: false },
    { date: '2025-01-01', module: 'ckdepi2021cr' },
  ]);

  it('comes from the latest measurement of the same module', () => {
    expect(getInputs(history, 'mdrd').black).toBe(true);
  });

  it('does not come from another module', () => {
    expect(getInputs(history, 'ckdepi2009cr').black).toBe(false);
  });
});

it('carries over no measured value', () => {
  const history = buildHistory({}, [
    { module: 'all', cystatinMgL: 1, weightKg: 70, heightCm: 175 },
  ]);
  expect(getInputs(history, 'all')).toEqual(
    buildInputs({ ageYears: 68, sex: 'male', creatinineEnteredUnit: 'µmol/L' }),
  );
});
