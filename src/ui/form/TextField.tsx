import { use, useRef, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, useWindowDimensions, View, type TextInputProps } from 'react-native';

import { getTextStyle, Text } from '../Text';
import { FieldLabel } from './FieldLabel';
import { FocusedFieldContext } from './FormScrollView';
import { useTheme } from '../theme/ThemeProvider';
import { SIZES } from '../theme/tokens';

const BORDER_WIDTH = 1;
const MIN_INPUT_WIDTH = 56;
const MULTILINE_HEIGHT = 104;

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'className' | 'onBlur'> {
  ref?: Ref<TextInput>;
  label: string;
  isLabelHidden?: boolean;
  value: string;
  unit?: string;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  onBlur?: () => void;
}

export function TextField({
  label,
  isLabelHidden = false,
  unit,
  isInvalid = false,
  leading,
  trailing,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, scheme } = useTheme();
  const { fontScale } = useWindowDimensions();
  const setFocusedField = use(FocusedFieldContext);
  const container = useRef<View>(null);
  const [isFocused, setIsFocused] = useState(false);

  function changeFocus(hasFocus: boolean): void {
    setIsFocused(hasFocus);
    setFocusedField?.(hasFocus ? container.current : null);
    if (!hasFocus) onBlur?.();
  }

  const { inputMode, value, multiline, readOnly } = inputProps;
  const hasNumber = (inputMode === 'decimal' || inputMode === 'numeric') && value !== '';
  // iOS misaligns a single-line input that has a line height.
  const { fontSize, fontFamily } = hasNumber
    ? getTextStyle('number', 'mono')
    : getTextStyle('body', 'regular');

  return (
    <View ref={container} collapsable={false}>
      {!isLabelHidden && <FieldLabel>{label}</FieldLabel>}
      <View
        className={`flex-row flex-wrap items-center justify-end rounded-input border border-border ${readOnly ? 'bg-surface-muted' : 'bg-surface'}`}
      >
        {leading}
        <TextInput
          aria-label={label}
          accessibilityHint={unit}
          autoComplete="off"
          autoCorrect={false}
          keyboardAppearance={scheme}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          selectionHandleColor={colors.primary}
          {...inputProps}
          onFocus={() => changeFocus(true)}
          onBlur={() => changeFocus(false)}
          style={{
            flexGrow: 1,
            width: MIN_INPUT_WIDTH * fontScale,
            minHeight: multiline ? MULTILINE_HEIGHT : SIZES.input - 2 * BORDER_WIDTH,
            paddingLeft: leading ? 10 : 14,
            paddingRight: unit || trailing ? 2 : 14,
            paddingVertical: multiline ? 12 : 0,
            textAlignVertical: multiline ? 'top' : 'center',

            color: readOnly ? colors.textMuted : colors.text,
            fontSize,
            fontFamily,
          }}
        />
        {unit !== undefined && (
          <Text size="caption" color="textMuted" className="pr-3">
            {unit}
          </Text>
        )}
        {trailing}
        {(isFocused || isInvalid) && (
          <View
            className={`pointer-events-none absolute -inset-px rounded-input border-2 ${isInvalid ? 'border-error' : 'border-primary'}`}
          />
        )}
      </View>
    </View>
  );
}
