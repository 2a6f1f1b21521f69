import type { CreatinineUnit, Field, Inputs, Sex, UnitSystem } from '../types';
import { convertCmToFeetAndInches, convertCreatinineFromMgDl, KG_PER_LB } from '../units';
import { isBlank, type FormatDecimal } from './decimal';

export type TextKey = 'age' | 'creatinine' | 'cystatin' | 'weight' | 'height' | 'inches';
export type NumericField = Exclude<Field, 'sex'>;

/** The field that each text input feeds. `height` holds feet in the imperial system. */
export const FIELD_BY_TEXT_KEY: Record<TextKey, NumericField> = {
  age: 'ageYears',
  creatinine: 'creatinineMgDl',
  cystatin: 'cystatinMgL',
  weight: 'weightKg',
  height: 'heightCm',
  inches: 'heightCm',
};

export interface FormState {
  texts: Record<TextKey, string>;
  /** Metric values that override `texts` until the field is edited, because texts are rounded. */
  exactValues: Partial<Record<NumericField, number | null>>;
  sex: Sex | null;
  black: boolean;
  unitSystem: UnitSystem;
  /** The unit that the creatinine text is displayed in. */
  creatinineUnit: CreatinineUnit;
  /** The unit that the creatinine value was typed in. */
  creatinineEnteredUnit: CreatinineUnit;
}

/** Enough decimals to reproduce any laboratory value as it was typed. */
const TYPED_DECIMALS = 4;
const BODY_DECIMALS = 2;

export function createEmptyInputs(creatinineEnteredUnit: CreatinineUnit): Inputs {
  return {
    ageYears: null,
    sex: null,
    creatinineMgDl: null,
    creatinineEnteredUnit,
    cystatinMgL: null,
    weightKg: null,
    heightCm: null,
    black: false,
  };
}

/** Formats creatinine in `displayUnit`: as typed in its entered unit, rounded in the other. */
export function formatCreatinineText(
  { creatinineMgDl, creatinineEnteredUnit }: Inputs,
  displayUnit: CreatinineUnit,
  formatDecimal: FormatDecimal,
): string {
  if (creatinineMgDl === null) return '';
  const minDecimals = displayUnit === 'mg/dL' ? 1 : 0;
  const maxDecimals = displayUnit === creatinineEnteredUnit ? TYPED_DECIMALS : minDecimals + 1;
  return formatDecimal(
    convertCreatinineFromMgDl(creatinineMgDl, displayUnit),
    minDecimals,
    maxDecimals,
  );
}

/** The inverse of parsing: the text of each input, blank for a null value. */
export function formatInputTexts(
  inputs: Inputs,
  unitSystem: UnitSystem,
  formatDecimal: FormatDecimal,
): Record<TextKey, string> {
  const { ageYears, cystatinMgL, weightKg, heightCm } = inputs;
  const formatBodyValue = (value: number | null): string =>
    value === null ? '' : formatDecimal(value, 0, BODY_DECIMALS);
  const isImperial = unitSystem === 'imperial';
  const imperialHeight =
    isImperial && heightCm !== null ? convertCmToFeetAndInches(heightCm) : null;
  return {
    age: ageYears === null ? '' : String(ageYears),
    creatinine: formatCreatinineText(inputs, inputs.creatinineEnteredUnit, formatDecimal),
    cystatin: cystatinMgL === null ? '' : formatDecimal(cystatinMgL, 1, TYPED_DECIMALS),
    weight: formatBodyValue(isImperial && weightKg !== null ? weightKg / KG_PER_LB : weightKg),
    height: formatBodyValue(imperialHeight ? imperialHeight.feet : heightCm),
    inches: formatBodyValue(imperialHeight ? imperialHeight.inches : null),
  };
}

export function createFormState(
  inputs: Inputs,
  unitSystem: UnitSystem,
  formatDecimal: FormatDecimal,
): FormState {
  const { creatinineMgDl, cystatinMgL, weightKg, heightCm } = inputs;
  return {
    texts: formatInputTexts(inputs, unitSystem, formatDecimal),
    exactValues: { creatinineMgDl, cystatinMgL, weightKg, heightCm },
    sex: inputs.sex,
    black: inputs.black,
    unitSystem,
    creatinineUnit: inputs.creatinineEnteredUnit,
    creatinineEnteredUnit: inputs.creatinineEnteredUnit,
  };
}

export function setFormText(form: FormState, key: TextKey, text: string): FormState {
  return {
    ...form,
    texts: { ...form.texts, [key]: text },
    exactValues: { ...form.exactValues, [FIELD_BY_TEXT_KEY[key]]: null },
    creatinineEnteredUnit: key === 'creatinine' ? form.creatinineUnit : form.creatinineEnteredUnit,
  };
}

/** Clears what changes from one report to the next. Age, sex, race and height remain. */
export function clearMeasuredValues(form: FormState): FormState {
  const measuredKeys: TextKey[] = ['creatinine', 'cystatin', 'weight'];
  return measuredKeys.reduce((clearedForm, key) => setFormText(clearedForm, key, ''), form);
}

/** The first blank text input among `fields`, in form order. Inches are optional and never count. */
export function findFirstBlankKey(form: FormState, fields: readonly Field[]): TextKey | undefined {
  const keys: TextKey[] = ['age', 'creatinine', 'cystatin', 'weight', 'height'];
  return keys.find((key) => fields.includes(FIELD_BY_TEXT_KEY[key]) && isBlank(form.texts[key]));
}
