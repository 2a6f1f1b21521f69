import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/layout/Screen';

/** Replaces the root layout after a render error, so it relies on none of that layout's providers. */
export function RecoveryScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScrollView contentContainerClassName="grow px-screen-margin py-12">
        <EmptyState
          icon={TriangleAlert}
          title={t('recovery.title')}
          body={t('recovery.body')}
          action={<Button label={t('common.retry')} onPress={retry} />}
        />
      </ScrollView>
    </Screen>
  );
}
