import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';

import { getToday } from '@/domain/dates';
import {
  getBirthYearRange,
  type IndividualForm,
  type IndividualFormErrors,
} from '@/domain/form/individualForm';
import { MAX_LABEL_LENGTH } from '@/domain/limits';
import { SexField } from '@/ui/form/SexField';
import { TextField } from '@/ui/form/TextField';
import { WrapColumn, WrapRow } from '@/ui/layout/WrapRow';
import { Message } from '@/ui/Message';
import { useIsSheetOpening } from '@/ui/overlay/Sheet';

interface IndividualFieldsProps {
  form: IndividualForm;
  /** Null until the user has tried to save. */
  errors: IndividualFormErrors | null;
  onChange: (form: IndividualForm) => void;
}

/** Label, sex and birth year, shared by the full form and the save sheet. */
export function IndividualFields({ form, errors, onChange }: IndividualFieldsProps): ReactElement {
  const { t } = useTranslation();
  const labelInput = useRef<TextInput>(null);
  const [wasLabelBlank] = useState(form.label === '');
  const shouldFocusLabel = !useIsSheetOpening() && wasLabelBlank;

  useEffect(() => {
    if (shouldFocusLabel) labelInput.current?.focus();
  }, [shouldFocusLabel]);

  return (
    <>
      <View className="gap-2">
        <TextField
          label={t('individual.label')}
          placeholder={t('individual.labelPlaceholder')}
          value={form.label}
          onChangeText={(label) => onChange({ ...form, label })}
          isInvalid={errors?.label}
          ref={labelInput}
          autoCapitalize="words"
          enterKeyHint="done"
        />
        {errors?.label && (
          <Message kind="error">{t('individual.errors.label', { max: MAX_LABEL_LENGTH })}</Message>
        )}
      </View>
      <View className="gap-2">
        <WrapRow>
          <WrapColumn minWidth={160}>
            <SexField sex={form.sex} onSelect={(sex) => onChange({ ...form, sex })} />
          </WrapColumn>
          <WrapColumn minWidth={108}>
            <TextField
              label={t('individual.birthYear')}
              placeholder={t('common.optional')}
              inputMode="numeric"
              value={form.birthYear}
              onChangeText={(birthYear) => onChange({ ...form, birthYear })}
              isInvalid={errors?.birthYear}
            />
          </WrapColumn>
        </WrapRow>
        {errors?.sex && <Message kind="error">{t('individual.errors.sex')}</Message>}
        {errors?.birthYear && (
          <Message kind="error">
            {t('individual.errors.birthYear', { ...getBirthYearRange(getToday()) })}
          </Message>
        )}
      </View>
    </>
  );
}
