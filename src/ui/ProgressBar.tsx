import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

export function ProgressBar({
  label,
  fraction,
}: {
  label: string;
  fraction: number;
}): ReactElement {
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="min-h-button justify-center gap-2"
    >
      <Text size="caption" font="semibold" color="textMuted">
        {label}
      </Text>
      <View className="h-2 rounded-full bg-surface-muted">
        <View className="h-2 min-w-2 rounded-full bg-primary" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}
