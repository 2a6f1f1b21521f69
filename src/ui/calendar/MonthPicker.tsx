import moment from 'moment';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { getYear, LOCAL_DATE_FORMAT } from '@/domain/dates';
import type { LocalDate } from '@/domain/types';

import { Chip } from '../Chip';
import { FieldLabel } from '../form/FieldLabel';

/** Serum creatinine on a laboratory report is unlikely to be older than this. */
const YEAR_COUNT = 60;
const YEAR_LIST_STYLE = { maxHeight: 154 };

interface MonthPickerProps {
  month: LocalDate;
  today: LocalDate;
  onSelect: (month: LocalDate) => void;
}

/** Choosing a year, then a month, reaches any month in two taps. */
export function MonthPicker({ month, today, onSelect }: MonthPickerProps): ReactElement {
  const { t, i18n } = useTranslation();
  const [selectedYear, setSelectedYear] = useState(getYear(month));
  const yearList = useRef<ScrollView>(null);
  const years = Array.from({ length: YEAR_COUNT }, (_, index) => getYear(today) - index);
  const months = Array.from({ length: 12 }, (_, index) =>
    moment([selectedYear, index]).locale(i18n.language),
  );

  return (
    <View className="gap-3">
      <View>
        <FieldLabel>{t('calendar.year')}</FieldLabel>
        <ScrollView ref={yearList} nestedScrollEnabled style={YEAR_LIST_STYLE}>
          <View
            role="radiogroup"
            aria-label={t('calendar.year')}
            className="-mx-1 flex-row flex-wrap"
          >
            {years.map((year) => (
              <View
                key={year}
                className="min-w-[25%] grow px-1"
                onLayout={
                  year === getYear(month)
                    ? ({ nativeEvent }) =>
                        yearList.current?.scrollTo({ y: nativeEvent.layout.y, animated: false })
                    : undefined
                }
              >
                <Chip
                  label={String(year)}
                  isSelected={year === selectedYear}
                  onPress={() => setSelectedYear(year)}
                />
              </View>
            ))}
          </View>
        </ScrollView>
      </View>
      <View>
        <FieldLabel>{t('calendar.month')}</FieldLabel>
        <View
          role="radiogroup"
          aria-label={t('calendar.month')}
          className="-mx-1 flex-row flex-wrap"
        >
          {months.map((firstDay) => {
            const date = firstDay.format(LOCAL_DATE_FORMAT);
            return (
              <View key={date} className="min-w-[25%] grow px-1">
                <Chip
                  label={firstDay.format('MMM')}
                  isSelected={firstDay.isSame(month, 'month')}
                  isDisabled={date > today}
                  onPress={() => onSelect(date)}
                />
              </View>
            );
          })}
        </View>
      </View>
    </View>
  );
}
