import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Individual, IndividualHistory, Measurement } from '@/domain/types';
import { AgeSuggestion } from '@/features/followUp/AgeSuggestion';
import { HistoryLoader } from '@/features/followUp/HistoryLoader';
import { useDeletion } from '@/features/followUp/useDeletion';
import { useDiscardGuard } from '@/features/followUp/useDiscardGuard';
import { useSubmit } from '@/features/followUp/useSubmit';
import { useAgeRefusalText } from '@/i18n/describeFailure';
import { joinFacts } from '@/i18n/formatter';
import { useFollowUpStore } from '@/storage/stores';
import { Button, IconButton } from '@/ui/Button';
import { DateSheetField } from '@/ui/calendar/DateSheetField';
import { navigateBack } from '@/ui/layout/Header';
import { NotFoundScreen } from '@/ui/layout/NotFoundScreen';
import { Message } from '@/ui/Message';
import { showToast } from '@/ui/overlay/Toast';

import { CalculatorLayout } from './CalculatorLayout';
import { useMeasurementForm } from './useMeasurementForm';

function MeasurementEditor({
  individual,
  measurement,
}: {
  individual: Individual;
  measurement: Measurement;
}): ReactElement {
  const { t } = useTranslation();
  const putMeasurement = useFollowUpStore((state) => state.putMeasurement);
  const { deleteMeasurementWithUndo } = useDeletion();
  const { submit, failureText } = useSubmit();
  const {
    form,
    changeForm,
    evaluation,
    date,
    setDate,
    derivedAge,
    ageEntry,
    setAgeEntry,
    hasChanges,
  } = useMeasurementForm(individual, measurement);
  const disableDiscardGuard = useDiscardGuard(hasChanges);
  const isAgeLocked = derivedAge !== null;
  const ageRefusalText = useAgeRefusalText(derivedAge, date, individual.label);
  const errorText = ageRefusalText ?? failureText;

  function leaveScreen(): void {
    disableDiscardGuard();
    navigateBack();
  }

  function saveChanges(): Promise<void> {
    return submit(
      () => putMeasurement({ ...measurement, date, inputs: evaluation.inputs }),
      () => {
        showToast(t('common.saved'));
        leaveScreen();
      },
    );
  }

  async function deleteAndLeave(): Promise<void> {
    if (await deleteMeasurementWithUndo(measurement)) leaveScreen();
  }

  const ageNote = (
    <>
      {!isAgeLocked && <AgeSuggestion entry={ageEntry} date={date} onAccept={setAgeEntry} />}
      <Message>
        {t(isAgeLocked ? 'record.ageAndSexFromIndividual' : 'record.sexFromIndividual')}
      </Message>
    </>
  );

  return (
    <CalculatorLayout
      moduleId={measurement.module}
      form={form}
      evaluation={evaluation}
      onChange={changeForm}
      editing={{
        dateField: <DateSheetField date={date} onChange={setDate} />,
        isAgeLocked,
        ageNote,
      }}
      header={{
        title: t('record.edit'),
        subtitle: joinFacts(individual.label, t(`modules.${measurement.module}.shortName`)),
      }}
      headerAction={
        <IconButton
          label={t('record.delete')}
          icon={Trash}
          color="error"
          onPress={deleteAndLeave}
        />
      }
      footer={
        <>
          {errorText !== null && <Message kind="error">{errorText}</Message>}
          <Button
            label={t('common.save')}
            isDisabled={!evaluation.isComplete || ageRefusalText !== null}
            onPress={saveChanges}
          />
        </>
      }
    />
  );
}

function MeasurementLookup({
  history,
  measurementId,
}: {
  history: IndividualHistory;
  measurementId: string;
}): ReactElement {
  // Read once, so that the screen keeps its content while it animates out after a deletion.
  const [measurement] = useState(() => history.measurements.find(({ id }) => id === measurementId));
  return measurement ? (
    <MeasurementEditor individual={history.individual} measurement={measurement} />
  ) : (
    <NotFoundScreen />
  );
}

export function EditMeasurementScreen(): ReactElement {
  const { individualId, measurementId } = useLocalSearchParams<{
    individualId: string;
    measurementId: string;
  }>();
  return (
    <HistoryLoader individualId={individualId}>
      {(history) => (
        <MeasurementLookup key={measurementId} history={history} measurementId={measurementId} />
      )}
    </HistoryLoader>
  );
}
