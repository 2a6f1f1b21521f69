import {
  calculateBmi,
  calculateCkdEpi2009Cr,
  calculateCkdEpi2012Cys,
  calculateCkdEpi2021Cr,
  calculateCkdEpi2021CrCys,
  calculateCockcroftGault,
  calculateMayoQuadratic,
  calculateMdrd,
  calculateMostellerBsa,
  type Variables,
} from './equations';
import { BMI, BSA, CLEARANCE, EGFR, type Quantity } from './quantities';
import { MODULE_IDS, type EquationId, type Field, type Inputs, type ModuleId } from './types';

interface Equation {
  fields: readonly Field[];
  quantity: Quantity;
  hasRaceFactor: boolean;
  /** Returns null when one of `fields` is null. */
  calculate: (inputs: Inputs) => number | null;
}

/** Checks at compile time that `fields` covers every variable that `formula` reads. */
function defineEquation<RequiredField extends Field>(
  formula: (variables: Pick<Variables, NoInfer<RequiredField> | 'black'>) => number,
  fields: readonly RequiredField[],
  quantity: Quantity,
  { hasRaceFactor = false } = {},
): Equation {
  const hasAllFields = (
    inputs: Inputs,
  ): inputs is Inputs & Pick<Variables, RequiredField | 'black'> =>
    fields.every((field) => inputs[field] !== null);
  return {
    fields,
    quantity,
    hasRaceFactor,
    calculate: (inputs) => (hasAllFields(inputs) ? formula(inputs) : null),
  };
}

const CREATININE_FIELDS = ['ageYears', 'sex', 'creatinineMgDl'] as const;
const BODY_FIELDS = ['weightKg', 'heightCm'] as const;

export const EQUATIONS: Record<EquationId, Equation> = {
  ckdepi2021cr: defineEquation(calculateCkdEpi2021Cr, CREATININE_FIELDS, EGFR),
  ckdepi2021crcys: defineEquation(
    calculateCkdEpi2021CrCys,
    [...CREATININE_FIELDS, 'cystatinMgL'],
    EGFR,
  ),
  ckdepi2012cys: defineEquation(calculateCkdEpi2012Cys, ['ageYears', 'sex', 'cystatinMgL'], EGFR),
  ckdepi2009cr: defineEquation(calculateCkdEpi2009Cr, CREATININE_FIELDS, EGFR, {
    hasRaceFactor: true,
  }),
  mdrd: defineEquation(calculateMdrd, CREATININE_FIELDS, EGFR, { hasRaceFactor: true }),
  cockcroftGault: defineEquation(
    calculateCockcroftGault,
    [...CREATININE_FIELDS, 'weightKg'],
    CLEARANCE,
  ),
  mayo: defineEquation(calculateMayoQuadratic, CREATININE_FIELDS, EGFR),
  bmi: defineEquation(calculateBmi, BODY_FIELDS, BMI),
  bsa: defineEquation(calculateMostellerBsa, BODY_FIELDS, BSA),
};

export const DEFAULT_MODULE_ID = 'ckdepi2021cr' satisfies ModuleId;

/** What a calculator screen shows. */
interface ModuleDefinition {
  equationIds: readonly EquationId[];
  fields: readonly Field[];
  hasRaceToggle: boolean;
}

const CALCULATE_ALL: ModuleDefinition = {
  equationIds: ['ckdepi2021cr', 'ckdepi2021crcys', 'mdrd', 'cockcroftGault'],
  fields: [...CREATININE_FIELDS, 'cystatinMgL', ...BODY_FIELDS],
  hasRaceToggle: false,
};

export function getModuleDefinition(moduleId: ModuleId): ModuleDefinition {
  if (moduleId === 'all') return CALCULATE_ALL;
  const { fields, hasRaceFactor } = EQUATIONS[moduleId];
  return { equationIds: [moduleId], fields, hasRaceToggle: hasRaceFactor };
}

export function isModuleId(value: unknown): value is ModuleId {
  return MODULE_IDS.some((moduleId) => moduleId === value);
}
