import { range } from 'd3-array';
import Delete from 'lucide-react-native/icons/delete';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Touchable } from '../../../../ui/controls/Touchable';
import { AccessibleImage } from '../../../../ui/diagrams/AccessibleImage';
import { Coin } from '../../../../ui/illustrations/Coin';
import { COIN_APPEARANCES } from '../../../../ui/illustrations/objectAppearance';
import { Grid } from '../../../../ui/layout/Grid';
import { useMeasuredWidth } from '../../../../ui/layout/useMeasuredWidth';
import { Reveal } from '../../../../ui/motion/Reveal';
import { AppText } from '../../../../ui/text/AppText';
import { createThemedStyles } from '../../../../ui/theme/createThemedStyles';
import { RADII, SPACING } from '../../../../ui/theme/dimensions';
import { ActionHeader } from '../ActionHeader';
import { type CoinSide, FLIP_COUNT } from './flipSequence';

const COLUMN_COUNT = 10;
const SIDE_OPTIONS = [
  { side: 'heads', label: 'Heads' },
  { side: 'tails', label: 'Tails' },
] as const;

interface SequenceEntryProps {
  flips: readonly CoinSide[];
  onChange: (flips: CoinSide[]) => void;
}

export function SequenceEntry({ flips, onChange }: SequenceEntryProps): ReactElement {
  const styles = useStyles();
  const { width, onLayout } = useMeasuredWidth();
  const coinSize = (width + SPACING.xs) / COLUMN_COUNT - SPACING.xs;
  return (
    <>
      <ActionHeader
        label="Undo"
        icon={Delete}
        isDisabled={flips.length === 0}
        onPress={() => onChange(flips.slice(0, -1))}
      >
        <AppText preset="heading">Your flips</AppText>
      </ActionHeader>
      <AccessibleImage
        description={`Your flips: ${flips.join(', ') || 'none yet'}`}
        style={styles.flips}
        onLayout={onLayout}
      >
        <Grid columnCount={COLUMN_COUNT} gap={SPACING.xs}>
          {range(FLIP_COUNT).map(index =>
            index < flips.length ? (
              <Reveal key={index}>
                <Coin {...COIN_APPEARANCES[flips[index]]} size={coinSize} />
              </Reveal>
            ) : (
              <View
                key={index}
                style={[
                  styles.slot,
                  index === flips.length && styles.nextSlot,
                  { height: coinSize },
                ]}
              />
            ),
          )}
        </Grid>
      </AccessibleImage>
      <Grid columnCount={2} gap={SPACING.sm}>
        {SIDE_OPTIONS.map(({ side, label }) => (
          <Touchable
            key={side}
            aria-label={label}
            onPress={() => onChange([...flips, side])}
            style={styles.sideButton}
          >
            <Coin {...COIN_APPEARANCES[side]} size={60} />
            <AppText preset="button">{label}</AppText>
          </Touchable>
        ))}
      </Grid>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  flips: { alignSelf: 'center', width: '100%', maxWidth: 400, marginBottom: SPACING.sm },
  slot: { borderRadius: RADII.full, backgroundColor: colors.surfaceMuted },
  nextSlot: { borderWidth: 2, borderColor: colors.primary, backgroundColor: colors.primarySoft },
  sideButton: {
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    borderRadius: RADII.md,
    backgroundColor: colors.surfaceMuted,
  },
}));
