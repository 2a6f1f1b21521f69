import { useMemo, useState } from 'react';

import { filterByLabel } from '@/domain/followUp/search';
import type { IndividualHistory } from '@/domain/types';

import { useSortedHistories } from './useSortedHistories';

interface HistorySearch {
  query: string;
  setQuery: (query: string) => void;
  matches: IndividualHistory[];
}

export function useHistorySearch(): HistorySearch {
  const histories = useSortedHistories();
  const [query, setQuery] = useState('');
  const matches = useMemo(() => filterByLabel(histories, query), [histories, query]);
  return { query, setQuery, matches };
}
