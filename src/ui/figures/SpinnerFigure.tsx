import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SECTOR_COLORS, Spinner } from '../illustrations/Spinner';
import { AppText } from '../text/AppText';
import { OBJECT_COLORS } from '../theme/colors';
import { SPACING } from '../theme/dimensions';

const SPINNER_SIZE = 156;
/** Clear of the boundaries of 2 to 10 equal sectors. */
const NEEDLE_TURNS = 0.06;
const MAX_SECTOR_LABEL_LENGTH = 2;

export interface SpinnerSector {
  label: string;
  weight: number;
}

/** Labels too long for a sector are shortened to their initial and listed in a legend. */
export function SpinnerFigure({ sectors }: { sectors: readonly SpinnerSector[] }): ReactElement {
  const hasLegend = sectors.some(({ label }) => label.length > MAX_SECTOR_LABEL_LENGTH);
  return (
    <View style={styles.figure}>
      <Spinner
        size={SPINNER_SIZE}
        needleTurns={NEEDLE_TURNS}
        sectors={sectors.map(({ label, weight }) => ({
          weight,
          label: hasLegend ? label.charAt(0) : label,
        }))}
      />
      {hasLegend && (
        <View style={styles.legend}>
          {sectors.map(({ label }, index) => (
            <View key={index} style={styles.legendEntry}>
              <View
                style={[styles.swatch, { backgroundColor: OBJECT_COLORS[SECTOR_COLORS[index]] }]}
              />
              <AppText preset="label">{label}</AppText>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
  },
  legend: { gap: SPACING.sm },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  swatch: { width: 14, height: 14, borderRadius: 4 },
});
