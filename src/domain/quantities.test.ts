import * as fc from 'fast-check';

import {
  BMI,
  BSA,
  CLEARANCE,
  EGFR,
  findBand,
  getBandMax,
  isImplausible,
  roundForDisplay,
} from './quantities';
import { createRangeArbitrary, PROPERTY_OPTIONS } from '../../test/fixtures/arbitraries';

const STAGE_RANGES = [
  { stage: 'G1', min: 90, max: Infinity },
  { stage: 'G2', min: 60, max: 89 },
  { stage: 'G3a', min: 45, max: 59 },
  { stage: 'G3b', min: 30, max: 44 },
  { stage: 'G4', min: 15, max: 29 },
  { stage: 'G5', min: 0, max: 14 },
];

describe('roundForDisplay', () => {
  it.each([
    [68.63, 69, EGFR],
    [62.5, 63, CLEARANCE],
    [62.4999, 62, CLEARANCE],
    [22.65, 22.7, BMI],
    [1.845, 1.85, BSA],
  ])('rounds %d half up to %d', (value, expected, quantity) => {
    expect(roundForDisplay(quantity, value)).toBe(expected);
  });

  it('rounds up a tie that binary floating point stores slightly too low', () => {
    expect(roundForDisplay(BSA, 1.005)).toBe(1.01);
  });
});

describe('findBand', () => {
  it.each([
    [89.5, 'G1'],
    [89.49, 'G2'],
    [59.5, 'G2'],
    [59.49, 'G3a'],
    [44.5, 'G3a'],
    [44.49, 'G3b'],
    [29.5, 'G3b'],
    [29.49, 'G4'],
    [14.5, 'G4'],
    [14.49, 'G5'],
    [0.1, 'G5'],
  ])('stages eGFR %d as %s', (value, stage) => {
    expect(findBand(EGFR, value)?.id).toBe(stage);
  });

  it('gives every eGFR the one stage of its displayed value', () => {
    const valueArbitrary = fc.oneof(createRangeArbitrary(0, 120), createRangeArbitrary(0, 2000));
    fc.assert(
      fc.property(valueArbitrary, (value) => {
        const displayedValue = roundForDisplay(EGFR, value);
        const ranges = STAGE_RANGES.filter(
          ({ min, max }) => displayedValue >= min && displayedValue <= max,
        );
        expect([findBand(EGFR, value)?.id]).toEqual(ranges.map(({ stage }) => stage));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it.each([
    [18.44, 'underweight'],
    [18.45, 'normal'],
    [24.94, 'normal'],
    [76.5 / 1.75 ** 2, 'overweight'],
    [29.94, 'overweight'],
    [29.95, 'obese'],
  ])('classifies BMI %d as %s', (value, category) => {
    expect(findBand(BMI, value)?.id).toBe(category);
  });

  it.each([CLEARANCE, BSA])('does not classify $id', (quantity) => {
    expect(findBand(quantity, 2)).toBeNull();
  });
});

describe('getBandMax', () => {
  it.each([
    { quantity: EGFR, expected: [14, 29, 44, 59, 89, null] },
    { quantity: BMI, expected: [18.4, 24.9, 29.9, null] },
  ])('ends the bands of $quantity.id at $expected', ({ quantity, expected }) => {
    expect(quantity.bands.map((band) => getBandMax(quantity, band))).toEqual(expected);
  });
});

describe.each([EGFR, CLEARANCE])('isImplausible for $id', (quantity) => {
  it('is false for a value that displays 150', () => {
    expect(isImplausible(quantity, 150.49)).toBe(false);
  });

  it('is true for a value that displays 151', () => {
    expect(isImplausible(quantity, 150.5)).toBe(true);
  });
});
