import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../text/AppText';
import { createThemedStyles } from '../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, RADII } from '../theme/dimensions';
import type { SelectionProps } from './selection';
import { Touchable } from './Touchable';

/** A wrapping row of single-choice chips. */
export function ChipGroup<Value>({
  label,
  options,
  selectedValue,
  onSelect,
}: SelectionProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option, index) => {
        const isSelected = option.value === selectedValue;
        return (
          <Touchable
            key={index}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onSelect(option.value)}
            style={[styles.chip, isSelected && styles.selectedChip]}
          >
            <AppText preset="label" color={isSelected ? 'onPrimary' : 'text'} align="center">
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chip: {
    flexGrow: 1,
    justifyContent: 'center',
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 10,
    borderRadius: RADII.sm,
    backgroundColor: colors.surfaceMuted,
  },
  selectedChip: { backgroundColor: colors.primary },
}));
