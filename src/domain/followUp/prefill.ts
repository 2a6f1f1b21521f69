import { createEmptyInputs } from '../form/formState';
import type { CreatinineUnit, IndividualHistory, Inputs, LocalDate, ModuleId } from '../types';
import { shiftAge } from './ageEntry';
import { resolveMeasurementInputs, sortMeasurements } from './measurements';

/** Age, sex and race factor for a new measurement. Laboratory values never carry over. */
export function getPrefilledInputs(
  history: IndividualHistory,
  moduleId: ModuleId,
  today: LocalDate,
  creatinineUnit: CreatinineUnit,
): Inputs {
  const inputs = createEmptyInputs(creatinineUnit);
  for (const measurement of sortMeasurements(history.measurements)) {
    const { ageYears, black } = measurement.inputs;
    if (ageYears !== null) inputs.ageYears = shiftAge(ageYears, measurement.date, today);
    if (measurement.module === moduleId) inputs.black = black;
  }
  return resolveMeasurementInputs(history.individual, today, inputs);
}
