import { createContext, useCallback, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

/** The height reserved for an error message below the field. */
const REVEAL_MARGIN = 48;
const SCROLL_VIEW_STYLE = { flexGrow: 1, flexShrink: 1 };
const CONTENT_STYLE = { flexGrow: 1 };

/** A field reports its view on focus, and null on blur. */
export const FocusedFieldContext = createContext<((field: View | null) => void) | null>(null);

/**
 * Keeps the focused field in view whenever focus or the viewport changes. The viewport depends on
 * the keyboard and on pinned content that resizes with it, so keyboard events alone are not enough.
 */
export function FormScrollView({
  className,
  children,
}: {
  className: string;
  children: ReactNode;
}): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const focusedField = useRef<View>(null);
  const viewport = useRef({ offset: 0, height: 0 });

  const revealFocusedField = useCallback(() => {
    if (!content.current || viewport.current.height === 0) return;
    focusedField.current?.measureLayout(content.current, (_left, top, _width, fieldHeight) => {
      const { offset, height } = viewport.current;
      const minOffset = top + fieldHeight + REVEAL_MARGIN - height;
      // A viewport shorter than the field shows the input rather than its label.
      const maxOffset = top + Math.max(0, fieldHeight - height);
      const targetOffset = Math.min(Math.max(offset, minOffset), maxOffset);
      if (targetOffset !== offset) scrollView.current?.scrollTo({ y: targetOffset });
    });
  }, []);

  const setFocusedField = useCallback(
    (field: View | null) => {
      focusedField.current = field;
      revealFocusedField();
    },
    [revealFocusedField],
  );

  return (
    <ScrollView
      ref={scrollView}
      style={SCROLL_VIEW_STYLE}
      contentContainerStyle={CONTENT_STYLE}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      scrollEventThrottle={32}
      onScroll={({ nativeEvent }) => {
        viewport.current.offset = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewport.current.height = nativeEvent.layout.height;
        revealFocusedField();
      }}
    >
      <View ref={content} collapsable={false} className={className}>
        <FocusedFieldContext value={setFocusedField}>{children}</FocusedFieldContext>
      </View>
    </ScrollView>
  );
}
