import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useAnimatedNumber } from './useAnimatedNumber';

interface RevealProps {
  children: ReactNode;
  offsetY?: number;
  style?: StyleProp<ViewStyle>;
}

/** Fades and slides its children in on mount. Change its `key` to replay. */
export function Reveal({ children, offsetY = 12, style }: RevealProps): ReactElement {
  const progress = useAnimatedNumber(1);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * offsetY }],
  }));
  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
