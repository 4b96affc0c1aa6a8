import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { type ColorName, useColors } from '../theme/colors';
import { MIN_TOUCH_SIZE } from '../theme/dimensions';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  'aria-label': string;
  onPress: () => void;
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon: Icon,
  'aria-label': accessibleName,
  onPress,
  color = 'textMuted',
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      aria-label={accessibleName}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <Icon size={20} color={colors[color]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.3 },
});
