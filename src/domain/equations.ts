import type { Sex } from './types';

/** Each equation picks the variables that it needs. No equation rounds its output. */
export interface Variables {
  ageYears: number;
  sex: Sex;
  creatinineMgDl: number;
  cystatinMgL: number;
  weightKg: number;
  heightCm: number;
  black: boolean;
}

type CreatinineVariables = Pick<Variables, 'ageYears' | 'sex' | 'creatinineMgDl'>;
type BodyVariables = Pick<Variables, 'weightKg' | 'heightCm'>;

const CREATININE_KAPPA: Record<Sex, number> = { female: 0.7, male: 0.9 };
const CYSTATIN_KNOT_MG_L = 0.8;
const MAYO_MIN_CREATININE_MG_DL = 0.8;

/** min(ratio, 1)^lowExponent × max(ratio, 1)^highExponent, the spline of every CKD-EPI equation. */
function calculateSpline(ratio: number, lowExponent: number, highExponent: number): number {
  return Math.min(ratio, 1) ** lowExponent * Math.max(ratio, 1) ** highExponent;
}

function calculateCreatinineTerm(
  { creatinineMgDl, sex }: CreatinineVariables,
  alpha: Record<Sex, number>,
  highExponent: number,
): number {
  return calculateSpline(creatinineMgDl / CREATININE_KAPPA[sex], alpha[sex], highExponent);
}

export function calculateCkdEpi2021Cr(variables: CreatinineVariables): number {
  return (
    142 *
    calculateCreatinineTerm(variables, { female: -0.241, male: -0.302 }, -1.2) *
    0.9938 ** variables.ageYears *
    (variables.sex === 'female' ? 1.012 : 1)
  );
}

export function calculateCkdEpi2021CrCys(
  variables: CreatinineVariables & Pick<Variables, 'cystatinMgL'>,
): number {
  return (
    135 *
    calculateCreatinineTerm(variables, { female: -0.219, male: -0.144 }, -0.544) *
    calculateSpline(variables.cystatinMgL / CYSTATIN_KNOT_MG_L, -0.323, -0.778) *
    0.9961 ** variables.ageYears *
    (variables.sex === 'female' ? 0.963 : 1)
  );
}

export function calculateCkdEpi2012Cys(
  variables: Pick<Variables, 'ageYears' | 'sex' | 'cystatinMgL'>,
): number {
  return (
    133 *
    calculateSpline(variables.cystatinMgL / CYSTATIN_KNOT_MG_L, -0.499, -1.328) *
    0.996 ** variables.ageYears *
    (variables.sex === 'female' ? 0.932 : 1)
  );
}

export function calculateCkdEpi2009Cr(
  variables: CreatinineVariables & Pick<Variables, 'black'>,
): number {
  return (
    141 *
    calculateCreatinineTerm(variables, { female: -0.329, male: -0.411 }, -1.209) *
    0.993 ** variables.ageYears *
    (variables.sex === 'female' ? 1.018 : 1) *
    (variables.black ? 1.159 : 1)
  );
}

export function calculateMdrd(variables: CreatinineVariables & Pick<Variables, 'black'>): number {
  return (
    175 *
    variables.creatinineMgDl ** -1.154 *
    variables.ageYears ** -0.203 *
    (variables.sex === 'female' ? 0.742 : 1) *
    (variables.black ? 1.212 : 1)
  );
}

export function calculateCockcroftGault(
  variables: CreatinineVariables & Pick<Variables, 'weightKg'>,
): number {
  return (
    (((140 - variables.ageYears) * variables.weightKg) / (72 * variables.creatinineMgDl)) *
    (variables.sex === 'female' ? 0.85 : 1)
  );
}

export function calculateMayoQuadratic(variables: CreatinineVariables): number {
  const creatinine = Math.max(variables.creatinineMgDl, MAYO_MIN_CREATININE_MG_DL);
  return Math.exp(
    1.911 +
      5.249 / creatinine -
      2.114 / creatinine ** 2 -
      0.00686 * variables.ageYears -
      (variables.sex === 'female' ? 0.205 : 0),
  );
}

export function calculateBmi({ weightKg, heightCm }: BodyVariables): number {
  return weightKg / (heightCm / 100) ** 2;
}

export function calculateMostellerBsa({ weightKg, heightCm }: BodyVariables): number {
  return Math.sqrt((heightCm * weightKg) / 3600);
}
