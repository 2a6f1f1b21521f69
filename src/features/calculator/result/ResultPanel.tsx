import type { ReactElement } from 'react';

import type { Evaluation } from '@/domain/form/evaluateForm';
import { getModuleDefinition } from '@/domain/modules';
import type { ModuleId } from '@/domain/types';

import { ResultCard } from './ResultCard';
import { ResultGrid } from './ResultGrid';

interface ResultPanelProps {
  moduleId: ModuleId;
  evaluation: Evaluation;
  isCompact?: boolean;
}

export function ResultPanel({
  moduleId,
  evaluation,
  isCompact = false,
}: ResultPanelProps): ReactElement {
  return moduleId === 'all' ? (
    <ResultGrid
      equationIds={getModuleDefinition(moduleId).equationIds}
      evaluation={evaluation}
      isCompact={isCompact}
    />
  ) : (
    <ResultCard equationId={moduleId} evaluation={evaluation} isCompact={isCompact} />
  );
}
