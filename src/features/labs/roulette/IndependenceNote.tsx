import type { ReactElement } from 'react';
import { Note } from '../../../ui/feedback/Note';

const INDEPENDENCE_TEXT = 'Every spin is independent. Past results say nothing about the next one.';

export function IndependenceNote({ extraText }: { extraText?: string }): ReactElement {
  return <Note text={extraText ? `${INDEPENDENCE_TEXT} ${extraText}` : INDEPENDENCE_TEXT} />;
}
