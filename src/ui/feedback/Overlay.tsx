import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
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
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={isMotionReduced ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <View style={[styles.scrim, style]} onAccessibilityEscape={onClose}>
        {closesOnBackdropPress && (
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        )}
        <DisplayScaleContext value={1}>{children}</DisplayScaleContext>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles(colors => ({
  scrim: { flex: 1, alignItems: 'center', backgroundColor: colors.scrim },
}));
