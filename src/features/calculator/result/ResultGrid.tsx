import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Evaluation } from '@/domain/form/evaluateForm';
import { EQUATIONS } from '@/domain/modules';
import { CLEARANCE } from '@/domain/quantities';
import type { EquationId } from '@/domain/types';
import { NO_VALUE, useFormatter } from '@/i18n/formatter';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { WrapColumn } from '@/ui/layout/WrapRow';
import { StageBadge } from '@/ui/StageBadge';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme/ThemeProvider';

import { describeMissingResult, describeResult } from './describeResult';

interface TileProps {
  equationId: EquationId;
  evaluation: Evaluation;
}

function ResultTile({ equationId, evaluation }: TileProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { colors, getStageColors } = useTheme();
  const { quantity, hasRaceFactor } = EQUATIONS[equationId];
  const result = evaluation.results.find(({ module }) => module === equationId);
  const caution = result && describeResult(result, t, formatter).caution;
  const captions = result
    ? [
        formatter.formatUnit(equationId),
        hasRaceFactor && t('result.withoutRaceFactor'),
        quantity === CLEARANCE && t('result.cardClearance'),
      ]
    : [describeMissingResult(equationId, evaluation, 'tile', { t, formatter })];

  return (
    <Card
      testID={`result-${equationId}`}
      accessible
      stripeColor={result?.stage ? getStageColors(result.stage).fill : colors.border}
      className="grow py-2.5 pl-3 pr-2.5"
    >
      <Text size="label" font="semibold">
        {t(`modules.${equationId}.shortName`)}
      </Text>
      <View className="flex-row flex-wrap items-center justify-between gap-x-1">
        <Text size="title" font="mono" color={result ? 'text' : 'textMuted'}>
          {result ? formatter.formatResult(result) : NO_VALUE}
        </Text>
        {result?.stage && <StageBadge stage={result.stage} />}
      </View>
      {captions.filter(Boolean).map((caption, index) => (
        <Text key={index} size="label" color="textMuted">
          {caption}
        </Text>
      ))}
      {caution && (
        <Text size="label" font="semibold" color="error">
          {caution}
        </Text>
      )}
    </Card>
  );
}

/** Does not scale with the font, so that the field being typed in keeps its space above the keyboard. */
function CompactTile({ equationId, evaluation }: TileProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { getStageColors } = useTheme();
  const result = evaluation.results.find(({ module }) => module === equationId);
  return (
    <View testID={`result-${equationId}`} accessible className="w-1/2 py-0.5 pl-1">
      <Text size="label" font="semibold" allowFontScaling={false}>
        {t(`modules.${equationId}.shortName`)}
      </Text>
      <View className="flex-row flex-wrap items-center gap-x-1">
        <Text
          size="header"
          font="mono"
          color={result ? 'text' : 'textMuted'}
          allowFontScaling={false}
        >
          {result ? formatter.formatResult(result) : NO_VALUE}
        </Text>
        {result?.stage && (
          <Text
            size="label"
            font="bold"
            allowFontScaling={false}
            style={{ color: getStageColors(result.stage).text }}
          >
            {result.stage}
          </Text>
        )}
        {result && describeResult(result, t, formatter).caution && (
          <Icon icon={TriangleAlert} size={14} color="error" />
        )}
        <Text
          size="label"
          color="textMuted"
          allowFontScaling={false}
          className={result ? '' : 'flex-1'}
        >
          {result
            ? formatter.formatUnit(equationId)
            : describeMissingResult(equationId, evaluation, 'compactTile', { t, formatter })}
        </Text>
      </View>
    </View>
  );
}

interface ResultGridProps {
  equationIds: readonly EquationId[];
  evaluation: Evaluation;
  isCompact: boolean;
}

export function ResultGrid({ equationIds, evaluation, isCompact }: ResultGridProps): ReactElement {
  if (isCompact) {
    return (
      <Card className="flex-row flex-wrap py-1.5 pl-2 pr-0.5">
        {equationIds.map((equationId) => (
          <CompactTile key={equationId} equationId={equationId} evaluation={evaluation} />
        ))}
      </Card>
    );
  }
  return (
    <View className="gap-2.5">
      {[equationIds.slice(0, 2), equationIds.slice(2)].map((rowIds) => (
        <View key={rowIds[0]} className="flex-row flex-wrap gap-2.5">
          {rowIds.map((equationId) => (
            <WrapColumn key={equationId} minWidth={134}>
              <ResultTile equationId={equationId} evaluation={evaluation} />
            </WrapColumn>
          ))}
        </View>
      ))}
    </View>
  );
}
