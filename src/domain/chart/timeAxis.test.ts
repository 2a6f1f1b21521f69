import * as fc from 'fast-check';

import { createTimeTicks } from './timeAxis';
import { createDateArbitrary, PROPERTY_OPTIONS } from '../../../test/fixtures/arbitraries';

it.each([
  ['2023-05-10', '2026-03-01', 'year', ['2024-01-01', '2025-01-01', '2026-01-01']],
  [
    '2016-01-01',
    '2025-06-01',
    'year',
    ['2016-01-01', '2018-01-01', '2020-01-01', '2022-01-01', '2024-01-01'],
  ],
  ['2025-11-15', '2026-02-28', 'month', ['2025-12-01', '2026-01-01', '2026-02-01']],
  ['2024-02-28', '2024-03-01', 'day', ['2024-02-28', '2024-02-29', '2024-03-01']],
  ['2026-03-01', '2026-03-01', 'day', ['2026-03-01']],
])('marks %s to %s by %s', (firstDate, lastDate, unit, dates) => {
  expect(createTimeTicks(firstDate, lastDate)).toEqual({ unit, dates });
});

describe.each([
  ['weeks', '2025-12-01', '2026-02-15'],
  ['months', '2024-01-01', '2026-03-10'],
  ['decades', '1950-01-01', '2026-03-10'],
])('for a period of %s', (_, minDate, maxDate) => {
  const periodArbitrary = fc
    .uniqueArray(createDateArbitrary(minDate, maxDate), { minLength: 2, maxLength: 2 })
    .map((dates) => dates.sort() as [string, string]);

  it('gives 2 to 5 distinct ticks', () => {
    fc.assert(
      fc.property(periodArbitrary, (period) => {
        const { dates } = createTimeTicks(...period);
        expect(new Set(dates).size).toBe(dates.length);
        expect([2, 3, 4, 5]).toContain(dates.length);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('keeps every tick within the period', () => {
    fc.assert(
      fc.property(periodArbitrary, ([firstDate, lastDate]) =>
        createTimeTicks(firstDate, lastDate).dates.every(
          (date) => date >= firstDate && date <= lastDate,
        ),
      ),
      PROPERTY_OPTIONS,
    );
  });
});
