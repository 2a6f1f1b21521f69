import {
  createContext,
  use,
  useCallback,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Button } from '../Button';
import { Text } from '../Text';
import { ThemeScope } from '../theme/ThemeProvider';

interface Confirmation {
  title: string;
  body: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;

const ConfirmationContext = createContext<RequestConfirmation | null>(null);

export function useRequestConfirmation(): RequestConfirmation {
  const requestConfirmation = use(ConfirmationContext);
  if (!requestConfirmation)
    throw new Error('useRequestConfirmation requires a ConfirmationProvider.');
  return requestConfirmation;
}

interface ConfirmDialogProps extends Confirmation {
  onAnswer: (isConfirmed: boolean) => void;
}

function ConfirmDialog({
  title,
  body,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      onRequestClose={() => onAnswer(false)}
    >
      <ThemeScope>
        <View className="flex-1 items-center justify-center bg-scrim px-6 py-12">
          <View className="w-full max-w-sm shrink gap-5 rounded-sheet border border-card-border bg-surface p-6">
            <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-2">
              <Text role="heading" size="subtitle" font="bold">
                {title}
              </Text>
              <Text color="textMuted">{body}</Text>
            </ScrollView>
            <View className="flex-row flex-wrap gap-2">
              <Button
                label={cancelLabel ?? t('common.cancel')}
                variant="tonal"
                className="grow"
                onPress={() => onAnswer(false)}
              />
              <Button
                label={confirmLabel}
                variant={isDestructive ? 'destructive' : 'primary'}
                className="grow"
                onPress={() => onAnswer(true)}
              />
            </View>
          </View>
        </View>
      </ThemeScope>
    </Modal>
  );
}

export function ConfirmationProvider({ children }: { children: ReactNode }): ReactElement {
  const [dialog, setDialog] = useState<ConfirmDialogProps | null>(null);

  const requestConfirmation = useCallback<RequestConfirmation>((confirmation) => {
    Keyboard.dismiss();
    return new Promise((resolve) => {
      function handleAnswer(isConfirmed: boolean): void {
        setDialog(null);
        resolve(isConfirmed);
      }
      setDialog({ ...confirmation, onAnswer: handleAnswer });
    });
  }, []);

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {dialog && <ConfirmDialog {...dialog} />}
    </ConfirmationContext>
  );
}
