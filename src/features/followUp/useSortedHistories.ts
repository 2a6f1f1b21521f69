import { useMemo } from 'react';

import { sortByRecentActivity } from '@/domain/followUp/search';
import type { IndividualHistory } from '@/domain/types';
import { useFollowUpStore } from '@/storage/stores';

export function useSortedHistories(): IndividualHistory[] {
  const histories = useFollowUpStore((state) => state.histories);
  return useMemo(() => sortByRecentActivity(histories.values()), [histories]);
}
