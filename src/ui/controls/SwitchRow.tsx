import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Switch } from 'react-native';
import { useColors } from '../theme/colors';
import { MIN_TOUCH_SIZE } from '../theme/dimensions';
import { FieldRow } from './FieldRow';

interface SwitchRowProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The native switch is smaller than a touch target, so the whole row toggles it. */
export function SwitchRow({ label, isOn, onChange }: SwitchRowProps): ReactElement {
  const colors = useColors();
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => onChange(!isOn)} style={styles.row}>
      <FieldRow label={label}>
        <Switch
          // Unlike View, Switch does not translate aria-label into the native prop.
          accessibilityLabel={label}
          value={isOn}
          onValueChange={onChange}
          trackColor={{ false: colors.borderStrong, true: colors.brand }}
          thumbColor={colors.onBrand}
        />
      </FieldRow>
    </Pressable>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE } });
