import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { FormScrollView } from '../form/FormScrollView';
import { KeyboardToolbar } from '../form/KeyboardToolbar';
import { useBottomInset, useIsKeyboardVisible } from '../form/useKeyboard';

/** Centers the content at a readable width on tablets. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="flex-1 bg-background">
      <View className="w-full max-w-content-max-width flex-1 self-center">{children}</View>
    </View>
  );
}

export function ScreenScrollView({ children }: { children: ReactNode }): ReactElement {
  return (
    <FormScrollView className="grow gap-card-gap px-screen-margin pb-5 pt-1">
      {children}
    </FormScrollView>
  );
}

/** The bottom of a stack screen: its actions, or the toolbar while the keyboard is open. */
export function ScreenFooter({ children }: { children?: ReactNode }): ReactElement {
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <View style={{ paddingBottom: useBottomInset() }}>
      {isKeyboardVisible ? (
        <KeyboardToolbar />
      ) : (
        <View className="gap-2 px-screen-margin pb-3 pt-2">{children}</View>
      )}
    </View>
  );
}
