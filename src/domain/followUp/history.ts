import { MAX_MEASUREMENTS, MAX_MEASUREMENTS_PER_INDIVIDUAL } from '../limits';
import type { IndividualDetails, IndividualHistory, Measurement } from '../types';
import { calculateMeasurement } from './measurements';
import { RefusalError } from './refusal';

export function createHistory(
  id: string,
  details: IndividualDetails,
  now: string,
): IndividualHistory {
  return { individual: { id, ...details, createdAt: now, updatedAt: now }, measurements: [] };
}

export function replaceMeasurements(
  history: IndividualHistory,
  measurements: Measurement[],
  now: string,
): IndividualHistory {
  return { individual: { ...history.individual, updatedAt: now }, measurements };
}

export function requiresRecalculation(
  history: IndividualHistory,
  details: IndividualDetails,
): boolean {
  const { individual, measurements } = history;
  const hasChanged = individual.sex !== details.sex || individual.birthYear !== details.birthYear;
  return hasChanged && measurements.length > 0;
}

/** Throws `RefusalError` when the new birth year puts a measurement outside the age range. */
export function updateDetails(
  history: IndividualHistory,
  details: IndividualDetails,
  now: string,
): IndividualHistory {
  const individual = { ...history.individual, ...details, updatedAt: now };
  const measurements = requiresRecalculation(history, details)
    ? history.measurements.map((measurement) => calculateMeasurement(individual, measurement))
    : history.measurements;
  return { individual, measurements };
}

export function countMeasurements(histories: Iterable<IndividualHistory>): number {
  let count = 0;
  for (const history of histories) count += history.measurements.length;
  return count;
}

/** Throws `RefusalError` when `history` or `totalCount` exceeds its limit. */
export function assertWithinLimits(history: IndividualHistory, totalCount: number): void {
  if (history.measurements.length > MAX_MEASUREMENTS_PER_INDIVIDUAL) {
    throw new RefusalError({ reason: 'individualLimit', label: history.individual.label });
  }
  if (totalCount > MAX_MEASUREMENTS) throw new RefusalError({ reason: 'totalLimit' });
}
