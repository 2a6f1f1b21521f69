import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const FEEDBACK_CLASSES = {
  scale: 'active:opacity-80 active:scale-press',
  opacity: 'active:opacity-60',
};

interface TouchableProps extends Omit<PressableProps, 'aria-label' | 'children' | 'style'> {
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
  const prefersReducedMotion = useReducedMotion();
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={`min-h-touch-target min-w-touch-target ${FEEDBACK_CLASSES[prefersReducedMotion ? 'opacity' : feedback]} ${className}`}
      {...props}
    />
  );
}
