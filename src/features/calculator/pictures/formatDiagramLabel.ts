import { formatDecimal } from '../../../format/formatNumber';
import type { Ratio } from '../../../probability/ratio';
import { formatExactValue, type Notation } from '../modes/working';

const MAX_EXACT_LABEL_LENGTH = 7;

/** Exact if that fits a diagram, and rounded otherwise. */
export function formatDiagramLabel(probability: Ratio, notation: Notation): string {
  const exactText = formatExactValue(probability, notation);
  return exactText !== null && exactText.length <= MAX_EXACT_LABEL_LENGTH
    ? exactText
    : formatDecimal(probability);
}
