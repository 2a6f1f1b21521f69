import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { IndividualHistory } from '@/domain/types';
import { shareTextFile } from '@/features/sharing/shareTextFile';
import { useDescribeFailure, type Operation } from '@/i18n/describeFailure';
import { useServices } from '@/services/context';
import { assertBackupSize, parseBackup, serializeBackup } from '@/storage/backupFormat';
import { planRestore, type RestoreOptions, type RestorePlan } from '@/storage/restorePlan';
import type { ProgressListener } from '@/storage/scheduling';
import { useStores } from '@/storage/stores';
import { playSaveHaptic } from '@/ui/haptics';
import { showToast } from '@/ui/overlay/Toast';

type BackupOperation = Extract<Operation, 'export' | 'read' | 'restore'>;

export interface RestorePreview {
  backup: IndividualHistory[];
  /** What a restore adds when unreadable values are kept, and when they are replaced. */
  planWithoutReplacement: RestorePlan;
  planWithReplacement: RestorePlan;
}

interface BackupTasks {
  progress: { operation: BackupOperation; fraction: number } | null;
  failure: { operation: BackupOperation; text: string } | null;
  preview: RestorePreview | null;
  createBackup: () => Promise<void>;
  pickBackup: () => Promise<void>;
  restoreBackup: (backup: IndividualHistory[], options: RestoreOptions) => Promise<void>;
  clearPreview: () => void;
}

/** Runs one backup or restore step at a time, with its progress and failure. */
export function useBackupTasks(): BackupTasks {
  const { t } = useTranslation();
  const { fileExport } = useServices();
  const store = useStores().followUp;
  const describeFailure = useDescribeFailure();
  const isRunning = useRef(false);
  const [progress, setProgress] = useState<BackupTasks['progress']>(null);
  const [failure, setFailure] = useState<BackupTasks['failure']>(null);
  const [preview, setPreview] = useState<RestorePreview | null>(null);

  async function runTask(
    operation: BackupOperation,
    task: (onProgress: ProgressListener) => Promise<void>,
  ): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setFailure(null);
    setProgress({ operation, fraction: 0 });
    try {
      await task((fraction) => setProgress({ operation, fraction }));
    } catch (error) {
      setFailure({ operation, text: describeFailure(error, operation) });
    } finally {
      isRunning.current = false;
      setProgress(null);
    }
  }

  async function exportBackup(onProgress: ProgressListener): Promise<void> {
    const text = await serializeBackup([...store.getState().histories.values()], onProgress);
    await shareTextFile(fileExport, 'backup', text);
  }

  async function readBackup(onProgress: ProgressListener): Promise<void> {
    const file = await fileExport.pickFile();
    if (!file) return;
    assertBackupSize(file.sizeBytes);
    const backup = await parseBackup(await file.readText(), onProgress);
    const planWithoutReplacement = await planRestore(store.getState(), backup, {
      shouldReplaceUnreadable: false,
    });
    const planWithReplacement =
      planWithoutReplacement.unreadableMatchCount > 0
        ? await planRestore(store.getState(), backup, { shouldReplaceUnreadable: true })
        : planWithoutReplacement;
    setPreview({ backup, planWithoutReplacement, planWithReplacement });
  }

  return {
    progress,
    failure,
    preview,
    createBackup: () => runTask('export', exportBackup),
    pickBackup: () => runTask('read', readBackup),
    restoreBackup: (backup, options) =>
      runTask('restore', async (onProgress) => {
        await store.getState().restore(backup, options, onProgress);
        playSaveHaptic();
        showToast(t('backup.restored'));
      }),
    clearPreview: () => setPreview(null),
  };
}
