export const SEXES = ['female', 'male'] as const;
export type Sex = (typeof SEXES)[number];

export const CREATININE_UNITS = ['mg/dL', 'µmol/L'] as const;
export type CreatinineUnit = (typeof CREATININE_UNITS)[number];

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const STAGES = ['G1', 'G2', 'G3a', 'G3b', 'G4', 'G5'] as const;
export type Stage = (typeof STAGES)[number];

export const RESULT_UNITS = ['mL/min/1.73m²', 'mL/min', 'kg/m²', 'm²'] as const;
export type ResultUnit = (typeof RESULT_UNITS)[number];

export const EQUATION_IDS = [
  'ckdepi2021cr',
  'ckdepi2021crcys',
  'ckdepi2012cys',
  'ckdepi2009cr',
  'mdrd',
  'cockcroftGault',
  'mayo',
  'bmi',
  'bsa',
] as const;
/** A module that produces exactly one result. */
export type EquationId = (typeof EQUATION_IDS)[number];

export const MODULE_IDS = [...EQUATION_IDS, 'all'] as const;
export type ModuleId = (typeof MODULE_IDS)[number];

/** A local calendar date, `YYYY-MM-DD`. Lexicographic order is chronological order. */
export type LocalDate = string;

/** Calculator inputs in metric units. A value that the module does not use is null. */
export interface Inputs {
  ageYears: number | null;
  sex: Sex | null;
  creatinineMgDl: number | null;
  creatinineEnteredUnit: CreatinineUnit;
  cystatinMgL: number | null;
  weightKg: number | null;
  heightCm: number | null;
  black: boolean;
}

/** An input that an equation can require. */
export type Field = Exclude<keyof Inputs, 'creatinineEnteredUnit' | 'black'>;

export interface Result {
  module: EquationId;
  /** Full precision; rounding happens on display. */
  value: number;
  unit: ResultUnit;
  stage: Stage | null;
}

export interface IndividualDetails {
  label: string;
  sex: Sex;
  birthYear: number | null;
  notes: string;
}

export interface Individual extends IndividualDetails {
  id: string;
  createdAt: string;
  /** Time of the last change to the individual or to one of their measurements. */
  updatedAt: string;
}

export interface Measurement {
  id: string;
  individualId: string;
  date: LocalDate;
  module: ModuleId;
  inputs: Inputs;
  results: Result[];
  createdAt: string;
}

/** An individual with all of their measurements: the unit of storage. */
export interface IndividualHistory {
  individual: Individual;
  measurements: Measurement[];
}
