import type Fraction from 'fraction.js';
import type { ReactElement } from 'react';
import { formatInteger, formatPercentage } from '../../../format/formatNumber';
import { createRatio } from '../../../probability/ratio';
import { type StatTile, StatTiles } from '../../../ui/charts/StatTiles';
import { useWindowClass } from '../../../ui/layout/useWindowClass';
import { describeTheoreticalValue } from '../theoreticalText';

type TileContent = Omit<StatTile, 'label' | 'tone'>;

interface ComparisonTilesProps {
  /** Without an estimate there are two tiles. */
  estimate: Fraction | null;
  theoretical: Fraction;
  successCount: number;
  trialCount: number;
  /** While this is set, the theoretical tile hides its value and calls this when tapped. */
  onRevealTheoretical?: () => void;
}

export function ComparisonTiles(props: ComparisonTilesProps): ReactElement {
  const { isNarrow } = useWindowClass();
  const tiles: StatTile[] = [
    { label: 'Theoretical', tone: 'primary', ...getTheoreticalContent(props) },
    { label: 'Observed', tone: 'observed', ...getObservedContent(props) },
  ];
  if (props.estimate !== null) {
    const value = formatPercentage(props.estimate);
    const caption = isNarrow ? 'Beforehand' : 'Before the run';
    tiles.unshift({ label: 'Estimate', tone: 'estimate', value, caption });
  }
  return <StatTiles tiles={tiles} />;
}

function getTheoreticalContent({
  theoretical,
  onRevealTheoretical,
}: ComparisonTilesProps): TileContent {
  if (onRevealTheoretical) {
    const action = { label: 'Reveal the theoretical value', onPress: onRevealTheoretical };
    return { value: '?', caption: 'Tap to reveal', action };
  }
  return { value: formatPercentage(theoretical), caption: describeTheoreticalValue(theoretical) };
}

function getObservedContent({ successCount, trialCount }: ComparisonTilesProps): TileContent {
  if (trialCount === 0) {
    return { value: '–', caption: 'No trials yet' };
  }
  return {
    value: formatPercentage(createRatio(successCount, trialCount)),
    caption: successCount === 1 ? '1 time' : `${formatInteger(successCount)} times`,
  };
}
