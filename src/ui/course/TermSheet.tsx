import type { ReactElement, ReactNode } from 'react';
import { Sheet } from '../feedback/Sheet';
import { AppText } from '../text/AppText';
import { FormulaBlock } from '../text/FormulaBlock';

interface TermSheetProps {
  term: { term: string; definition: string; example: string; formulaLines?: readonly string[] };
  onClose: () => void;
  children?: ReactNode;
}

export function TermSheet({ term, onClose, children }: TermSheetProps): ReactElement {
  return (
    <Sheet title={term.term} onClose={onClose}>
      <AppText>{term.definition}</AppText>
      {term.formulaLines && <FormulaBlock lines={term.formulaLines} />}
      <AppText color="textMuted">
        <AppText preset="bodyStrong">Example: </AppText>
        {term.example}
      </AppText>
      {children}
    </Sheet>
  );
}
