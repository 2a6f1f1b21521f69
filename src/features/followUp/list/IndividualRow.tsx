import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { groupIntoSeries } from '@/domain/followUp/series';
import type { IndividualHistory } from '@/domain/types';
import { joinFacts, NO_VALUE, useFormatter } from '@/i18n/formatter';
import { Card } from '@/ui/Card';
import { DeletableRow } from '@/ui/DeletableRow';
import { useHasWindowWidth } from '@/ui/layout/useWindowSpace';
import { StageBadge } from '@/ui/StageBadge';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme/ThemeProvider';

import { describeRecordCount } from '../describeIndividual';
import { Sparkline } from './Sparkline';

/** Below this window width the text needs the sparkline's space. */
const MIN_SPARKLINE_WIDTH = 350;

interface IndividualRowProps {
  history: IndividualHistory;
  onDelete: (history: IndividualHistory) => void;
}

export function IndividualRow({ history, onDelete }: IndividualRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatEquationName, formatResult, formatResultWithUnit } = useFormatter();
  const { colors, getStageColors } = useTheme();
  const hasSparklineSpace = useHasWindowWidth(MIN_SPARKLINE_WIDTH);
  const { individual, measurements } = history;
  const { latestStagedSeries: series, latestSeries } = useMemo(
    () => groupIntoSeries(measurements),
    [measurements],
  );

  const result = series?.lastPoint.result;
  const date = (series ?? latestSeries)?.lastPoint.date;
  const summary = joinFacts(describeRecordCount(measurements.length, t), date && formatDate(date));
  const equationName = series && formatEquationName(series.equationId, series.usesRaceFactor);

  return (
    <View className="px-screen-margin pb-2.5">
      <DeletableRow
        itemId={individual.id}
        onDelete={() => onDelete(history)}
        label={joinFacts(
          individual.label,
          result && formatResultWithUnit(result),
          result?.stage,
          equationName,
          summary,
        )}
        onPress={() => router.navigate(`/individual/${individual.id}`)}
      >
        <Card
          stripeColor={result?.stage ? getStageColors(result.stage).fill : colors.border}
          className="min-h-[72px] flex-row items-center gap-3 py-2.5 pl-3.5 pr-3"
        >
          <View className="flex-1">
            <Text size="rowTitle" font="semibold">
              {individual.label}
            </Text>
            <Text size="caption" color="textMuted">
              {summary}
            </Text>
            {equationName && (
              <Text size="label" color="textMuted">
                {equationName}
              </Text>
            )}
          </View>
          {series && series.points.length > 1 && hasSparklineSpace && <Sparkline series={series} />}
          <View className="min-w-11 items-center">
            <Text size="subtitle" font="mono" color={result ? 'text' : 'textMuted'}>
              {result ? formatResult(result) : NO_VALUE}
            </Text>
            {result?.stage && <StageBadge stage={result.stage} />}
          </View>
        </Card>
      </DeletableRow>
    </View>
  );
}
