import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Series } from '@/domain/followUp/series';
import { useFormatter } from '@/i18n/formatter';
import { Chip } from '@/ui/Chip';

interface SeriesSelectorProps {
  allSeries: Series[];
  selectedId: string;
  onSelect: (seriesId: string) => void;
}

export function SeriesSelector({
  allSeries,
  selectedId,
  onSelect,
}: SeriesSelectorProps): ReactElement {
  const { t } = useTranslation();
  const { formatEquationName } = useFormatter();
  return (
    <View
      role="radiogroup"
      aria-label={t('trend.equation')}
      className="-my-1 flex-row flex-wrap gap-x-1.5"
    >
      {allSeries.map(({ id, equationId, usesRaceFactor }) => (
        <Chip
          key={id}
          label={formatEquationName(equationId, usesRaceFactor)}
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      ))}
    </View>
  );
}
