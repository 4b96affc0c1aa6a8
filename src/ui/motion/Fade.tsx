import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { useAnimatedNumber } from './useAnimatedNumber';

interface FadeProps {
  isVisible: boolean;
  children?: ReactNode;
  hiddenOpacity?: number;
  hiddenScale?: number;
  style?: StyleProp<ViewStyle>;
}

/** Stays mounted, and animates its opacity and scale whenever `isVisible` changes. */
export function Fade({
  isVisible,
  children,
  hiddenOpacity = 0,
  hiddenScale = 1,
  style,
}: FadeProps): ReactElement {
  const targetProgress = isVisible ? 1 : 0;
  const progress = useAnimatedNumber(targetProgress, { initialValue: targetProgress });
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 1], [hiddenOpacity, 1]),
    transform: [{ scale: interpolate(progress.get(), [0, 1], [hiddenScale, 1]) }],
  }));
  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
