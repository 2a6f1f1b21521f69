import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSetting } from '@/storage/stores';
import { playSelectionHaptic } from '@/ui/haptics';
import { Icon } from '@/ui/Icon';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { ACCENT_NAMES, findAccentName, getAccentHex, type AccentName } from '@/ui/theme/theme';
import { useTheme } from '@/ui/theme/ThemeProvider';
import { ACCENT_COLORS, THEME_PREFERENCES } from '@/ui/theme/tokens';
import { Touchable } from '@/ui/Touchable';

import { useUpdateSettings } from './useUpdateSettings';

function AccentSwatch({ accentName }: { accentName: AccentName }): ReactElement {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const updateSettings = useUpdateSettings();
  const isSelected = findAccentName(useSetting('accent')) === accentName;

  function selectAccent(): void {
    playSelectionHaptic();
    updateSettings({ accent: getAccentHex(accentName) });
  }

  return (
    <Touchable
      role="radio"
      label={t(`settings.accents.${accentName}`)}
      aria-checked={isSelected}
      onPress={selectAccent}
      className="aspect-square max-w-[52px] flex-1"
    >
      <View
        className={`flex-1 rounded-full border-2 p-0.5 ${isSelected ? 'border-primary' : 'border-transparent'}`}
      >
        <View
          className="flex-1 items-center justify-center rounded-full"
          style={{ backgroundColor: ACCENT_COLORS[accentName][scheme].primary }}
        >
          {isSelected && <Icon icon={Check} color="onPrimary" />}
        </View>
      </View>
    </Touchable>
  );
}

export function AppearanceControls(): ReactElement {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  return (
    <View className="gap-3 px-card-padding py-3.5">
      <SegmentedControl
        label={t('settings.theme')}
        values={THEME_PREFERENCES}
        selectedValue={useSetting('theme')}
        onSelect={(theme) => updateSettings({ theme })}
        getLabel={(theme) => t(`settings.themes.${theme}`)}
      />
      <View
        role="radiogroup"
        aria-label={t('settings.accent')}
        className="-mx-2 flex-row justify-around"
      >
        {ACCENT_NAMES.map((accentName) => (
          <AccentSwatch key={accentName} accentName={accentName} />
        ))}
      </View>
    </View>
  );
}
