import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallow } from 'zustand/shallow';

import { getToday } from '@/domain/dates';
import {
  countCharacters,
  parseIndividualForm,
  type IndividualForm,
} from '@/domain/form/individualForm';
import { MAX_NOTES_LENGTH } from '@/domain/limits';
import type { IndividualDetails } from '@/domain/types';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { TextField } from '@/ui/form/TextField';
import { StackHeader } from '@/ui/layout/Header';
import { Screen, ScreenFooter, ScreenScrollView } from '@/ui/layout/Screen';
import { Message } from '@/ui/Message';
import { showToast } from '@/ui/overlay/Toast';

import { useDiscardGuard } from '../useDiscardGuard';
import { useSubmit } from '../useSubmit';
import { IndividualFields } from './IndividualFields';

interface IndividualFormScreenProps<Outcome> {
  title: string;
  initialForm: IndividualForm;
  /** Resolves to false to keep the form open without saving. */
  confirmSave?: (details: IndividualDetails) => Promise<boolean>;
  saveDetails: (details: IndividualDetails) => Promise<Outcome>;
  onSaved: (outcome: Outcome) => void;
}

export function IndividualFormScreen<Outcome>({
  title,
  initialForm,
  confirmSave,
  saveDetails,
  onSaved,
}: IndividualFormScreenProps<Outcome>): ReactElement {
  const { t } = useTranslation();
  const [form, setForm] = useState(initialForm);
  const [hasTriedToSave, setHasTriedToSave] = useState(false);
  const { submit, failureText } = useSubmit();
  const disableDiscardGuard = useDiscardGuard(!shallow(form, initialForm));
  const { details, errors } = parseIndividualForm(form, getToday());

  async function saveForm(): Promise<void> {
    setHasTriedToSave(true);
    if (!details || (confirmSave && !(await confirmSave(details)))) return;
    await submit(
      () => saveDetails(details),
      (outcome) => {
        disableDiscardGuard();
        showToast(t('common.saved'));
        onSaved(outcome);
      },
    );
  }

  return (
    <Screen>
      <StackHeader title={title} />
      <ScreenScrollView>
        <Card className="gap-3 p-card-padding">
          <IndividualFields
            form={form}
            errors={hasTriedToSave ? errors : null}
            onChange={setForm}
          />
          <View className="gap-2">
            <TextField
              label={t('individual.notes')}
              placeholder={t('common.optional')}
              multiline
              autoCorrect
              value={form.notes}
              onChangeText={(notes) => setForm({ ...form, notes })}
              isInvalid={errors.notes}
            />
            {errors.notes && (
              <Message kind="error">
                {t('individual.errors.notes', {
                  max: MAX_NOTES_LENGTH,
                  length: countCharacters(form.notes.trim()),
                })}
              </Message>
            )}
          </View>
        </Card>
        <View className="px-1">
          <Message>{t('individual.birthYearHint')}</Message>
        </View>
      </ScreenScrollView>
      <ScreenFooter>
        {failureText !== null && <Message kind="error">{failureText}</Message>}
        <Button label={t('common.save')} onPress={saveForm} />
      </ScreenFooter>
    </Screen>
  );
}
