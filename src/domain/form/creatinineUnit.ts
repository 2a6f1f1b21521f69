import { CREATININE_RANGES, isInRange } from '../limits';
import type { CreatinineUnit } from '../types';
import { convertCreatinineToMgDl } from '../units';
import type { FormatDecimal } from './decimal';
import { createEmptyInputs, formatCreatinineText, setFormText, type FormState } from './formState';
import { parseCreatinine } from './parseFields';

function getCreatinineMgDl({ exactValues, texts, creatinineUnit }: FormState): number | null {
  return exactValues.creatinineMgDl ?? parseCreatinine(texts.creatinine, creatinineUnit).value;
}

/**
 * Whether the typed number is valid in both units, which is the case from 9 to 20. Tests the exact
 * value, because the text is rounded after a toggle.
 */
export function isCreatinineUnitAmbiguous(form: FormState): boolean {
  const creatinineMgDl = getCreatinineMgDl(form);
  const unit = form.creatinineEnteredUnit;
  if (creatinineMgDl === null || form.creatinineUnit !== unit) return false;
  return isInRange(creatinineMgDl, {
    min: convertCreatinineToMgDl(CREATININE_RANGES['µmol/L'].min, unit),
    max: convertCreatinineToMgDl(CREATININE_RANGES['mg/dL'].max, unit),
  });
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

  const creatinineMgDl = getCreatinineMgDl(form);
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
