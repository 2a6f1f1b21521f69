import { router } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../Button';
import { CONSTRAINED_FONT_SCALE, Text } from '../Text';

const LONG_TITLE_LENGTH = 28;

/** A screen that a link opened may have nothing below it. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface HeaderProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
}

export function StackHeader({ title, subtitle, actions }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="min-h-row-min-height flex-row items-center gap-1 px-2 py-1">
      <IconButton label={t('common.back')} icon={ArrowLeft} onPress={navigateBack} />
      <View className="flex-1">
        <Text
          role="heading"
          size={title.length > LONG_TITLE_LENGTH ? 'body' : 'header'}
          font="bold"
          maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text size="label" color="textMuted" maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}>
            {subtitle}
          </Text>
        )}
      </View>
      {actions}
    </View>
  );
}

export function TabHeader({ title, actions }: Omit<HeaderProps, 'subtitle'>): ReactElement {
  return (
    <View className="min-h-16 flex-row flex-wrap content-center items-center justify-between gap-x-3 gap-y-1 px-screen-margin py-2.5">
      <Text role="heading" size="title" font="bold" maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}>
        {title}
      </Text>
      {actions}
    </View>
  );
}
