import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

const FEEDBACK_CLASSES = {
  scale: 'active:opacity-80 motion-safe:active:scale-press',
  opacity: 'active:opacity-60',
};

export interface TouchableProps extends Omit<PressableProps, 'aria-label' | 'children' | 'style'> {
  label: string;
  feedback?: keyof typeof FEEDBACK_CLASSES;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: labelled, at least 44 points in both directions, with press feedback. */
export function Touchable({
  label,
  feedback = 'scale',
  className = '',
  ...props
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={`min-h-touch-target min-w-touch-target ${FEEDBACK_CLASSES[feedback]} ${className}`}
      {...props}
    />
  );
}
