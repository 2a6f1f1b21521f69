import * as fc from 'fast-check';

import { calculateResults, findMissingFields } from './calculation';
import { getModuleDefinition, isModuleId } from './modules';
import { MODULE_IDS } from './types';
import { inputsArbitrary, PROPERTY_OPTIONS } from '../../test/fixtures/arbitraries';
import { buildInputs } from '../../test/fixtures/builders';

const COMPLETE_INPUTS = buildInputs({
  ageYears: 50,
  sex: 'female',
  creatinineMgDl: 1,
  cystatinMgL: 1,
  weightKg: 70,
  heightCm: 175,
});

describe('calculateResults', () => {
  it.each([
    ['female', 50, 1, 69, 'G2'],
    ['male', 50, 1, 92, 'G1'],
    ['male', 68, 1.3, 60, 'G2'],
    ['female', 55, 1.1, 59, 'G3a'],
    ['female', 55, 3.5, 15, 'G4'],
  ] as const)(
    'stages a %s of %d with %d mg/dL by the rounded %d as %s',
    (sex, ageYears, creatinineMgDl, value, stage) => {
      expect(
        calculateResults('ckdepi2021cr', buildInputs({ sex, ageYears, creatinineMgDl })),
      ).toEqual([
        { module: 'ckdepi2021cr', value: expect.closeTo(value, 0), unit: 'mL/min/1.73m²', stage },
      ]);
    },
  );

  it('does not cap an implausibly high result', () => {
    const inputs = buildInputs({ sex: 'male', ageYears: 18, creatinineMgDl: 0.1 });
    expect(calculateResults('mdrd', inputs)[0]?.value).toBeCloseTo(1387, 0);
  });

  it('gives Cockcroft-Gault in mL/min without a stage', () => {
    const inputs = buildInputs({ sex: 'male', ageYears: 60, creatinineMgDl: 1, weightKg: 70 });
    expect(calculateResults('cockcroftGault', inputs)).toEqual([
      { module: 'cockcroftGault', value: expect.closeTo(78, 0), unit: 'mL/min', stage: null },
    ]);
  });

  it.each([
    ['bmi', expect.closeTo(22.9, 1), 'kg/m²'],
    ['bsa', expect.closeTo(1.84, 2), 'm²'],
  ] as const)('gives %s without age, sex or stage', (module, value, unit) => {
    expect(calculateResults(module, buildInputs({ weightKg: 70, heightCm: 175 }))).toEqual([
      { module, value, unit, stage: null },
    ]);
  });

  it.each(MODULE_IDS)('stages exactly the eGFR results of %s', (moduleId) => {
    fc.assert(
      fc.property(inputsArbitrary, (inputs) =>
        calculateResults(moduleId, inputs).every(
          ({ unit, stage }) => (stage !== null) === (unit === 'mL/min/1.73m²'),
        ),
      ),
      PROPERTY_OPTIONS,
    );
  });
});

describe('Calculate all', () => {
  it.each([
    ['heightCm', ['ckdepi2021cr', 'ckdepi2021crcys', 'mdrd', 'cockcroftGault']],
    ['cystatinMgL', ['ckdepi2021cr', 'mdrd', 'cockcroftGault']],
    ['weightKg', ['ckdepi2021cr', 'ckdepi2021crcys', 'mdrd']],
    ['creatinineMgDl', []],
  ])('without %s gives %j', (field, expectedIds) => {
    const results = calculateResults('all', { ...COMPLETE_INPUTS, [field]: null });
    expect(results.map(({ module }) => module)).toEqual(expectedIds);
  });

  it('names the fields that an equation lacks', () => {
    const inputs = { ...COMPLETE_INPUTS, sex: null, cystatinMgL: null, weightKg: null };
    expect(findMissingFields('ckdepi2021crcys', inputs)).toEqual(['sex', 'cystatinMgL']);
  });
});

describe('modules', () => {
  it('offers the race toggle only for CKD-EPI 2009 and MDRD', () => {
    expect(MODULE_IDS.filter((id) => getModuleDefinition(id).hasRaceToggle)).toEqual([
      'ckdepi2009cr',
      'mdrd',
    ]);
  });

  it.each(MODULE_IDS)('accepts the id %s', (moduleId) => {
    expect(isModuleId(moduleId)).toBe(true);
  });

  it.each(['MDRD', 'constructor', '', undefined])('rejects the id %j', (value) => {
    expect(isModuleId(value)).toBe(false);
  });
});
