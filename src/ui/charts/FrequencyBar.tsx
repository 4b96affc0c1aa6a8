import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useAnimatedNumber } from '../motion/useAnimatedNumber';
import { type ColorName, useColors } from '../theme/colors';
import { createThemedStyles } from '../theme/createThemedStyles';
import { useDisplayScale } from '../theme/displayScale';

const BAR_HEIGHT = 18;
const THICK_BAR_HEIGHT = 48;

interface FrequencyBarProps {
  value: number;
  /** Draws a mark across the bar, such as the expected count. */
  markValue?: number;
  /** Above 0. */
  maxValue: number;
  color: ColorName;
  isThick?: boolean;
}

/** One unlabelled horizontal bar, which fills the spare width of its row. */
export function FrequencyBar({
  value,
  markValue,
  maxValue,
  color,
  isThick = false,
}: FrequencyBarProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = useColors()[color];
  const height = (isThick ? THICK_BAR_HEIGHT : BAR_HEIGHT) * useDisplayScale();
  const percentage = useAnimatedNumber((100 * value) / maxValue);
  const widthStyle = useAnimatedStyle(() => ({ width: `${percentage.get()}%` }));
  return (
    <View style={[styles.track, { height }]}>
      <Animated.View
        style={[styles.bar, value > 0 && styles.nonEmptyBar, { backgroundColor }, widthStyle]}
      />
      {markValue !== undefined && (
        <View style={[styles.mark, { left: `${(100 * markValue) / maxValue}%` }]} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: { flex: 1, borderRadius: 6, backgroundColor: colors.background },
  bar: { height: '100%', borderRadius: 6 },
  nonEmptyBar: { minWidth: 3 },
  mark: {
    position: 'absolute',
    top: -3,
    bottom: -3,
    width: 3,
    marginLeft: -1.5,
    borderRadius: 2,
    backgroundColor: colors.primary,
  },
}));
