import { calculateResults } from '../calculation';
import { getYear } from '../dates';
import { AGE_RANGE, isInRange } from '../limits';
import type { Individual, IndividualDetails, Inputs, LocalDate, Measurement } from '../types';
import { RefusalError } from './refusal';

export type MeasurementDraft = Pick<Measurement, 'date' | 'module' | 'inputs'>;

/** The only function that derives age and sex. The derived age can be outside `AGE_RANGE`. */
export function resolveMeasurementInputs(
  individual: Pick<IndividualDetails, 'sex' | 'birthYear'>,
  date: LocalDate,
  inputs: Inputs,
): Inputs {
  const { sex, birthYear } = individual;
  return {
    ...inputs,
    sex,
    ageYears: birthYear === null ? inputs.ageYears : getYear(date) - birthYear,
  };
}

export function isAgeOutOfRange(ageYears: number | null): ageYears is number {
  return ageYears !== null && !isInRange(ageYears, AGE_RANGE);
}

/** Computes a measurement for `individual`. Throws `RefusalError` for an age outside the range. */
export function calculateMeasurement(
  individual: Individual,
  source: MeasurementDraft & Pick<Measurement, 'id' | 'createdAt'>,
): Measurement {
  const { id, date, module, createdAt } = source;
  const inputs = resolveMeasurementInputs(individual, date, source.inputs);
  if (isAgeOutOfRange(inputs.ageYears)) {
    const { ageYears } = inputs;
    throw new RefusalError({ reason: 'ageOutOfRange', ageYears, date, label: individual.label });
  }
  const results = calculateResults(module, inputs);
  if (results.length === 0) throw new Error(`The inputs give no result for module "${module}".`);
  return { id, individualId: individual.id, date, module, inputs, results, createdAt };
}

/** Orders by date, then by creation time, oldest first. */
function compareMeasurements(first: Measurement, second: Measurement): number {
  if (first.date !== second.date) return first.date < second.date ? -1 : 1;
  if (first.createdAt === second.createdAt) return 0;
  return first.createdAt < second.createdAt ? -1 : 1;
}

export function sortMeasurements(measurements: readonly Measurement[]): Measurement[] {
  return [...measurements].sort(compareMeasurements);
}
