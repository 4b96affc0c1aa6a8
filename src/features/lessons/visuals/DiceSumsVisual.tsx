import { type ReactElement, useState } from 'react';
import { sumProbabilities } from '../../../experiments/experiment';
import {
  MAX_DICE_SUM,
  MIN_DICE_SUM,
  createTwoDiceExperiment,
} from '../../../experiments/labs/twoDice';
import { formatResult } from '../../../experiments/working';
import { formatPercentage } from '../../../format/formatNumber';
import { TwoDiceGrid } from '../../../ui/diagrams/TwoDiceGrid';
import { FormulaBlock } from '../../../ui/text/FormulaBlock';
import { SliderRow } from './SliderRow';
import { VisualFrame } from './VisualFrame';

export function DiceSumsVisual(): ReactElement {
  const [sum, setSum] = useState(7);
  const { outcomes } = createTwoDiceExperiment({ comparison: 'exactly', sum });
  const probability = sumProbabilities(outcomes.filter(outcome => outcome.isSuccess));
  const countText = `A sum of ${sum} fills ${probability.n} of the ${probability.d} squares`;

  return (
    <VisualFrame
      readout={<FormulaBlock lines={[formatResult([`P(sum = ${sum})`], probability)]} />}
      summary={`${countText}: ${formatPercentage(probability)}.`}
    >
      <TwoDiceGrid
        description={`Every outcome of two dice. ${countText}.`}
        highlightedSums={[sum]}
        onSelectSum={setSum}
      />
      <SliderRow
        label="Sum"
        caption={`Sum ${sum}`}
        captionWidth={68}
        value={sum}
        valueText={String(sum)}
        minValue={MIN_DICE_SUM}
        maxValue={MAX_DICE_SUM}
        onChange={setSum}
      />
    </VisualFrame>
  );
}
