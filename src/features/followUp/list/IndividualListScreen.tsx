import { router } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { UnreadableIndividualsNotice } from '@/features/unreadable/UnreadableIndividualsNotice';
import { useFollowUpStore } from '@/storage/stores';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { SearchField } from '@/ui/form/SearchField';
import { TabHeader } from '@/ui/layout/Header';
import { Screen, ScreenScrollView } from '@/ui/layout/Screen';
import { SectionTitle } from '@/ui/ListGroup';
import { VirtualList } from '@/ui/VirtualList';

import { FollowUpLoader } from '../FollowUpLoader';
import { NoMatchState } from '../NoMatchState';
import { useDeletion } from '../useDeletion';
import { useHistorySearch } from '../useHistorySearch';
import { IndividualRow } from './IndividualRow';

function openAddForm(): void {
  router.navigate('/individual/new');
}

function SearchableList(): ReactElement {
  const { t } = useTranslation();
  const { confirmAndDeleteIndividual } = useDeletion();
  const { query, setQuery, matches } = useHistorySearch();
  return (
    <>
      <View className="px-screen-margin pb-1">
        <SearchField query={query} onChangeQuery={setQuery} />
      </View>
      <VirtualList
        data={matches}
        scrollResetKey={query}
        keyExtractor={({ individual }) => individual.id}
        renderItem={({ item }) => (
          <IndividualRow history={item} onDelete={confirmAndDeleteIndividual} />
        )}
        ListHeaderComponent={
          <View className="gap-2 px-screen-margin pt-2">
            <UnreadableIndividualsNotice />
            {matches.length > 0 ? (
              <SectionTitle>{t('followUp.listHeading')}</SectionTitle>
            ) : (
              <NoMatchState query={query} />
            )}
          </View>
        }
      />
    </>
  );
}

function EmptyList(): ReactElement {
  const { t } = useTranslation();
  const hasUnreadableValues = useFollowUpStore((state) => state.unreadableValues.length > 0);
  const addButton = (
    <Button label={t('followUp.addIndividual')} icon={Plus} onPress={openAddForm} />
  );
  return (
    <ScreenScrollView>
      <UnreadableIndividualsNotice />
      {hasUnreadableValues ? (
        addButton
      ) : (
        <EmptyState
          icon={ChartLine}
          title={t('followUp.emptyTitle')}
          body={t('followUp.emptyBody')}
          action={addButton}
        />
      )}
    </ScreenScrollView>
  );
}

export function IndividualListScreen(): ReactElement {
  const { t } = useTranslation();
  const hasIndividuals = useFollowUpStore((state) => state.histories.size > 0);
  return (
    <Screen>
      <TabHeader
        title={t('tabs.followUp')}
        actions={
          hasIndividuals && (
            <Button
              label={t('followUp.addIndividual')}
              text={t('followUp.add')}
              icon={Plus}
              isSmall
              onPress={openAddForm}
            />
          )
        }
      />
      <FollowUpLoader>{hasIndividuals ? <SearchableList /> : <EmptyList />}</FollowUpLoader>
    </Screen>
  );
}
