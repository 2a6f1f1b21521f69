import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequestConfirmation } from '@/ui/overlay/ConfirmDialog';

/** Asks before an edited form is left. The returned function disables the guard after a save. */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useRequestConfirmation();
  const isGuardDisabled = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const canLeave =
      isGuardDisabled.current ||
      (await requestConfirmation({
        title: t('discard.title'),
        body: t('discard.body'),
        confirmLabel: t('discard.confirm'),
        cancelLabel: t('discard.cancel'),
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  return () => {
    isGuardDisabled.current = true;
  };
}
