import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from './theme/theme';
import { useTheme } from './theme/ThemeProvider';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside an icon carries its meaning. */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = 20,
  color = 'text',
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={size > 32 ? 1.6 : 2} />
    </View>
  );
});

export function IconTile({
  icon,
  isDestructive = false,
}: {
  icon: LucideIcon;
  isDestructive?: boolean;
}): ReactElement {
  return (
    <View
      className={`h-9 w-9 items-center justify-center rounded-chip ${isDestructive ? 'bg-error-container' : 'bg-primary-container'}`}
    >
      <Icon icon={icon} color={isDestructive ? 'error' : 'primary'} />
    </View>
  );
}
