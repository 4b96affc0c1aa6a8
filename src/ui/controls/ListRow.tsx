import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../theme/colors';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/dimensions';
import { Touchable } from './Touchable';

interface ListRowProps {
  'aria-label': string;
  onPress: () => void;
  leading?: ReactNode;
  children: ReactNode;
}

/** A row that opens another screen or a sheet. */
export function ListRow({ leading, children, ...touchableProps }: ListRowProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable {...touchableProps} style={styles.row}>
      {leading}
      <View style={styles.content}>{children}</View>
      <ChevronRight size={18} color={colors.textMuted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.md,
  },
  content: { flex: 1, gap: 2 },
});
