import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme/ThemeProvider';
import type { ReactElement } from 'react';
import { View } from 'react-native';

export function PlaceholderBanner(): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={{
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors.surfaceMuted,
      }}
    >
      <Text size="label" color="textMuted">
        Banner ad
      </Text>
    </View>
  );
}
