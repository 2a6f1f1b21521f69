import type { ReactElement } from 'react';
import { View } from 'react-native';

import { playSelectionHaptic } from './haptics';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  isDisabled?: boolean;
}

/** One option of a radio group. The pill is smaller than its touch target. */
export function Chip({ label, isSelected, onPress, isDisabled = false }: ChipProps): ReactElement {
  function handlePress(): void {
    playSelectionHaptic();
    onPress();
  }
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={handlePress}
      className="max-w-full justify-center py-1"
    >
      <View
        className={`rounded-full px-3 py-2.5 ${isSelected ? 'bg-primary' : 'bg-surface-muted'}`}
        style={{ opacity: isDisabled ? 0.4 : 1 }}
      >
        <Text
          size="label"
          font="semibold"
          color={isSelected ? 'onPrimary' : 'textMuted'}
          className="text-center"
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
