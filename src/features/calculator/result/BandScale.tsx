import type { ReactElement } from 'react';
import { View } from 'react-native';

import { EGFR, findBand, roundForDisplay, type Quantity } from '@/domain/quantities';
import { useFormatter } from '@/i18n/formatter';
import { CONSTRAINED_FONT_SCALE, Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme/ThemeProvider';

import { formatBandRange } from './describeResult';

/** Hidden from screen readers: the text beside the ring names the band. */
export function BandScale({
  quantity,
  value,
}: {
  quantity: Quantity;
  value: number | null;
}): ReactElement {
  const { getStageColors } = useTheme();
  const formatter = useFormatter();
  const activeBand = value === null ? null : findBand(quantity, value);

  return (
    <View aria-hidden className="flex-row gap-[3px]">
      {quantity.bands.map((band, index) => {
        const span = (quantity.bands[index + 1]?.min ?? quantity.gaugeMax) - band.min;
        const isActive = band === activeBand;
        const markerFraction = Math.min(
          1,
          (roundForDisplay(quantity, value ?? 0) - band.min) / span,
        );
        return (
          <View key={band.id} className="gap-1" style={{ flex: quantity === EGFR ? span : 1 }}>
            <View className="h-4 justify-center">
              <View
                className="h-2 rounded-full"
                style={{
                  backgroundColor: getStageColors(band.colorStage).fill,
                  opacity: isActive ? 1 : 0.32,
                }}
              />
              {isActive && (
                <View className="absolute inset-y-0 left-0 right-4">
                  <View
                    className="absolute h-4 w-4 rounded-full border-[3px] border-surface bg-text"
                    style={{ left: `${markerFraction * 100}%` }}
                  />
                </View>
              )}
            </View>
            <Text
              size="label"
              font={isActive ? 'bold' : 'regular'}
              color={isActive ? 'text' : 'textMuted'}
              maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}
              className="-mx-2 text-center"
            >
              {quantity === EGFR ? band.id : formatBandRange(quantity, band, formatter)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
