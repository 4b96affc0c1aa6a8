import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../ui/text/AppText';
import { useColors } from '../../ui/theme/colors';
import { createThemedStyles } from '../../ui/theme/createThemedStyles';
import { RADII, SPACING } from '../../ui/theme/dimensions';

export function KeyIdea({ text }: { text: string }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View accessible style={styles.panel}>
      <View style={styles.heading}>
        <Lightbulb size={16} strokeWidth={2.5} color={colors.primary} />
        <AppText preset="captionStrong" color="primary">
          Key idea
        </AppText>
      </View>
      <AppText preset="bodyStrong">{text}</AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: {
    gap: SPACING.xs,
    padding: SPACING.lg,
    borderRadius: RADII.lg,
    backgroundColor: colors.primarySoft,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
}));
