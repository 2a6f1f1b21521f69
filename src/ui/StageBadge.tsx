import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Stage } from '@/domain/types';

import { Text } from './Text';
import { useTheme } from './theme/ThemeProvider';

export function StageBadge({ stage }: { stage: Stage }): ReactElement {
  const { text, container } = useTheme().getStageColors(stage);
  return (
    <View className="rounded-chip px-2 py-0.5" style={{ backgroundColor: container }}>
      <Text size="caption" font="bold" style={{ color: text }}>
        {stage}
      </Text>
    </View>
  );
}
