import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettingsStore, useStores } from '@/storage/stores';

import { UnreadableNotice } from './UnreadableNotice';

export function UnreadableSettingsNotice(): ReactElement | null {
  const { t } = useTranslation();
  const store = useStores().settings;
  const value = useSettingsStore((state) => state.unreadableValue);
  if (!value) return null;

  async function retryRead(): Promise<boolean> {
    await store.getState().load();
    return store.getState().unreadableValue === null;
  }

  return (
    <UnreadableNotice
      title={t('unreadable.settingsTitle')}
      effect={t('unreadable.settingsEffect')}
      values={[value]}
      onRetry={retryRead}
      onDelete={store.getState().discardUnreadableValue}
    />
  );
}
