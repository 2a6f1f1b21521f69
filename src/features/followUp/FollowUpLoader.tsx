import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFollowUpStore } from '@/storage/stores';
import { Button } from '@/ui/Button';
import { EmptyState, LoadingState } from '@/ui/EmptyState';
import { ScreenScrollView } from '@/ui/layout/Screen';

/** Renders `children` once storage is loaded. Loading on first use keeps launch independent of data size. */
export function FollowUpLoader({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const status = useFollowUpStore((state) => state.status);
  const load = useFollowUpStore((state) => state.load);

  useEffect(() => {
    if (status === 'idle') void load();
  }, [status, load]);

  if (status === 'ready') return <>{children}</>;
  if (status !== 'failed') return <LoadingState />;
  return (
    <ScreenScrollView>
      <EmptyState
        icon={TriangleAlert}
        title={t('followUp.loadFailedTitle')}
        body={t('followUp.loadFailedBody')}
        action={<Button label={t('common.retry')} onPress={load} />}
      />
    </ScreenScrollView>
  );
}
