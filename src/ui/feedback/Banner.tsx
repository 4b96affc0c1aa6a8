import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../text/AppText';
import { useColors } from '../theme/colors';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/dimensions';
import { TONES } from '../theme/tones';
import { useAnnouncement } from './useAnnouncement';

export interface BannerProps {
  message: string;
  tone: 'danger' | 'info';
  action?: { label: string; onPress: () => void };
  /** Pass false when several screens show the banner and the caller announces it once. */
  isAnnounced?: boolean;
}

export function Banner({ message, tone, action, isAnnounced = true }: BannerProps): ReactElement {
  const colors = useColors();
  const { content, background } = TONES[tone];
  const Icon = tone === 'danger' ? CircleAlert : Info;
  useAnnouncement(isAnnounced ? message : undefined);

  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon size={20} color={colors[content]} />
      <AppText role="alert" preset="label" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable aria-label={action.label} onPress={() => action.onPress()} style={styles.action}>
          <AppText preset="button" color={tone === 'danger' ? 'danger' : 'primary'}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.md,
  },
  message: { flex: 1, paddingVertical: SPACING.md },
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
  },
});
