import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/dimensions';
import { useWindowClass } from './useWindowClass';

interface TwoPaneProps {
  start: ReactNode;
  end: ReactNode;
}

/** Side by side in a wide window, otherwise stacked. The panes keep their state on rotation. */
export function TwoPane({ start, end }: TwoPaneProps): ReactElement {
  const { isWide } = useWindowClass();
  const paneStyle = [styles.stack, isWide && styles.pane];
  return (
    <View style={[styles.stack, isWide && styles.row]}>
      <View style={paneStyle}>{start}</View>
      <View style={paneStyle}>{end}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.md },
  row: { flexDirection: 'row', gap: SPACING.lg },
  pane: { flex: 1 },
});
