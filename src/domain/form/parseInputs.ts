import { getModuleDefinition } from '../modules';
import type { Inputs, ModuleId } from '../types';
import { createEmptyInputs, type FormState, type NumericField } from './formState';
import {
  parseAge,
  parseCreatinine,
  parseCystatin,
  parseImperialHeight,
  parseMetricHeight,
  parseWeight,
  type FieldError,
  type ParsedField,
} from './parseFields';

export type FieldErrors = Partial<Record<NumericField, FieldError>>;

function parseField(form: FormState, field: NumericField): ParsedField {
  const exactValue = form.exactValues[field] ?? null;
  if (exactValue !== null) return { value: exactValue, error: null };

  const { texts, unitSystem } = form;
  switch (field) {
    case 'ageYears':
      return parseAge(texts.age);
    case 'creatinineMgDl':
      return parseCreatinine(texts.creatinine, form.creatinineUnit);
    case 'cystatinMgL':
      return parseCystatin(texts.cystatin);
    case 'weightKg':
      return parseWeight(texts.weight, unitSystem);
    case 'heightCm':
      return unitSystem === 'imperial'
        ? parseImperialHeight(texts.height, texts.inches)
        : parseMetricHeight(texts.height);
  }
}

/** Reads the fields of `moduleId`. A blank, invalid or unused field is null in `inputs`. */
export function parseInputs(
  moduleId: ModuleId,
  form: FormState,
): { inputs: Inputs; errors: FieldErrors } {
  const { fields, hasRaceToggle } = getModuleDefinition(moduleId);
  const inputs = createEmptyInputs(form.creatinineEnteredUnit);
  const errors: FieldErrors = {};
  inputs.black = hasRaceToggle && form.black;
  for (const field of fields) {
    if (field === 'sex') {
      inputs.sex = form.sex;
      continue;
    }
    const { value, error } = parseField(form, field);
    inputs[field] = value;
    if (error) errors[field] = error;
  }
  return { inputs, errors };
}
