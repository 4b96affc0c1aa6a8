import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../text/AppText';
import { type ColorName, useColors } from '../theme/colors';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/dimensions';
import { useDisplayScale } from '../theme/displayScale';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'success' | 'danger' | 'link' | 'dangerLink';

interface ButtonColors {
  content: ColorName;
  background?: ColorName;
  border?: ColorName;
}

const VARIANT_COLORS: Record<ButtonVariant, ButtonColors> = {
  primary: { content: 'onPrimary', background: 'primary', border: 'primary' },
  secondary: { content: 'text', background: 'surface', border: 'controlBorder' },
  success: { content: 'observed', background: 'surface', border: 'controlBorder' },
  danger: { content: 'onPrimary', background: 'danger', border: 'danger' },
  link: { content: 'primary' },
  dangerLink: { content: 'danger' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** `success` reports a finished action, so it is not dimmed when disabled. */
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isDisabled?: boolean;
  /** This button's share of the spare width in a ButtonRow. */
  flexGrow?: number;
  'aria-label'?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isDisabled = false,
  flexGrow,
  'aria-label': accessibleName = label,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const displayScale = useDisplayScale();
  const { content, background, border } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibleName}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        background && [styles.filled, { backgroundColor: colors[background] }],
        border && { borderColor: colors[border] },
        isDisabled && variant !== 'success' && styles.disabled,
        { flexGrow },
      ]}
    >
      {Icon && <Icon size={18 * displayScale} strokeWidth={2.25} color={colors[content]} />}
      <AppText preset="button" color={content} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.xs,
  },
  filled: {
    minHeight: 52,
    paddingHorizontal: SPACING.md,
    borderWidth: 1.5,
    borderRadius: RADII.md,
  },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1 },
});
