import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  use,
  useEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { View } from 'react-native';

import { ConfirmationProvider } from './ConfirmDialog';
import { ToastHost } from './Toast';

const SheetCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Hides the screen from screen readers while the calling sheet is mounted. */
export function useHideContentBehindSheet(): void {
  const setSheetCount = use(SheetCountContext);
  useEffect(() => {
    setSheetCount?.((count) => count + 1);
    return () => setSheetCount?.((count) => count - 1);
  }, [setSheetCount]);
}

/** Hosts sheets, dialogs and toasts above `children`. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  const [sheetCount, setSheetCount] = useState(0);
  return (
    <ConfirmationProvider>
      <BottomSheetModalProvider>
        <SheetCountContext value={setSheetCount}>
          <View className="flex-1" collapsable={false} aria-hidden={sheetCount > 0}>
            {children}
          </View>
        </SheetCountContext>
      </BottomSheetModalProvider>
      <ToastHost />
    </ConfirmationProvider>
  );
}
