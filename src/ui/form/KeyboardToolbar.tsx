import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { Button, IconButton } from '../Button';
import { CONSTRAINED_FONT_SCALE } from '../Text';

/** The number pad has no return key, so this bar moves between fields and closes the keyboard. */
export function KeyboardToolbar(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center border-t border-border bg-surface pl-2">
      <IconButton
        label={t('common.previousField')}
        icon={ChevronUp}
        color="textMuted"
        onPress={() => KeyboardController.setFocusTo('prev')}
      />
      <IconButton
        label={t('common.nextField')}
        icon={ChevronDown}
        color="textMuted"
        onPress={() => KeyboardController.setFocusTo('next')}
      />
      <View className="flex-1" />
      <Button
        label={t('common.done')}
        variant="plain"
        maxFontScale={CONSTRAINED_FONT_SCALE}
        isSmall
        onPress={Keyboard.dismiss}
      />
    </View>
  );
}
