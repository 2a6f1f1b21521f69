import { useTranslation } from 'react-i18next';

import { joinFacts } from '@/i18n/formatter';

export function useFormatCounts(): (individualCount: number, measurementCount: number) => string {
  const { t } = useTranslation();
  return (individualCount, measurementCount) =>
    joinFacts(
      t('backup.individualCount', { count: individualCount }),
      t('followUp.recordCount', { count: measurementCount }),
    );
}
