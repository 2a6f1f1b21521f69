import type { TFunction } from 'i18next';
import moment from 'moment';
import 'moment/locale/de';
import 'moment/locale/es';
import 'moment/locale/fr';
import 'moment/locale/it';
import 'moment/locale/pt';
import 'moment/locale/tr';
import { createContext, use } from 'react';

import type { FormatDecimal } from '@/domain/form/decimal';
import { EQUATIONS } from '@/domain/modules';
import { roundHalfUp } from '@/domain/rounding';
import type { EquationId, Result } from '@/domain/types';

import type en from './locales/en.json';

export const NO_VALUE = '–';

export interface Formatter {
  /** Never groups digits: a grouping mark reads as a decimal separator in other languages. */
  formatDecimal: FormatDecimal;
  formatSigned: (value: number, decimals: number) => string;
  /** The rounded value, without its unit. */
  formatResult: (result: Result) => string;
  formatUnit: (equationId: EquationId) => string;
  formatResultWithUnit: (result: Result) => string;
  formatEquationName: (equationId: EquationId, usesRaceFactor: boolean) => string;
  /** Accepts a local date or an ISO timestamp. */
  formatDate: (date: string, format?: keyof typeof en.dateFormats) => string;
  /** "a, b and c". Hermes has no Intl.ListFormat. */
  formatList: (items: readonly string[]) => string;
}

/** Constructing an Intl.NumberFormat is a native call on Hermes, so instances are reused. */
const numberFormats = new Map<string, Intl.NumberFormat>();

function getNumberFormat(
  language: string,
  minDecimals: number,
  maxDecimals: number,
): Intl.NumberFormat {
  const key = `${language}:${minDecimals}:${maxDecimals}`;
  const numberFormat =
    numberFormats.get(key) ??
    new Intl.NumberFormat(language, {
      minimumFractionDigits: minDecimals,
      maximumFractionDigits: maxDecimals,
      useGrouping: false,
    });
  numberFormats.set(key, numberFormat);
  return numberFormat;
}

export function createFormatter(language: string, t: TFunction): Formatter {
  const formatDecimal: FormatDecimal = (value, minDecimals, maxDecimals = minDecimals) =>
    getNumberFormat(language, minDecimals, maxDecimals).format(roundHalfUp(value, maxDecimals));
  const formatResult = ({ module, value }: Result): string =>
    formatDecimal(value, EQUATIONS[module].quantity.decimals);
  const formatUnit = (equationId: EquationId): string =>
    t(`units.${EQUATIONS[equationId].quantity.id}`);

  return {
    formatDecimal,
    formatResult,
    formatUnit,
    formatResultWithUnit: (result) =>
      joinValueAndUnit(formatResult(result), formatUnit(result.module)),
    formatSigned: (value, decimals) => {
      const magnitude = formatDecimal(Math.abs(value), decimals);
      if (roundHalfUp(Math.abs(value), decimals) === 0) return magnitude;
      return (value < 0 ? '−' : '+') + magnitude;
    },
    formatEquationName: (equationId, usesRaceFactor) => {
      const equation = t(`modules.${equationId}.shortName`);
      return usesRaceFactor ? t('result.withRaceFactor', { equation }) : equation;
    },
    // Importing a moment locale changes the global one, so every call names the language.
    formatDate: (date, format = 'date') =>
      moment(date)
        .locale(language)
        .format(t(`dateFormats.${format}`)),
    formatList: (items) =>
      items.length < 2
        ? items.join('')
        : t('common.listPair', { first: items.slice(0, -1).join(', '), last: items.at(-1) }),
  };
}

export const FormatterContext = createContext<Formatter | null>(null);

export function useFormatter(): Formatter {
  const formatter = use(FormatterContext);
  if (!formatter) throw new Error('useFormatter requires a FormatterContext provider.');
  return formatter;
}

/** Uses a no-break space, so that a line never ends between a value and its unit. */
export function joinValueAndUnit(value: string, unit: string): string {
  return `${value}\u00A0${unit}`;
}

/** Joins independent facts, such as an equation and a date. Empty entries are dropped. */
export function joinFacts(...facts: (string | null | undefined | false)[]): string {
  return facts.filter(Boolean).join(' · ');
}
