import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { BRAND_MARK } from './theme/brandMark';
import { useTheme } from './theme/ThemeProvider';

export function BrandMark({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  const { viewBoxSize, kidneyPath, ureterPath, ureterStrokeWidth, ureterOpacity } = BRAND_MARK;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${viewBoxSize} ${viewBoxSize}`}>
        <Rect width={viewBoxSize} height={viewBoxSize} rx={viewBoxSize / 4} fill={colors.brand} />
        <Path
          d={ureterPath}
          fill="none"
          stroke={colors.onBrand}
          strokeOpacity={ureterOpacity}
          strokeWidth={ureterStrokeWidth}
          strokeLinecap="round"
        />
        <Path d={kidneyPath} fill={colors.onBrand} />
      </Svg>
    </View>
  );
}
