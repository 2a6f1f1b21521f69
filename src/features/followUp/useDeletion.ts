import { useTranslation } from 'react-i18next';

import type { IndividualHistory, Measurement } from '@/domain/types';
import { useDescribeFailure, type Operation } from '@/i18n/describeFailure';
import { useStores } from '@/storage/stores';
import { playDeletionHaptic } from '@/ui/haptics';
import { useRequestConfirmation } from '@/ui/overlay/ConfirmDialog';
import { showToast } from '@/ui/overlay/Toast';

/** Both functions report their outcome to the user and resolve to whether the data was deleted. */
interface Deletion {
  confirmAndDeleteIndividual: (history: IndividualHistory) => Promise<boolean>;
  deleteMeasurementWithUndo: (measurement: Measurement) => Promise<boolean>;
}

export function useDeletion(): Deletion {
  const { t } = useTranslation();
  const describeFailure = useDescribeFailure();
  const requestConfirmation = useRequestConfirmation();
  const { deleteIndividual, deleteMeasurement, putMeasurement } = useStores().followUp.getState();

  async function reportFailure(change: Promise<void>, operation: Operation): Promise<boolean> {
    try {
      await change;
      return true;
    } catch (error) {
      showToast(describeFailure(error, operation), { isError: true });
      return false;
    }
  }

  async function confirmAndDeleteIndividual({
    individual,
    measurements,
  }: IndividualHistory): Promise<boolean> {
    const count = measurements.length;
    const isConfirmed = await requestConfirmation({
      title: t('individual.deleteTitle', { label: individual.label }),
      body: count === 0 ? t('individual.deleteBodyEmpty') : t('individual.deleteBody', { count }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed || !(await reportFailure(deleteIndividual(individual.id), 'delete')))
      return false;
    playDeletionHaptic();
    showToast(t('individual.deleted'));
    return true;
  }

  async function deleteMeasurementWithUndo(measurement: Measurement): Promise<boolean> {
    if (!(await reportFailure(deleteMeasurement(measurement), 'delete'))) return false;
    playDeletionHaptic();
    showToast(t('record.deleted'), {
      action: {
        label: t('common.undo'),
        onPress: () => reportFailure(putMeasurement(measurement), 'write'),
      },
    });
    return true;
  }

  return { confirmAndDeleteIndividual, deleteMeasurementWithUndo };
}
