import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Result } from '@/domain/types';
import { useFormatter } from '@/i18n/formatter';
import { StageBadge } from '@/ui/StageBadge';
import { Text } from '@/ui/Text';

/** A value with its stage and unit, for the end of a row. */
export function ResultValue({ result }: { result: Result }): ReactElement {
  const { formatResult, formatUnit } = useFormatter();
  return (
    <View className="ml-auto items-end">
      <View className="flex-row items-center gap-2">
        <Text size="number" font="mono">
          {formatResult(result)}
        </Text>
        {result.stage && <StageBadge stage={result.stage} />}
      </View>
      <Text size="label" color="textMuted">
        {formatUnit(result.module)}
      </Text>
    </View>
  );
}
