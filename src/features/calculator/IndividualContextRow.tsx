import { router } from 'expo-router';
import User from 'lucide-react-native/icons/user';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MODULE_IDS, type ModuleId } from '@/domain/types';
import { Button } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { WrapColumn } from '@/ui/layout/WrapRow';
import { ChoiceSheet } from '@/ui/overlay/ChoiceSheet';
import { Text } from '@/ui/Text';

import { MODULE_ICONS } from './moduleIcons';

/** Names the individual that a new measurement is for, and changes its equation. */
export function IndividualContextRow({
  label,
  moduleId,
}: {
  label: string;
  moduleId: ModuleId;
}): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View className="flex-row flex-wrap items-center justify-end rounded-card bg-primary-container pl-card-padding">
      <WrapColumn minWidth={120}>
        <View className="flex-row items-center gap-2 py-2">
          <Icon icon={User} size={18} color="primary" />
          <Text font="semibold" className="flex-1">
            {t('calculator.forIndividual', { label })}
          </Text>
        </View>
      </WrapColumn>
      <Button
        label={t('calculator.changeEquation')}
        variant="plain"
        isSmall
        className="max-w-full"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ChoiceSheet
          title={t('calculator.changeEquation')}
          choices={MODULE_IDS.map((value) => ({
            value,
            icon: MODULE_ICONS[value],
            title: t(`modules.${value}.title`),
            subtitle: t(`modules.${value}.subtitle`),
          }))}
          selectedValue={moduleId}
          onSelect={(selectedModuleId) => router.setParams({ moduleId: selectedModuleId })}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}
