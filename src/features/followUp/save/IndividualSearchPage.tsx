import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { filterByLabel } from '@/domain/followUp/search';
import { SearchField } from '@/ui/form/SearchField';
import { Divider } from '@/ui/ListGroup';
import { SheetHeader } from '@/ui/overlay/SheetPage';
import { VirtualList } from '@/ui/VirtualList';

import { NoMatchState } from '../NoMatchState';
import { useSortedHistories } from '../useSortedHistories';
import { IndividualOption, type SelectionProps } from './IndividualOption';

export function IndividualSearchPage({
  onBack,
  ...selectionProps
}: SelectionProps & { onBack: () => void }): ReactElement {
  const { t } = useTranslation();
  const histories = useSortedHistories();
  const [query, setQuery] = useState('');
  const matches = useMemo(() => filterByLabel(histories, query), [histories, query]);
  return (
    <>
      <SheetHeader title={t('save.chooseIndividual')} onBack={onBack} />
      <View className="px-screen-margin pb-2">
        <SearchField query={query} onChangeQuery={setQuery} />
      </View>
      <View className="h-[440px] shrink">
        <VirtualList
          data={matches}
          scrollResetKey={query}
          keyExtractor={({ individual }) => individual.id}
          renderItem={({ item }) => (
            <IndividualOption history={item} showsRecordCount {...selectionProps} />
          )}
          ItemSeparatorComponent={Divider}
          ListEmptyComponent={<NoMatchState query={query} />}
        />
      </View>
    </>
  );
}
