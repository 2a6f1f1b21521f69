import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MODULE_IDS, type ModuleId } from '@/domain/types';
import { Button } from '@/ui/Button';
import { ChoiceSheet } from '@/ui/overlay/ChoiceSheet';

import { MODULE_ICONS } from './moduleIcons';

export function ChangeEquationButton({ moduleId }: { moduleId: ModuleId }): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        label={t('calculator.changeEquation')}
        icon={ArrowLeftRight}
        variant="tonal"
        isSmall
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
    </>
  );
}
