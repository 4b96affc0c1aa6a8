import type Fraction from 'fraction.js';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { formatPercentage } from '../../../format/formatNumber';
import { Button } from '../../../ui/controls/Button';
import { IconButton } from '../../../ui/controls/IconButton';
import { useAnnouncement } from '../../../ui/feedback/useAnnouncement';
import { AppText } from '../../../ui/text/AppText';
import { createThemedStyles } from '../../../ui/theme/createThemedStyles';
import { RADII, SPACING } from '../../../ui/theme/dimensions';
import { describeTheoreticalValue } from '../theoreticalText';

interface TheoreticalValueToggleProps {
  /** null while the setup is invalid. */
  theoretical: Fraction | null;
}

/** Starts hidden, so that the estimate is the learner's own. */
export function TheoreticalValueToggle({ theoretical }: TheoreticalValueToggleProps): ReactElement {
  const styles = useStyles();
  const [isShown, setIsShown] = useState(false);
  const percentage = theoretical && formatPercentage(theoretical);
  useAnnouncement(isShown && percentage ? `Theoretical value: ${percentage}` : undefined);

  if (!isShown) {
    return (
      <Button
        label="Show the theoretical value"
        variant="link"
        icon={Eye}
        onPress={() => setIsShown(true)}
      />
    );
  }
  return (
    <View style={styles.panel}>
      <View accessible style={styles.texts}>
        <View style={styles.labels}>
          <AppText preset="captionStrong" color="primary">
            Theoretical value
          </AppText>
          <AppText preset="caption" color="textMuted">
            {theoretical ? describeTheoreticalValue(theoretical) : 'Fix the setup to see it'}
          </AppText>
        </View>
        <AppText preset="title" color="primary">
          {percentage}
        </AppText>
      </View>
      <IconButton
        icon={EyeOff}
        color="primary"
        aria-label="Hide the theoretical value"
        onPress={() => setIsShown(false)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 6,
    paddingLeft: SPACING.lg,
    borderRadius: RADII.md,
    backgroundColor: colors.primarySoft,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  labels: { maxWidth: '100%' },
}));
