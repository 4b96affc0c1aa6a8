import type { ReactElement } from 'react';
import { DotGrid } from '../../../ui/diagrams/DotGrid';
import type { BasicResult } from '../modes/basic';
import { PictureCard } from './PictureCard';

const MAX_DOT_COUNT = 200;
const SCALED_DOT_COUNT = 100;

export function OutcomeDotsCard({ result }: { result: BasicResult }): ReactElement {
  const { answer, favourableCount, totalCount } = result;
  const isScaled = totalCount > MAX_DOT_COUNT;
  const dotCount = isScaled ? SCALED_DOT_COUNT : totalCount;
  const filledCount = isScaled ? Math.round(answer.value * dotCount) : favourableCount;
  return (
    <PictureCard
      title="The favourable share"
      caption={
        isScaled
          ? `Each dot stands for 1% of the outcomes, so ${answer.percentText} is drawn to the nearest dot.`
          : 'Each dot is one outcome. The filled ones are favourable.'
      }
    >
      <DotGrid
        description={`Filled dots: ${filledCount} of ${dotCount}.`}
        total={dotCount}
        highlightedCount={filledCount}
      />
    </PictureCard>
  );
}
