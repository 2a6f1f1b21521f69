import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Evaluation } from '@/domain/form/evaluateForm';
import type { ModuleId } from '@/domain/types';
import { SharedImage } from '@/features/sharing/SharedImage';
import { useDescribeInputs } from '@/i18n/describeInputs';

import { BodySummary } from './BodySummary';
import { ResultPanel } from './ResultPanel';

export function ResultImage({
  moduleId,
  evaluation,
}: {
  moduleId: ModuleId;
  evaluation: Evaluation;
}): ReactElement {
  const { t } = useTranslation();
  const describeInputs = useDescribeInputs();
  return (
    <SharedImage
      title={t(`modules.${moduleId}.title`)}
      subtitle={t(`modules.${moduleId}.subtitle`)}
      inputs={describeInputs(moduleId, evaluation.inputs)}
    >
      <ResultPanel moduleId={moduleId} evaluation={evaluation} />
      {moduleId === 'all' && <BodySummary inputs={evaluation.inputs} />}
    </SharedImage>
  );
}
