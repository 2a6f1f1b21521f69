import { useTranslation } from 'react-i18next';

import type { Settings } from '@/storage/settingsSchema';
import { useSettingsStore } from '@/storage/stores';
import { showToast } from '@/ui/overlay/Toast';

/** Applies changes at once, and tells the user when they could not be stored. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { t } = useTranslation();
  const update = useSettingsStore((state) => state.update);
  return (changes) => {
    update(changes).catch(() => showToast(t('failures.settings'), { isError: true }));
  };
}
