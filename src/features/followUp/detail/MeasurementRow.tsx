import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usesRaceFactor } from '@/domain/followUp/series';
import type { EquationId, Measurement } from '@/domain/types';
import { useDescribeInputs, type InputDescription } from '@/i18n/describeInputs';
import { joinFacts, useFormatter } from '@/i18n/formatter';
import { Card } from '@/ui/Card';
import { DeletableRow } from '@/ui/DeletableRow';
import { WrapColumn } from '@/ui/layout/WrapRow';
import { Text } from '@/ui/Text';

import { ResultValue } from '../ResultValue';

const DEMOGRAPHIC_FIELDS: InputDescription['field'][] = ['ageYears', 'sex', 'black'];

interface MeasurementRowProps {
  measurement: Measurement;
  /** A measurement with several results shows this equation's, if it has one. */
  preferredEquationId: EquationId | undefined;
  onDelete: (measurement: Measurement) => void;
}

export function MeasurementRow({
  measurement,
  preferredEquationId,
  onDelete,
}: MeasurementRowProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate, formatEquationName, formatResultWithUnit } = useFormatter();
  const describeInputs = useDescribeInputs();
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
      <DeletableRow
        itemId={id}
        onDelete={() => onDelete(measurement)}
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
      </DeletableRow>
    </View>
  );
}
