import { type ReactElement, useState } from 'react';
import { type KeyboardTypeOptions, Platform, TextInput, type TextStyle } from 'react-native';
import { useColors } from '../theme/colors';
import { createThemedStyles } from '../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/dimensions';
import { MAX_FONT_SCALE, useFontScale } from '../theme/fontScale';
import { FONTS } from '../theme/typography';

const KEYBOARD_TYPES = {
  text: 'default',
  integer: 'number-pad',
  decimal: 'decimal-pad',
  // Decimal pads lack "/" and "%". Android's visible-password layout adds a row of digits.
  fraction: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'visible-password',
} satisfies Record<string, KeyboardTypeOptions>;

export interface TextBoxProps {
  /** The accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** `fraction` also has the minus and percent signs. */
  keypad: keyof typeof KEYBOARD_TYPES;
  maxLength: number;
  placeholder?: string;
  /** Marks the box invalid. The enclosing TextField or FieldRow displays the message. */
  errorMessage?: string;
  appearance?: 'outlined' | 'filled' | 'estimate';
  /** The width at the default font scale. Without it the box fills its parent. */
  width?: number;
}

export function TextBox({
  label,
  keypad,
  errorMessage,
  appearance = 'outlined',
  width,
  ...inputProps
}: TextBoxProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const fontScale = useFontScale();
  const [isFocused, setIsFocused] = useState(false);
  const widthStyle: TextStyle = {
    width: width === undefined ? '100%' : width * fontScale,
  };

  return (
    <TextInput
      {...inputProps}
      aria-label={label}
      accessibilityHint={errorMessage}
      keyboardType={KEYBOARD_TYPES[keypad]}
      // On iOS this also adds a Done bar to the number pads, which have no return key.
      returnKeyType="done"
      autoCapitalize={keypad === 'text' ? 'sentences' : 'none'}
      autoComplete="off"
      autoCorrect={false}
      disableFullscreenUI
      // Android selects all again when a focused box is laid out, so the next key would erase it.
      selectTextOnFocus={keypad !== 'text' && !(Platform.OS === 'android' && isFocused)}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={[
        styles.box,
        styles[appearance],
        widthStyle,
        isFocused && styles.focused,
        errorMessage !== undefined && styles.invalid,
      ]}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  box: {
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderWidth: 1.5,
    borderRadius: RADII.sm,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.text,
    fontFamily: FONTS.semiBold,
    fontSize: 16,
  },
  outlined: {
    minHeight: 48,
    paddingHorizontal: SPACING.md,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
    fontSize: 18,
  },
  filled: { borderColor: colors.border, backgroundColor: colors.surfaceMuted, textAlign: 'center' },
  estimate: {
    borderColor: colors.estimateSoft,
    backgroundColor: colors.estimateSoft,
    color: colors.estimate,
    fontFamily: FONTS.display,
    fontSize: 21,
    textAlign: 'center',
  },
  focused: { borderColor: colors.primary, outlineWidth: 1, outlineColor: colors.primary },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
}));
