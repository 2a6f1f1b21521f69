import { getDayNumber } from '../dates';
import type { Range } from '../limits';
import type { LocalDate } from '../types';

export interface Position {
  x: number;
  y: number;
}

type Scale<Value> = (value: Value) => number;

/** Maps `domain` linearly onto `start`..`end`. A domain of zero width maps to the midpoint. */
export function createScale(domain: Range, start: number, end: number): Scale<number> {
  const span = domain.max - domain.min;
  return (value) => start + (span === 0 ? 0.5 : (value - domain.min) / span) * (end - start);
}

/** A scale proportional to time. */
export function createDateScale(
  firstDate: LocalDate,
  lastDate: LocalDate,
  start: number,
  end: number,
): Scale<LocalDate> {
  const scaleDay = createScale(
    { min: getDayNumber(firstDate), max: getDayNumber(lastDate) },
    start,
    end,
  );
  return (date) => scaleDay(getDayNumber(date));
}

export function createLinePath(positions: readonly Position[]): string {
  return `M${positions.map(({ x, y }) => `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`).join('L')}`;
}

/** Vertical distance counts little: it only tells apart points that share a date. */
const VERTICAL_WEIGHT = 0.05;

export function findNearestIndex(positions: readonly Position[], target: Position): number {
  const distances = positions.map(
    ({ x, y }) => Math.abs(x - target.x) + Math.abs(y - target.y) * VERTICAL_WEIGHT,
  );
  return distances.indexOf(Math.min(...distances));
}
