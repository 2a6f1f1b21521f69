import {
  AGE_RANGE,
  CREATININE_RANGES,
  CYSTATIN_RANGE,
  HEIGHT_RANGE_CM,
  isInRange,
  WEIGHT_RANGE_KG,
  type Range,
} from '../limits';
import type { CreatinineUnit, UnitSystem } from '../types';
import {
  CM_PER_INCH,
  convertCreatinineToMgDl,
  getOtherCreatinineUnit,
  INCHES_PER_FOOT,
  KG_PER_LB,
} from '../units';
import { isBlank, parseDecimal } from './decimal';

export type FieldError =
  'notANumber' | 'notWhole' | 'outOfRange' | 'thousandsSeparator' | 'otherUnit' | 'inchesTooLarge';

/** `value` is metric. Both properties are null for a blank field. */
export interface ParsedField {
  value: number | null;
  error: FieldError | null;
}

const BLANK_FIELD: ParsedField = { value: null, error: null };
const GROUPED_THOUSANDS_PATTERN = /^[1-9][.,'’\s]\d{3}([.,]\d*)?$/;

function rejectField(error: FieldError): ParsedField {
  return { value: null, error };
}

function checkRange(value: number, range: Range): ParsedField {
  return isInRange(value, range) ? { value, error: null } : rejectField('outOfRange');
}

function parseInRange(text: string, range: Range, conversionFactor = 1): ParsedField {
  if (isBlank(text)) return BLANK_FIELD;
  const value = parseDecimal(text);
  return value === null ? rejectField('notANumber') : checkRange(value * conversionFactor, range);
}

export function parseAge(text: string): ParsedField {
  const age = parseInRange(text, AGE_RANGE);
  return age.value !== null && !Number.isInteger(age.value) ? rejectField('notWhole') : age;
}

/** Validates in `unit`, because the ends of the two ranges do not convert exactly. */
export function parseCreatinine(text: string, unit: CreatinineUnit): ParsedField {
  const creatinine = parseInRange(text, CREATININE_RANGES[unit]);
  if (creatinine.value !== null) {
    return { value: convertCreatinineToMgDl(creatinine.value, unit), error: null };
  }
  if (unit === 'µmol/L' && GROUPED_THOUSANDS_PATTERN.test(text.trim())) {
    return rejectField('thousandsSeparator');
  }
  const inOtherUnit = parseInRange(text, CREATININE_RANGES[getOtherCreatinineUnit(unit)]);
  return inOtherUnit.value === null ? creatinine : rejectField('otherUnit');
}

export function parseCystatin(text: string): ParsedField {
  return parseInRange(text, CYSTATIN_RANGE);
}

export function parseWeight(text: string, unitSystem: UnitSystem): ParsedField {
  return parseInRange(text, WEIGHT_RANGE_KG, unitSystem === 'imperial' ? KG_PER_LB : 1);
}

export function parseMetricHeight(text: string): ParsedField {
  return parseInRange(text, HEIGHT_RANGE_CM);
}

export function parseImperialHeight(feetText: string, inchesText: string): ParsedField {
  if (isBlank(feetText) && isBlank(inchesText)) return BLANK_FIELD;
  const feet = isBlank(feetText) ? 0 : parseDecimal(feetText);
  const inches = isBlank(inchesText) ? 0 : parseDecimal(inchesText);
  if (feet === null || inches === null) return rejectField('notANumber');
  if (!Number.isInteger(feet)) return rejectField('notWhole');
  if (inches >= INCHES_PER_FOOT) return rejectField('inchesTooLarge');
  return checkRange((feet * INCHES_PER_FOOT + inches) * CM_PER_INCH, HEIGHT_RANGE_CM);
}
