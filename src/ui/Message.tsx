import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

const KINDS = {
  note: { icon: Info, color: 'textMuted' },
  caution: { icon: TriangleAlert, color: 'text' },
  error: { icon: CircleAlert, color: 'error' },
} as const;

interface MessageProps {
  kind?: keyof typeof KINDS;
  children: string;
}

/** A line of help or an error, beside what it refers to. An error is announced to screen readers. */
export function Message({ kind = 'note', children }: MessageProps): ReactElement {
  const { icon, color } = KINDS[kind];

  useEffect(() => {
    if (kind === 'error') AccessibilityInfo.announceForAccessibility(children);
  }, [kind, children]);

  return (
    <View className="flex-row gap-2">
      <View className="pt-px">
        <Icon icon={icon} size={16} color={color} />
      </View>
      <Text
        role={kind === 'error' ? 'alert' : undefined}
        size="caption"
        color={color}
        className="flex-1"
      >
        {children}
      </Text>
    </View>
  );
}
