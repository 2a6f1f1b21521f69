import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { ListGroup } from '../ListGroup';
import { RadioRow } from '../ListRow';
import { Sheet, useCloseSheet } from './Sheet';
import { SheetPage } from './SheetPage';

interface ChoicePageProps<Value> {
  title: string;
  choices: { value: Value; title: string; subtitle?: string; icon?: LucideIcon }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

function ChoicePage<Value extends string>({
  title,
  choices,
  selectedValue,
  onSelect,
}: ChoicePageProps<Value>): ReactElement {
  const closeSheet = useCloseSheet();
  return (
    <SheetPage title={title}>
      <ListGroup isOutlined>
        {choices.map(({ value, ...row }) => (
          <RadioRow
            key={value}
            {...row}
            isChecked={value === selectedValue}
            onPress={() => closeSheet(() => onSelect(value))}
          />
        ))}
      </ListGroup>
    </SheetPage>
  );
}

export function ChoiceSheet<Value extends string>({
  onDismiss,
  ...page
}: ChoicePageProps<Value> & { onDismiss: () => void }): ReactElement {
  return (
    <Sheet onDismiss={onDismiss}>
      <ChoicePage {...page} />
    </Sheet>
  );
}
