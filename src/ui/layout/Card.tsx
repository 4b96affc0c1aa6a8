import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { AppText } from '../text/AppText';
import { createThemedStyles } from '../theme/createThemedStyles';
import { RADII, SPACING } from '../theme/dimensions';

interface CardProps {
  children: ReactNode;
  title?: string;
  /** Shown at the end of the title row, such as a legend. */
  titleAccessory?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, title, titleAccessory, style }: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      {title === undefined ? null : (
        <View style={styles.titleRow}>
          <AppText role="heading" preset="heading" style={styles.title}>
            {title}
          </AppText>
          {titleAccessory}
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg - 1,
    borderWidth: 1,
    borderRadius: RADII.lg,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  title: { flexShrink: 1 },
}));
