import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import type { ColorName } from './theme/theme';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { backgroundClass: 'bg-primary', color: 'onPrimary' },
  tonal: { backgroundClass: 'bg-primary-container', color: 'primary' },
  destructive: { backgroundClass: 'bg-error-container', color: 'error' },
  plain: { backgroundClass: 'bg-transparent', color: 'primary' },
} satisfies Record<string, { backgroundClass: string; color: ColorName }>;

interface ButtonProps {
  label: string;
  /** The visible text, where it is shorter than the accessibility label. Null shows only the icon. */
  text?: string | null;
  onPress: () => void;
  icon?: LucideIcon;
  variant?: keyof typeof VARIANTS;
  isSmall?: boolean;
  isDisabled?: boolean;
  maxFontScale?: number;
  className?: string;
}

export function Button({
  label,
  text = label,
  onPress,
  icon,
  variant = 'primary',
  isSmall = false,
  isDisabled = false,
  maxFontScale,
  className,
}: ButtonProps): ReactElement {
  const { backgroundClass, color } = VARIANTS[variant];
  return (
    <Touchable label={label} onPress={onPress} disabled={isDisabled} className={className}>
      <View
        className={`flex-row items-center justify-center gap-2 rounded-full py-2 ${backgroundClass} ${isSmall ? 'min-h-touch-target px-4' : 'min-h-button px-5'}`}
        style={{ opacity: isDisabled ? 0.45 : 1 }}
      >
        {icon && <Icon icon={icon} color={color} />}
        {text !== null && (
          <Text
            size={isSmall ? 'body' : 'rowTitle'}
            font="semibold"
            color={color}
            maxFontSizeMultiplier={maxFontScale}
            className="shrink text-center"
          >
            {text}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

interface IconButtonProps {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  color,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      feedback="opacity"
      className="items-center justify-center"
    >
      <Icon icon={icon} size={22} color={isDisabled ? 'border' : color} />
    </Touchable>
  );
}
