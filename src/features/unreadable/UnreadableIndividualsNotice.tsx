import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFollowUpStore, useStores } from '@/storage/stores';

import { UnreadableNotice } from './UnreadableNotice';

export function UnreadableIndividualsNotice(): ReactElement | null {
  const { t } = useTranslation();
  const store = useStores().followUp;
  const values = useFollowUpStore((state) => state.unreadableValues);
  if (values.length === 0) return null;

  async function retryRead(): Promise<boolean> {
    await store.getState().load();
    return store.getState().unreadableValues.length === 0;
  }

  return (
    <UnreadableNotice
      title={t('unreadable.individualsTitle', { count: values.length })}
      values={values}
      onRetry={retryRead}
      onDelete={() =>
        Promise.all(values.map(({ key }) => store.getState().deleteUnreadableValue(key)))
      }
    />
  );
}
