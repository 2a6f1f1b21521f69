import { createI18n } from './createI18n';
import { LANGUAGES, type Language } from './languages';

interface TextTree {
  [key: string]: string | TextTree;
}

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER_PATTERN = /{{.*?}}/g;

function flattenTexts(tree: TextTree, prefix = ''): [key: string, text: string][] {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

/** Reads through `createI18n`, so that a locale file that is not registered fails too. */
function getTexts(language: Language): Record<string, string> {
  const tree = createI18n(language).getResourceBundle(language, 'translation') as TextTree;
  return Object.fromEntries(flattenTexts(tree));
}

/** Replaces the plural keys in `keys` with one key per plural category of `language`. */
function expandPluralKeys(keys: string[], language: Language): Set<string> {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  return new Set(
    keys.flatMap((key) =>
      pluralCategories.map((category) => key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`)),
    ),
  );
}

function getPlaceholders(text = ''): Set<string> {
  return new Set(text.match(PLACEHOLDER_PATTERN));
}

describe.each(LANGUAGES)('%s', (language) => {
  const englishTexts = getTexts('en');
  const texts = getTexts(language);

  it('has the English keys, with its own plural categories', () => {
    const expectedKeys = expandPluralKeys(Object.keys(englishTexts), language);

    expect(new Set(Object.keys(texts))).toEqual(expectedKeys);
  });

  it('has the English placeholders in every text', () => {
    for (const [key, text] of Object.entries(texts)) {
      const englishText = englishTexts[key.replace(PLURAL_SUFFIX_PATTERN, '_other')];

      expect({ [key]: getPlaceholders(text) }).toEqual({ [key]: getPlaceholders(englishText) });
    }
  });

  it('has no empty text', () => {
    const emptyEntries = Object.entries(texts).filter(([, text]) => text.trim() === '');

    expect(emptyEntries).toEqual([]);
  });
});

it('uses the singular for a count of zero in French', () => {
  expect(createI18n('fr').t('followUp.recordCount', { count: 0 })).toBe('0 mesure');
});

it('gives the conversion from mg/L in the French unit hint', () => {
  expect(createI18n('fr').t('fieldErrors.unitHint')).toMatch(/mg\/L\s÷\s10\s=\smg\/dL/);
});
