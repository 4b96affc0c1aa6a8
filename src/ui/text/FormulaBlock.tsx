import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useMeasuredWidth } from '../layout/useMeasuredWidth';
import { useWindowClass } from '../layout/useWindowClass';
import { createThemedStyles } from '../theme/createThemedStyles';
import { RADII, SPACING } from '../theme/dimensions';
import { useDisplayScale } from '../theme/displayScale';
import { useFontScale } from '../theme/fontScale';
import { TEXT_PRESETS } from '../theme/typography';
import { AppText } from './AppText';

const MONOSPACE_ADVANCE_EM = 0.6;
/** A leading relation sign. It is set apart so that a wrapped line hangs after it. */
const CONTINUATION_PREFIX = /^\s*[=≈<>] /;
/** A line may wrap after this, so that it does not wrap inside a number. */
const LONG_NUMERATOR = /\d{9,}\//g;
const ZERO_WIDTH_SPACE = '\u200B';

interface FormulaBlockProps {
  lines: readonly string[];
}

/** Monospace mathematics. One line is centered; several are left-aligned, as working. */
export function FormulaBlock({ lines }: FormulaBlockProps): ReactElement {
  const styles = useStyles();
  const { width, onLayout } = useMeasuredWidth();
  const { hasLargeText } = useWindowClass();
  const textScale = useFontScale() * useDisplayScale();
  const characterWidth = TEXT_PRESETS.formula.fontSize * MONOSPACE_ADVANCE_EM * textScale;
  const fitsAtFullSize = lines.every(
    line => line.length * characterWidth <= width - 2 * SPACING.lg,
  );
  const preset = fitsAtFullSize ? 'formula' : 'formulaSmall';

  return (
    <View accessible style={styles.block} onLayout={onLayout}>
      {lines.map((line, index) => {
        const prefix = CONTINUATION_PREFIX.exec(line)?.[0] ?? '';
        return (
          <View key={index} style={styles.line}>
            {prefix !== '' && (
              <AppText preset={preset} color="primary">
                {/* With large text, an indent would break a number across lines. */}
                {hasLargeText ? prefix.trimStart() : prefix}
              </AppText>
            )}
            <AppText
              preset={preset}
              color="primary"
              align={lines.length === 1 ? 'center' : 'left'}
              style={styles.expression}
            >
              {line.slice(prefix.length).replace(LONG_NUMERATOR, `$&${ZERO_WIDTH_SPACE}`)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  block: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.md,
    backgroundColor: colors.primarySoft,
  },
  line: { flexDirection: 'row' },
  expression: { flex: 1 },
}));
