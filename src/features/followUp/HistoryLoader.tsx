import { useState, type ReactElement } from 'react';

import type { IndividualHistory } from '@/domain/types';
import { useFollowUpStore } from '@/storage/stores';
import { NotFoundScreen } from '@/ui/layout/NotFoundScreen';

import { FollowUpLoader } from './FollowUpLoader';

interface HistoryLoaderProps {
  individualId: string;
  children: (history: IndividualHistory) => ReactElement;
}

function LoadedHistory({ individualId, children }: HistoryLoaderProps): ReactElement {
  const storedHistory = useFollowUpStore((state) => state.histories.get(individualId));
  // After a deletion the screen keeps its content while it animates out.
  const [lastHistory, setLastHistory] = useState(storedHistory);
  if (storedHistory && storedHistory !== lastHistory) setLastHistory(storedHistory);

  const history = storedHistory ?? lastHistory;
  return history ? children(history) : <NotFoundScreen />;
}

/** Renders a screen for one individual, or the loading, failure or not-found state. */
export function HistoryLoader(props: HistoryLoaderProps): ReactElement {
  return (
    <FollowUpLoader>
      <LoadedHistory key={props.individualId} {...props} />
    </FollowUpLoader>
  );
}
