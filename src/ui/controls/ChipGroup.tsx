import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Grid } from '../layout/Grid';
import { useWindowClass } from '../layout/useWindowClass';
import { AppText } from '../text/AppText';
import { createThemedStyles } from '../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, RADII } from '../theme/dimensions';
import type { SelectionProps } from './selection';
import { Touchable } from './Touchable';

const CHIP_GAP = 6;

interface ChipGroupProps<Value> extends SelectionProps<Value> {
  /** Makes the chips equal in width. Without it, or with large text, they fit their labels and wrap. */
  columnCount?: number;
}

export function ChipGroup<Value>({
  label,
  options,
  selectedValue,
  onSelect,
  columnCount,
}: ChipGroupProps<Value>): ReactElement {
  const styles = useStyles();
  const { hasLargeText } = useWindowClass();
  const isGrid = columnCount !== undefined && !hasLargeText;
  const chips = options.map((option, index) => {
    const isSelected = option.value === selectedValue;
    return (
      <Touchable
        key={index}
        role="radio"
        aria-label={option.label}
        aria-checked={isSelected}
        onPress={() => onSelect(option.value)}
        style={[styles.chip, isGrid && styles.gridChip, isSelected && styles.selectedChip]}
      >
        <AppText preset="label" color={isSelected ? 'onPrimary' : 'text'} align="center">
          {option.label}
        </AppText>
      </Touchable>
    );
  });

  return (
    <View role="radiogroup" aria-label={label} style={!isGrid && styles.wrappingRow}>
      {isGrid ? (
        <Grid columnCount={columnCount} gap={CHIP_GAP}>
          {chips}
        </Grid>
      ) : (
        chips
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: CHIP_GAP },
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
  gridChip: { paddingHorizontal: 2 },
  selectedChip: { backgroundColor: colors.primary },
}));
