import { router } from 'expo-router';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Share from 'lucide-react-native/icons/share';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getToday } from '@/domain/dates';
import { getPrefilledInputs } from '@/domain/followUp/prefill';
import { evaluateForm } from '@/domain/form/evaluateForm';
import {
  clearMeasuredValues,
  createEmptyInputs,
  createFormState,
  findFirstBlankKey,
  type FormState,
} from '@/domain/form/formState';
import { getModuleDefinition } from '@/domain/modules';
import type { CreatinineUnit, IndividualHistory, LocalDate, ModuleId } from '@/domain/types';
import { useTrackEvent } from '@/features/analytics/useTrackEvent';
import type { SaveOutcome } from '@/features/followUp/save/SaveFormPage';
import { SaveSheet } from '@/features/followUp/save/SaveSheet';
import { useShareImage } from '@/features/sharing/ImageShareProvider';
import { useFormatter } from '@/i18n/formatter';
import { useSetting } from '@/storage/stores';
import { Button, IconButton } from '@/ui/Button';
import { navigateBack } from '@/ui/layout/Header';
import { useHasWindowWidth } from '@/ui/layout/useWindowSpace';
import { showToast } from '@/ui/overlay/Toast';

import { CalculatorLayout } from './CalculatorLayout';
import { ChangeEquationButton } from './ChangeEquationButton';
import type { CalculatorFormHandle } from './form/CalculatorForm';
import { ResultImage } from './result/ResultImage';
import { getResultsKey } from './result/useAnnounceResults';
import { useDebouncedEffect } from './useDebouncedEffect';

/** Below this window width, Share shows only its icon. */
const MIN_SHARE_TEXT_WIDTH = 385;

interface CalculatorProps {
  moduleId: ModuleId;
  /** The individual that "New measurement" was pressed for. */
  history?: IndividualHistory;
}

export function Calculator({ moduleId, history }: CalculatorProps): ReactElement {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatter();
  const trackEvent = useTrackEvent();
  const shareImage = useShareImage();
  const hasShareTextSpace = useHasWindowWidth(MIN_SHARE_TEXT_WIDTH);
  const unitSystem = useSetting('unitSystem');
  const defaultCreatinineUnit = useSetting('creatinineUnit');

  function createInitialForm(creatinineUnit: CreatinineUnit): FormState {
    const inputs = history
      ? getPrefilledInputs(history, moduleId, getToday(), creatinineUnit)
      : createEmptyInputs(creatinineUnit);
    return createFormState(inputs, unitSystem, formatDecimal);
  }

  const formHandle = useRef<CalculatorFormHandle>(null);
  const [form, setForm] = useState(() => createInitialForm(defaultCreatinineUnit));
  const [prefilledAgeText] = useState(form.texts.age);
  const [isSaveSheetOpen, setIsSaveSheetOpen] = useState(false);
  const [previousDate, setPreviousDate] = useState<LocalDate | null>(null);
  const evaluation = useMemo(() => evaluateForm(moduleId, form), [moduleId, form]);
  const origin = history && {
    individualId: history.individual.id,
    isAgePrefilled: form.texts.age === prefilledAgeText,
  };

  useDebouncedEffect(getResultsKey(evaluation.results), () =>
    trackEvent('calc_done', { module: moduleId }),
  );

  function restartForm(clearedForm: FormState): void {
    setForm(clearedForm);
    const firstBlankKey = findFirstBlankKey(clearedForm, getModuleDefinition(moduleId).fields);
    if (firstBlankKey) formHandle.current?.focusInput(firstBlankKey);
  }

  function handleSaved({ individualId, date, shouldAddAnother }: SaveOutcome): void {
    const isForOrigin = individualId === origin?.individualId;
    const viewAction = {
      label: t('save.view'),
      onPress: () => router.navigate(`/individual/${individualId}`),
    };
    showToast(t('common.saved'), { action: isForOrigin ? undefined : viewAction });
    if (shouldAddAnother) {
      setPreviousDate(date);
      restartForm(clearMeasuredValues(form));
    } else if (isForOrigin) {
      navigateBack();
    }
  }

  const footer = (
    <View className="flex-row items-center gap-2.5">
      <Button
        label={t('calculator.saveToIndividual')}
        icon={BookmarkPlus}
        isDisabled={!evaluation.isComplete}
        className="flex-1"
        onPress={() => setIsSaveSheetOpen(true)}
      />
      <Button
        label={t('common.share')}
        text={hasShareTextSpace ? undefined : null}
        icon={Share}
        variant="tonal"
        isDisabled={!evaluation.isComplete}
        onPress={() =>
          shareImage({
            kind: 'result',
            image: <ResultImage moduleId={moduleId} evaluation={evaluation} />,
          })
        }
      />
    </View>
  );

  return (
    <>
      <CalculatorLayout
        moduleId={moduleId}
        form={form}
        evaluation={evaluation}
        onChange={setForm}
        formRef={formHandle}
        header={
          history && {
            title: t(`modules.${moduleId}.shortName`),
            subtitle: t('calculator.forIndividual', { label: history.individual.label }),
          }
        }
        headerAction={
          <IconButton
            label={t('calculator.clear')}
            icon={RotateCcw}
            onPress={() => restartForm(createInitialForm(form.creatinineUnit))}
          />
        }
        aboveForm={history && <ChangeEquationButton moduleId={moduleId} />}
        footer={footer}
      />
      {isSaveSheetOpen && (
        <SaveSheet
          request={{ moduleId, inputs: evaluation.inputs, origin }}
          previousDate={previousDate}
          onSaved={handleSaved}
          onDismiss={() => setIsSaveSheetOpen(false)}
        />
      )}
    </>
  );
}
