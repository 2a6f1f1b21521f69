import { useRecyclingState } from '@shopify/flash-list';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from './Icon';
import { CONSTRAINED_FONT_SCALE, Text } from './Text';
import { Touchable } from './Touchable';

const VISIBLE_OVERFLOW = { overflow: 'visible' } as const;

interface DeletableRowProps {
  /** Closes the row when a list recycles it for another item. */
  itemId: string;
  label: string;
  onPress: () => void;
  onDelete: () => void;
  children: ReactNode;
}

/** A swipe only reveals the Delete button. Screen readers get the same action in their menu. */
export function DeletableRow({
  itemId,
  label,
  onPress,
  onDelete,
  children,
}: DeletableRowProps): ReactElement {
  const { t } = useTranslation();
  const swipeable = useRef<SwipeableMethods>(null);
  const [isRevealed, setIsRevealed] = useRecyclingState(false, [itemId]);

  // When a revealed row is recycled, `reset` snaps it shut. Only `close` disables the library's
  // tap-to-close gesture, which would otherwise cancel every press on the next item.
  useEffect(() => {
    if (!isRevealed) return;
    const methods = swipeable.current;
    return () => {
      methods?.reset();
      methods?.close();
    };
  }, [isRevealed]);

  function handleDelete(): void {
    swipeable.current?.close();
    onDelete();
  }

  // The empty container reserves the width. The button exists only while it can be seen.
  const renderAction = (): ReactElement => (
    <View className="w-24 pl-2">
      {isRevealed && (
        <Touchable
          label={t('common.delete')}
          onPress={handleDelete}
          className="flex-1 items-center justify-center gap-1 rounded-card bg-error-container"
        >
          <Icon icon={Trash} color="error" />
          <Text
            size="label"
            font="semibold"
            color="error"
            maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}
          >
            {t('common.delete')}
          </Text>
        </Touchable>
      )}
    </View>
  );

  return (
    <ReanimatedSwipeable
      ref={swipeable}
      overshootRight={false}
      containerStyle={VISIBLE_OVERFLOW}
      renderRightActions={renderAction}
      onSwipeableOpenStartDrag={() => setIsRevealed(true)}
      onSwipeableClose={() => setIsRevealed(false)}
    >
      <Touchable
        label={label}
        onPress={isRevealed ? undefined : onPress}
        accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
        onAccessibilityAction={onDelete}
      >
        {children}
      </Touchable>
    </ReanimatedSwipeable>
  );
}
