import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Screen, ScreenScrollView } from './Screen';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState
          icon={SearchX}
          title={t('notFound.title')}
          body={t('notFound.body')}
          action={<Button label={t('notFound.action')} onPress={() => router.dismissTo('/')} />}
        />
      </ScreenScrollView>
    </Screen>
  );
}
