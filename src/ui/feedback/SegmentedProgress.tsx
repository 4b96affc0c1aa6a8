import { range } from 'd3-array';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, useColors } from '../theme/colors';
import { RADII, SPACING } from '../theme/dimensions';

interface SegmentedProgressProps {
  label: string;
  filledCount: number;
  segmentCount: number;
  color?: ColorName;
  trackColor?: ColorName;
}

export function SegmentedProgress({
  label,
  filledCount,
  segmentCount,
  color = 'primary',
  trackColor = 'border',
}: SegmentedProgressProps): ReactElement {
  const colors = useColors();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={segmentCount}
      aria-valuenow={filledCount}
      style={styles.track}
    >
      {range(segmentCount).map(index => (
        <View
          key={index}
          style={[
            styles.segment,
            { backgroundColor: colors[index < filledCount ? color : trackColor] },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexShrink: 1, width: '100%', gap: SPACING.xs },
  segment: { flex: 1, height: 6, borderRadius: RADII.full },
});
