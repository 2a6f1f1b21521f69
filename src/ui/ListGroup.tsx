import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { Text } from './Text';

export function Divider(): ReactElement {
  return <View className="h-px bg-border" />;
}

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <Text
      role="heading"
      size="caption"
      font="semibold"
      color="textMuted"
      className="px-1 pb-2 pt-1.5"
    >
      {children}
    </Text>
  );
}

interface ListGroupProps {
  title?: string;
  /** A border in place of the card, for use on a sheet. */
  isOutlined?: boolean;
  children: ReactNode;
}

export function ListGroup({ title, isOutlined = false, children }: ListGroupProps): ReactElement {
  const rows = Children.toArray(children).map((row, index) => (
    <Fragment key={isValidElement(row) ? row.key : index}>
      {index > 0 && <Divider />}
      {row}
    </Fragment>
  ));
  return (
    <View>
      {title !== undefined && <SectionTitle>{title}</SectionTitle>}
      {isOutlined ? (
        <View className="rounded-card border border-border">{rows}</View>
      ) : (
        <Card>{rows}</Card>
      )}
    </View>
  );
}
