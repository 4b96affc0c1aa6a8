import type { ReactElement } from 'react';
import { DataTable } from '../../../ui/diagrams/DataTable';
import { TreeDiagram } from '../../../ui/diagrams/TreeDiagram';
import { VennDiagram } from '../../../ui/diagrams/VennDiagram';
import type { TwoEventsResult } from '../modes/twoEventsResult';
import type { TwoEventsQuestion } from '../modes/twoEventsWorking';
import { PictureCard } from './PictureCard';
import { createTableProps, createTreeProps, createVennProps } from './twoEventsDiagrams';

const VENN_CAPTIONS: Record<TwoEventsQuestion, string> = {
  both: 'A and B is the shaded overlap.',
  union: 'A or B is everything in either circle, with the overlap counted once.',
  neither: 'Neither is the shaded part outside both circles.',
  aGivenB: 'A given B is the shaded overlap as a share of circle B.',
  bGivenA: 'B given A is the shaded overlap as a share of circle A.',
};

interface TwoEventsCardsProps {
  result: TwoEventsResult;
  question: TwoEventsQuestion;
}

export function TwoEventsCards({ result, question }: TwoEventsCardsProps): ReactElement {
  return (
    <>
      <PictureCard
        title="Venn diagram"
        caption={`${VENN_CAPTIONS[question]} Areas are not to scale.`}
      >
        <VennDiagram {...createVennProps(result, question)} />
      </PictureCard>
      <PictureCard title="Two-way table" caption="The answer comes from the shaded cells.">
        <DataTable {...createTableProps(result, question)} />
      </PictureCard>
      <PictureCard
        title="Tree diagram"
        caption="Multiply along a path to get the chance at its end."
      >
        <TreeDiagram {...createTreeProps(result, question)} />
      </PictureCard>
    </>
  );
}
