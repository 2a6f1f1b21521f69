import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { shareTextFile } from '@/features/sharing/shareTextFile';
import { useServices } from '@/services/context';
import type { UnreadableValue } from '@/storage/storedValue';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { playDeletionHaptic } from '@/ui/haptics';
import { useRequestConfirmation } from '@/ui/overlay/ConfirmDialog';
import { showToast } from '@/ui/overlay/Toast';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme/ThemeProvider';

interface UnreadableNoticeProps {
  title: string;
  /** What the problem means for the user until it is resolved. */
  effect?: string;
  values: UnreadableValue[];
  /** Resolves to whether everything is readable now. */
  onRetry: () => Promise<boolean>;
  onDelete: () => Promise<unknown>;
}

export function UnreadableNotice({
  title,
  effect,
  values,
  onRetry,
  onDelete,
}: UnreadableNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fileExport } = useServices();
  const requestConfirmation = useRequestConfirmation();
  const causes = [...new Set(values.map(({ cause }) => cause))];
  const rawTexts = values.flatMap(({ rawText }) => rawText ?? []);

  async function retryRead(): Promise<void> {
    if (!(await onRetry())) showToast(t('unreadable.stillUnreadable'), { isError: true });
  }

  function exportRawTexts(): void {
    shareTextFile(fileExport, 'unreadable', rawTexts.join('\n')).catch(() =>
      showToast(t('failures.export'), { isError: true }),
    );
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('unreadable.deleteTitle'),
      body: t('unreadable.deleteBody'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await onDelete().then(playDeletionHaptic, () =>
      showToast(t('failures.delete'), { isError: true }),
    );
  }

  return (
    <Card stripeColor={colors.error} className="gap-1 p-card-padding">
      <Text role="alert" size="rowTitle" font="semibold">
        {title}
      </Text>
      {[...causes.map((cause) => t(`unreadable.${cause}`)), ...(effect ? [effect] : [])].map(
        (text) => (
          <Text key={text} size="caption" color="textMuted">
            {text}
          </Text>
        ),
      )}
      <View className="flex-row flex-wrap gap-2 pt-2">
        <Button label={t('common.retry')} variant="tonal" isSmall onPress={retryRead} />
        {rawTexts.length > 0 && (
          <Button label={t('unreadable.export')} variant="tonal" isSmall onPress={exportRawTexts} />
        )}
        <Button
          label={t('common.delete')}
          variant="destructive"
          isSmall
          onPress={confirmDeletion}
        />
      </View>
    </Card>
  );
}
