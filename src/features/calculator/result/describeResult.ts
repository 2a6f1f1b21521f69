import type { TFunction } from 'i18next';

import { findMissingFields } from '@/domain/calculation';
import type { FieldErrors } from '@/domain/form/parseInputs';
import { EQUATIONS } from '@/domain/modules';
import { findBand, getBandMax, isImplausible, type Band, type Quantity } from '@/domain/quantities';
import type { EquationId, Inputs, Result } from '@/domain/types';
import type { Formatter } from '@/i18n/formatter';

/** "18.5–24.9", "< 18.5" or "≥ 30". */
export function formatBandRange(
  quantity: Quantity,
  band: Band,
  { formatDecimal }: Formatter,
): string {
  const formatBound = (value: number): string => formatDecimal(value, 0, quantity.decimals);
  const max = getBandMax(quantity, band);
  if (max === null) return `≥\u00A0${formatBound(band.min)}`;
  if (band.min === 0) return `<\u00A0${formatBound(max + 10 ** -quantity.decimals)}`;
  return `${formatBound(band.min)}–${formatBound(max)}`;
}

interface ResultDescription {
  title: string;
  detail: string;
}

function describeClassification(
  result: Result,
  t: TFunction,
  formatter: Formatter,
): ResultDescription {
  const { quantity } = EQUATIONS[result.module];
  const band = findBand(quantity, result.value);
  if (result.stage)
    return {
      title: t('result.stage', { stage: result.stage }),
      detail: t(`bands.${result.stage}`),
    };
  if (band)
    return {
      title: t(`bands.${band.id}`),
      detail: t('result.whoRange', { range: formatBandRange(quantity, band, formatter) }),
    };
  return quantity.id === 'clearance'
    ? { title: t('result.notStaged'), detail: t('result.usesEnteredWeight') }
    : { title: t('result.mosteller'), detail: t('result.fromWeightAndHeight') };
}

export function describeResult(
  result: Result,
  t: TFunction,
  formatter: Formatter,
): ResultDescription & { caution: string | null } {
  const needsCaution = isImplausible(EQUATIONS[result.module].quantity, result.value);
  return {
    ...describeClassification(result, t, formatter),
    caution: needsCaution ? t('result.implausible') : null,
  };
}

const MISSING_RESULT_WORDINGS = {
  card: { key: 'result.needs', maxFieldCount: Infinity },
  tile: { key: 'result.cardNeeds', maxFieldCount: Infinity },
  compactTile: { key: 'result.cardNeeds', maxFieldCount: 1 },
} as const;

/** Why an equation has no result: its first invalid field, or else the fields that are missing. */
export function describeMissingResult(
  equationId: EquationId,
  { inputs, errors }: { inputs: Inputs; errors: FieldErrors },
  wording: keyof typeof MISSING_RESULT_WORDINGS,
  { t, formatter }: { t: TFunction; formatter: Formatter },
): string {
  const missingFields = findMissingFields(equationId, inputs);
  const invalidField = missingFields
    .filter((field) => field !== 'sex')
    .find((field) => field in errors);
  if (invalidField) return t(`checkField.${invalidField}`);

  const { key, maxFieldCount } = MISSING_RESULT_WORDINGS[wording];
  const fieldNames = missingFields.slice(0, maxFieldCount).map((field) => t(`fieldNames.${field}`));
  return t(key, { fields: formatter.formatList(fieldNames) });
}
