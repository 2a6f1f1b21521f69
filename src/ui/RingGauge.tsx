import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from './theme/ThemeProvider';
import { DURATIONS_MS } from './theme/tokens';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const CENTER = 50;
const STROKE_WIDTH = 9;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

interface RingGaugeProps {
  size: number;
  /** From 0 to 1. */
  fraction: number;
  color: string;
  children: ReactNode;
}

/** Starts at `fraction` and animates later changes. Reanimated honors reduced motion by default. */
export function RingGauge({ size, fraction, color, children }: RingGaugeProps): ReactElement {
  const { colors } = useTheme();
  const targetOffset = CIRCUMFERENCE * (1 - fraction);
  const offset = useSharedValue(targetOffset);
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: offset.get() }));

  useEffect(() => {
    offset.set(
      withTiming(targetOffset, { duration: DURATIONS_MS.gauge, easing: Easing.out(Easing.cubic) }),
    );
  }, [offset, targetOffset]);

  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <View className="absolute" aria-hidden>
        <Svg width={size} height={size} viewBox={`0 0 ${2 * CENTER} ${2 * CENTER}`}>
          <Circle {...RING} stroke={colors.surfaceMuted} />
          <AnimatedCircle
            {...RING}
            stroke={fraction > 0 ? color : 'transparent'}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
            animatedProps={animatedProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}
