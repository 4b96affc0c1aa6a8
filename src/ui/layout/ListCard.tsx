import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { SPACING } from '../theme/dimensions';
import { Card } from './Card';

/** A card of rows with a divider between each two. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {Children.map(children, (row, index) => (
        <View style={index > 0 && styles.dividedRow}>{row}</View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { gap: 0, paddingVertical: SPACING.xs },
  dividedRow: { borderTopWidth: 1, borderColor: colors.border },
}));
