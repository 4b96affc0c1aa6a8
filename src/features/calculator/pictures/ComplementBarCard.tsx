import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { formatPercentage } from '../../../format/formatNumber';
import { ChartLabel } from '../../../ui/charts/ChartLabel';
import { useAnimatedNumber } from '../../../ui/motion/useAnimatedNumber';
import { AppText } from '../../../ui/text/AppText';
import { createThemedStyles } from '../../../ui/theme/createThemedStyles';
import { RADII, SPACING } from '../../../ui/theme/dimensions';
import type { ComplementResult } from '../modes/complement';
import { PictureCard } from './PictureCard';

export function ComplementBarCard({ result }: { result: ComplementResult }): ReactElement {
  const styles = useStyles();
  const share = useAnimatedNumber(result.answer.value);
  const widthStyle = useAnimatedStyle(() => ({ width: `${share.get() * 100}%` }));
  const eventLabel = `A: ${formatPercentage(result.probability)}`;
  const complementLabel = `Not A: ${result.answer.percentText}`;

  return (
    <PictureCard
      title="Two parts of one whole"
      caption="A either happens or it does not, so the two chances fill the whole bar."
    >
      <View
        accessible
        role="img"
        aria-label={`A bar in two parts. ${eventLabel}. ${complementLabel}.`}
        style={styles.picture}
      >
        <View style={styles.labels}>
          <AppText preset="label" color="textMuted">
            {eventLabel}
          </AppText>
          <AppText preset="label" color="primary">
            {complementLabel}
          </AppText>
        </View>
        <View style={styles.bar}>
          <Animated.View style={[styles.complement, widthStyle]} />
        </View>
        <View style={styles.labels}>
          <ChartLabel>0</ChartLabel>
          <ChartLabel>1/2</ChartLabel>
          <ChartLabel>1</ChartLabel>
        </View>
      </View>
    </PictureCard>
  );
}

const useStyles = createThemedStyles(colors => ({
  picture: { gap: SPACING.xs },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  bar: {
    alignItems: 'flex-end',
    overflow: 'hidden',
    borderRadius: RADII.sm,
    backgroundColor: colors.primaryMuted,
  },
  complement: { height: 56, backgroundColor: colors.primary },
}));
