import { getYear } from '../dates';
import { parseDecimal } from '../form/decimal';
import { parseAge } from '../form/parseFields';
import type { LocalDate } from '../types';

/** The age of an individual without a birth year, with the date on which it held. */
export interface AgeEntry {
  text: string;
  date: LocalDate;
  /** False for an age that the app prefilled or stored. */
  isTyped: boolean;
}

/** Moves an age that held on `fromDate` to `toDate`, by calendar years. */
export function shiftAge(ageYears: number, fromDate: LocalDate, toDate: LocalDate): number {
  return ageYears + getYear(toDate) - getYear(fromDate);
}

/** An age from the app shifts with the date. A typed age is kept, and the shifted one is offered. */
export function getAgeOnDate(
  entry: AgeEntry,
  date: LocalDate,
): { text: string; suggestedText: string | null } {
  const ageYears = parseDecimal(entry.text);
  if (ageYears === null || getYear(entry.date) === getYear(date)) {
    return { text: entry.text, suggestedText: null };
  }
  const shiftedText = String(shiftAge(ageYears, entry.date, date));
  if (!entry.isTyped) return { text: shiftedText, suggestedText: null };
  return { text: entry.text, suggestedText: parseAge(shiftedText).error ? null : shiftedText };
}
