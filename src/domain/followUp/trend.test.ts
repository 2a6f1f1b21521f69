import type { Series } from './series';
import { calculateChange, calculateSlopePerYear } from './trend';
import { buildInputs } from '../../../test/fixtures/builders';
import { EQUATIONS } from '../modules';
import type { EquationId, LocalDate } from '../types';

function buildSeries(
  valueByDate: Record<LocalDate, number>,
  equationId: EquationId = 'ckdepi2021cr',
): Series {
  const { unit } = EQUATIONS[equationId].quantity;
  const points = Object.entries(valueByDate).map(([date, value]) => ({
    date,
    inputs: buildInputs(),
    result: { module: equationId, value, unit, stage: null },
  }));
  return {
    id: equationId,
    equationId,
    usesRaceFactor: false,
    points,
    firstPoint: points[0]!,
    lastPoint: points.at(-1)!,
  };
}

const FALLING_SERIES = buildSeries({ '2024-01-01': 60, '2025-01-01': 55, '2026-01-01': 50 });

describe('calculateChange', () => {
  it('compares the last two points', () => {
    expect(calculateChange(FALLING_SERIES)).toBe(-5);
  });

  it('subtracts the displayed values, not the exact ones', () => {
    expect(calculateChange(buildSeries({ '2025-01-01': 59.4, '2026-01-01': 59.6 }))).toBe(1);
  });

  it('uses the precision of the quantity', () => {
    expect(
      calculateChange(buildSeries({ '2025-01-01': 22.74, '2026-01-01': 22.86 }, 'bmi')),
    ).toBeCloseTo(0.2, 10);
  });

  it('is null for one point', () => {
    expect(calculateChange(buildSeries({ '2026-01-01': 60 }))).toBeNull();
  });
});

describe('calculateSlopePerYear', () => {
  it('is −5.0 for a loss of 5 in each year', () => {
    expect(calculateSlopePerYear(FALLING_SERIES)).toBeCloseTo(-5, 1);
  });

  // Years 0, 1, 2, 4 against 60, 50, 55, 52: Sxy = −11.75 and Sxx = 8.75. The end points give −2.
  it('is the least-squares fit of unevenly spaced points', () => {
    const series = buildSeries({
      '2021-01-01': 60,
      '2022-01-01': 50,
      '2023-01-01': 55,
      '2025-01-01': 52,
    });
    expect(calculateSlopePerYear(series)).toBeCloseTo(-11.75 / 8.75, 2);
  });

  it('is null for two points', () => {
    expect(calculateSlopePerYear(buildSeries({ '2020-01-01': 60, '2026-01-01': 50 }))).toBeNull();
  });

  it('is null for a span of 364 days', () => {
    expect(
      calculateSlopePerYear(buildSeries({ '2025-01-01': 60, '2025-06-01': 55, '2025-12-31': 50 })),
    ).toBeNull();
  });

  it('exists for a span of 365 days', () => {
    expect(
      calculateSlopePerYear(buildSeries({ '2025-01-01': 60, '2025-06-01': 55, '2026-01-01': 50 })),
    ).toBeLessThan(0);
  });
});
