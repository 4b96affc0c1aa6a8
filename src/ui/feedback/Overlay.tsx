import { type ReactElement, type ReactNode, useEffect } from 'react';
import {
  Keyboard,
  Modal,
  Pressable,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Reveal } from '../motion/Reveal';
import { createThemedStyles } from '../theme/createThemedStyles';
import { DisplayScaleContext } from '../theme/displayScale';

interface OverlayProps {
  title: string;
  onClose: () => void;
  closesOnBackdropPress: boolean;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The modal layer of Sheet and Dialog. Android back and the VoiceOver escape gesture close it. */
export function Overlay({
  title,
  onClose,
  closesOnBackdropPress,
  style,
  children,
}: OverlayProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const safeAreaStyle = { paddingLeft: insets.left, paddingRight: insets.right };

  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      // On iOS, a Modal that is toggled during its native transition can block every touch.
      animationType="none"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <Reveal offsetY={0} style={[styles.scrim, safeAreaStyle]}>
        {/* The escape gesture reaches only native ancestors, so this view must not be flattened. */}
        <View collapsable={false} style={[styles.content, style]} onAccessibilityEscape={onClose}>
          {closesOnBackdropPress && (
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={onClose}
              style={StyleSheet.absoluteFill}
            />
          )}
          <DisplayScaleContext value={1}>{children}</DisplayScaleContext>
        </View>
      </Reveal>
    </Modal>
  );
}

const useStyles = createThemedStyles(colors => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  content: { flex: 1, alignItems: 'center' },
}));
