import { useImperativeHandle, useRef, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';

import { isCreatinineUnitAmbiguous, setCreatinineUnit } from '@/domain/form/creatinineUnit';
import {
  FIELD_BY_TEXT_KEY,
  findFirstBlankKey,
  setFormText,
  type FormState,
  type NumericField,
  type TextKey,
} from '@/domain/form/formState';
import type { FieldErrors } from '@/domain/form/parseInputs';
import { getModuleDefinition } from '@/domain/modules';
import { CREATININE_UNITS, type ModuleId, type Sex } from '@/domain/types';
import { describeFieldError } from '@/i18n/describeFieldError';
import { useFormatter } from '@/i18n/formatter';
import { Card } from '@/ui/Card';
import { SexField } from '@/ui/form/SexField';
import { TextField, type TextFieldProps } from '@/ui/form/TextField';
import { useHasWindowWidth } from '@/ui/layout/useWindowSpace';
import { WrapColumn, WrapRow } from '@/ui/layout/WrapRow';
import { Divider } from '@/ui/ListGroup';
import { SwitchRow } from '@/ui/ListRow';
import { Message } from '@/ui/Message';
import { SegmentedControl } from '@/ui/SegmentedControl';

import { describeTextInput } from './describeTextInput';

const MIN_AGE_BESIDE_SEX_WIDTH = 355;

export interface CalculatorFormHandle {
  focusInput: (key: TextKey) => void;
}

/** What editing a stored measurement changes in the form. */
export interface MeasurementEditing {
  dateField: ReactNode;
  isAgeLocked: boolean;
  ageNote: ReactNode;
}

interface CalculatorFormProps {
  ref?: Ref<CalculatorFormHandle>;
  moduleId: ModuleId;
  form: FormState;
  errors: FieldErrors;
  /** The field being typed in. Its hint waits until typing pauses. */
  typingField: NumericField | null;
  onChange: (form: FormState) => void;
  onTyping: (field: NumericField | null) => void;
  editing?: MeasurementEditing;
}

export function CalculatorForm({
  ref,
  moduleId,
  form,
  errors,
  typingField,
  onChange,
  onTyping,
  editing,
}: CalculatorFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatter();
  const textInputs = useRef<Partial<Record<TextKey, TextInput | null>>>({});
  const { fields, hasRaceToggle } = getModuleDefinition(moduleId);
  const isAgeBesideSex = useHasWindowWidth(MIN_AGE_BESIDE_SEX_WIDTH);
  const firstBlankKey = findFirstBlankKey(form, fields);

  const focusInput = (key: TextKey): void => textInputs.current[key]?.focus();
  useImperativeHandle(ref, () => ({ focusInput }));

  function selectSex(sex: Sex): void {
    onChange({ ...form, sex });
    if (form.sex === null && firstBlankKey) focusInput(firstBlankKey);
  }

  function renderInput(key: TextKey, overrides?: Partial<TextFieldProps>): ReactElement {
    const field = FIELD_BY_TEXT_KEY[key];
    return (
      <TextField
        ref={(input) => {
          textInputs.current[key] = input;
        }}
        {...describeTextInput(key, form, { t, formatDecimal })}
        value={form.texts[key]}
        isInvalid={field in errors}
        autoFocus={!editing && key === firstBlankKey}
        onBlur={() => onTyping(null)}
        onChangeText={(text) => {
          onChange(setFormText(form, key, text));
          onTyping(field);
        }}
        {...overrides}
      />
    );
  }

  function renderError(field: NumericField): ReactNode {
    const error = errors[field];
    return (
      error && (
        <Message kind="error">
          {describeFieldError(field, error, form, { t, formatDecimal })}
        </Message>
      )
    );
  }

  const ageInput = renderInput('age', { readOnly: editing?.isAgeLocked });
  const ageError = !editing?.isAgeLocked && renderError('ageYears');
  const sexField = (
    <SexField sex={form.sex} onSelect={selectSex} isDisabled={editing !== undefined} />
  );
  const unitToggle = (
    <SegmentedControl
      label={t('fields.creatinineUnit')}
      variant="subtle"
      values={CREATININE_UNITS}
      selectedValue={form.creatinineUnit}
      onSelect={(unit) => onChange(setCreatinineUnit(form, unit, formatDecimal))}
      className="m-[3px] min-w-36 shrink"
    />
  );

  return (
    <Card>
      <View className="gap-3 p-card-padding">
        {editing?.dateField}
        {fields.includes('ageYears') && (
          <View className="gap-2">
            {isAgeBesideSex ? (
              <>
                <View className="flex-row items-end gap-3">
                  <View className="flex-[4]">{ageInput}</View>
                  <View className="flex-[5.6]">{sexField}</View>
                </View>
                {ageError}
              </>
            ) : (
              <>
                {ageInput}
                {ageError}
                {sexField}
              </>
            )}
            {editing?.ageNote}
          </View>
        )}
        {fields.includes('creatinineMgDl') && (
          <View className="gap-2">
            {renderInput('creatinine', { trailing: unitToggle })}
            {renderError('creatinineMgDl')}
            {typingField !== 'creatinineMgDl' && isCreatinineUnitAmbiguous(form) && (
              <Message kind="caution">{t('fieldErrors.unitHint')}</Message>
            )}
          </View>
        )}
        {fields.includes('cystatinMgL') && (
          <View className="gap-2">
            {renderInput('cystatin')}
            {renderError('cystatinMgL')}
          </View>
        )}
        {fields.includes('weightKg') && (
          <View className="gap-2">
            <WrapRow>
              <WrapColumn minWidth={130}>{renderInput('weight')}</WrapColumn>
              {fields.includes('heightCm') && form.unitSystem === 'metric' && (
                <WrapColumn minWidth={130}>{renderInput('height')}</WrapColumn>
              )}
            </WrapRow>
            {renderError('weightKg')}
            {fields.includes('heightCm') && form.unitSystem === 'imperial' && (
              <WrapRow>
                <WrapColumn minWidth={110}>{renderInput('height')}</WrapColumn>
                <WrapColumn minWidth={110}>{renderInput('inches')}</WrapColumn>
              </WrapRow>
            )}
            {renderError('heightCm')}
          </View>
        )}
      </View>
      {hasRaceToggle && (
        <>
          <Divider />
          <SwitchRow
            title={t('fields.black')}
            subtitle={t('fields.blackHint')}
            isChecked={form.black}
            onPress={() => onChange({ ...form, black: !form.black })}
          />
        </>
      )}
    </Card>
  );
}
