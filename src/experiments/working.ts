import { formatDecimal, formatFraction, MAX_SHOWN_DENOMINATOR } from '../format/formatNumber';
import type { Ratio } from '../probability/ratio';
import type { WorkingStep } from './experiment';

const COMBINATION_NOTE = 'C(n, r) counts the ways to choose r things from n.';

/** Defines C(n, r) in the first step that uses it. */
export function explainNotation(steps: readonly WorkingStep[]): WorkingStep[] {
  const firstStep = steps.find(({ formula }) => formula.includes('C('));
  return steps.map(step =>
    step === firstStep ? { ...step, explanation: `${step.explanation} ${COMBINATION_NOTE}` } : step,
  );
}

/** The count over the total, "6/36"; null if the denominator is too long to show. */
export function formatUnreducedFraction({ n, d }: Ratio): string | null {
  return d <= MAX_SHOWN_DENOMINATOR ? `${n}/${d}` : null;
}

/** An intermediate line, left unreduced so that it can be added: "3/5 × 2/4 = 6/20". */
export function formatEquation(expressions: readonly string[], value: Ratio): string {
  return joinExpressions(
    expressions,
    [formatUnreducedFraction(value) ?? formatFraction(value)],
    value,
  );
}

/** The last line, with the count before the reduced form: "3/5 × 2/4 = 6/20 = 3/10". */
export function formatResult(expressions: readonly string[], value: Ratio): string {
  const unreducedText = value.d === 1n ? null : formatUnreducedFraction(value);
  return joinExpressions(expressions, [unreducedText, formatFraction(value)], value);
}

function joinExpressions(
  expressions: readonly string[],
  fractionTexts: readonly (string | null)[],
  value: Ratio,
): string {
  const exactTexts = fractionTexts.filter(text => text !== null);
  const equation = Array.from(new Set([...expressions, ...exactTexts])).join(' = ');
  return exactTexts.length > 0 ? equation : `${equation} ${formatApproximation(value)}`;
}

/** "≈ 0.2132", "< 0.00000001" or "> 0.9999" */
function formatApproximation(value: Ratio): string {
  const text = formatDecimal(value);
  return /^[<>]/.test(text) ? `${text[0]} ${text.slice(1)}` : `≈ ${text}`;
}
