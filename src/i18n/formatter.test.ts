/** @jest-environment ./test/fixtures/timeZoneEnvironment.js */
import * as fc from 'fast-check';

import { parseDecimal } from '@/domain/form/decimal';
import { EQUATIONS } from '@/domain/modules';
import type { EquationId, Result } from '@/domain/types';

import { createI18n } from './createI18n';
import { createFormatter, joinFacts, type Formatter } from './formatter';
import { LANGUAGES, type Language } from './languages';
import { createDecimalTextArbitrary, PROPERTY_OPTIONS } from '../../test/fixtures/arbitraries';

declare function setTimeZone(timeZone: string): void;

function buildFormatter(language: Language): Formatter {
  return createFormatter(language, createI18n(language).t);
}

function buildResult(module: EquationId, value: number): Result {
  return { module, value, unit: EQUATIONS[module].quantity.unit, stage: null };
}

describe('numbers', () => {
  it.each(LANGUAGES)('use the decimal separator of %s', (language) => {
    expect(buildFormatter(language).formatResult(buildResult('bmi', 22.74))).toBe(
      language === 'en' ? '22.7' : '22,7',
    );
  });

  it.each(LANGUAGES)('have no thousands separator in %s', (language) => {
    expect(buildFormatter(language).formatResult(buildResult('mdrd', 1387.2))).toBe('1387');
  });

  it.each(LANGUAGES)('parse back to the same value in %s', (language) => {
    const { formatDecimal } = buildFormatter(language);
    fc.assert(
      fc.property(
        createDecimalTextArbitrary(0.1, 1768, 4).map(Number),
        (value) => parseDecimal(formatDecimal(value, 0, 4)) === value,
      ),
      PROPERTY_OPTIONS,
    );
  });

  it.each([
    ['ckdepi2021cr', 68.63, '69\u00A0mL/min/1.73 m²'],
    ['ckdepi2021cr', 59.49999999999999, '60\u00A0mL/min/1.73 m²'],
    ['cockcroftGault', 77.78, '78\u00A0mL/min'],
    ['bmi', 24.98, '25.0\u00A0kg/m²'],
    ['bsa', 2, '2.00\u00A0m²'],
  ] as const)('show %s %d as %j', (equationId, value, expected) => {
    expect(buildFormatter('en').formatResultWithUnit(buildResult(equationId, value))).toBe(
      expected,
    );
  });

  it.each([
    [-5, 0, '−5'],
    [-4.997, 1, '−5,0'],
    [0.2, 1, '+0,2'],
    [0, 0, '0'],
    [-0.04, 1, '0,0'],
  ])('show the change %d with %d decimals as %s', (value, decimals, expected) => {
    expect(buildFormatter('de').formatSigned(value, decimals)).toBe(expected);
  });
});

describe('dates', () => {
  it.each([
    ['en', '10 March 2026'],
    ['de', '10. März 2026'],
    ['es', '10 de marzo de 2026'],
    ['fr', '10 mars 2026'],
    ['it', '10 marzo 2026'],
    ['pt', '10 de março de 2026'],
    ['tr', '10 Mart 2026'],
  ] as const)('are written in %s as %s', (language, expected) => {
    expect(buildFormatter(language).formatDate('2026-03-10', 'longDate')).toBe(expected);
  });

  it.each(['Europe/Istanbul', 'America/Los_Angeles'])('keep their day in %s', (timeZone) => {
    setTimeZone(timeZone);
    expect(buildFormatter('en').formatDate('2026-03-10')).toBe('10 Mar 2026');
  });

  it.each([
    ['Europe/Istanbul', '10 Mar, 00:30'],
    ['America/Los_Angeles', '9 Mar, 14:30'],
  ])('show a timestamp in the local time of %s', (timeZone, expected) => {
    setTimeZone(timeZone);
    expect(buildFormatter('en').formatDate('2026-03-09T21:30:00.000Z', 'dateTime')).toBe(expected);
  });
});

describe('lists', () => {
  it.each([
    ['en', ['a'], 'a'],
    ['en', ['a', 'b', 'c'], 'a, b and c'],
    ['de', ['a', 'b'], 'a und b'],
    ['tr', ['a', 'b'], 'a ve b'],
  ] as const)('in %s join %j as %j', (language, items, expected) => {
    expect(buildFormatter(language).formatList(items)).toBe(expected);
  });

  it('of facts drop the empty ones', () => {
    expect(joinFacts('MDRD', null, false, '', '2026')).toBe('MDRD · 2026');
  });
});
