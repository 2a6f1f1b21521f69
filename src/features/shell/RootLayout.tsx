import { DefaultTheme, Stack, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BannerSlot } from '@/features/ads/BannerSlot';
import { ImageShareProvider } from '@/features/sharing/ImageShareProvider';
import { useSetting } from '@/storage/stores';
import { OverlayProvider } from '@/ui/overlay/OverlayProvider';
import { useTheme } from '@/ui/theme/ThemeProvider';

/** Every route that requires the accepted disclaimer. The first is the initial screen. */
const PROTECTED_ROUTES = [
  '(tabs)',
  'calculator/[moduleId]',
  'individual/new',
  'individual/[individualId]/index',
  'individual/[individualId]/edit',
  'individual/[individualId]/measurement/[measurementId]',
  'backup',
];

function Navigator({ isDisclaimerAccepted }: { isDisclaimerAccepted: boolean }): ReactElement {
  const { colors, scheme } = useTheme();
  const animation = useReducedMotion() ? 'none' : 'default';
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, scheme],
  );
  return (
    <NavigationThemeProvider value={navigationTheme}>
      {/* The back swipe starts at the edge only, so that it does not compete with the graph's drag. */}
      <Stack screenOptions={{ headerShown: false, animation, fullScreenGestureEnabled: false }}>
        <Stack.Protected guard={isDisclaimerAccepted}>
          {PROTECTED_ROUTES.map((name) => (
            <Stack.Screen key={name} name={name} />
          ))}
        </Stack.Protected>
        <Stack.Protected guard={!isDisclaimerAccepted}>
          <Stack.Screen name="welcome" />
        </Stack.Protected>
      </Stack>
    </NavigationThemeProvider>
  );
}

export function RootLayout(): ReactElement {
  const isDisclaimerAccepted = useSetting('disclaimerAcceptedAt') !== null;
  const { top, left, right } = useSafeAreaInsets();
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ImageShareProvider>
          <OverlayProvider>
            <View
              className="flex-1 bg-background"
              style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
            >
              {isDisclaimerAccepted && <BannerSlot />}
              <Navigator isDisclaimerAccepted={isDisclaimerAccepted} />
            </View>
          </OverlayProvider>
        </ImageShareProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
