import { useState } from 'react';

import { getToday, getYear } from '@/domain/dates';
import { getAgeOnDate, type AgeEntry } from '@/domain/followUp/ageEntry';
import {
  EMPTY_INDIVIDUAL_FORM,
  parseIndividualForm,
  type IndividualForm,
  type IndividualFormErrors,
} from '@/domain/form/individualForm';
import { parseAge, type FieldError } from '@/domain/form/parseFields';
import type { IndividualDetails, Inputs, LocalDate, ModuleId } from '@/domain/types';
import type { SaveTarget } from '@/storage/followUpStore';
import { useFollowUpStore } from '@/storage/stores';

export interface SaveRequest {
  moduleId: ModuleId;
  inputs: Inputs;
  /** Set when the calculator was opened from an individual. */
  origin?: { individualId: string; isAgePrefilled: boolean };
}

export type Selection = { individualId: string } | 'new' | null;

export interface SaveForm {
  selection: Selection;
  setSelection: (selection: Selection) => void;
  individualForm: IndividualForm;
  setIndividualForm: (form: IndividualForm) => void;
  individualErrors: IndividualFormErrors;
  date: LocalDate;
  setDate: (date: LocalDate) => void;
  /** Null unless "Age on this date" applies. */
  ageField: { entry: AgeEntry; text: string; error: FieldError | null } | null;
  setAgeEntry: (entry: AgeEntry) => void;
  /** Null while no individual is chosen or the new one is invalid. */
  recipient: { target: SaveTarget; details: IndividualDetails } | null;
  /** The calculator's inputs with the age on `date`. */
  inputs: Inputs;
}

export function useSaveForm({ inputs, origin }: SaveRequest): SaveForm {
  const histories = useFollowUpStore((state) => state.histories);
  const [today] = useState(getToday);
  const [date, setDate] = useState(today);
  const [editedAgeEntry, setAgeEntry] = useState<AgeEntry | null>(null);
  const [individualForm, setIndividualForm] = useState({
    ...EMPTY_INDIVIDUAL_FORM,
    sex: inputs.sex,
  });
  const [selection, setSelection] = useState<Selection>(() => {
    if (origin) return { individualId: origin.individualId };
    return histories.size === 0 ? 'new' : null;
  });

  const { details: newIndividual, errors: individualErrors } = parseIndividualForm(
    individualForm,
    today,
  );

  function getRecipient(): SaveForm['recipient'] {
    if (selection === 'new')
      return newIndividual && { target: { newIndividual }, details: newIndividual };
    const history = selection && histories.get(selection.individualId);
    return selection && history ? { target: selection, details: history.individual } : null;
  }
  const recipient = getRecipient();

  function getAgeField(): SaveForm['ageField'] {
    const hasBirthYear = (recipient?.details.birthYear ?? null) !== null;
    if (inputs.ageYears === null || hasBirthYear) return null;
    if (editedAgeEntry === null && getYear(date) === getYear(today)) return null;
    const entry = editedAgeEntry ?? {
      text: String(inputs.ageYears),
      date: today,
      isTyped: !origin?.isAgePrefilled,
    };
    const { text } = getAgeOnDate(entry, date);
    const { value, error } = parseAge(text);
    return { entry, text, error: value === null ? (error ?? 'outOfRange') : null };
  }
  const ageField = getAgeField();

  return {
    selection,
    setSelection,
    individualForm,
    setIndividualForm,
    individualErrors,
    date,
    setDate,
    ageField,
    setAgeEntry,
    recipient,
    inputs: ageField ? { ...inputs, ageYears: parseAge(ageField.text).value } : inputs,
  };
}
