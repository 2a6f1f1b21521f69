import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { findNearestIndex, type Position } from '@/domain/chart/projection';
import type { Series, SeriesPoint } from '@/domain/followUp/series';
import { joinFacts, useFormatter } from '@/i18n/formatter';
import { useTheme } from '@/ui/theme/ThemeProvider';

import { getPointColor, GraphCanvas } from './GraphCanvas';
import { createGraphLayout } from './graphLayout';
import { GraphTooltip } from './GraphTooltip';

/** A horizontal drag moves the selection; a vertical one is left to the list. */
const DRAG_THRESHOLD: [number, number] = [-6, 6];
const SCROLL_THRESHOLD: [number, number] = [-12, 12];

/** A tap or drag shows a point's value and date. Screen readers step through the points. */
export function TrendGraph({ series, width }: { series: Series; width: number }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatEquationName, formatResult, formatResultWithUnit, formatUnit } =
    useFormatter();
  const theme = useTheme();
  const layout = useMemo(() => createGraphLayout(series, width), [series, width]);
  const [selectedPoint, setSelectedPoint] = useState<SeriesPoint>();
  const { points, firstPoint, lastPoint } = series;

  const gesture = useMemo(() => {
    const selectNearest = (touch: Position): void =>
      setSelectedPoint(points[findNearestIndex(layout.positions, touch)]);
    return Gesture.Race(
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX(DRAG_THRESHOLD)
        .failOffsetY(SCROLL_THRESHOLD)
        .onUpdate(selectNearest)
        .withTestId('graph-drag'),
      Gesture.Tap()
        .runOnJS(true)
        .maxDistance(SCROLL_THRESHOLD[1])
        .onStart(selectNearest)
        .withTestId('graph-tap'),
    );
  }, [layout, points]);

  // A point of another series, or of an edited one, is not found and so is deselected.
  const selectedIndex = selectedPoint ? points.indexOf(selectedPoint) : -1;
  const selectedPosition = layout.positions[selectedIndex];
  const currentIndex = selectedPosition ? selectedIndex : points.length - 1;
  const { result, date } = points[currentIndex] ?? lastPoint;
  const pointText = joinFacts(formatResultWithUnit(result), result.stage, formatDate(date));
  const summary = t('trend.summary', {
    equation: formatEquationName(series.equationId, series.usesRaceFactor),
    unit: formatUnit(series.equationId),
    total: points.length,
    firstValue: formatResult(firstPoint.result),
    firstDate: formatDate(firstPoint.date),
    lastValue: formatResult(lastPoint.result),
    lastDate: formatDate(lastPoint.date),
  });

  function moveSelection(step: number): void {
    setSelectedPoint(points[currentIndex + step] ?? points[currentIndex]);
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        collapsable={false}
        // iOS does not map `role="slider"` to its adjustable trait.
        accessibilityRole="adjustable"
        aria-label={summary}
        aria-valuemin={0}
        aria-valuemax={points.length - 1}
        aria-valuenow={currentIndex}
        aria-valuetext={pointText}
        accessibilityActions={[
          { name: 'increment', label: t('trend.nextPoint') },
          { name: 'decrement', label: t('trend.previousPoint') },
        ]}
        onAccessibilityAction={({ nativeEvent }) =>
          moveSelection(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
      >
        <GraphCanvas series={series} layout={layout} width={width} />
        {selectedPosition && (
          <GraphTooltip
            position={selectedPosition}
            color={getPointColor(result, theme)}
            text={pointText}
            width={width}
          />
        )}
      </View>
    </GestureDetector>
  );
}
