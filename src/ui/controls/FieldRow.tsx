import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWindowClass } from '../layout/useWindowClass';
import { AppText } from '../text/AppText';
import { SPACING } from '../theme/dimensions';
import { FieldError } from './FieldError';

interface FieldRowProps {
  label: string;
  hint?: string;
  leading?: ReactNode;
  errorMessage?: string;
  children: ReactNode;
}

/** A visible label with its control at the end of the row, and the control's error below. */
export function FieldRow({
  label,
  hint,
  leading,
  errorMessage,
  children,
}: FieldRowProps): ReactElement {
  const { hasLargeText } = useWindowClass();
  return (
    <View style={styles.field}>
      <View style={styles.row}>
        {leading}
        <View style={[styles.labels, hasLargeText && styles.fullWidthLabels]}>
          <AppText preset="bodyStrong">{label}</AppText>
          {hint === undefined ? null : (
            <AppText preset="caption" color="textMuted">
              {hint}
            </AppText>
          )}
        </View>
        {children}
      </View>
      <FieldError message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  labels: { flex: 1 },
  fullWidthLabels: { minWidth: '70%' },
});
