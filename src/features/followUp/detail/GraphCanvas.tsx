import { memo, type ReactElement } from 'react';
import { View, type TextStyle } from 'react-native';
import Svg, { Circle, Line, Path, Rect } from 'react-native-svg';

import { createLinePath } from '@/domain/chart/projection';
import type { Series } from '@/domain/followUp/series';
import type { Result } from '@/domain/types';
import { useFormatter } from '@/i18n/formatter';
import { Text } from '@/ui/Text';
import type { Theme } from '@/ui/theme/theme';
import { useTheme } from '@/ui/theme/ThemeProvider';
import { FONT_SIZES } from '@/ui/theme/tokens';

import { GRAPH_HEIGHT, PLOT, type GraphLayout } from './graphLayout';

/** Beyond this count the markers would merge and cover the line. */
const MAX_MARKER_COUNT = 60;
const [LABEL_FONT_SIZE, LABEL_HEIGHT] = FONT_SIZES.label;
const DATE_LABEL_WIDTH = 80;

export function getPointColor(
  result: Result | undefined,
  { colors, getStageColors }: Theme,
): string {
  return result?.stage ? getStageColors(result.stage).fill : colors.text;
}

/** Does not scale with the font: the record list and the graph's summary give the same values. */
function AxisLabel({
  style,
  isBold = false,
  children,
}: {
  style: TextStyle;
  isBold?: boolean;
  children: string;
}): ReactElement {
  return (
    <Text
      size="label"
      font={isBold ? 'bold' : 'regular'}
      color="textMuted"
      allowFontScaling={false}
      className="absolute"
      style={style}
    >
      {children}
    </Text>
  );
}

interface GraphCanvasProps {
  series: Series;
  layout: GraphLayout;
  width: number;
}

/** The static part of the graph. It does not render again while a finger drags across it. */
export const GraphCanvas = memo(function GraphCanvas({
  series,
  layout,
  width,
}: GraphCanvasProps): ReactElement {
  const theme = useTheme();
  const { colors, getStageColors } = theme;
  const { formatDate, formatDecimal } = useFormatter();
  const { positions, bands, valueTicks, dateTicks } = layout;
  const hasMarkers = positions.length <= MAX_MARKER_COUNT;

  return (
    <View aria-hidden className="pointer-events-none">
      <Svg width={width} height={GRAPH_HEIGHT}>
        {bands.map(({ stage, top, height }) => (
          <Rect
            key={stage}
            testID="graph-band"
            x={PLOT.left}
            y={top}
            width={width - PLOT.left}
            height={Math.max(0, height - 1)}
            rx={3}
            fill={getStageColors(stage).container}
          />
        ))}
        {bands.length === 0 &&
          valueTicks.map(({ value, y }) => (
            <Line key={value} x1={PLOT.left} x2={width} y1={y} y2={y} stroke={colors.border} />
          ))}
        {dateTicks.map(({ date, x }) => (
          <Line
            key={date}
            x1={x}
            x2={x}
            y1={PLOT.bottom}
            y2={PLOT.bottom + 5}
            stroke={colors.outline}
          />
        ))}
        <Path
          d={createLinePath(positions)}
          fill="none"
          stroke={colors.text}
          strokeWidth={hasMarkers ? 2 : 1.25}
          strokeLinejoin="round"
        />
        {hasMarkers &&
          positions.map(({ x, y }, index) => (
            <Circle
              key={index}
              testID="graph-marker"
              cx={x}
              cy={y}
              r={5}
              fill={getPointColor(series.points[index]?.result, theme)}
              stroke={colors.surface}
              strokeWidth={1.5}
            />
          ))}
      </Svg>
      {bands
        .filter(({ height }) => height >= LABEL_FONT_SIZE)
        .map(({ stage, top, height }) => (
          <AxisLabel
            key={stage}
            isBold
            style={{
              right: 6,
              top: top + (height - LABEL_HEIGHT) / 2,
              color: getStageColors(stage).text,
            }}
          >
            {stage}
          </AxisLabel>
        ))}
      {valueTicks.map(({ value, y }) => (
        <AxisLabel key={value} style={{ right: width - PLOT.left + 6, top: y - LABEL_HEIGHT / 2 }}>
          {formatDecimal(value, 0, 2)}
        </AxisLabel>
      ))}
      {dateTicks.map(({ date, x, unit }) => (
        <AxisLabel
          key={date}
          style={{
            left: x - DATE_LABEL_WIDTH / 2,
            width: DATE_LABEL_WIDTH,
            bottom: 2,
            textAlign: 'center',
          }}
        >
          {formatDate(date, unit)}
        </AxisLabel>
      ))}
    </View>
  );
});
