import type { ReactElement } from 'react';

import type { Evaluation } from '@/domain/form/evaluateForm';
import { getModuleDefinition } from '@/domain/modules';
import type { ModuleId } from '@/domain/types';

import { ResultCard } from './ResultCard';
import { ResultGrid } from './ResultGrid';
import type { ResultDensity } from './useResultLayout';

interface ResultPanelProps {
  moduleId: ModuleId;
  evaluation: Evaluation;
  density?: ResultDensity;
}

export function ResultPanel({
  moduleId,
  evaluation,
  density = 'full',
}: ResultPanelProps): ReactElement {
  return moduleId === 'all' ? (
    <ResultGrid
      equationIds={getModuleDefinition(moduleId).equationIds}
      evaluation={evaluation}
      isCompact={density !== 'full'}
    />
  ) : (
    <ResultCard equationId={moduleId} evaluation={evaluation} density={density} />
  );
}
