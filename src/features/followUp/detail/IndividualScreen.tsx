import { router, useLocalSearchParams } from 'expo-router';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { sortMeasurements } from '@/domain/followUp/measurements';
import { groupIntoSeries } from '@/domain/followUp/series';
import { DEFAULT_MODULE_ID } from '@/domain/modules';
import type { IndividualHistory } from '@/domain/types';
import { Button, IconButton } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { FieldLabel } from '@/ui/form/FieldLabel';
import { StackHeader } from '@/ui/layout/Header';
import { Screen, ScreenFooter } from '@/ui/layout/Screen';
import { useContentWidth } from '@/ui/layout/useWindowSpace';
import { SectionTitle } from '@/ui/ListGroup';
import { Sheet } from '@/ui/overlay/Sheet';
import { Text } from '@/ui/Text';
import { VirtualList } from '@/ui/VirtualList';

import { describeIndividual, describeRecordCount } from '../describeIndividual';
import { HistoryLoader } from '../HistoryLoader';
import { useDeletion } from '../useDeletion';
import { IndividualMenuPage } from './IndividualMenuPage';
import { MeasurementRow } from './MeasurementRow';
import { SeriesSelector } from './SeriesSelector';
import { ShareGraphPage } from './ShareGraphPage';
import { TrendCard } from './TrendCard';

function IndividualDetail({ history }: { history: IndividualHistory }): ReactElement {
  const { t } = useTranslation();
  const contentWidth = useContentWidth();
  const { deleteMeasurementWithUndo } = useDeletion();
  const { individual, measurements } = history;
  const { allSeries, latestSeries, latestStagedSeries } = useMemo(
    () => groupIntoSeries(measurements),
    [measurements],
  );
  const newestFirst = useMemo(() => sortMeasurements(measurements).reverse(), [measurements]);
  const [selectedSeriesId, setSelectedSeriesId] = useState<string | null>(null);
  const [openSheet, setOpenSheet] = useState<'menu' | 'share' | null>(null);
  const series = allSeries.find(({ id }) => id === selectedSeriesId) ?? latestSeries;

  function openCalculator(): void {
    router.navigate({
      pathname: '/calculator/[moduleId]',
      params: { moduleId: series?.equationId ?? DEFAULT_MODULE_ID, individualId: individual.id },
    });
  }

  const listHeader = (
    <View className="gap-card-gap px-screen-margin pt-1">
      <TrendCard
        headlineSeries={latestStagedSeries}
        graphedSeries={series}
        selector={
          series && (
            <SeriesSelector
              allSeries={allSeries}
              selectedId={series.id}
              onSelect={setSelectedSeriesId}
            />
          )
        }
        width={contentWidth}
      />
      {individual.notes !== '' && (
        <Card className="px-card-padding py-3">
          <FieldLabel>{t('individual.notes')}</FieldLabel>
          <Text selectable>{individual.notes}</Text>
        </Card>
      )}
      <SectionTitle>{describeRecordCount(measurements.length, t)}</SectionTitle>
    </View>
  );

  return (
    <Screen>
      <StackHeader
        title={individual.label}
        subtitle={describeIndividual(individual, t)}
        actions={
          <>
            {series && series.points.length > 1 && (
              <IconButton
                label={t('sharing.graphTitle')}
                icon={Share}
                onPress={() => setOpenSheet('share')}
              />
            )}
            <IconButton
              label={t('individual.menu')}
              icon={EllipsisVertical}
              onPress={() => setOpenSheet('menu')}
            />
          </>
        }
      />
      <VirtualList
        data={newestFirst}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <MeasurementRow
            measurement={item}
            onDelete={deleteMeasurementWithUndo}
            preferredEquationId={series?.equationId}
          />
        )}
        ListHeaderComponent={listHeader}
      />
      <ScreenFooter>
        <Button label={t('individual.newMeasurement')} icon={Plus} onPress={openCalculator} />
      </ScreenFooter>
      {openSheet && (
        <Sheet onDismiss={() => setOpenSheet(null)}>
          {openSheet === 'menu' && <IndividualMenuPage history={history} />}
          {openSheet === 'share' && series && (
            <ShareGraphPage series={series} label={individual.label} />
          )}
        </Sheet>
      )}
    </Screen>
  );
}

export function IndividualScreen(): ReactElement {
  const { individualId } = useLocalSearchParams<{ individualId: string }>();
  return (
    <HistoryLoader individualId={individualId}>
      {(history) => <IndividualDetail history={history} />}
    </HistoryLoader>
  );
}
