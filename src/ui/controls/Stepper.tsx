import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { announceMessage } from '../feedback/useAnnouncement';
import { AppText } from '../text/AppText';
import { createThemedStyles } from '../theme/createThemedStyles';
import { RADII } from '../theme/dimensions';
import { IconButton } from './IconButton';

interface StepperProps {
  /** Names the buttons "Decrease <label>" and "Increase <label>". */
  label: string;
  value: number;
  minValue: number;
  maxValue: number;
  onChange: (value: number) => void;
  /** Replaces the displayed value, for example with a TextBox when the range is long. */
  children?: ReactElement;
}

export function Stepper({
  label,
  value,
  minValue,
  maxValue,
  onChange,
  children,
}: StepperProps): ReactElement {
  const styles = useStyles();

  function changeValue(delta: number): void {
    const nextValue = Math.min(maxValue, Math.max(minValue, value + delta));
    onChange(nextValue);
    announceMessage(`${label}: ${nextValue}`);
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon={Minus}
        color="text"
        aria-label={`Decrease ${label}`}
        isDisabled={value <= minValue}
        onPress={() => changeValue(-1)}
      />
      {children ?? (
        <AppText preset="bodyStrong" align="center" style={styles.value}>
          {value}
        </AppText>
      )}
      <IconButton
        icon={Plus}
        color="text"
        aria-label={`Increase ${label}`}
        isDisabled={value >= maxValue}
        onPress={() => changeValue(1)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.sm,
    backgroundColor: colors.surfaceMuted,
  },
  value: { minWidth: 24 },
}));
