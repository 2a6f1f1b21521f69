import * as fc from 'fast-check';

import { createValueAxis, type ValueAxis } from './valueAxis';
import { createRangeArbitrary, PROPERTY_OPTIONS } from '../../../test/fixtures/arbitraries';
import { BMI, BSA, CLEARANCE, EGFR, findBand } from '../quantities';

describe('stage bands', () => {
  it('have their edges half a unit below the stage limits', () => {
    const { stageBands, range } = createValueAxis(EGFR, [5, 110]);
    expect(stageBands).toEqual([
      { stage: 'G5', min: 0, max: 14.5 },
      { stage: 'G4', min: 14.5, max: 29.5 },
      { stage: 'G3b', min: 29.5, max: 44.5 },
      { stage: 'G3a', min: 44.5, max: 59.5 },
      { stage: 'G2', min: 59.5, max: 89.5 },
      { stage: 'G1', min: 89.5, max: range.max },
    ]);
  });

  it('contain each point in the band of its stage', () => {
    fc.assert(
      fc.property(
        createRangeArbitrary(1, 130),
        createRangeArbitrary(1, 130),
        (value, otherValue) => {
          const { stageBands } = createValueAxis(EGFR, [value, otherValue]);
          const containingBands = stageBands.filter(({ min, max }) => value >= min && value < max);
          expect(containingBands.map(({ stage }) => stage)).toEqual([findBand(EGFR, value)?.id]);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  it.each([CLEARANCE, BMI, BSA])('are absent for $id', (quantity) => {
    expect(createValueAxis(quantity, [2, 40]).stageBands).toEqual([]);
  });
});

describe('eGFR ticks', () => {
  it('mark the stage limits around the data', () => {
    expect(createValueAxis(EGFR, [48, 62]).ticks).toEqual(expect.arrayContaining([30, 45, 60]));
  });
});

// `min` and `max` enclose every result of valid inputs.
describe.each([
  { quantity: EGFR, min: 0.5, max: 180 },
  { quantity: EGFR, min: 0.5, max: 1700 },
  { quantity: CLEARANCE, min: 0.2, max: 5100 },
  { quantity: BMI, min: 3.2, max: 300 },
  { quantity: BSA, min: 0.7, max: 4.6 },
])('the $quantity.id axis for values up to $max', ({ quantity, min, max }) => {
  function assertForAllAxes(assertAxis: (axis: ValueAxis, values: number[]) => void): void {
    const valuesArbitrary = fc.array(createRangeArbitrary(min, max), {
      minLength: 1,
      maxLength: 3,
    });
    fc.assert(
      fc.property(valuesArbitrary, (values) =>
        assertAxis(createValueAxis(quantity, values), values),
      ),
      PROPERTY_OPTIONS,
    );
  }

  it('contains every point, with a margin', () => {
    assertForAllAxes(({ range }, values) => {
      expect(range.min).toBeLessThan(Math.min(...values));
      expect(range.max).toBeGreaterThan(Math.max(...values));
    });
  });

  it('is never negative', () => {
    assertForAllAxes(({ range }) => expect(range.min).toBeGreaterThanOrEqual(0));
  });

  it('has 2 to 8 ticks', () => {
    assertForAllAxes(({ ticks }) => {
      expect(ticks.length).toBeGreaterThanOrEqual(2);
      expect(ticks.length).toBeLessThanOrEqual(8);
    });
  });

  // The top eGFR tick labels a band edge, which is half a unit below the stage limit.
  it('has its ticks within the range', () => {
    const tolerance = quantity === EGFR ? 0.5 : 1e-9;
    assertForAllAxes(({ ticks, range }) => {
      expect(Math.min(...ticks)).toBeGreaterThanOrEqual(range.min - 1e-9);
      expect(Math.max(...ticks)).toBeLessThanOrEqual(range.max + tolerance);
    });
  });

  it('has ticks that the display precision shows exactly', () => {
    assertForAllAxes(({ ticks }) => {
      for (const tick of ticks)
        expect(Number(tick.toFixed(quantity.decimals))).toBeCloseTo(tick, 9);
    });
  });
});
