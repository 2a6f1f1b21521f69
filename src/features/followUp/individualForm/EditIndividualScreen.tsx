import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { requiresRecalculation } from '@/domain/followUp/history';
import { createIndividualForm } from '@/domain/form/individualForm';
import type { IndividualDetails, IndividualHistory } from '@/domain/types';
import { useFollowUpStore } from '@/storage/stores';
import { navigateBack } from '@/ui/layout/Header';
import { useRequestConfirmation } from '@/ui/overlay/ConfirmDialog';

import { HistoryLoader } from '../HistoryLoader';
import { IndividualFormScreen } from './IndividualFormScreen';

export function EditIndividualScreen(): ReactElement {
  const { t } = useTranslation();
  const { individualId } = useLocalSearchParams<{ individualId: string }>();
  const updateIndividual = useFollowUpStore((state) => state.updateIndividual);
  const requestConfirmation = useRequestConfirmation();

  async function confirmRecalculation(
    history: IndividualHistory,
    details: IndividualDetails,
  ): Promise<boolean> {
    if (!requiresRecalculation(history, details)) return true;
    return requestConfirmation({
      title: t('individual.recalculateTitle', { count: history.measurements.length }),
      body: t('individual.recalculateBody'),
      confirmLabel: t('individual.recalculate'),
    });
  }

  return (
    <HistoryLoader individualId={individualId}>
      {(history) => (
        <IndividualFormScreen
          title={t('individual.edit')}
          initialForm={createIndividualForm(history.individual)}
          confirmSave={(details) => confirmRecalculation(history, details)}
          saveDetails={(details) => updateIndividual(individualId, details)}
          onSaved={navigateBack}
        />
      )}
    </HistoryLoader>
  );
}
