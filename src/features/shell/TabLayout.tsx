import { Tabs } from 'expo-router/js-tabs';
import Calculator from 'lucide-react-native/icons/calculator';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/ui/Icon';
import { CONSTRAINED_FONT_SCALE, Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme/ThemeProvider';
import { RADII } from '@/ui/theme/tokens';

const TAB_BAR_HEIGHT = 68;
const TABS = [
  { routeName: 'index', labelKey: 'tabs.calculators', icon: Calculator },
  { routeName: 'follow-up', labelKey: 'tabs.followUp', icon: ChartLine },
  { routeName: 'settings', labelKey: 'tabs.settings', icon: Settings },
] as const;

export function TabLayout(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarIconStyle: { width: 58, height: 32 },
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + bottom,
          paddingTop: 3,
          backgroundColor: colors.brand,
          borderTopWidth: 0,
          borderTopLeftRadius: RADII.card,
          borderTopRightRadius: RADII.card,
          elevation: 0,
        },
      }}
    >
      {TABS.map(({ routeName, labelKey, icon }) => (
        <Tabs.Screen
          key={routeName}
          name={routeName}
          options={{
            title: t(labelKey),
            tabBarAccessibilityLabel: t(labelKey),
            tabBarIcon: ({ focused }) => (
              <View
                className={`h-full w-full items-center justify-center rounded-full ${focused ? 'bg-brand-highlight' : 'bg-brand'}`}
              >
                <Icon icon={icon} size={22} color={focused ? 'onBrand' : 'onBrandMuted'} />
              </View>
            ),
            tabBarLabel: ({ focused }) => (
              <Text
                size="label"
                font={focused ? 'bold' : 'semibold'}
                color={focused ? 'onBrand' : 'onBrandMuted'}
                maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}
                numberOfLines={1}
                adjustsFontSizeToFit
                // Extends into the tab's padding, which the Portuguese label needs at 320 points.
                className="-mx-2 max-w-32 pt-0.5"
              >
                {t(labelKey)}
              </Text>
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
