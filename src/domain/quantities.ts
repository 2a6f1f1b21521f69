import { roundHalfUp } from './rounding';
import type { ResultUnit, Stage } from './types';

export type QuantityId = 'egfr' | 'clearance' | 'bmi' | 'bsa';
export type BmiCategory = 'underweight' | 'normal' | 'overweight' | 'obese';

export interface Band {
  id: Stage | BmiCategory;
  /** The lowest rounded value in the band. */
  min: number;
  /** The stage whose color the band takes. */
  colorStage: Stage;
}

/** What an equation estimates, and how its values are displayed and classified. */
export interface Quantity {
  id: QuantityId;
  unit: ResultUnit;
  decimals: number;
  /** Ascending. Empty for a quantity without classification. */
  bands: readonly Band[];
  /** The value at which the ring gauge is full. */
  gaugeMax: number;
  /** Rounded values above this are shown with a caution to check the inputs. */
  plausibleMax: number;
}

export const EGFR: Quantity = {
  id: 'egfr',
  unit: 'mL/min/1.73m²',
  decimals: 0,
  bands: [
    { id: 'G5', min: 0, colorStage: 'G5' },
    { id: 'G4', min: 15, colorStage: 'G4' },
    { id: 'G3b', min: 30, colorStage: 'G3b' },
    { id: 'G3a', min: 45, colorStage: 'G3a' },
    { id: 'G2', min: 60, colorStage: 'G2' },
    { id: 'G1', min: 90, colorStage: 'G1' },
  ],
  gaugeMax: 120,
  plausibleMax: 150,
};

export const CLEARANCE: Quantity = { ...EGFR, id: 'clearance', unit: 'mL/min', bands: [] };

export const BMI: Quantity = {
  id: 'bmi',
  unit: 'kg/m²',
  decimals: 1,
  bands: [
    { id: 'underweight', min: 0, colorStage: 'G3a' },
    { id: 'normal', min: 18.5, colorStage: 'G1' },
    { id: 'overweight', min: 25, colorStage: 'G3a' },
    { id: 'obese', min: 30, colorStage: 'G3b' },
  ],
  gaugeMax: 40,
  plausibleMax: Infinity,
};

export const BSA: Quantity = {
  id: 'bsa',
  unit: 'm²',
  decimals: 2,
  bands: [],
  gaugeMax: 3,
  plausibleMax: Infinity,
};

export function roundForDisplay(quantity: Quantity, value: number): number {
  return roundHalfUp(value, quantity.decimals);
}

/** Classifies the rounded value, so that the band always agrees with the displayed number. */
export function findBand(quantity: Quantity, value: number): Band | null {
  const roundedValue = roundForDisplay(quantity, value);
  return quantity.bands.findLast((band) => roundedValue >= band.min) ?? null;
}

/** The highest rounded value in `band`, or null for the open-ended top band. */
export function getBandMax(quantity: Quantity, band: Band): number | null {
  const nextBand = quantity.bands[quantity.bands.indexOf(band) + 1];
  return nextBand ? roundForDisplay(quantity, nextBand.min - 10 ** -quantity.decimals) : null;
}

export function isImplausible(quantity: Quantity, value: number): boolean {
  return roundForDisplay(quantity, value) > quantity.plausibleMax;
}
