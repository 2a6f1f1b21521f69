import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView } from 'react-native-gesture-handler';

/** By default FlashList keeps the first visible row in place, which hides a row added above it. */
const NO_POSITION_ANCHORING = { disabled: true };
/** The default of 2 takes several render and layout passes to fill the first screen. */
const FIRST_SCREEN_IN_ONE_BATCH = { initialDrawBatchSize: 10 };

interface VirtualListProps<Item> extends FlashListProps<Item> {
  /** The list returns to the top when this changes. */
  scrollResetKey?: string;
}

/** Scrolls through gesture-handler, so that it cooperates with sheets, swipe rows and the graph. */
export function VirtualList<Item>({
  scrollResetKey,
  ...props
}: VirtualListProps<Item>): ReactElement {
  const list = useRef<FlashListRef<Item>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [scrollResetKey]);
  return (
    <FlashList
      ref={list}
      renderScrollComponent={ScrollView}
      maintainVisibleContentPosition={NO_POSITION_ANCHORING}
      overrideProps={FIRST_SCREEN_IN_ONE_BATCH}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...props}
    />
  );
}
