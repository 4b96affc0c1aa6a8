import type { ReactElement } from 'react';
import { convertToNumber } from '../../../probability/ratio';
import { UnitSquare } from '../../../ui/diagrams/UnitSquare';
import type { IndependentResult } from '../modes/independent';
import { formatDiagramLabel } from './formatDiagramLabel';
import { PictureCard } from './PictureCard';

export function UnitSquareCard({ result }: { result: IndependentResult }): ReactElement {
  const { answer, probabilityA, probabilityB, notation } = result;
  const textA = formatDiagramLabel(probabilityA, notation);
  const textB = formatDiagramLabel(probabilityB, notation);
  return (
    <PictureCard
      title="A share of a share"
      caption="A takes its share of the width, and B its share of the height. Both happen where they overlap."
    >
      <UnitSquare
        description={`A square in which A is ${textA} of the width and B is ${textB} of the height. The overlap is ${answer.percentText} of the area.`}
        column={{ probability: convertToNumber(probabilityA), label: `A: ${textA}` }}
        row={{ probability: convertToNumber(probabilityB), label: `B: ${textB}` }}
        overlapLabel={formatDiagramLabel(probabilityA.mul(probabilityB), notation)}
      />
    </PictureCard>
  );
}
