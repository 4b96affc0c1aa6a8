import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useAnimatedNumber } from './useAnimatedNumber';

interface FlipProps {
  /** The side that faces up at the end. */
  front: ReactNode;
  back: ReactNode;
  halfTurnCount: number;
  durationMs: number;
}

/** Turns a two-sided object about its vertical axis on mount. */
export function Flip({ front, back, halfTurnCount, durationMs }: FlipProps): ReactElement {
  const angle = useAnimatedNumber(0, { initialValue: halfTurnCount * Math.PI, durationMs });
  const frontStyle = useAnimatedStyle(() => {
    const scaleX = Math.cos(angle.get());
    return { opacity: scaleX > 0 ? 1 : 0, transform: [{ scaleX }] };
  });
  const backStyle = useAnimatedStyle(() => {
    const scaleX = -Math.cos(angle.get());
    return { opacity: scaleX > 0 ? 1 : 0, transform: [{ scaleX }] };
  });

  return (
    <View>
      <Animated.View style={frontStyle}>{front}</Animated.View>
      <Animated.View style={[StyleSheet.absoluteFill, backStyle]}>{back}</Animated.View>
    </View>
  );
}
