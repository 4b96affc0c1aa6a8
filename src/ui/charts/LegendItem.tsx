import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../text/AppText';
import { type ColorName, useColors } from '../theme/colors';
import { useDisplayScale } from '../theme/displayScale';

const SWATCH_SIZES = {
  area: { width: 13, height: 11 },
  verticalMark: { width: 3, height: 14 },
  horizontalMark: { width: 14, height: 3 },
};

interface LegendItemProps {
  label: string;
  color: ColorName;
  swatch: keyof typeof SWATCH_SIZES;
}

export function LegendItem({ label, color, swatch }: LegendItemProps): ReactElement {
  const backgroundColor = useColors()[color];
  const displayScale = useDisplayScale();
  const { width, height } = SWATCH_SIZES[swatch];
  return (
    <View style={styles.item}>
      <View
        style={[
          styles.swatch,
          { width: width * displayScale, height: height * displayScale, backgroundColor },
        ]}
      />
      <AppText preset="caption" color="textMuted" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { borderRadius: 3 },
  label: { flexShrink: 1 },
});
