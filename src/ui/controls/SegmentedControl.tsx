import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useWindowClass } from '../layout/useWindowClass';
import { AppText } from '../text/AppText';
import { createThemedStyles } from '../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/dimensions';
import type { SelectionProps } from './selection';
import { Touchable } from './Touchable';

/** Two to four short options in one track. */
export function SegmentedControl<Value>({
  label,
  options,
  selectedValue,
  onSelect,
}: SelectionProps<Value>): ReactElement {
  const styles = useStyles();
  const { hasLargeText } = useWindowClass();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, hasLargeText && styles.wrappingTrack]}
    >
      {options.map((option, index) => {
        const isSelected = option.value === selectedValue;
        return (
          <Touchable
            key={index}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onSelect(option.value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <AppText preset="label" color={isSelected ? 'text' : 'textMuted'} align="center">
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: { flexDirection: 'row', borderRadius: RADII.sm, backgroundColor: colors.surfaceMuted },
  wrappingTrack: { flexWrap: 'wrap' },
  segment: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TOUCH_SIZE, padding: 3 },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: 2,
    borderRadius: RADII.sm - 3,
  },
  selectedThumb: {
    backgroundColor: colors.surfaceRaised,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.25)',
  },
}));
