import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { useTheme } from './theme/ThemeProvider';
import { SHADOWS } from './theme/tokens';

const STRIPE_WIDTH = 4;

interface CardProps extends Omit<ViewProps, 'style'> {
  stripeColor?: string;
  isLarge?: boolean;
}

export function Card({
  stripeColor,
  isLarge = false,
  className = '',
  ...props
}: CardProps): ReactElement {
  const { scheme } = useTheme();
  const stripeStyle = stripeColor && {
    borderLeftWidth: STRIPE_WIDTH,
    borderLeftColor: stripeColor,
  };
  return (
    <View
      {...props}
      className={`border border-card-border bg-surface ${isLarge ? 'rounded-result-card' : 'rounded-card'} ${className}`}
      style={{ boxShadow: scheme === 'light' ? SHADOWS.medium : undefined, ...stripeStyle }}
    />
  );
}
