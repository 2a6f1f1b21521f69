import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usesRaceFactor } from '@/domain/followUp/series';
import type { EquationId, Measurement } from '@/domain/types';
import { useDescribeInputs, type InputDescription } from '@/i18n/describeInputs';
import { joinFacts, useFormatter } from '@/i18n/formatter';
import { Card } from '@/ui/Card';
import { WrapColumn } from '@/ui/layout/WrapRow';
import { SwipeToDelete } from '@/ui/SwipeToDelete';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

import { ResultValue } from '../ResultValue';
import { useDeletion } from '../useDeletion';

const DEMOGRAPHIC_FIELDS: InputDescription['field'][] = ['ageYears', 'sex', 'black'];

interface MeasurementRowProps {
  measurement: Measurement;
  /** A measurement with several results shows this equation's, if it has one. */
  preferredEquationId: EquationId | undefined;
}

export const MeasurementRow = memo(function MeasurementRow({
  measurement,
  preferredEquationId,
}: MeasurementRowProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate, formatEquationName, formatResultWithUnit } = useFormatter();
  const describeInputs = useDescribeInputs();
  const { deleteMeasurementWithUndo } = useDeletion();
  const { id, individualId, date, module, inputs, results } = measurement;
  const result =
    results.find((candidate) => candidate.module === preferredEquationId) ?? results[0];
  if (!result) return null;

  const measuredTexts = describeInputs(module, inputs)
    .filter(({ field }) => !DEMOGRAPHIC_FIELDS.includes(field))
    .map(({ text }) => text);
  const details = joinFacts(
    module === 'all' && t('modules.all.shortName'),
    formatEquationName(result.module, usesRaceFactor(inputs, result.module)),
    ...measuredTexts,
  );

  return (
    <View className="px-screen-margin pb-2">
      <SwipeToDelete itemId={id} onDelete={() => deleteMeasurementWithUndo(measurement)}>
        <Touchable
          label={joinFacts(formatDate(date), formatResultWithUnit(result), result.stage, details)}
          onPress={() => router.navigate(`/individual/${individualId}/measurement/${id}`)}
        >
          <Card className="flex-row flex-wrap items-center gap-x-3 px-card-padding py-2.5">
            <WrapColumn minWidth={130}>
              <Text size="rowTitle" font="semibold">
                {formatDate(date)}
              </Text>
              <Text size="caption" color="textMuted">
                {details}
              </Text>
            </WrapColumn>
            <ResultValue result={result} />
          </Card>
        </Touchable>
      </SwipeToDelete>
    </View>
  );
});
