import { matchLanguage } from './languages';

it.each([
  [['de-AT'], 'de'],
  [['pt-BR'], 'pt'],
  [['es-419'], 'es'],
  [['fr'], 'fr'],
  [['it-CH'], 'it'],
  [['tr-Latn-TR'], 'tr'],
  [['nl'], 'en'],
  [['nl-DE'], 'en'],
  [['frr'], 'en'],
  [['nl-BE', 'fr-BE', 'de-BE'], 'fr'],
  [['en-GB', 'de-DE'], 'en'],
  [[], 'en'],
])('matches the device languages %j to %s', (languageTags, expected) => {
  expect(matchLanguage(languageTags)).toBe(expected);
});
