import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { createDateScale, createLinePath, createScale } from '@/domain/chart/projection';
import type { Series } from '@/domain/followUp/series';
import { useTheme } from '@/ui/theme/ThemeProvider';

const WIDTH = 56;
const HEIGHT = 28;
const INSET = 2;
/** In mL/min/1.73 m². Without it, a change of one unit would fill the whole height. */
const MIN_VALUE_SPAN = 30;

export function Sparkline({ series }: { series: Series }): ReactElement {
  const { points, firstPoint, lastPoint } = series;
  const { colors } = useTheme();
  const values = points.map(({ result }) => result.value);
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const margin = Math.max(0, MIN_VALUE_SPAN - (max - min)) / 2;
  const scaleX = createDateScale(firstPoint.date, lastPoint.date, INSET, WIDTH - INSET);
  const scaleY = createScale({ min: min - margin, max: max + margin }, HEIGHT - INSET, INSET);
  const path = createLinePath(
    points.map(({ date, result }) => ({ x: scaleX(date), y: scaleY(result.value) })),
  );
  return (
    <Svg width={WIDTH} height={HEIGHT}>
      <Path
        d={path}
        fill="none"
        stroke={colors.textMuted}
        strokeWidth={1.75}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
