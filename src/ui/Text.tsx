import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import type { ColorName } from './theme/theme';
import { useTheme } from './theme/ThemeProvider';
import { FONT_FAMILIES, FONT_SIZES } from './theme/tokens';

export type TextSize = keyof typeof FONT_SIZES;
type Font = keyof typeof FONT_FAMILIES;

/** For labels in a fixed geometry (scales, axes, tabs) whose meaning is also given elsewhere. */
export const CONSTRAINED_FONT_SCALE = 1.3;

interface TextProps extends NativeTextProps {
  size?: TextSize;
  font?: Font;
  color?: ColorName;
  /** Not an array: NativeWind can append to one in place, and the React Compiler reuses it. */
  style?: TextStyle;
}

export function getTextStyle(size: TextSize, font: Font): TextStyle {
  const [fontSize, lineHeight] = FONT_SIZES[size];
  const isDisplayText = font === 'bold' && fontSize >= FONT_SIZES.subtitle[0];
  return {
    fontSize,
    lineHeight,
    fontFamily: FONT_FAMILIES[font],
    letterSpacing: isDisplayText ? -0.5 : 0,
  };
}

export function Text({
  size = 'body',
  font = 'regular',
  color = 'text',
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      {...props}
      style={{ ...getTextStyle(size, font), color: colors[color], ...style }}
    />
  );
}
