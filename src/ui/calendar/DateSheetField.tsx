import { useState, type ReactElement } from 'react';

import type { LocalDate } from '@/domain/types';

import { DatePickerPage } from './DatePickerPage';
import { DateField } from '../form/DateField';
import { Sheet, useCloseSheet } from '../overlay/Sheet';

interface DateSheetFieldProps {
  date: LocalDate;
  onChange: (date: LocalDate) => void;
}

function ClosingDatePicker({ date, onChange }: DateSheetFieldProps): ReactElement {
  const closeSheet = useCloseSheet();
  function selectDate(selectedDate: LocalDate): void {
    onChange(selectedDate);
    closeSheet();
  }
  return <DatePickerPage selectedDate={date} onSelect={selectDate} />;
}

/** A date field on a screen, which opens the calendar in a sheet of its own. */
export function DateSheetField({ date, onChange }: DateSheetFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <DateField date={date} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet onDismiss={() => setIsOpen(false)}>
          <ClosingDatePicker date={date} onChange={onChange} />
        </Sheet>
      )}
    </>
  );
}
