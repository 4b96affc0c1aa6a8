import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Illustration, type IllustrationName } from '../illustrations/Illustration';
import { createThemedStyles } from '../theme/createThemedStyles';
import { RADII, SPACING } from '../theme/dimensions';

/** The tinted panel keeps a drawing's white parts visible on a white card. */
export function IllustrationFigure({ name }: { name: IllustrationName }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      <Illustration name={name} size={136} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: {
    alignItems: 'center',
    padding: SPACING.md,
    borderRadius: RADII.sm,
    backgroundColor: colors.primarySoft,
  },
}));
