import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONSTRAINED_FONT_SCALE } from '../Text';
import { SIZES, SPACING } from '../theme/tokens';

/** The width between a screen's margins, known without waiting for a layout pass. */
export function useContentWidth(): number {
  const { left, right } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  return Math.min(width - left - right, SIZES.contentMaxWidth) - 2 * SPACING.screenMargin;
}

/** Whether the window is at least `minWidth` wide. The requirement grows with the font scale. */
export function useHasWindowWidth(minWidth: number): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width >= minWidth * fontScale;
}

export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > CONSTRAINED_FONT_SCALE;
}
