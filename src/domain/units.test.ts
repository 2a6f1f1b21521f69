import * as fc from 'fast-check';

import {
  convertCmToFeetAndInches,
  convertCreatinineFromMgDl,
  convertCreatinineToMgDl,
} from './units';
import { FIELD_ARBITRARIES, PROPERTY_OPTIONS } from '../../test/fixtures/arbitraries';

describe('creatinine', () => {
  it('converts 88.4 µmol/L to 1 mg/dL', () => {
    expect(convertCreatinineToMgDl(88.4, 'µmol/L')).toBe(1);
  });

  it('survives a round trip through either unit', () => {
    fc.assert(
      fc.property(
        FIELD_ARBITRARIES.creatinineMgDl,
        FIELD_ARBITRARIES.creatinineEnteredUnit,
        (valueMgDl, unit) => {
          const value = convertCreatinineFromMgDl(valueMgDl, unit);
          expect(convertCreatinineToMgDl(value, unit)).toBeCloseTo(valueMgDl, 12);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});

describe('convertCmToFeetAndInches', () => {
  it.each([
    [175.26, 5, 9],
    [182.8, 5, 11.97],
    [182.879, 6, 0],
  ])('converts %d cm to %d ft %d in', (heightCm, feet, inches) => {
    expect(convertCmToFeetAndInches(heightCm)).toEqual({ feet, inches });
  });

  it('keeps inches below 12', () => {
    fc.assert(
      fc.property(
        FIELD_ARBITRARIES.heightCm,
        (heightCm) => convertCmToFeetAndInches(heightCm).inches < 12,
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('survives a round trip to a hundredth of an inch', () => {
    fc.assert(
      fc.property(FIELD_ARBITRARIES.heightCm, (heightCm) => {
        const { feet, inches } = convertCmToFeetAndInches(heightCm);
        expect(Math.abs(feet * 12 + inches - heightCm / 2.54)).toBeLessThan(0.00501);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
