import * as z from 'zod/mini';

import { isValidLabel, isValidNotes } from '@/domain/form/individualForm';
import {
  AGE_RANGE,
  CREATININE_RANGES,
  CYSTATIN_RANGE,
  HEIGHT_RANGE_CM,
  MIN_BIRTH_YEAR,
  WEIGHT_RANGE_KG,
  type Range,
} from '@/domain/limits';
import {
  CREATININE_UNITS,
  EQUATION_IDS,
  MODULE_IDS,
  RESULT_UNITS,
  SEXES,
  STAGES,
  type IndividualHistory,
} from '@/domain/types';

/** Ids appear in routes and storage keys. The length bound keeps a full history below 2 MB. */
const idSchema = z.string().check(z.regex(/^[\w-]{1,64}$/));
const timestampSchema = z.iso.datetime({ precision: 3 });

function createRangeSchema({ min, max }: Range): z.ZodMiniNumber<number> {
  return z.number().check(z.gte(min), z.lte(max));
}

const inputsSchema = z.object({
  ageYears: z.nullable(z.int().check(z.gte(AGE_RANGE.min), z.lte(AGE_RANGE.max))),
  sex: z.nullable(z.enum(SEXES)),
  creatinineMgDl: z.nullable(createRangeSchema(CREATININE_RANGES['mg/dL'])),
  creatinineEnteredUnit: z.enum(CREATININE_UNITS),
  cystatinMgL: z.nullable(createRangeSchema(CYSTATIN_RANGE)),
  weightKg: z.nullable(createRangeSchema(WEIGHT_RANGE_KG)),
  heightCm: z.nullable(createRangeSchema(HEIGHT_RANGE_CM)),
  black: z.boolean(),
});

const resultSchema = z.object({
  module: z.enum(EQUATION_IDS),
  value: z.number().check(z.positive()),
  unit: z.enum(RESULT_UNITS),
  stage: z.nullable(z.enum(STAGES)),
});

const measurementSchema = z.object({
  id: idSchema,
  individualId: idSchema,
  date: z.iso.date(),
  module: z.enum(MODULE_IDS),
  inputs: inputsSchema,
  results: z.array(resultSchema).check(z.minLength(1)),
  createdAt: timestampSchema,
});

const individualSchema = z.object({
  id: idSchema,
  label: z.string().check(z.refine(isValidLabel)),
  sex: z.enum(SEXES),
  birthYear: z.nullable(z.int().check(z.gte(MIN_BIRTH_YEAR))),
  notes: z.string().check(z.refine(isValidNotes)),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

function hasConsistentIds({ individual, measurements }: IndividualHistory): boolean {
  return (
    measurements.every(({ individualId }) => individualId === individual.id) &&
    new Set(measurements.map(({ id }) => id)).size === measurements.length
  );
}

/** Compiled, because it validates up to 50,000 measurements per load. */
export const historySchema: z.ZodMiniType<IndividualHistory> = z.compile(
  z
    .object({ individual: individualSchema, measurements: z.array(measurementSchema) })
    .check(z.refine(hasConsistentIds, { path: ['measurements'] })),
);
