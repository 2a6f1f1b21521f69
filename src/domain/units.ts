import { roundHalfUp } from './rounding';
import type { CreatinineUnit } from './types';

export const KG_PER_LB = 0.45359237;
export const CM_PER_INCH = 2.54;
export const INCHES_PER_FOOT = 12;

const CREATININE_PER_MG_DL: Record<CreatinineUnit, number> = { 'mg/dL': 1, 'µmol/L': 88.4 };

export function convertCreatinineToMgDl(value: number, unit: CreatinineUnit): number {
  return value / CREATININE_PER_MG_DL[unit];
}

export function convertCreatinineFromMgDl(valueMgDl: number, unit: CreatinineUnit): number {
  return valueMgDl * CREATININE_PER_MG_DL[unit];
}

export function getOtherCreatinineUnit(unit: CreatinineUnit): CreatinineUnit {
  return unit === 'mg/dL' ? 'µmol/L' : 'mg/dL';
}

/** Rounds the total before splitting it, so that `inches` is always below 12. */
export function convertCmToFeetAndInches(heightCm: number): { feet: number; inches: number } {
  const totalInches = roundHalfUp(heightCm / CM_PER_INCH, 2);
  const feet = Math.floor(totalInches / INCHES_PER_FOOT);
  return { feet, inches: roundHalfUp(totalInches - feet * INCHES_PER_FOOT, 2) };
}
