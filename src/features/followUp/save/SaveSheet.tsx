import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { getToday } from '@/domain/dates';
import type { LocalDate } from '@/domain/types';
import { DatePickerPage } from '@/ui/calendar/DatePickerPage';
import { Sheet } from '@/ui/overlay/Sheet';

import { FollowUpLoader } from '../FollowUpLoader';
import { IndividualSearchPage } from './IndividualSearchPage';
import { SaveFormPage, type SaveOutcome } from './SaveFormPage';
import { useSaveForm, type SaveRequest } from './useSaveForm';

type Page = 'form' | 'calendar' | 'search';

interface SavePagesProps {
  request: SaveRequest;
  /** The calendar opens on this date's month while the date is still today. */
  previousDate: LocalDate | null;
  onSaved: (outcome: SaveOutcome) => void;
}

function SavePages({ request, previousDate, onSaved }: SavePagesProps): ReactElement {
  const form = useSaveForm(request);
  const [page, setPage] = useState<Page>('form');

  function openPage(nextPage: Page): void {
    Keyboard.dismiss();
    setPage(nextPage);
  }

  switch (page) {
    case 'form':
      return <SaveFormPage request={request} form={form} onOpenPage={openPage} onSaved={onSaved} />;
    case 'calendar':
      return (
        <DatePickerPage
          selectedDate={form.date}
          initialMonth={form.date === getToday() && previousDate ? previousDate : form.date}
          onBack={() => openPage('form')}
          onSelect={(date) => {
            form.setDate(date);
            openPage('form');
          }}
        />
      );
    case 'search':
      return (
        <IndividualSearchPage
          selection={form.selection}
          onBack={() => openPage('form')}
          onSelect={(selection) => {
            form.setSelection(selection);
            openPage('form');
          }}
        />
      );
  }
}

export function SaveSheet({
  onDismiss,
  ...pages
}: SavePagesProps & { onDismiss: () => void }): ReactElement {
  return (
    <Sheet onDismiss={onDismiss}>
      <FollowUpLoader>
        <SavePages {...pages} />
      </FollowUpLoader>
    </Sheet>
  );
}
