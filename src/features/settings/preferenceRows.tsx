import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CREATININE_UNITS, UNIT_SYSTEMS } from '@/domain/types';
import { useSetting } from '@/storage/stores';
import { SwitchRow } from '@/ui/ListRow';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { Text } from '@/ui/Text';

import { useUpdateSettings } from './useUpdateSettings';

function ControlRow({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1.5 px-card-padding py-2.5">
      <Text size="rowTitle" font="semibold">
        {title}
      </Text>
      <View className="min-w-44 max-w-full">{children}</View>
    </View>
  );
}

export function UnitSystemRow(): ReactElement {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  return (
    <ControlRow title={t('settings.bodyUnits')}>
      <SegmentedControl
        label={t('settings.units')}
        values={UNIT_SYSTEMS}
        selectedValue={useSetting('unitSystem')}
        onSelect={(unitSystem) => updateSettings({ unitSystem })}
        getLabel={(unitSystem) => t(`settings.unitSystems.${unitSystem}`)}
      />
    </ControlRow>
  );
}

export function CreatinineUnitRow(): ReactElement {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  return (
    <ControlRow title={t('settings.creatinine')}>
      <SegmentedControl
        label={t('fields.creatinineUnit')}
        values={CREATININE_UNITS}
        selectedValue={useSetting('creatinineUnit')}
        onSelect={(creatinineUnit) => updateSettings({ creatinineUnit })}
      />
    </ControlRow>
  );
}

export function AnalyticsOptOutRow({ icon }: { icon?: LucideIcon }): ReactElement {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const isOptedOut = useSetting('analyticsOptOut');
  return (
    <SwitchRow
      icon={icon}
      title={t('settings.analyticsOptOut')}
      subtitle={t('settings.analyticsHint')}
      isChecked={isOptedOut}
      onPress={() => updateSettings({ analyticsOptOut: !isOptedOut })}
    />
  );
}
