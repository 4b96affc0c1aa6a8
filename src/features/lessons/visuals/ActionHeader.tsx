import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../ui/controls/Button';
import { SPACING } from '../../../ui/theme/dimensions';

interface ActionHeaderProps extends ComponentProps<typeof Button> {
  children: ReactNode;
}

/** A heading or legend with a link button at the end of its row. */
export function ActionHeader({ children, ...buttonProps }: ActionHeaderProps): ReactElement {
  return (
    <View style={styles.row}>
      {children}
      <Button variant="link" {...buttonProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    // The button's touch target is taller than its text.
    marginVertical: -SPACING.sm,
  },
});
