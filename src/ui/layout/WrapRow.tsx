import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

/** Lays out `WrapColumn`s side by side, and stacks them when the width or font scale requires. */
export function WrapRow({ children }: { children: ReactNode }): ReactElement {
  return <View className="flex-row flex-wrap items-end gap-3">{children}</View>;
}

export function WrapColumn({
  minWidth,
  children,
}: {
  minWidth: number;
  children: ReactNode;
}): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={{ flexBasis: minWidth * fontScale, flexGrow: 1, flexShrink: 1, minWidth: 0 }}>
      {children}
    </View>
  );
}
