import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import type { Position } from '@/domain/chart/projection';
import { CONSTRAINED_FONT_SCALE, Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme/ThemeProvider';

import { GRAPH_HEIGHT, PLOT } from './graphLayout';

/** The vertical space that the label takes at the top or bottom of the plot. */
const LABEL_CLEARANCE = 56;

interface GraphTooltipProps {
  position: Position;
  color: string;
  text: string;
  width: number;
}

export function GraphTooltip({
  position: { x, y },
  color,
  text,
  width,
}: GraphTooltipProps): ReactElement {
  const { colors } = useTheme();
  const isAbovePoint = y > PLOT.top + LABEL_CLEARANCE;
  const labelEdge = isAbovePoint
    ? { top: PLOT.top + 4 }
    : { bottom: GRAPH_HEIGHT - PLOT.bottom + 4 };
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width={width} height={GRAPH_HEIGHT}>
        <Line
          x1={x}
          x2={x}
          y1={y}
          y2={isAbovePoint ? PLOT.top + 10 : PLOT.bottom - 10}
          stroke={colors.text}
          strokeDasharray="2 3"
        />
        <Circle cx={x} cy={y} r={7.5} fill={color} stroke={colors.surface} strokeWidth={2} />
      </Svg>
      {/* The spacers share the free width in the ratio of the point's position, so the label never overflows. */}
      <View className="absolute inset-x-0 flex-row" style={labelEdge}>
        <View style={{ flexGrow: x }} />
        <View className="shrink rounded-chip bg-inverse px-2.5 py-1.5">
          <Text
            size="label"
            font="semibold"
            color="onInverse"
            maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}
          >
            {text}
          </Text>
        </View>
        <View style={{ flexGrow: width - x }} />
      </View>
    </View>
  );
}
