import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getPocketColor, POCKETS } from '../../../experiments/labs/rouletteWheel';
import { Touchable } from '../../../ui/controls/Touchable';
import { usePocketColors } from '../../../ui/diagrams/usePocketColors';
import { Grid } from '../../../ui/layout/Grid';
import { useMeasuredWidth } from '../../../ui/layout/useMeasuredWidth';
import { AppText } from '../../../ui/text/AppText';
import { createThemedStyles } from '../../../ui/theme/createThemedStyles';
import { MIN_TOUCH_SIZE, RADII } from '../../../ui/theme/dimensions';

const CELL_GAP = 3;

interface PocketGridProps {
  selectedPockets: readonly number[];
  allowsMultiple: boolean;
  onPress: (pocket: number) => void;
}

export function PocketGrid({
  selectedPockets,
  allowsMultiple,
  onPress,
}: PocketGridProps): ReactElement {
  const styles = useStyles();
  const pocketColors = usePocketColors();
  const { width, onLayout } = useMeasuredWidth();
  const columnCount = Math.floor((width + CELL_GAP) / (MIN_TOUCH_SIZE + CELL_GAP));

  return (
    <View role={allowsMultiple ? 'group' : 'radiogroup'} aria-label="Pockets" onLayout={onLayout}>
      <Grid columnCount={columnCount} gap={CELL_GAP}>
        {POCKETS.map(pocket => {
          const isSelected = selectedPockets.includes(pocket);
          const color = getPocketColor(pocket);
          return (
            <Touchable
              key={pocket}
              role={allowsMultiple ? 'checkbox' : 'radio'}
              aria-label={`${pocket} ${color}`}
              aria-checked={isSelected}
              onPress={() => onPress(pocket)}
              style={[styles.cell, isSelected && styles.selectedCell]}
            >
              <AppText preset="button" color={isSelected ? 'onPrimary' : 'text'}>
                {pocket}
              </AppText>
              <View style={[styles.colorMark, { backgroundColor: pocketColors[color] }]} />
            </Touchable>
          );
        })}
      </Grid>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 2,
    borderRadius: RADII.sm,
    backgroundColor: colors.surfaceMuted,
  },
  selectedCell: { backgroundColor: colors.primary },
  colorMark: {
    width: 16,
    height: 6,
    borderWidth: 1,
    borderRadius: RADII.full,
    borderColor: colors.surfaceMuted,
  },
}));
