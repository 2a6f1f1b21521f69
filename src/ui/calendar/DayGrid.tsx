import moment from 'moment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';

import type { LocalDate } from '@/domain/types';
import { useFormatter } from '@/i18n/formatter';

import { CONSTRAINED_FONT_SCALE, Text } from '../Text';
import { Touchable } from '../Touchable';

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
/** Six weeks, so that the sheet keeps its height from month to month. */
const CALENDAR_STYLE = { paddingLeft: 0, paddingRight: 0, minHeight: 290 };

interface DayProps {
  date?: DateData;
  state?: string;
  marking?: { selected?: boolean };
  onPress?: (date?: DateData) => void;
}

function Day({ date, state, marking, onPress }: DayProps): ReactElement | null {
  const { formatDate } = useFormatter();
  if (!date) return null;
  const isSelected = marking?.selected === true;
  const isDisabled = state === 'disabled';
  const borderClass = state === 'today' ? 'border-primary' : 'border-transparent';
  return (
    <Touchable
      role="radio"
      label={formatDate(date.dateString, 'longDate')}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress?.(date)}
      className="items-center justify-center"
    >
      <View
        className={`h-10 w-10 items-center justify-center rounded-full border ${borderClass} ${isSelected ? 'bg-primary' : 'bg-transparent'}`}
        style={{ opacity: isDisabled ? 0.35 : 1 }}
      >
        <Text
          font={isSelected ? 'semibold' : 'regular'}
          color={isSelected ? 'onPrimary' : 'text'}
          maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}
        >
          {date.day}
        </Text>
      </View>
    </Touchable>
  );
}

function WeekdayNames(): ReactElement {
  const { i18n } = useTranslation();
  const weekStart = moment().locale(i18n.language);
  return (
    <View className="flex-row pb-1" aria-hidden>
      {Array.from({ length: 7 }, (_, index) => (
        <Text
          key={index}
          size="label"
          font="semibold"
          color="textMuted"
          maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}
          className="flex-1 text-center"
        >
          {weekStart.weekday(index).format('dd')}
        </Text>
      ))}
    </View>
  );
}

interface DayGridProps {
  month: LocalDate;
  selectedDate: LocalDate;
  today: LocalDate;
  onSelect: (date: LocalDate) => void;
}

export function DayGrid({ month, selectedDate, today, onSelect }: DayGridProps): ReactElement {
  const { i18n } = useTranslation();
  return (
    <Calendar
      // A remount, because the library announces a month change in its own English format.
      key={month}
      current={month}
      maxDate={today}
      firstDay={moment.localeData(i18n.language).firstDayOfWeek()}
      hideExtraDays
      markedDates={{ [selectedDate]: { selected: true } }}
      onDayPress={({ dateString }) => onSelect(dateString)}
      customHeader={WeekdayNames}
      dayComponent={Day}
      theme={CALENDAR_THEME}
      style={CALENDAR_STYLE}
    />
  );
}
