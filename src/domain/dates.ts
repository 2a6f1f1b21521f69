import moment from 'moment';

import type { LocalDate } from './types';

export const LOCAL_DATE_FORMAT = 'YYYY-MM-DD';

const MS_PER_DAY = 86_400_000;

export function getToday(): LocalDate {
  return moment().format(LOCAL_DATE_FORMAT);
}

export function getYear(date: LocalDate): number {
  return Number(date.slice(0, 4));
}

/** Days since 1970-01-01. The result is the same in every time zone. */
export function getDayNumber(date: LocalDate): number {
  return Date.parse(date) / MS_PER_DAY;
}
