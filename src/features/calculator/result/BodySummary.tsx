import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { calculateResults } from '@/domain/calculation';
import type { Inputs } from '@/domain/types';
import { useFormatter } from '@/i18n/formatter';
import { Text } from '@/ui/Text';

/** BMI and BSA in one line, once weight and height are both valid. */
export function BodySummary({ inputs }: { inputs: Inputs }): ReactElement | null {
  const { t } = useTranslation();
  const { formatResultWithUnit } = useFormatter();
  const [bmi] = calculateResults('bmi', inputs);
  const [bsa] = calculateResults('bsa', inputs);
  if (!bmi || !bsa) return null;
  return (
    <Text font="semibold" className="px-1">
      {t('calculator.bodySummary', {
        bmi: formatResultWithUnit(bmi),
        bsa: formatResultWithUnit(bsa),
      })}
    </Text>
  );
}
