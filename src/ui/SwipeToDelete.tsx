import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from './Icon';
import { CONSTRAINED_FONT_SCALE, Text } from './Text';
import { Touchable } from './Touchable';

const VISIBLE_OVERFLOW = { overflow: 'visible' } as const;

interface SwipeToDeleteProps {
  /** Closes the row when a list recycles it for another item. */
  itemId: string;
  onDelete: () => void;
  children: ReactNode;
}

/** A swipe only reveals the button; it never deletes. */
export function SwipeToDelete({ itemId, onDelete, children }: SwipeToDeleteProps): ReactElement {
  const { t } = useTranslation();
  const swipeable = useRef<SwipeableMethods>(null);
  const [revealedItemId, setRevealedItemId] = useState<string | null>(null);
  const isRevealed = revealedItemId === itemId;

  useEffect(() => swipeable.current?.reset(), [itemId]);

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
      onSwipeableOpenStartDrag={() => setRevealedItemId(itemId)}
      onSwipeableClose={() => setRevealedItemId(null)}
    >
      <View pointerEvents={isRevealed ? 'none' : 'auto'}>{children}</View>
    </ReanimatedSwipeable>
  );
}
