import Info from 'lucide-react-native/icons/info';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Evaluation } from '@/domain/form/evaluateForm';
import type { FormState, NumericField } from '@/domain/form/formState';
import { EQUATIONS } from '@/domain/modules';
import { EGFR } from '@/domain/quantities';
import type { ModuleId } from '@/domain/types';
import { IconButton } from '@/ui/Button';
import { StackHeader } from '@/ui/layout/Header';
import { Screen, ScreenFooter, ScreenScrollView } from '@/ui/layout/Screen';
import { Message } from '@/ui/Message';

import {
  CalculatorForm,
  type CalculatorFormHandle,
  type MeasurementEditing,
} from './form/CalculatorForm';
import { InfoSheet } from './info/InfoSheet';
import { BodySummary } from './result/BodySummary';
import { ResultPanel } from './result/ResultPanel';
import { useAnnounceResults } from './result/useAnnounceResults';
import { useResultLayout } from './result/useResultLayout';
import { useDebouncedEffect } from './useDebouncedEffect';

interface CalculatorLayoutProps {
  moduleId: ModuleId;
  form: FormState;
  evaluation: Evaluation;
  onChange: (form: FormState) => void;
  formRef?: Ref<CalculatorFormHandle>;
  editing?: MeasurementEditing;
  /** Replaces the module's title and subtitle. */
  header?: { title: string; subtitle: string };
  headerAction: ReactNode;
  aboveForm?: ReactNode;
  footer: ReactNode;
}

/** The one screen that renders every module, for a new calculation and for an edit. */
export function CalculatorLayout({
  moduleId,
  form,
  evaluation,
  onChange,
  formRef,
  editing,
  header,
  headerAction,
  aboveForm,
  footer,
}: CalculatorLayoutProps): ReactElement {
  const { t } = useTranslation();
  const { density, isPinned: isResultPinned } = useResultLayout();
  const [isInfoOpen, setIsInfoOpen] = useState(false);
  const [typingField, setTypingField] = useState<NumericField | null>(null);

  useDebouncedEffect(typingField && evaluation, () => setTypingField(null));
  useAnnounceResults(evaluation.results);

  // "5" on the way to "50" is not an error yet. The result is withdrawn at once all the same.
  const errors = { ...evaluation.errors };
  if (typingField) delete errors[typingField];

  const quantity = moduleId === 'all' ? EGFR : EQUATIONS[moduleId].quantity;
  const resultPanel = (
    <ResultPanel moduleId={moduleId} evaluation={{ ...evaluation, errors }} density={density} />
  );

  return (
    <Screen>
      <StackHeader
        title={header?.title ?? t(`modules.${moduleId}.title`)}
        subtitle={header?.subtitle ?? t(`modules.${moduleId}.subtitle`)}
        actions={
          <>
            {headerAction}
            <IconButton
              label={t('calculator.info')}
              icon={Info}
              onPress={() => setIsInfoOpen(true)}
            />
          </>
        }
      />
      {isResultPinned && (
        <View className={`z-10 px-screen-margin ${density === 'compact' ? 'pb-1' : 'pb-2.5 pt-1'}`}>
          {resultPanel}
        </View>
      )}
      <ScreenScrollView>
        {!isResultPinned && resultPanel}
        {aboveForm}
        <CalculatorForm
          ref={formRef}
          moduleId={moduleId}
          form={form}
          errors={errors}
          typingField={typingField}
          onChange={onChange}
          onTyping={setTypingField}
          editing={editing}
        />
        {moduleId === 'all' && <BodySummary inputs={evaluation.inputs} />}
        <View className="gap-2 px-1">
          {moduleId === 'all' && density !== 'full' && (
            <Message>{t('calculator.allQualifiers')}</Message>
          )}
          <Message>{t(`calculator.notes.${quantity.id}`)}</Message>
        </View>
      </ScreenScrollView>
      <ScreenFooter>{footer}</ScreenFooter>
      {isInfoOpen && <InfoSheet moduleId={moduleId} onDismiss={() => setIsInfoOpen(false)} />}
    </Screen>
  );
}
