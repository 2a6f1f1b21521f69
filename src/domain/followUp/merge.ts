import type { IndividualHistory } from '../types';
import { calculateMeasurement } from './measurements';

/**
 * Adds the measurements of `restored` whose ids `local` lacks, recomputed for the local individual.
 * Nothing in `local` is changed or removed. Throws `RefusalError` for an age outside the range.
 */
export function mergeHistory(
  local: IndividualHistory | undefined,
  restored: IndividualHistory,
): IndividualHistory {
  const { individual, measurements } = local ?? {
    individual: restored.individual,
    measurements: [],
  };
  const localIds = new Set(measurements.map(({ id }) => id));
  const addedMeasurements = restored.measurements
    .filter(({ id }) => !localIds.has(id))
    .map((measurement) => calculateMeasurement(individual, measurement));
  return { individual, measurements: [...measurements, ...addedMeasurements] };
}
