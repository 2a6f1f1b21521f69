import Search from 'lucide-react-native/icons/search';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { ListGroup } from '@/ui/ListGroup';
import { ActionRow, RadioRow } from '@/ui/ListRow';

import { useSortedHistories } from '../useSortedHistories';
import { IndividualOption, isSelected, type SelectionProps } from './IndividualOption';

/** More rows would push the date and the preview out of view. */
const MAX_ROW_COUNTS = { shortWindow: 2, tallWindow: 3 };
const MIN_TALL_HEIGHT = 700;

/** The most recent individuals and the selected one. A longer list is reached through search. */
export function IndividualShortlist({
  onOpenSearch,
  ...selectionProps
}: SelectionProps & { onOpenSearch: () => void }): ReactElement {
  const { t } = useTranslation();
  const histories = useSortedHistories();
  const { selection, onSelect } = selectionProps;
  const { height } = useWindowDimensions();
  const maxRowCount = MAX_ROW_COUNTS[height < MIN_TALL_HEIGHT ? 'shortWindow' : 'tallWindow'];
  const needsSearch = histories.length > maxRowCount;

  const shortlist = needsSearch ? histories.slice(0, maxRowCount - 1) : [...histories];
  const selectedHistory = histories.find((history) => isSelected(history, selection));
  if (selectedHistory && !shortlist.includes(selectedHistory)) {
    shortlist.pop();
    shortlist.unshift(selectedHistory);
  }

  return (
    <ListGroup isOutlined>
      {shortlist.map((history) => (
        <IndividualOption key={history.individual.id} history={history} {...selectionProps} />
      ))}
      {needsSearch && (
        <ActionRow
          icon={Search}
          title={t('save.findIndividual', { total: histories.length })}
          onPress={onOpenSearch}
        />
      )}
      <RadioRow
        icon={UserPlus}
        title={t('save.newIndividual')}
        titleColor="primary"
        isChecked={selection === 'new'}
        onPress={() => onSelect('new')}
      />
    </ListGroup>
  );
}
