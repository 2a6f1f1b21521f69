import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { useTheme } from './theme/ThemeProvider';
import { SHADOWS } from './theme/tokens';

const STRIPE_WIDTH = 4;

interface CardProps extends ViewProps {
  stripeColor?: string;
  isLarge?: boolean;
}

export function Card({
  stripeColor,
  isLarge = false,
  className = '',
  style,
  ...props
}: CardProps): ReactElement {
  const { scheme } = useTheme();
  return (
    <View
      {...props}
      className={`border border-card-border bg-surface ${isLarge ? 'rounded-result-card' : 'rounded-card'} ${className}`}
      style={[
        scheme === 'light' && { boxShadow: SHADOWS.medium },
        stripeColor !== undefined && {
          borderLeftWidth: STRIPE_WIDTH,
          borderLeftColor: stripeColor,
        },
        style,
      ]}
    />
  );
}
