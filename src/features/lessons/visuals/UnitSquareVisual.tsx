import Fraction from 'fraction.js';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { formatDecimal, formatPercentage } from '../../../format/formatNumber';
import { UnitSquare } from '../../../ui/diagrams/UnitSquare';
import { FormulaBlock } from '../../../ui/text/FormulaBlock';
import { SliderRow } from './SliderRow';
import { VisualFrame } from './VisualFrame';

const PERCENT_SLIDER = { minValue: 0, maxValue: 100, step: 5, captionWidth: 108 };

export function UnitSquareVisual(): ReactElement {
  const [latePercent, setLatePercent] = useState(40);
  const [quizPercent, setQuizPercent] = useState(50);
  const late = new Fraction(latePercent, 100);
  const quiz = new Fraction(quizPercent, 100);
  const both = late.mul(quiz);
  const [lateText, quizText, bothText] = [late, quiz, both].map(formatDecimal);

  return (
    <VisualFrame
      readout={<FormulaBlock lines={[`P(both) = ${lateText} × ${quizText} = ${bothText}`]} />}
      summary={
        both.equals(0)
          ? 'It vanishes only when an event is impossible.'
          : `Both happen on ${formatPercentage(both)} of mornings.`
      }
    >
      <UnitSquare
        description={`A square of all mornings. A late bus takes ${lateText} of its width and a quiz ${quizText} of its height. They overlap in ${bothText} of its area.`}
        column={{ probability: latePercent / 100, label: `Bus is late: ${lateText}` }}
        row={{ probability: quizPercent / 100, label: `Surprise quiz: ${quizText}` }}
        overlapLabel={`Both ${bothText}`}
      />
      <View>
        <SliderRow
          {...PERCENT_SLIDER}
          label="Chance that the bus is late"
          caption="Bus is late"
          value={latePercent}
          valueText={lateText}
          onChange={setLatePercent}
        />
        <SliderRow
          {...PERCENT_SLIDER}
          label="Chance of a surprise quiz"
          caption="Surprise quiz"
          value={quizPercent}
          valueText={quizText}
          onChange={setQuizPercent}
        />
      </View>
    </VisualFrame>
  );
}
