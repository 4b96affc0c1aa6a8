import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { ChartLabel } from '../../../ui/charts/ChartLabel';
import { AccessibleImage } from '../../../ui/diagrams/AccessibleImage';
import { DotGrid } from '../../../ui/diagrams/DotGrid';
import { createThemedStyles } from '../../../ui/theme/createThemedStyles';
import { RADII, SPACING } from '../../../ui/theme/dimensions';
import { type CountingResult, ELLIPSIS, listFactors } from '../modes/counting';
import { PictureCard } from './PictureCard';

interface ChoicesCardProps {
  result: CountingResult;
  isOrdered: boolean;
}

function describeChoices(selectionCount: number, isOrdered: boolean): string {
  if (selectionCount === 0) {
    return 'There is exactly one way to pick nothing.';
  }
  if (selectionCount === 1) {
    return 'With one pick, there is one way for each item.';
  }
  return isOrdered
    ? 'Each pick leaves one choice fewer, and every order counts.'
    : `Each pick leaves one choice fewer. That counts every group once for each of its orders, so divide by ${selectionCount}! to count it once.`;
}

export function ChoicesCard({ result, isOrdered }: ChoicesCardProps): ReactElement {
  const styles = useStyles();
  const { itemCount, selectionCount } = result;
  const factors = listFactors(itemCount, selectionCount);
  return (
    <PictureCard title="One pick at a time" caption={describeChoices(selectionCount, isOrdered)}>
      <DotGrid
        description={`Items picked: ${selectionCount} of ${itemCount}.`}
        total={itemCount}
        highlightedCount={selectionCount}
      />
      {selectionCount > 0 && (
        <AccessibleImage
          description={`Choices at each pick: ${factors.join(', ')}.`}
          style={styles.picks}
        >
          {factors.map((factor, index) => (
            <Fragment key={factor}>
              {index > 0 && <ChartLabel>×</ChartLabel>}
              {factor === ELLIPSIS ? (
                <ChartLabel preset="heading">{factor}</ChartLabel>
              ) : (
                <View style={styles.pick}>
                  <ChartLabel preset="heading" color="primary">
                    {factor}
                  </ChartLabel>
                </View>
              )}
            </Fragment>
          ))}
        </AccessibleImage>
      )}
    </PictureCard>
  );
}

const useStyles = createThemedStyles(colors => ({
  picks: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
  pick: {
    flex: 1,
    alignItems: 'center',
    maxWidth: 52,
    paddingVertical: SPACING.md,
    borderRadius: RADII.sm,
    backgroundColor: colors.primarySoft,
  },
}));
