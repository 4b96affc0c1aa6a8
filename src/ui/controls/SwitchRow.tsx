import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { useColors } from '../theme/colors';
import { FieldRow } from './FieldRow';

interface SwitchRowProps {
  label: string;
  hint?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ label, hint, isOn, onChange }: SwitchRowProps): ReactElement {
  const colors = useColors();
  return (
    <FieldRow label={label} hint={hint}>
      <Switch
        aria-label={label}
        value={isOn}
        onValueChange={onChange}
        trackColor={{ false: colors.borderStrong, true: colors.brand }}
        thumbColor={colors.onBrand}
      />
    </FieldRow>
  );
}
