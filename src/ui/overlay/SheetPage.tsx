import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../Button';
import { FormScrollView } from '../form/FormScrollView';
import { CONSTRAINED_FONT_SCALE, Text } from '../Text';
import { useCloseSheet } from './Sheet';
import { useHardwareBack } from './useHardwareBack';

interface SheetHeaderProps {
  title: string;
  /** Marks a secondary page: the header and Android's back button return from it. */
  onBack?: () => void;
}

function BackButton({ onBack }: { onBack: () => void }): ReactElement {
  const { t } = useTranslation();
  useHardwareBack(onBack);
  return <IconButton label={t('common.back')} icon={ArrowLeft} onPress={onBack} />;
}

export function SheetHeader({ title, onBack }: SheetHeaderProps): ReactElement {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  return (
    <View
      className={`flex-row items-center gap-1 pb-2 pr-2 ${onBack ? 'pl-2' : 'pl-screen-margin'}`}
    >
      {onBack && <BackButton onBack={onBack} />}
      <Text
        role="heading"
        size="subtitle"
        font="bold"
        maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}
        className="flex-1"
      >
        {title}
      </Text>
      <IconButton
        label={t('common.close')}
        icon={X}
        color="textMuted"
        onPress={() => closeSheet()}
      />
    </View>
  );
}

interface SheetPageProps extends SheetHeaderProps {
  footer?: ReactNode;
  children: ReactNode;
}

/** A title, scrolling content and a fixed footer, inside a `Sheet`. */
export function SheetPage({ title, onBack, footer, children }: SheetPageProps): ReactElement {
  return (
    <>
      <SheetHeader title={title} onBack={onBack} />
      <FormScrollView className="gap-card-gap px-screen-margin pb-1.5">{children}</FormScrollView>
      <View className="gap-2 px-screen-margin pb-3 pt-2">{footer}</View>
    </>
  );
}
