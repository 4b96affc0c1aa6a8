import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../text/AppText';
import { useColors } from '../theme/colors';
import { createThemedStyles } from '../theme/createThemedStyles';
import { RADII, SPACING } from '../theme/dimensions';

const MARKS = {
  correct: { label: 'Correct', Icon: CircleCheck, color: 'observed' },
  incorrect: { label: 'Your answer', Icon: CircleX, color: 'danger' },
} as const;

export type ChoiceMark = keyof typeof MARKS;

interface ChoiceButtonProps {
  text: string;
  isSelected: boolean;
  isDisabled: boolean;
  mark: ChoiceMark | undefined;
  onPress: () => void;
}

export function ChoiceButton({
  text,
  isSelected,
  isDisabled,
  mark,
  onPress,
}: ChoiceButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={mark ? `${text}, ${mark}` : text}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.choice, mark && styles[mark]]}
    >
      <AppText preset="bodyStrong" style={styles.text}>
        {text}
      </AppText>
      {mark && <MarkLabel mark={mark} />}
    </Touchable>
  );
}

function MarkLabel({ mark }: { mark: ChoiceMark }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { label, Icon, color } = MARKS[mark];
  return (
    <View style={styles.mark}>
      <AppText preset="captionStrong" color={color}>
        {label}
      </AppText>
      <Icon size={22} color={colors[color]} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  choice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    padding: 14,
    borderWidth: 1.5,
    borderRadius: RADII.md,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  correct: { borderColor: colors.observed, backgroundColor: colors.observedSoft },
  incorrect: { borderColor: colors.danger, backgroundColor: colors.dangerSoft },
  text: { flex: 1, minWidth: '50%' },
  mark: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
}));
