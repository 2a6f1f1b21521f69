import { createIndividualForm, parseIndividualForm, type IndividualForm } from './individualForm';
import { MALE_DETAILS } from '../../../test/fixtures/builders';

const TODAY = '2026-03-10';

function parseForm(overrides: Partial<IndividualForm>): ReturnType<typeof parseIndividualForm> {
  return parseIndividualForm(
    { label: 'A', sex: 'male', birthYear: '', notes: '', ...overrides },
    TODAY,
  );
}

it.each<[string, Partial<IndividualForm>, object]>([
  ['trims the label', { label: '  Patient A ' }, { label: 'Patient A' }],
  [
    'accepts 40 characters after trimming',
    { label: ` ${'a'.repeat(40)} ` },
    { label: 'a'.repeat(40) },
  ],
  ['counts an emoji as one character', { label: '🙂'.repeat(40) }, { label: '🙂'.repeat(40) }],
  [
    'composes accents before counting',
    { label: 'e\u0301'.repeat(40) },
    { label: '\u00E9'.repeat(40) },
  ],
  ['accepts 500 characters of notes', { notes: 'n'.repeat(500) }, { notes: 'n'.repeat(500) }],
  ['reads a blank birth year as null', { birthYear: ' ' }, { birthYear: null }],
  ['accepts the birth year 1900', { birthYear: '1900' }, { birthYear: 1900 }],
  ['accepts the birth year of an 18-year-old', { birthYear: '2008' }, { birthYear: 2008 }],
])('%s', (_, overrides, expectedDetails) => {
  expect(parseForm(overrides).details).toMatchObject(expectedDetails);
});

it.each<[keyof IndividualForm, string, string | null]>([
  ['label', 'of spaces', '   '],
  ['label', 'of 41 characters', 'a'.repeat(41)],
  ['sex', 'left unset', null],
  ['birthYear', 'before 1900', '1899'],
  ['birthYear', 'of a minor', '2009'],
  ['birthYear', 'with a fraction', '1957.5'],
  ['birthYear', 'with a letter', '19x7'],
  ['notes', 'of 501 characters', 'n'.repeat(501)],
])('rejects %s %s', (key, _, value) => {
  expect(parseForm({ [key]: value })).toEqual({
    details: null,
    errors: { label: false, sex: false, birthYear: false, notes: false, [key]: true },
  });
});

it.each([1957, null])('reopens details with birth year %s unchanged', (birthYear) => {
  const details = { ...MALE_DETAILS, birthYear, notes: 'Line 1\nLine 2' };
  expect(parseIndividualForm(createIndividualForm(details), TODAY).details).toEqual(details);
});
