import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export function useIsKeyboardVisible(): boolean {
  return useKeyboardState((state) => state.isVisible);
}

/** The height that the keyboard or the home indicator covers. Edge-to-edge windows do not resize. */
export function useBottomInset(): number {
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  return Math.max(useSafeAreaInsets().bottom, keyboardHeight);
}
