import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import moment from 'moment';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { getToday, LOCAL_DATE_FORMAT } from '@/domain/dates';
import type { LocalDate } from '@/domain/types';
import { useFormatter } from '@/i18n/formatter';

import { Button, IconButton } from '../Button';
import { DayGrid } from './DayGrid';
import { MonthPicker } from './MonthPicker';
import { SheetPage } from '../overlay/SheetPage';

function addMonths(date: LocalDate, monthCount: number): LocalDate {
  return moment(date).startOf('month').add(monthCount, 'month').format(LOCAL_DATE_FORMAT);
}

interface DatePickerPageProps {
  selectedDate: LocalDate;
  /** A date in the month to show first. */
  initialMonth?: LocalDate;
  onSelect: (date: LocalDate) => void;
  onBack?: () => void;
}

/** A sheet page that picks a date up to today. "Today" is read when the page opens. */
export function DatePickerPage({
  selectedDate,
  initialMonth = selectedDate,
  onSelect,
  onBack,
}: DatePickerPageProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const [today] = useState(getToday);
  const [month, setMonth] = useState(initialMonth);
  const [isChoosingMonth, setIsChoosingMonth] = useState(false);
  const monthTitle = formatDate(month, 'monthTitle');

  function showMonth(nextMonth: LocalDate): void {
    setMonth(nextMonth);
    setIsChoosingMonth(false);
    AccessibilityInfo.announceForAccessibility(formatDate(nextMonth, 'monthTitle'));
  }

  return (
    <SheetPage title={t('save.date')} onBack={onBack}>
      <View className="flex-row items-center justify-between">
        <IconButton
          label={t('calendar.previousMonth')}
          icon={ChevronLeft}
          onPress={() => showMonth(addMonths(month, -1))}
        />
        <Button
          label={t('calendar.chooseMonth', { month: monthTitle })}
          text={monthTitle}
          icon={isChoosingMonth ? ChevronUp : ChevronDown}
          variant="tonal"
          isSmall
          className="shrink"
          onPress={() => setIsChoosingMonth(!isChoosingMonth)}
        />
        <IconButton
          label={t('calendar.nextMonth')}
          icon={ChevronRight}
          isDisabled={addMonths(month, 1) > today}
          onPress={() => showMonth(addMonths(month, 1))}
        />
      </View>
      {isChoosingMonth ? (
        <MonthPicker month={month} today={today} onSelect={showMonth} />
      ) : (
        <View className="-mx-3">
          <DayGrid month={month} selectedDate={selectedDate} today={today} onSelect={onSelect} />
        </View>
      )}
    </SheetPage>
  );
}
