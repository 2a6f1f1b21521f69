import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { resolveMeasurementInputs } from '@/domain/followUp/measurements';
import type { LocalDate } from '@/domain/types';
import { useTrackEvent } from '@/features/analytics/useTrackEvent';
import { useAgeRefusalText } from '@/i18n/describeFailure';
import { describeAgeError } from '@/i18n/describeFieldError';
import { useFollowUpStore } from '@/storage/stores';
import { Button } from '@/ui/Button';
import { DateField } from '@/ui/form/DateField';
import { TextField } from '@/ui/form/TextField';
import { useIsKeyboardVisible } from '@/ui/form/useKeyboard';
import { useHasLargeText } from '@/ui/layout/useWindowSpace';
import { Message } from '@/ui/Message';
import { useCloseSheet } from '@/ui/overlay/Sheet';
import { SheetPage } from '@/ui/overlay/SheetPage';

import { AgeSuggestion } from '../AgeSuggestion';
import { IndividualFields } from '../individualForm/IndividualFields';
import { useSubmit } from '../useSubmit';
import { IndividualShortlist } from './IndividualShortlist';
import { SavePreview } from './SavePreview';
import type { SaveForm, SaveRequest } from './useSaveForm';

export interface SaveOutcome {
  individualId: string;
  date: LocalDate;
  shouldAddAnother: boolean;
}

interface SaveFormPageProps {
  request: SaveRequest;
  form: SaveForm;
  onOpenPage: (page: 'calendar' | 'search') => void;
  /** Called after the write has resolved and the sheet has closed. */
  onSaved: (outcome: SaveOutcome) => void;
}

function AgeOnDateField({
  form: { ageField, date, setAgeEntry },
}: {
  form: SaveForm;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!ageField) return null;
  return (
    <View className="gap-2">
      <TextField
        label={t('save.ageOnDate')}
        unit={t('units.years')}
        inputMode="numeric"
        value={ageField.text}
        isInvalid={ageField.error !== null}
        onChangeText={(text) => setAgeEntry({ text, date, isTyped: true })}
      />
      {ageField.error && <Message kind="error">{describeAgeError(ageField.error, t)}</Message>}
      <AgeSuggestion entry={ageField.entry} date={date} onAccept={setAgeEntry} />
    </View>
  );
}

export function SaveFormPage({
  request,
  form,
  onOpenPage,
  onSaved,
}: SaveFormPageProps): ReactElement {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const trackEvent = useTrackEvent();
  const addMeasurement = useFollowUpStore((state) => state.addMeasurement);
  const isKeyboardVisible = useIsKeyboardVisible();
  const hasLargeText = useHasLargeText();
  // When the height allows, the preview stays beside Save, so that it is seen before confirming.
  const isPreviewPinned = !isKeyboardVisible && !hasLargeText;
  const { submit, failureText } = useSubmit();
  const [hasTriedToSave, setHasTriedToSave] = useState(false);

  const { selection, recipient, date, inputs, ageField } = form;
  const resolvedInputs = recipient
    ? resolveMeasurementInputs(recipient.details, date, inputs)
    : inputs;
  const ageRefusalText = useAgeRefusalText(resolvedInputs.ageYears, date, recipient?.details.label);
  const isAgeValid = ageRefusalText === null && !ageField?.error;
  const errorText = ageRefusalText ?? failureText;

  async function saveMeasurement(shouldAddAnother: boolean): Promise<void> {
    setHasTriedToSave(true);
    if (!recipient) return;
    await submit(
      () => addMeasurement(recipient.target, { date, module: request.moduleId, inputs }),
      (individualId) => {
        trackEvent('saved', { module: request.moduleId });
        Keyboard.dismiss();
        closeSheet(() => onSaved({ individualId, date, shouldAddAnother }));
      },
    );
  }

  const isDisabled = selection === null || !isAgeValid;
  const preview = isAgeValid && (
    <SavePreview
      moduleId={request.moduleId}
      enteredInputs={request.inputs}
      resolvedInputs={resolvedInputs}
      isAgeFromBirthYear={ageField === null}
    />
  );
  const footer = (
    <>
      {isPreviewPinned && preview}
      {errorText !== null && <Message kind="error">{errorText}</Message>}
      <Button
        label={t('common.save')}
        isDisabled={isDisabled}
        onPress={() => saveMeasurement(false)}
      />
      {request.origin && (
        <Button
          label={t('save.addAnother')}
          variant="tonal"
          isSmall
          isDisabled={isDisabled}
          onPress={() => saveMeasurement(true)}
        />
      )}
    </>
  );

  return (
    <SheetPage title={t('calculator.saveToIndividual')} footer={footer}>
      <IndividualShortlist
        selection={selection}
        onSelect={form.setSelection}
        onOpenSearch={() => onOpenPage('search')}
      />
      {selection === 'new' && (
        <IndividualFields
          form={form.individualForm}
          errors={hasTriedToSave ? form.individualErrors : null}
          onChange={form.setIndividualForm}
        />
      )}
      <DateField date={date} onPress={() => onOpenPage('calendar')} />
      <AgeOnDateField form={form} />
      {!isPreviewPinned && preview}
    </SheetPage>
  );
}
