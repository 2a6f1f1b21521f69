import type { TFunction } from 'i18next';

import type { FormatDecimal } from '@/domain/form/decimal';
import type { FormState, NumericField } from '@/domain/form/formState';
import type { FieldError } from '@/domain/form/parseFields';
import {
  AGE_RANGE,
  CREATININE_RANGES,
  CYSTATIN_RANGE,
  HEIGHT_RANGE_CM,
  HEIGHT_RANGE_INCHES,
  WEIGHT_RANGE_KG,
  WEIGHT_RANGE_LB,
  type Range,
} from '@/domain/limits';
import { getOtherCreatinineUnit, INCHES_PER_FOOT } from '@/domain/units';

import {
  CYSTATIN_UNIT,
  formatFeetAndInches,
  METRIC_HEIGHT_UNIT,
  WEIGHT_UNITS,
} from './describeInputs';

type FormUnits = Pick<FormState, 'unitSystem' | 'creatinineUnit'>;
type MeasuredField = Exclude<NumericField, 'ageYears'>;

/** The valid range of `field`, in the unit that the form shows. Height is metric. */
export function getDisplayedRange(
  field: MeasuredField,
  { unitSystem, creatinineUnit }: FormUnits,
): Range & { unit: string } {
  switch (field) {
    case 'creatinineMgDl':
      return { ...CREATININE_RANGES[creatinineUnit], unit: creatinineUnit };
    case 'cystatinMgL':
      return { ...CYSTATIN_RANGE, unit: CYSTATIN_UNIT };
    case 'weightKg':
      return {
        ...(unitSystem === 'imperial' ? WEIGHT_RANGE_LB : WEIGHT_RANGE_KG),
        unit: WEIGHT_UNITS[unitSystem],
      };
    case 'heightCm':
      return { ...HEIGHT_RANGE_CM, unit: METRIC_HEIGHT_UNIT };
  }
}

export function describeAgeError(error: FieldError, t: TFunction): string {
  if (error === 'notANumber') return t('fieldErrors.notANumber');
  return error === 'notWhole'
    ? t('fieldErrors.wholeYears')
    : t('fieldErrors.ageRange', { ...AGE_RANGE });
}

function describeImperialHeightRange(t: TFunction): string {
  const [min, max] = [HEIGHT_RANGE_INCHES.min, HEIGHT_RANGE_INCHES.max].map((inches) =>
    formatFeetAndInches(
      String(Math.floor(inches / INCHES_PER_FOOT)),
      String(inches % INCHES_PER_FOOT),
      t,
    ),
  );
  return t('fieldErrors.heightRange', { min, max });
}

export function describeFieldError(
  field: NumericField,
  error: FieldError,
  units: FormUnits,
  { t, formatDecimal }: { t: TFunction; formatDecimal: FormatDecimal },
): string {
  if (field === 'ageYears') return describeAgeError(error, t);
  if (error === 'notWhole') return t('fieldErrors.wholeFeet');
  if (error !== 'outOfRange' && error !== 'otherUnit') return t(`fieldErrors.${error}`);
  if (field === 'heightCm' && units.unitSystem === 'imperial')
    return describeImperialHeightRange(t);

  const { min, max, unit } = getDisplayedRange(field, units);
  const range = { min: formatDecimal(min, 0, 1), max: formatDecimal(max, 0, 1), unit };
  return error === 'otherUnit'
    ? t('fieldErrors.otherUnit', {
        ...range,
        otherUnit: getOtherCreatinineUnit(units.creatinineUnit),
      })
    : t('fieldErrors.range', range);
}
