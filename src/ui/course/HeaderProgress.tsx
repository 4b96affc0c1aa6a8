import type { ReactElement } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { SegmentedProgress } from '../feedback/SegmentedProgress';
import { AppText } from '../text/AppText';
import { MAX_TEXT_WIDTH, SPACING } from '../theme/dimensions';

/** The room that the native header keeps on each side for its buttons. */
const HEADER_BUTTON_WIDTH = 72;

interface HeaderProgressProps {
  unitName: 'Step' | 'Question';
  index: number;
  count: number;
}

export function HeaderProgress({ unitName, index, count }: HeaderProgressProps): ReactElement {
  const width = Math.min(useWindowDimensions().width, MAX_TEXT_WIDTH) - 2 * HEADER_BUTTON_WIDTH;
  const positionText = `${index + 1} of ${count}`;
  return (
    <View style={[styles.row, { width }]}>
      <SegmentedProgress
        label={`${unitName} ${positionText}`}
        filledCount={index + 1}
        segmentCount={count}
      />
      <AppText
        aria-hidden
        preset="label"
        color="textMuted"
        maxFontSizeMultiplier={1.3}
        style={styles.position}
      >
        {positionText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  position: { flexShrink: 0 },
});
