import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { POCKET_COUNT } from '../../../experiments/labs/rouletteWheel';
import { Button } from '../../../ui/controls/Button';
import { FieldError } from '../../../ui/controls/FieldError';
import { AppText } from '../../../ui/text/AppText';
import { SPACING } from '../../../ui/theme/dimensions';
import { describeEvent } from './describeEvent';
import { PocketGrid } from './PocketGrid';

interface CustomPocketsFieldProps {
  pockets: number[];
  onChange: (pockets: number[]) => void;
}

export function CustomPocketsField({ pockets, onChange }: CustomPocketsFieldProps): ReactElement {
  const { errorMessage } = describeEvent({ event: 'custom', pockets });

  function togglePocket(pocket: number): void {
    const otherPockets = pockets.filter(selectedPocket => selectedPocket !== pocket);
    onChange(pockets.includes(pocket) ? otherPockets : [...otherPockets, pocket]);
  }

  return (
    <>
      <View style={styles.statusRow}>
        {/* The error replaces the count, so that the grid does not move under the finger. */}
        <View style={styles.status}>
          <FieldError message={errorMessage} />
          {errorMessage === undefined && (
            <AppText preset="label">{`${pockets.length} of ${POCKET_COUNT} chosen`}</AppText>
          )}
        </View>
        <Button
          variant="link"
          label="Clear all"
          isDisabled={pockets.length === 0}
          onPress={() => onChange([])}
        />
      </View>
      <PocketGrid selectedPockets={pockets} allowsMultiple onPress={togglePocket} />
    </>
  );
}

const styles = StyleSheet.create({
  statusRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginVertical: -SPACING.sm,
  },
  status: { flex: 1 },
});
