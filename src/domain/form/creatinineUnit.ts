import { CREATININE_UNITS, type CreatinineUnit } from '../types';
import type { FormatDecimal } from './decimal';
import { createEmptyInputs, formatCreatinineText, setFormText, type FormState } from './formState';
import { parseCreatinine } from './parseFields';

/** Whether the typed digits are valid in both units, which is the case from 9 to 20. */
export function isCreatinineUnitAmbiguous(form: FormState): boolean {
  return (
    form.creatinineUnit === form.creatinineEnteredUnit &&
    CREATININE_UNITS.every((unit) => parseCreatinine(form.texts.creatinine, unit).value !== null)
  );
}

/**
 * Converts a valid value for display and keeps it exact. Invalid or ambiguous digits are kept and
 * reinterpreted in `unit`, because there the user is correcting the unit.
 */
export function setCreatinineUnit(
  form: FormState,
  unit: CreatinineUnit,
  formatDecimal: FormatDecimal,
): FormState {
  if (unit === form.creatinineUnit) return form;

  const creatinineMgDl =
    form.exactValues.creatinineMgDl ??
    parseCreatinine(form.texts.creatinine, form.creatinineUnit).value;
  if (creatinineMgDl === null || isCreatinineUnitAmbiguous(form)) {
    return setFormText({ ...form, creatinineUnit: unit }, 'creatinine', form.texts.creatinine);
  }

  const inputs = { ...createEmptyInputs(form.creatinineEnteredUnit), creatinineMgDl };
  return {
    ...form,
    creatinineUnit: unit,
    texts: { ...form.texts, creatinine: formatCreatinineText(inputs, unit, formatDecimal) },
    exactValues: { ...form.exactValues, creatinineMgDl },
  };
}
