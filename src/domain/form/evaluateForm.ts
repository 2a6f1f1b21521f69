import { calculateResults } from '../calculation';
import type { Inputs, ModuleId, Result } from '../types';
import type { FormState } from './formState';
import { parseInputs, type FieldErrors } from './parseInputs';

export interface Evaluation {
  inputs: Inputs;
  errors: FieldErrors;
  results: Result[];
  /** Whether the form can be saved or shared: at least one result and no invalid field. */
  isComplete: boolean;
}

export function evaluateForm(moduleId: ModuleId, form: FormState): Evaluation {
  const { inputs, errors } = parseInputs(moduleId, form);
  const results = calculateResults(moduleId, inputs);
  return {
    inputs,
    errors,
    results,
    isComplete: results.length > 0 && Object.keys(errors).length === 0,
  };
}
