import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EMPTY_INDIVIDUAL_FORM } from '@/domain/form/individualForm';
import { useFollowUpStore } from '@/storage/stores';

import { FollowUpLoader } from '../FollowUpLoader';
import { IndividualFormScreen } from './IndividualFormScreen';

export function AddIndividualScreen(): ReactElement {
  const { t } = useTranslation();
  const addIndividual = useFollowUpStore((state) => state.addIndividual);
  return (
    <FollowUpLoader>
      <IndividualFormScreen
        title={t('followUp.addIndividual')}
        initialForm={EMPTY_INDIVIDUAL_FORM}
        saveDetails={addIndividual}
        onSaved={(individualId) => router.replace(`/individual/${individualId}`)}
      />
    </FollowUpLoader>
  );
}
