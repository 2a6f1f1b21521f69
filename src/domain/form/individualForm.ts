import { getYear } from '../dates';
import {
  AGE_RANGE,
  isInRange,
  MAX_LABEL_LENGTH,
  MAX_NOTES_LENGTH,
  MIN_BIRTH_YEAR,
  type Range,
} from '../limits';
import type { IndividualDetails, LocalDate, Sex } from '../types';
import { isBlank, parseDecimal } from './decimal';

export interface IndividualForm {
  label: string;
  sex: Sex | null;
  birthYear: string;
  notes: string;
}

export type IndividualFormErrors = Record<keyof IndividualForm, boolean>;

export const EMPTY_INDIVIDUAL_FORM: IndividualForm = {
  label: '',
  sex: null,
  birthYear: '',
  notes: '',
};

/** Counts code points, so that an emoji outside the basic plane is one character. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function isValidLabel(label: string): boolean {
  return !isBlank(label) && countCharacters(label) <= MAX_LABEL_LENGTH;
}

export function isValidNotes(notes: string): boolean {
  return countCharacters(notes) <= MAX_NOTES_LENGTH;
}

export function getBirthYearRange(today: LocalDate): Range {
  return { min: MIN_BIRTH_YEAR, max: getYear(today) - AGE_RANGE.min };
}

export function createIndividualForm({
  label,
  sex,
  birthYear,
  notes,
}: IndividualDetails): IndividualForm {
  return { label, sex, birthYear: birthYear === null ? '' : String(birthYear), notes };
}

/** `details` is null when any entry of `errors` is true. */
export function parseIndividualForm(
  form: IndividualForm,
  today: LocalDate,
): { details: IndividualDetails | null; errors: IndividualFormErrors } {
  const label = form.label.trim().normalize('NFC');
  const notes = form.notes.trim();
  const birthYear = parseDecimal(form.birthYear);
  const isBirthYearValid =
    birthYear !== null &&
    Number.isInteger(birthYear) &&
    isInRange(birthYear, getBirthYearRange(today));
  const errors: IndividualFormErrors = {
    label: !isValidLabel(label),
    sex: form.sex === null,
    birthYear: !isBlank(form.birthYear) && !isBirthYearValid,
    notes: !isValidNotes(notes),
  };
  if (form.sex === null || Object.values(errors).includes(true)) return { details: null, errors };
  return { details: { label, sex: form.sex, birthYear, notes }, errors };
}
