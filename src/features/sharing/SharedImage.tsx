import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getToday } from '@/domain/dates';
import type { InputDescription } from '@/i18n/describeInputs';
import { useFormatter } from '@/i18n/formatter';
import { BrandMark } from '@/ui/BrandMark';
import { ListGroup } from '@/ui/ListGroup';
import { ValueRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';

export const SHARED_IMAGE_WIDTH = 390;

interface SharedImageProps {
  title: string;
  subtitle: string;
  inputs: InputDescription[];
  inputsTitle?: string;
  children: ReactNode;
}

/** The frame of every shared image: equation, date, inputs, app name and disclaimer. */
export function SharedImage({
  title,
  subtitle,
  inputs,
  inputsTitle,
  children,
}: SharedImageProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  return (
    <View className="gap-card-gap p-screen-margin">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text size="header" font="bold">
            {title}
          </Text>
          <Text size="label" color="textMuted">
            {subtitle}
          </Text>
        </View>
        <Text size="label" color="textMuted">
          {formatDate(getToday())}
        </Text>
      </View>
      {children}
      <ListGroup title={inputsTitle}>
        {inputs.map(({ field, label, text }) => (
          <ValueRow key={field} label={label} value={text} />
        ))}
      </ListGroup>
      <View className="flex-row items-center gap-2">
        <BrandMark size={22} />
        <Text size="caption" font="bold" color="primary">
          {t('app.name')}
        </Text>
        <Text size="label" color="textMuted" className="flex-1 text-right">
          {t('sharing.footer')}
        </Text>
      </View>
    </View>
  );
}
