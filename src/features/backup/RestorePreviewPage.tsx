import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { countMeasurements } from '@/domain/followUp/history';
import type { RestoreOptions } from '@/storage/restorePlan';
import { Button } from '@/ui/Button';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow, SwitchRow } from '@/ui/ListRow';
import { Message } from '@/ui/Message';
import { useRequestConfirmation } from '@/ui/overlay/ConfirmDialog';
import { useCloseSheet } from '@/ui/overlay/Sheet';
import { SheetPage } from '@/ui/overlay/SheetPage';

import type { RestorePreview } from './useBackupTasks';
import { useFormatCounts } from './useFormatCounts';

interface RestorePreviewPageProps extends RestorePreview {
  onRestore: (options: RestoreOptions) => void;
}

export function RestorePreviewPage({
  backup,
  planWithoutReplacement,
  planWithReplacement,
  onRestore,
}: RestorePreviewPageProps): ReactElement {
  const { t } = useTranslation();
  const formatCounts = useFormatCounts();
  const closeSheet = useCloseSheet();
  const requestConfirmation = useRequestConfirmation();
  const [shouldReplaceUnreadable, setShouldReplaceUnreadable] = useState(false);
  const plan = shouldReplaceUnreadable ? planWithReplacement : planWithoutReplacement;
  const hasChanges = plan.changedHistories.length > 0;

  async function toggleReplacement(): Promise<void> {
    if (shouldReplaceUnreadable) return setShouldReplaceUnreadable(false);
    setShouldReplaceUnreadable(
      await requestConfirmation({
        title: t('backup.replaceTitle'),
        body: t('backup.replaceBody'),
        confirmLabel: t('backup.replace'),
        isDestructive: true,
      }),
    );
  }

  return (
    <SheetPage
      title={t('backup.previewTitle')}
      footer={
        <Button
          label={t('backup.restore')}
          isDisabled={!hasChanges}
          onPress={() => closeSheet(() => onRestore({ shouldReplaceUnreadable }))}
        />
      }
    >
      <ListGroup isOutlined>
        <ListRow
          icon={FileText}
          title={t('backup.inFile')}
          subtitle={formatCounts(backup.length, countMeasurements(backup))}
        />
        <ListRow
          icon={Plus}
          title={t('backup.toAdd')}
          subtitle={formatCounts(plan.newIndividualCount, plan.newMeasurementCount)}
        />
        {plan.unreadableMatchCount > 0 && (
          <SwitchRow
            title={t('backup.replaceUnreadable', { count: plan.unreadableMatchCount })}
            isChecked={shouldReplaceUnreadable}
            onPress={toggleReplacement}
          />
        )}
      </ListGroup>
      <Message>
        {t(
          hasChanges || plan.unreadableMatchCount > 0 ? 'backup.restoreBody' : 'backup.nothingNew',
        )}
      </Message>
    </SheetPage>
  );
}
