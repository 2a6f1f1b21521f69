import CalendarIcon from 'lucide-react-native/icons/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getToday } from '@/domain/dates';
import type { LocalDate } from '@/domain/types';
import { useFormatter } from '@/i18n/formatter';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldLabel } from './FieldLabel';

export function DateField({
  date,
  onPress,
}: {
  date: LocalDate;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const dateText = useFormatter().formatDate(date);
  const text = date === getToday() ? t('save.today', { date: dateText }) : dateText;
  return (
    <View>
      <FieldLabel>{t('save.date')}</FieldLabel>
      <Touchable label={`${t('save.date')}, ${text}`} onPress={onPress} feedback="opacity">
        <View className="min-h-input flex-row items-center gap-3 rounded-input border border-border bg-surface px-3.5 py-2">
          <Text size="rowTitle" font="semibold" className="flex-1">
            {text}
          </Text>
          <Icon icon={CalendarIcon} color="primary" />
        </View>
      </Touchable>
    </View>
  );
}
