import type { CreatinineUnit } from './types';
import { CM_PER_INCH, INCHES_PER_FOOT, KG_PER_LB } from './units';

/** An inclusive range. */
export interface Range {
  min: number;
  max: number;
}

export const AGE_RANGE: Range = { min: 18, max: 120 };
export const CREATININE_RANGES: Record<CreatinineUnit, Range> = {
  'mg/dL': { min: 0.1, max: 20 },
  'µmol/L': { min: 9, max: 1768 },
};
export const CYSTATIN_RANGE: Range = { min: 0.2, max: 10 };
export const WEIGHT_RANGE_KG: Range = { min: 20, max: 300 };
export const HEIGHT_RANGE_CM: Range = { min: 100, max: 250 };

/** The imperial ranges are for messages only, rounded inward so that both ends are valid. */
export const WEIGHT_RANGE_LB: Range = {
  min: Math.ceil((WEIGHT_RANGE_KG.min / KG_PER_LB) * 10) / 10,
  max: Math.floor((WEIGHT_RANGE_KG.max / KG_PER_LB) * 10) / 10,
};
export const HEIGHT_RANGE_INCHES: Range = {
  min: Math.ceil(HEIGHT_RANGE_CM.min / CM_PER_INCH),
  max: Math.floor(HEIGHT_RANGE_CM.max / CM_PER_INCH),
};
export const HEIGHT_RANGE_FEET: Range = {
  min: Math.floor(HEIGHT_RANGE_INCHES.min / INCHES_PER_FOOT),
  max: Math.floor(HEIGHT_RANGE_INCHES.max / INCHES_PER_FOOT),
};

export const MAX_LABEL_LENGTH = 40;
export const MAX_NOTES_LENGTH = 500;
export const MIN_BIRTH_YEAR = 1900;

/** Android cannot read a stored value above about 2 MB. */
export const MAX_MEASUREMENTS_PER_INDIVIDUAL = 2000;
export const MAX_MEASUREMENTS = 50_000;
export const MAX_BACKUP_MEGABYTES = 64;

export function isInRange(value: number, range: Range): boolean {
  return value >= range.min && value <= range.max;
}
