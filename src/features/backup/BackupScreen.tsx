import Download from 'lucide-react-native/icons/download';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { countMeasurements } from '@/domain/followUp/history';
import { FollowUpLoader } from '@/features/followUp/FollowUpLoader';
import { useFollowUpStore } from '@/storage/stores';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { StackHeader } from '@/ui/layout/Header';
import { Screen, ScreenFooter, ScreenScrollView } from '@/ui/layout/Screen';
import { ListRow } from '@/ui/ListRow';
import { Message } from '@/ui/Message';
import { Sheet } from '@/ui/overlay/Sheet';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';

import { RestorePreviewPage } from './RestorePreviewPage';
import { useBackupTasks } from './useBackupTasks';
import { useFormatCounts } from './useFormatCounts';

const PROGRESS_KEYS = {
  export: 'backup.creating',
  read: 'backup.checking',
  restore: 'backup.restoring',
} as const;

function TaskCard({
  header,
  body,
  children,
}: {
  header: ReactNode;
  body: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Card className="pt-1.5">
      {header}
      <View className="gap-3 px-card-padding pb-card-padding">
        <Text color="textMuted">{body}</Text>
        {children}
      </View>
    </Card>
  );
}

function BackupCards(): ReactElement {
  const { t } = useTranslation();
  const formatCounts = useFormatCounts();
  const histories = useFollowUpStore((state) => state.histories);
  const unreadableCount = useFollowUpStore((state) => state.unreadableValues.length);
  const { progress, failure, preview, createBackup, pickBackup, restoreBackup, clearPreview } =
    useBackupTasks();
  const progressBar = progress && (
    <ProgressBar label={t(PROGRESS_KEYS[progress.operation])} fraction={progress.fraction} />
  );
  const failureMessage = failure && <Message kind="error">{failure.text}</Message>;
  const storedCounts = formatCounts(histories.size, countMeasurements(histories.values()));

  return (
    <ScreenScrollView>
      <TaskCard
        header={<ListRow icon={Upload} title={t('backup.createTitle')} subtitle={storedCounts} />}
        body={t('backup.createBody')}
      >
        <Message kind="caution">{t('backup.notEncrypted')}</Message>
        {unreadableCount > 0 && (
          <Message kind="error">{t('backup.omitted', { count: unreadableCount })}</Message>
        )}
        {failure?.operation === 'export' && failureMessage}
        {progress?.operation === 'export' ? (
          progressBar
        ) : (
          <Button
            label={t('backup.create')}
            isDisabled={histories.size === 0 || progress !== null}
            onPress={createBackup}
          />
        )}
      </TaskCard>
      <TaskCard
        header={<ListRow icon={Download} title={t('backup.restoreTitle')} />}
        body={t('backup.restoreBody')}
      >
        {failure?.operation !== 'export' && failureMessage}
        {progress && progress.operation !== 'export' ? (
          progressBar
        ) : (
          <Button
            label={t('backup.chooseFile')}
            variant="tonal"
            isDisabled={progress !== null}
            onPress={pickBackup}
          />
        )}
      </TaskCard>
      {preview && (
        <Sheet onDismiss={clearPreview}>
          <RestorePreviewPage
            {...preview}
            onRestore={(options) => restoreBackup(preview.backup, options)}
          />
        </Sheet>
      )}
    </ScreenScrollView>
  );
}

export function BackupScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t('backup.title')} />
      <FollowUpLoader>
        <BackupCards />
      </FollowUpLoader>
      <ScreenFooter />
    </Screen>
  );
}
