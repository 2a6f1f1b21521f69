import { EQUATIONS, getModuleDefinition } from './modules';
import { EGFR, findBand } from './quantities';
import type { EquationId, Field, Inputs, ModuleId, Result } from './types';

function calculateResult(equationId: EquationId, inputs: Inputs): Result | null {
  const { calculate, quantity } = EQUATIONS[equationId];
  const value = calculate(inputs);
  if (value === null) return null;
  const stage = quantity === EGFR ? (findBand(EGFR, value)?.colorStage ?? null) : null;
  return { module: equationId, value, unit: quantity.unit, stage };
}

/** Returns a result for each equation of the module whose fields are all present. */
export function calculateResults(moduleId: ModuleId, inputs: Inputs): Result[] {
  return getModuleDefinition(moduleId).equationIds.flatMap(
    (equationId) => calculateResult(equationId, inputs) ?? [],
  );
}

export function findMissingFields(equationId: EquationId, inputs: Inputs): Field[] {
  return EQUATIONS[equationId].fields.filter((field) => inputs[field] === null);
}
