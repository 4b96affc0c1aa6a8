import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Illustration, type IllustrationName } from '../illustrations/Illustration';
import { Reveal } from '../motion/Reveal';
import { AppText } from '../text/AppText';
import { useColors } from '../theme/colors';
import { SPACING } from '../theme/dimensions';

interface LoadingIndicatorProps {
  illustration: IllustrationName;
  label: string;
}

/** Fills its parent. It fades in, so that a short wait shows no flash. */
export function LoadingIndicator({ illustration, label }: LoadingIndicatorProps): ReactElement {
  const colors = useColors();
  return (
    <Reveal offsetY={0} style={styles.container}>
      <Illustration name={illustration} size={96} />
      <AppText preset="heading" align="center">
        {label}
      </AppText>
      <ActivityIndicator aria-label="Loading" color={colors.primary} />
    </Reveal>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.lg },
});
