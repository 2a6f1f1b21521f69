import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Evaluation } from '@/domain/form/evaluateForm';
import { EQUATIONS } from '@/domain/modules';
import { findBand } from '@/domain/quantities';
import type { EquationId } from '@/domain/types';
import { joinFacts, NO_VALUE, useFormatter } from '@/i18n/formatter';
import { Card } from '@/ui/Card';
import { WrapColumn } from '@/ui/layout/WrapRow';
import { RingGauge } from '@/ui/RingGauge';
import { CONSTRAINED_FONT_SCALE, Text, type TextSize } from '@/ui/Text';
import { useTheme } from '@/ui/theme/ThemeProvider';

import { BandScale } from './BandScale';
import { describeMissingResult, describeResult } from './describeResult';
import type { ResultDensity } from './useResultLayout';

function getValueSize(characterCount: number, isCompact: boolean): TextSize {
  if (!isCompact) return characterCount <= 3 ? 'resultValue' : 'title';
  if (characterCount <= 2) return 'title';
  return characterCount === 3 ? 'subtitle' : 'header';
}

interface ResultCardProps {
  equationId: EquationId;
  evaluation: Evaluation;
  density: ResultDensity;
}

export function ResultCard({ equationId, evaluation, density }: ResultCardProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { colors, getStageColors } = useTheme();
  const { quantity } = EQUATIONS[equationId];
  const [result] = evaluation.results;
  const band = result && findBand(quantity, result.value);
  const bandColors = band
    ? getStageColors(band.colorStage)
    : { fill: colors.textMuted, text: colors.text };
  const description = result && describeResult(result, t, formatter);
  const valueText = result ? formatter.formatResult(result) : NO_VALUE;
  const isCompact = density !== 'full';
  const textProps = { maxFontSizeMultiplier: isCompact ? CONSTRAINED_FONT_SCALE : undefined };

  return (
    <Card
      testID="result"
      accessible
      isLarge
      className={isCompact ? 'gap-1.5 px-3 py-2' : 'gap-3 px-card-padding pb-3 pt-card-padding'}
    >
      <View
        className={`flex-row items-center justify-center gap-x-4 gap-y-2 ${isCompact ? 'flex-nowrap' : 'flex-wrap'}`}
      >
        <RingGauge
          size={isCompact ? 72 : 108}
          fraction={Math.min(1, (result?.value ?? 0) / quantity.gaugeMax)}
          color={bandColors.fill}
        >
          <Text
            testID="result-value"
            size={getValueSize(valueText.length, isCompact)}
            font="mono"
            color={result ? 'text' : 'textMuted'}
            allowFontScaling={false}
          >
            {valueText}
          </Text>
        </RingGauge>
        <WrapColumn minWidth={isCompact ? 0 : 120}>
          <Text size="label" color="textMuted" {...textProps}>
            {joinFacts(t(`quantities.${quantity.id}`), formatter.formatUnit(equationId))}
          </Text>
          {description ? (
            <>
              <Text
                size={isCompact ? 'header' : 'subtitle'}
                font="bold"
                style={{ color: bandColors.text }}
                {...textProps}
              >
                {description.title}
              </Text>
              {description.caution ? (
                <Text size="caption" font="semibold" color="error" {...textProps}>
                  {description.caution}
                </Text>
              ) : (
                <Text size={isCompact ? 'caption' : 'body'} {...textProps}>
                  {description.detail}
                </Text>
              )}
            </>
          ) : (
            <Text size={isCompact ? 'body' : 'rowTitle'} font="semibold" {...textProps}>
              {describeMissingResult(equationId, evaluation, 'card', { t, formatter })}
            </Text>
          )}
        </WrapColumn>
      </View>
      {density !== 'compact' && quantity.bands.length > 0 && (
        <BandScale quantity={quantity} value={result?.value ?? null} />
      )}
    </Card>
  );
}
