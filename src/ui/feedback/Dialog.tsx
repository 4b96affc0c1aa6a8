import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '../controls/Button';
import { ButtonRow } from '../controls/ButtonRow';
import { AppText } from '../text/AppText';
import { createThemedStyles } from '../theme/createThemedStyles';
import { RADII, SPACING } from '../theme/dimensions';
import { Overlay } from './Overlay';

interface DialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Confirms an action that discards data. It is open while it is mounted. */
export function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
}: DialogProps): ReactElement {
  const styles = useStyles();
  return (
    <Overlay title={title} onClose={onCancel} closesOnBackdropPress style={styles.overlay}>
      <View style={styles.dialog}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <AppText role="heading" preset="title">
            {title}
          </AppText>
          <AppText color="textMuted" style={styles.message}>
            {message}
          </AppText>
          <ButtonRow>
            <Button label={cancelLabel} variant="secondary" flexGrow={1} onPress={onCancel} />
            <Button label={confirmLabel} variant="danger" flexGrow={1} onPress={onConfirm} />
          </ButtonRow>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(colors => ({
  overlay: { justifyContent: 'center', paddingHorizontal: SPACING.lg },
  dialog: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '80%',
    borderRadius: RADII.lg,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACING.sm, padding: 20 },
  message: { marginBottom: SPACING.md },
}));
