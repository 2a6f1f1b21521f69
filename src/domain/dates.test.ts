/** @jest-environment ./test/fixtures/timeZoneEnvironment.js */
import { createTimeTicks } from './chart/timeAxis';
import { getDayNumber, getToday, getYear } from './dates';

declare function setTimeZone(timeZone: string): void;

afterEach(() => jest.useRealTimers());

describe('getToday', () => {
  it.each([
    ['Europe/Istanbul', '2026-03-10T00:30+03:00'],
    ['America/Los_Angeles', '2026-03-10T23:30-07:00'],
    ['Pacific/Kiritimati', '2026-03-10T00:00+14:00'],
  ])('is 10 March in %s at %s', (timeZone, time) => {
    setTimeZone(timeZone);
    jest.useFakeTimers({ now: new Date(time) });
    expect(getToday()).toBe('2026-03-10');
  });

  it('advances at local midnight', () => {
    setTimeZone('Europe/Istanbul');
    jest.useFakeTimers({ now: new Date('2026-03-10T23:59+03:00') });
    const before = getToday();
    jest.advanceTimersByTime(60_000);
    expect([before, getToday()]).toEqual(['2026-03-10', '2026-03-11']);
  });
});

describe.each(['Europe/Istanbul', 'America/Los_Angeles', 'America/Santiago'])(
  'in %s',
  (timeZone) => {
    beforeEach(() => setTimeZone(timeZone));

    it('keeps the first and last day of a year in that year', () => {
      expect(['2026-01-01', '2026-12-31'].map(getYear)).toEqual([2026, 2026]);
    });

    it('counts whole days across a daylight saving change', () => {
      expect(getDayNumber('2026-05-01') - getDayNumber('2026-03-01')).toBe(61);
    });

    it('puts year ticks on 1 January', () => {
      expect(createTimeTicks('2025-01-01', '2026-01-01').dates).toEqual([
        '2025-01-01',
        '2026-01-01',
      ]);
    });

    // In Santiago, 2025-09-07 begins at 01:00.
    it('keeps day ticks from a date without a midnight', () => {
      expect(createTimeTicks('2025-09-07', '2025-09-09').dates).toEqual([
        '2025-09-07',
        '2025-09-08',
        '2025-09-09',
      ]);
    });
  },
);
