import { Keyboard, TextInput, type TextInputProps } from 'react-native';
import { createStore, useStore } from 'zustand';

const KEYBOARD_HEIGHT = 300;

const focusStore = createStore<{ input: TextInput | null }>(() => ({ input: null }));

function moveFocus(input: TextInput | null): void {
  const previousInput = focusStore.getState().input;
  if (input === previousInput) return;
  focusStore.setState({ input });
  emitFocusEvent(previousInput, 'onBlur');
  emitFocusEvent(input, 'onFocus');
}

function emitFocusEvent(input: TextInput | null, handlerName: 'onBlur' | 'onFocus'): void {
  const handleEvent: ((event: never) => void) | undefined = input?.props[handlerName];
  if (handleEvent) Reflect.apply(handleEvent, undefined, [{ nativeEvent: {} }]);
}

/** Gives the preset's inert TextInput the native behavior: one has focus, and that opens the keyboard. */
export function installFakeKeyboard(): void {
  Object.assign(TextInput.prototype, {
    focus(this: TextInput) {
      moveFocus(this);
    },
    componentDidMount(this: TextInput) {
      if (this.props.autoFocus) moveFocus(this);
    },
    componentWillUnmount(this: TextInput) {
      if (focusStore.getState().input === this) focusStore.setState({ input: null });
    },
  });
  Keyboard.dismiss = () => moveFocus(null);
}

/** Replaces the hook of react-native-keyboard-controller. */
export function useKeyboardState<Slice>(
  selectSlice: (state: { isVisible: boolean; height: number }) => Slice,
): Slice {
  return useStore(focusStore, ({ input }) =>
    selectSlice({ isVisible: input !== null, height: input ? KEYBOARD_HEIGHT : 0 }),
  );
}

/** Undefined while the keyboard is closed. */
export function getFocusedLabel(): TextInputProps['aria-label'] {
  return focusStore.getState().input?.props['aria-label'];
}
