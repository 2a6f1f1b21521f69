import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme/ThemeProvider';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  body: string;
  action?: ReactNode;
}

export function EmptyState({ icon, title, body, action }: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 px-3 py-6">
      <View className="mb-3 h-24 w-24 items-center justify-center rounded-full bg-primary-container">
        <Icon icon={icon} size={44} color="primary" />
      </View>
      <Text role="heading" size="subtitle" font="bold" className="text-center">
        {title}
      </Text>
      <Text color="textMuted" className="mb-3 w-full max-w-sm text-center">
        {body}
      </Text>
      {action}
    </View>
  );
}

export function Spinner(): ReactElement {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t('common.loading')} color={useTheme().colors.primary} />;
}

export function LoadingState(): ReactElement {
  return (
    <View className="grow items-center justify-center py-12">
      <Spinner />
    </View>
  );
}
