/** The number of characters that fit a formula block on the narrowest phone. */
const SHORT_LINE_LENGTH = 26;
const MIN_INDENT = 2;
const STEP = /^[=≈<>]/;

function indentSteps(lines: readonly string[], indent: number): string[] {
  return lines.map(line => (STEP.test(line) ? `${' '.repeat(indent)}${line}` : line));
}

/** Aligns each step under the formula's equals sign, unless that would make a step wrap. */
export function indentWorking(lines: readonly string[]): string[] {
  const [formula, ...steps] = indentSteps(lines, Math.max(lines[0].indexOf('='), MIN_INDENT));
  const canAlign = steps.every(step => step.startsWith(' ') && step.length <= SHORT_LINE_LENGTH);
  return canAlign ? [formula, ...steps] : indentSteps(lines, MIN_INDENT);
}
