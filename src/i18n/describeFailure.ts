import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { isAgeOutOfRange } from '@/domain/followUp/measurements';
import { RefusalError, type Refusal } from '@/domain/followUp/refusal';
import {
  AGE_RANGE,
  MAX_BACKUP_MEGABYTES,
  MAX_MEASUREMENTS,
  MAX_MEASUREMENTS_PER_INDIVIDUAL,
} from '@/domain/limits';
import type { LocalDate } from '@/domain/types';

import { useFormatter, type Formatter } from './formatter';

export type Operation = 'write' | 'delete' | 'export' | 'read' | 'restore';

function describeRefusal(refusal: Refusal, t: TFunction, { formatDate }: Formatter): string {
  switch (refusal.reason) {
    case 'ageOutOfRange': {
      const { label, ageYears, date } = refusal;
      return t('failures.ageOutOfRange', {
        label,
        age: ageYears,
        date: formatDate(date),
        ...AGE_RANGE,
      });
    }
    case 'individualLimit':
      return t('failures.individualLimit', {
        label: refusal.label,
        max: MAX_MEASUREMENTS_PER_INDIVIDUAL,
      });
    case 'totalLimit':
      return t('failures.totalLimit', { max: MAX_MEASUREMENTS });
    case 'backupTooLarge':
      return t('failures.backupTooLarge', { max: MAX_BACKUP_MEGABYTES });
    case 'backupInvalid':
      return t('failures.backupInvalid', { path: refusal.path });
    default:
      return t(`failures.${refusal.reason}`);
  }
}

/** Returns a function that explains a refusal by its reason, and any other error by `operation`. */
export function useDescribeFailure(): (error: unknown, operation: Operation) => string {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (error, operation) =>
    error instanceof RefusalError
      ? describeRefusal(error.refusal, t, formatter)
      : t(`failures.${operation}`);
}

/** Explains why an age derived from a birth year cannot be saved. Null for an age that can. */
export function useAgeRefusalText(
  ageYears: number | null,
  date: LocalDate,
  label: string | undefined,
): string | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  if (label === undefined || !isAgeOutOfRange(ageYears)) return null;
  return describeRefusal({ reason: 'ageOutOfRange', ageYears, date, label }, t, formatter);
}
