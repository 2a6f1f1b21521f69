import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetView,
  useBottomSheetTimingConfigs,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, View, type StyleProp, type ViewStyle } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHideContentBehindSheet } from './OverlayProvider';
import { useHardwareBack } from './useHardwareBack';
import { useBottomInset } from '../form/useKeyboard';
import { useTheme } from '../theme/ThemeProvider';
import { DURATIONS_MS, RADII, SIZES } from '../theme/tokens';

/** The handle, and a strip of the screen behind that can be tapped to close. */
const TOP_CLEARANCE = 44;
/** Larger than a scroll view's touch slop, so that scrolling content takes the gesture first. */
const DRAG_THRESHOLD: [number, number] = [-20, 20];
const ANIMATION = { duration: DURATIONS_MS.sheet, easing: Easing.out(Easing.cubic) };

/** Closes the sheet, then runs `onClosed`: at once, if the user has already closed it. */
type CloseSheet = (onClosed?: () => void) => void;

const CloseSheetContext = createContext<CloseSheet | null>(null);

export function useCloseSheet(): CloseSheet {
  const closeSheet = use(CloseSheetContext);
  if (!closeSheet) throw new Error('useCloseSheet requires a Sheet.');
  return closeSheet;
}

const IsSheetOpeningContext = createContext(false);

/** True during the opening animation, when a field is still off screen and must not take focus. */
export function useIsSheetOpening(): boolean {
  return use(IsSheetOpeningContext);
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  const { colors } = useTheme();
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel=""
      accessibilityHint=""
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[props.style, { backgroundColor: colors.scrim }]}
    />
  );
}

function Handle(): ReactElement {
  return <View className="mb-1 mt-2.5 h-1 w-10 self-center rounded-full bg-outline" />;
}

function Background({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        style,
        {
          backgroundColor: colors.surface,
          borderTopLeftRadius: RADII.sheet,
          borderTopRightRadius: RADII.sheet,
          pointerEvents: 'none',
        },
      ]}
    />
  );
}

interface SheetProps {
  /** Called after the closing animation. The parent then unmounts the sheet. */
  onDismiss: () => void;
  /** Rendered in a portal: keep the state of text inputs inside, so that typing does not lag. */
  children: ReactNode;
}

/** Opens on mount and fits its content. The keyboard adds padding, so the footer stays above it. */
export function Sheet({ onDismiss, children }: SheetProps): ReactElement {
  const modal = useRef<BottomSheetModal>(null);
  const pendingCallback = useRef<() => void>(undefined);
  const isDismissed = useRef(false);
  const [isOpening, setIsOpening] = useState(true);
  const { top } = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const bottomInset = useBottomInset();
  const animationConfigs = useBottomSheetTimingConfigs(ANIMATION);

  const closeSheet = useCallback<CloseSheet>((onClosed) => {
    if (isDismissed.current) return onClosed?.();
    pendingCallback.current ??= onClosed;
    modal.current?.dismiss();
  }, []);

  function handleDismiss(): void {
    isDismissed.current = true;
    onDismiss();
    pendingCallback.current?.();
  }

  useEffect(() => {
    Keyboard.dismiss();
    modal.current?.present();
  }, []);
  useHideContentBehindSheet();
  useHardwareBack(closeSheet);

  return (
    <BottomSheetModal
      ref={modal}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      topInset={top}
      activeOffsetY={DRAG_THRESHOLD}
      enableOverDrag={false}
      enableBlurKeyboardOnGesture
      animationConfigs={animationConfigs}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      style={{ marginHorizontal: Math.max(0, (frame.width - SIZES.contentMaxWidth) / 2) }}
      onChange={() => setIsOpening(false)}
      onDismiss={handleDismiss}
    >
      <BottomSheetView>
        <View
          onAccessibilityEscape={() => closeSheet()}
          style={{ maxHeight: frame.height - top - TOP_CLEARANCE, paddingBottom: bottomInset }}
        >
          <CloseSheetContext value={closeSheet}>
            <IsSheetOpeningContext value={isOpening}>{children}</IsSheetOpeningContext>
          </CloseSheetContext>
        </View>
      </BottomSheetView>
    </BottomSheetModal>
  );
}
