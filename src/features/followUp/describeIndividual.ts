import type { TFunction } from 'i18next';

import type { IndividualDetails } from '@/domain/types';

export function describeIndividual({ sex, birthYear }: IndividualDetails, t: TFunction): string {
  return birthYear === null ? t(`sex.${sex}`) : t(`followUp.born.${sex}`, { year: birthYear });
}

export function describeRecordCount(count: number, t: TFunction): string {
  return count === 0 ? t('followUp.noRecords') : t('followUp.recordCount', { count });
}
