import ChartSpline from 'lucide-react-native/icons/chart-spline';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Series } from '@/domain/followUp/series';
import { calculateChange, calculateSlopePerYear } from '@/domain/followUp/trend';
import { EQUATIONS } from '@/domain/modules';
import { joinFacts, NO_VALUE, useFormatter } from '@/i18n/formatter';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { StageBadge } from '@/ui/StageBadge';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme/tokens';

import { ImplausibleCaution } from '../ImplausibleCaution';
import { TrendGraph } from './TrendGraph';

const CARD_BORDER_WIDTH = 1;

function Headline({ series }: { series: Series | null }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatEquationName, formatResult, formatUnit } = useFormatter();
  const result = series?.lastPoint.result;
  return (
    <View accessible>
      <View className="flex-row flex-wrap items-center gap-x-2.5">
        <Text size="resultValue" font="mono" color={result ? 'text' : 'textMuted'}>
          {result ? formatResult(result) : NO_VALUE}
        </Text>
        {result?.stage && <StageBadge stage={result.stage} />}
        {series && (
          <Text size="caption" color="textMuted">
            {formatUnit(series.equationId)}
          </Text>
        )}
      </View>
      <Text size="caption" color="textMuted">
        {series
          ? joinFacts(
              formatEquationName(series.equationId, series.usesRaceFactor),
              formatDate(series.lastPoint.date),
            )
          : t('individual.noEgfr')}
      </Text>
    </View>
  );
}

function Statistic({ value, label }: { value: string; label: string }): ReactElement {
  return (
    <View accessible aria-label={`${value} ${label}`} role="group" className="items-end">
      <Text size="number" font="mono">
        {value}
      </Text>
      <Text size="label" color="textMuted">
        {label}
      </Text>
    </View>
  );
}

/** `showsLastValue` is false when the headline already shows it. */
function TrendStatistics({
  series,
  showsLastValue,
}: {
  series: Series;
  showsLastValue: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { formatResult, formatSigned, formatUnit } = useFormatter();
  const { decimals } = EQUATIONS[series.equationId].quantity;
  const change = calculateChange(series);
  const slope = calculateSlopePerYear(series);
  return (
    <View className="flex-row flex-wrap items-end justify-end gap-x-4 pb-1">
      <View accessible className="grow">
        {showsLastValue && (
          <Text size="number" font="mono">
            {formatResult(series.lastPoint.result)}
          </Text>
        )}
        <Text size="label" color="textMuted">
          {formatUnit(series.equationId)}
        </Text>
      </View>
      {change !== null && (
        <Statistic value={formatSigned(change, decimals)} label={t('trend.change')} />
      )}
      {slope !== null && (
        <Statistic value={formatSigned(slope, Math.max(1, decimals))} label={t('trend.slope')} />
      )}
    </View>
  );
}

function Placeholder({ text }: { text: string }): ReactElement {
  return (
    <View className="min-h-44 items-center justify-center gap-2 rounded-input bg-surface-muted p-4">
      <Icon icon={ChartSpline} size={36} color="primary" />
      <Text color="textMuted" className="text-center">
        {text}
      </Text>
    </View>
  );
}

interface TrendCardProps {
  /** The series whose last value heads the card. */
  headlineSeries: Series | null;
  graphedSeries: Series | null;
  selector?: ReactNode;
  width: number;
}

export function TrendCard({
  headlineSeries,
  graphedSeries,
  selector,
  width,
}: TrendCardProps): ReactElement {
  const { t } = useTranslation();
  const graphWidth = width - 2 * (SPACING.cardPadding + CARD_BORDER_WIDTH);
  return (
    <Card isLarge className="gap-2.5 p-card-padding">
      <Headline series={headlineSeries} />
      {headlineSeries && <ImplausibleCaution results={[headlineSeries.lastPoint.result]} />}
      {selector}
      {graphedSeries && graphedSeries.points.length > 1 ? (
        <View>
          <TrendStatistics
            series={graphedSeries}
            showsLastValue={graphedSeries !== headlineSeries}
          />
          <TrendGraph series={graphedSeries} width={graphWidth} />
        </View>
      ) : (
        <Placeholder text={t(graphedSeries ? 'trend.singlePoint' : 'individual.emptyBody')} />
      )}
    </Card>
  );
}
