import { useWindowDimensions } from 'react-native';

import { useBottomInset, useIsKeyboardVisible } from '@/ui/form/useKeyboard';
import { useHasLargeText } from '@/ui/layout/useWindowSpace';

/** `reduced` has a small ring and keeps the band scale; `compact` drops the scale too. */
export type ResultDensity = 'full' | 'reduced' | 'compact';

const MIN_FULL_HEIGHT = 620;
/** A shorter window, as in split screen, has as little height as one above a keyboard. */
const MIN_REDUCED_HEIGHT = 480;
/** The height above the keyboard that fits both the compact result and a field in large text. */
const MIN_LARGE_TEXT_HEIGHT = 420;

/** The result is pinned above the form, except where large text would hide the form. */
export function useResultLayout(): { density: ResultDensity; isPinned: boolean } {
  const { height, fontScale } = useWindowDimensions();
  const isKeyboardVisible = useIsKeyboardVisible();
  const bottomInset = useBottomInset();
  const hasLargeText = useHasLargeText();

  if (isKeyboardVisible || height < MIN_REDUCED_HEIGHT) {
    const isPinned = !hasLargeText || height - bottomInset >= MIN_LARGE_TEXT_HEIGHT;
    return { density: 'compact', isPinned };
  }
  if (height >= MIN_FULL_HEIGHT * fontScale) return { density: 'full', isPinned: true };
  return hasLargeText
    ? { density: 'full', isPinned: false }
    : { density: 'reduced', isPinned: true };
}
