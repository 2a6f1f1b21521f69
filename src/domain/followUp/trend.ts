import { getDayNumber } from '../dates';
import { EQUATIONS } from '../modules';
import { roundForDisplay } from '../quantities';
import type { Series } from './series';

const MIN_SLOPE_POINT_COUNT = 3;
const MIN_SLOPE_SPAN_DAYS = 365;
const DAYS_PER_YEAR = 365.25;

/** The difference between the last two displayed values, or null with fewer than two points. */
export function calculateChange({ equationId, points }: Series): number | null {
  const [previous, last] = points.slice(-2);
  if (!previous || !last) return null;
  const { quantity } = EQUATIONS[equationId];
  return (
    roundForDisplay(quantity, last.result.value) - roundForDisplay(quantity, previous.result.value)
  );
}

/** The least-squares change per year, or null when the series is too short to support one. */
export function calculateSlopePerYear({ points }: Series): number | null {
  if (points.length < MIN_SLOPE_POINT_COUNT) return null;
  const samples = points.map(({ date, result }) => ({
    day: getDayNumber(date),
    value: result.value,
  }));
  const days = samples.map(({ day }) => day);
  if (Math.max(...days) - Math.min(...days) < MIN_SLOPE_SPAN_DAYS) return null;

  const meanDay = days.reduce((sum, day) => sum + day, 0) / days.length;
  let covariance = 0;
  let variance = 0;
  for (const { day, value } of samples) {
    covariance += (day - meanDay) * value;
    variance += (day - meanDay) ** 2;
  }
  return (covariance / variance) * DAYS_PER_YEAR;
}
