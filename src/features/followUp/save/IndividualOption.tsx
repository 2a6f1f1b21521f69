import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IndividualHistory } from '@/domain/types';
import { joinFacts } from '@/i18n/formatter';
import { RadioRow } from '@/ui/ListRow';

import { describeIndividual, describeRecordCount } from '../describeIndividual';
import type { Selection } from './useSaveForm';

export interface SelectionProps {
  selection: Selection;
  onSelect: (selection: Selection) => void;
}

export function isSelected({ individual }: IndividualHistory, selection: Selection): boolean {
  return selection !== 'new' && selection?.individualId === individual.id;
}

interface IndividualOptionProps extends SelectionProps {
  history: IndividualHistory;
  /** The count tells apart individuals whose labels repeat. */
  showsRecordCount?: boolean;
}

export function IndividualOption({
  history,
  showsRecordCount = false,
  selection,
  onSelect,
}: IndividualOptionProps): ReactElement {
  const { t } = useTranslation();
  const { individual, measurements } = history;
  return (
    <RadioRow
      icon={User}
      title={individual.label}
      subtitle={joinFacts(
        describeIndividual(individual, t),
        showsRecordCount && describeRecordCount(measurements.length, t),
      )}
      isChecked={isSelected(history, selection)}
      onPress={() => onSelect({ individualId: individual.id })}
    />
  );
}
