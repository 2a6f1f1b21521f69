import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { playSelectionHaptic } from './haptics';
import { Icon, IconTile } from './Icon';
import { Text } from './Text';
import type { ColorName } from './theme/theme';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  titleColor?: ColorName;
  subtitleColor?: ColorName;
  trailing?: ReactNode;
}

function getRowLabel({ title, subtitle }: ListRowProps): string {
  return subtitle ? `${title}, ${subtitle}` : title;
}

export function ListRow({
  title,
  subtitle,
  icon,
  titleColor,
  subtitleColor = 'textMuted',
  trailing,
}: ListRowProps): ReactElement {
  return (
    <View className="min-h-row-min-height flex-row items-center gap-3 px-card-padding py-2.5">
      {icon && <IconTile icon={icon} isDestructive={titleColor === 'error'} />}
      <View className="flex-1">
        <Text size="rowTitle" font="semibold" color={titleColor}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text size="caption" color={subtitleColor}>
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}

interface ActionRowProps extends ListRowProps {
  onPress: () => void;
  isDisabled?: boolean;
}

/** Ends in a chevron unless `trailing` is given; null removes it. */
export function ActionRow({ onPress, isDisabled, ...row }: ActionRowProps): ReactElement {
  const { trailing = <Icon icon={ChevronRight} size={18} color="textMuted" /> } = row;
  return (
    <Touchable label={getRowLabel(row)} onPress={onPress} disabled={isDisabled} feedback="opacity">
      <ListRow {...row} trailing={trailing} />
    </Touchable>
  );
}

interface CheckableRowProps extends Omit<ListRowProps, 'trailing'> {
  isChecked: boolean;
  onPress: () => void;
}

function CheckableRow({
  role,
  isChecked,
  onPress,
  ...row
}: CheckableRowProps & ListRowProps & { role: 'radio' | 'switch' }): ReactElement {
  function handlePress(): void {
    playSelectionHaptic();
    onPress();
  }
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      label={getRowLabel(row)}
      onPress={handlePress}
      feedback="opacity"
    >
      <ListRow {...row} />
    </Touchable>
  );
}

export function RadioRow(props: CheckableRowProps): ReactElement {
  const indicatorClass = props.isChecked
    ? 'border-[7px] border-primary'
    : 'border-2 border-outline';
  return (
    <CheckableRow
      {...props}
      role="radio"
      trailing={<View className={`h-[22px] w-[22px] rounded-full ${indicatorClass}`} />}
    />
  );
}

/** The whole row is the switch, because a platform switch alone is below the 44-point target. */
export function SwitchRow(props: CheckableRowProps): ReactElement {
  const indicator = (
    <View
      className={`h-[30px] w-[50px] justify-center rounded-full px-[3px] ${props.isChecked ? 'items-end bg-primary' : 'items-start bg-outline'}`}
    >
      <View
        className={`h-6 w-6 rounded-full ${props.isChecked ? 'bg-on-primary' : 'bg-on-brand'}`}
      />
    </View>
  );
  return <CheckableRow {...props} role="switch" trailing={indicator} />;
}

export function ValueRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-card-padding py-3">
      <Text color="textMuted">{label}</Text>
      <Text font="semibold">{value}</Text>
    </View>
  );
}
