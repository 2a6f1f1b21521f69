import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { calculateResults } from '@/domain/calculation';
import { usesRaceFactor } from '@/domain/followUp/series';
import type { Inputs, ModuleId } from '@/domain/types';
import { useFormatter } from '@/i18n/formatter';
import { WrapColumn } from '@/ui/layout/WrapRow';
import { Text } from '@/ui/Text';

import { ImplausibleCaution } from '../ImplausibleCaution';
import { ResultValue } from '../ResultValue';

interface SavePreviewProps {
  moduleId: ModuleId;
  enteredInputs: Inputs;
  resolvedInputs: Inputs;
  isAgeFromBirthYear: boolean;
}

/** The results that will be stored, with the reason for each difference from the calculator. */
export function SavePreview({
  moduleId,
  enteredInputs,
  resolvedInputs,
  isAgeFromBirthYear,
}: SavePreviewProps): ReactElement {
  const { t } = useTranslation();
  const { formatEquationName } = useFormatter();
  const { ageYears: age, sex } = resolvedInputs;
  const results = calculateResults(moduleId, resolvedInputs);
  const reasons: string[] = [];
  if (enteredInputs.ageYears !== null && enteredInputs.ageYears !== age) {
    reasons.push(t(isAgeFromBirthYear ? 'save.ageFromBirthYear' : 'save.ageAdjusted', { age }));
  }
  if (enteredInputs.sex !== null && sex !== null && enteredInputs.sex !== sex)
    reasons.push(t(`save.sexDiffers.${sex}`));

  return (
    <View
      testID="save-preview"
      accessible
      className="gap-1 rounded-input bg-surface-muted px-3.5 py-2.5"
    >
      {results.map((result, index) => (
        <View key={result.module} className="flex-row flex-wrap items-center gap-x-3">
          <WrapColumn minWidth={120}>
            {index === 0 && (
              <Text size="caption" font="semibold">
                {t('save.preview')}
              </Text>
            )}
            <Text size="caption" color="textMuted">
              {formatEquationName(result.module, usesRaceFactor(resolvedInputs, result.module))}
            </Text>
          </WrapColumn>
          <ResultValue result={result} />
        </View>
      ))}
      <ImplausibleCaution results={results} />
      {reasons.map((reason) => (
        <Text key={reason} size="caption" font="semibold" color="primary">
          {reason}
        </Text>
      ))}
    </View>
  );
}
