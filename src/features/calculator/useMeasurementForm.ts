import { useMemo, useState } from 'react';
import { shallow } from 'zustand/shallow';

import { getAgeOnDate, type AgeEntry } from '@/domain/followUp/ageEntry';
import { resolveMeasurementInputs } from '@/domain/followUp/measurements';
import { evaluateForm, type Evaluation } from '@/domain/form/evaluateForm';
import { createFormState, setFormText, type FormState } from '@/domain/form/formState';
import type { Individual, LocalDate, Measurement } from '@/domain/types';
import { useFormatter } from '@/i18n/formatter';
import { useSetting } from '@/storage/stores';

interface MeasurementForm {
  form: FormState;
  changeForm: (form: FormState) => void;
  evaluation: Evaluation;
  date: LocalDate;
  setDate: (date: LocalDate) => void;
  /** Null without a birth year. */
  derivedAge: number | null;
  ageEntry: AgeEntry;
  setAgeEntry: (entry: AgeEntry) => void;
  hasChanges: boolean;
}

/** The calculator form of a stored measurement, whose age follows the date. */
export function useMeasurementForm(
  individual: Individual,
  measurement: Measurement,
): MeasurementForm {
  const { formatDecimal } = useFormatter();
  const unitSystem = useSetting('unitSystem');
  const [initialForm] = useState(() =>
    createFormState(measurement.inputs, unitSystem, formatDecimal),
  );
  const [editedForm, setEditedForm] = useState(initialForm);
  const [date, setDate] = useState(measurement.date);
  const [ageEntry, setAgeEntry] = useState<AgeEntry>({
    text: initialForm.texts.age,
    date,
    isTyped: false,
  });

  const derivedAge = resolveMeasurementInputs(individual, date, {
    ...measurement.inputs,
    ageYears: null,
  }).ageYears;
  const ageText = derivedAge === null ? getAgeOnDate(ageEntry, date).text : String(derivedAge);
  const form = useMemo(() => setFormText(editedForm, 'age', ageText), [editedForm, ageText]);
  const evaluation = useMemo(
    () => evaluateForm(measurement.module, form),
    [measurement.module, form],
  );

  function changeForm(changedForm: FormState): void {
    if (changedForm.texts.age !== ageText)
      setAgeEntry({ text: changedForm.texts.age, date, isTyped: true });
    setEditedForm(changedForm);
  }

  const hasChanges =
    date !== measurement.date ||
    form.black !== initialForm.black ||
    !shallow(form.texts, initialForm.texts) ||
    form.creatinineUnit !== initialForm.creatinineUnit;
  return {
    form,
    changeForm,
    evaluation,
    date,
    setDate,
    derivedAge,
    ageEntry,
    setAgeEntry,
    hasChanges,
  };
}
