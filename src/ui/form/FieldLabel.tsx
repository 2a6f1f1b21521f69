import type { ReactElement } from 'react';

import { Text } from '../Text';

export function FieldLabel({ children }: { children: string }): ReactElement {
  return (
    <Text size="caption" font="semibold" color="textMuted" className="pb-1.5">
      {children}
    </Text>
  );
}
