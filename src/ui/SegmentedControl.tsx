import type { ReactElement } from 'react';
import { View } from 'react-native';

import { playSelectionHaptic } from './haptics';
import { useHasLargeText } from './layout/useWindowSpace';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  filled: { segmentClass: 'bg-primary', selectedColor: 'onPrimary', size: 'body' },
  subtle: { segmentClass: 'bg-surface', selectedColor: 'primary', size: 'caption' },
} as const;

interface SegmentedControlProps<Value extends string> {
  label: string;
  values: readonly Value[];
  selectedValue: Value | null;
  onSelect: (value: Value) => void;
  getLabel?: (value: Value) => string;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
  className?: string;
}

export function SegmentedControl<Value extends string>({
  label,
  values,
  selectedValue,
  onSelect,
  getLabel = String,
  variant = 'filled',
  isDisabled = false,
  className = '',
}: SegmentedControlProps<Value>): ReactElement {
  const { segmentClass, selectedColor, size } = VARIANTS[variant];
  const wrapClass = useHasLargeText() ? 'flex-wrap' : 'flex-nowrap';

  function selectValue(value: Value): void {
    playSelectionHaptic();
    onSelect(value);
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row content-stretch rounded-input bg-surface-muted px-0.5 ${wrapClass} ${className}`}
      style={{ opacity: isDisabled ? 0.6 : 1 }}
    >
      {values.map((value) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            label={getLabel(value)}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => selectValue(value)}
            className="grow px-0.5 py-1"
          >
            <View
              className={`grow items-center justify-center rounded-chip px-1 ${isSelected ? segmentClass : 'bg-transparent'}`}
            >
              <Text size={size} font="semibold" color={isSelected ? selectedColor : 'textMuted'}>
                {getLabel(value)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
