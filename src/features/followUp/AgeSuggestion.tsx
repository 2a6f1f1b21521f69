import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getYear } from '@/domain/dates';
import { getAgeOnDate, type AgeEntry } from '@/domain/followUp/ageEntry';
import type { LocalDate } from '@/domain/types';
import { Button } from '@/ui/Button';

interface AgeSuggestionProps {
  entry: AgeEntry;
  date: LocalDate;
  onAccept: (entry: AgeEntry) => void;
}

/** Offers the shifted age when a typed age is kept for a date in another year. */
export function AgeSuggestion({ entry, date, onAccept }: AgeSuggestionProps): ReactElement | null {
  const { t } = useTranslation();
  const { suggestedText } = getAgeOnDate(entry, date);
  if (suggestedText === null) return null;
  return (
    <Button
      label={t('save.useAge', { age: suggestedText, year: getYear(date) })}
      variant="tonal"
      isSmall
      className="max-w-full self-start"
      onPress={() => onAccept({ text: suggestedText, date, isTyped: false })}
    />
  );
}
