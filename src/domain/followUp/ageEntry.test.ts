import { getAgeOnDate } from './ageEntry';

const PREFILLED_AGE = { text: '60', date: '2026-03-10', isTyped: false };
const TYPED_AGE = { ...PREFILLED_AGE, isTyped: true };

it.each([
  ['2021-03-10', '55'],
  ['2025-12-31', '59'],
  ['2027-01-01', '61'],
])('shifts a prefilled age to %s by calendar years', (date, text) => {
  expect(getAgeOnDate(PREFILLED_AGE, date)).toEqual({ text, suggestedText: null });
});

it('keeps a typed age and offers the shifted one', () => {
  expect(getAgeOnDate(TYPED_AGE, '2021-03-10')).toEqual({ text: '60', suggestedText: '55' });
});

it('offers nothing within the same year', () => {
  expect(getAgeOnDate(TYPED_AGE, '2026-01-01')).toEqual({ text: '60', suggestedText: null });
});

it('does not offer an age below 18', () => {
  expect(getAgeOnDate({ ...TYPED_AGE, text: '20' }, '2021-03-10')).toEqual({
    text: '20',
    suggestedText: null,
  });
});

it.each(['', '6x'])('leaves the text %j unchanged', (text) => {
  expect(getAgeOnDate({ ...PREFILLED_AGE, text }, '2021-03-10')).toEqual({
    text,
    suggestedText: null,
  });
});
