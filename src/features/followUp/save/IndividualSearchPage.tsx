import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SearchField } from '@/ui/form/SearchField';
import { Divider } from '@/ui/ListGroup';
import { SheetHeader } from '@/ui/overlay/SheetPage';
import { VirtualList } from '@/ui/VirtualList';

import { NoMatchState } from '../NoMatchState';
import { useHistorySearch } from '../useHistorySearch';
import { IndividualOption, type SelectionProps } from './IndividualOption';

export function IndividualSearchPage({
  onBack,
  ...selectionProps
}: SelectionProps & { onBack: () => void }): ReactElement {
  const { t } = useTranslation();
  const { query, setQuery, matches } = useHistorySearch();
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
