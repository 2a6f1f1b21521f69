import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { isModuleId } from '@/domain/modules';
import { HistoryLoader } from '@/features/followUp/HistoryLoader';
import { NotFoundScreen } from '@/ui/layout/NotFoundScreen';

import { Calculator } from './Calculator';

export function CalculatorScreen(): ReactElement {
  const { moduleId, individualId } = useLocalSearchParams<{
    moduleId: string;
    individualId?: string;
  }>();
  if (!isModuleId(moduleId)) return <NotFoundScreen />;

  // The key gives each module a new form, so laboratory values never carry over.
  if (individualId === undefined) return <Calculator key={moduleId} moduleId={moduleId} />;
  return (
    <HistoryLoader individualId={individualId}>
      {(history) => <Calculator key={moduleId} moduleId={moduleId} history={history} />}
    </HistoryLoader>
  );
}
