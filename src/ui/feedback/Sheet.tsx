import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../controls/IconButton';
import { useWindowClass } from '../layout/useWindowClass';
import { Reveal } from '../motion/Reveal';
import { AppText } from '../text/AppText';
import { createThemedStyles } from '../theme/createThemedStyles';
import { MAX_TEXT_WIDTH, SPACING } from '../theme/dimensions';
import { Overlay } from './Overlay';

interface SheetProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  onClose: () => void;
  /** When false there is no close button and the backdrop ignores taps; Android back still closes. */
  isDismissible?: boolean;
  children: ReactNode;
}

/** A bottom sheet, open while it is mounted. */
export function Sheet({
  title,
  subtitle,
  leading,
  onClose,
  isDismissible = true,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { hasLargeText } = useWindowClass();
  return (
    <Overlay
      title={title}
      onClose={onClose}
      closesOnBackdropPress={isDismissible}
      style={[styles.overlay, { paddingTop: insets.top + SPACING.xl }]}
    >
      <Reveal offsetY={80} style={styles.sheet}>
        <View style={styles.header}>
          {leading}
          <View style={styles.titles}>
            <AppText role="heading" preset={hasLargeText ? 'heading' : 'title'}>
              {title}
            </AppText>
            {subtitle === undefined ? null : (
              <AppText preset="caption" color="textMuted">
                {subtitle}
              </AppText>
            )}
          </View>
          {isDismissible && <IconButton icon={X} aria-label="Close" onPress={onClose} />}
        </View>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
        >
          {children}
        </ScrollView>
      </Reveal>
    </Overlay>
  );
}

const useStyles = createThemedStyles(colors => ({
  overlay: { justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_TEXT_WIDTH,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: 20,
    paddingRight: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  titles: { flex: 1 },
  content: { gap: SPACING.md, paddingHorizontal: 20 },
}));
