import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import FlashMessage, {
  hideMessage,
  showMessage,
  type MessageOptions,
} from 'react-native-flash-message';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { useBottomInset } from '../form/useKeyboard';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { DURATIONS_MS, SHADOWS } from '../theme/tokens';
import { Touchable } from '../Touchable';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 6000;
/** Clears the tab bar and a screen's footer button. */
const BOTTOM_CLEARANCE = 84;
const ENTRANCE = FadeInDown.duration(DURATIONS_MS.layout);
const CONTENT_STYLE = { maxWidth: '100%' } as const;

interface ToastOptions {
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

function Toast({ text, isError, action }: ToastOptions & { text: string }): ReactElement {
  function runAction(): void {
    hideMessage();
    action?.onPress();
  }

  return (
    <View
      className="min-h-touch-target max-w-full flex-row items-center gap-2 rounded-result-card bg-inverse pl-4"
      style={{ boxShadow: SHADOWS.high }}
    >
      <Icon icon={isError ? CircleAlert : CircleCheck} color="onInverse" />
      <Text font="semibold" color="onInverse" className="shrink py-2.5 pr-4">
        {text}
      </Text>
      {action && (
        <Touchable
          label={action.label}
          onPress={runAction}
          feedback="opacity"
          className="justify-center self-stretch border-l border-text-muted px-4"
        >
          <Text font="bold" color="onInverse">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

function ToastFrame({ message }: { message: MessageOptions }): ReactElement {
  return (
    <View
      pointerEvents="box-none"
      className="items-center px-screen-margin"
      style={{ paddingBottom: useBottomInset() + BOTTOM_CLEARANCE }}
    >
      <Animated.View entering={ENTRANCE} style={CONTENT_STYLE}>
        {message.renderCustomContent?.(message)}
      </Animated.View>
    </View>
  );
}

/** The library's fade-out would erase a toast that arrives during it, so the frame animates itself. */
export function ToastHost(): ReactElement {
  return <FlashMessage position="bottom" animated={false} MessageComponent={ToastFrame} />;
}

export function showToast(text: string, options: ToastOptions = {}): void {
  AccessibilityInfo.announceForAccessibility(text);
  showMessage({
    message: text,
    duration: options.isError || options.action ? LONG_DURATION_MS : SHORT_DURATION_MS,
    renderCustomContent: () => <Toast text={text} {...options} />,
  });
}
