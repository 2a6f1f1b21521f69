import type { IndividualHistory } from '../types';

/** Lowercase letters that Unicode normalization does not decompose. */
const LETTER_FOLDS: Record<string, string> = {
  ı: 'i',
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  œ: 'oe',
  æ: 'ae',
  '’': "'",
};
const FOLDED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_FOLDS).join('')}]`, 'g');
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;

function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(COMBINING_MARK_PATTERN, '')
    .toLowerCase()
    .replace(FOLDED_LETTER_PATTERN, (letter) => LETTER_FOLDS[letter] ?? letter);
}

/** Keeps the individuals whose label contains every word of `query`, ignoring case and accents. */
export function filterByLabel(histories: IndividualHistory[], query: string): IndividualHistory[] {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return histories;
  return histories.filter(({ individual }) => {
    const label = foldText(individual.label);
    return words.every((word) => label.includes(word));
  });
}

export function sortByRecentActivity(histories: Iterable<IndividualHistory>): IndividualHistory[] {
  return [...histories].sort(({ individual: first }, { individual: second }) => {
    if (first.updatedAt === second.updatedAt) return 0;
    return first.updatedAt < second.updatedAt ? 1 : -1;
  });
}
