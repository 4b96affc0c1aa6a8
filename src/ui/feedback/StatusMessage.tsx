import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Illustration, type IllustrationName } from '../illustrations/Illustration';
import { useWindowClass } from '../layout/useWindowClass';
import { AppText } from '../text/AppText';
import { createThemedStyles } from '../theme/createThemedStyles';
import { RADII, SPACING } from '../theme/dimensions';

interface StatusMessageProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  children?: ReactNode;
}

/** A centered, illustrated message for an empty or failed state. */
export function StatusMessage({
  illustration,
  title,
  message,
  children,
}: StatusMessageProps): ReactElement {
  const styles = useStyles();
  const illustrationSize = useWindowClass().isNarrow ? 80 : 128;
  return (
    <View style={styles.container}>
      <View style={[styles.disc, { padding: illustrationSize / 4 }]}>
        <Illustration name={illustration} size={illustrationSize} />
      </View>
      <AppText role="heading" preset="title" align="center">
        {title}
      </AppText>
      <AppText color="textMuted" align="center" style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.lg,
  },
  disc: { marginBottom: SPACING.sm, borderRadius: RADII.full, backgroundColor: colors.primarySoft },
  message: { maxWidth: 340 },
}));
