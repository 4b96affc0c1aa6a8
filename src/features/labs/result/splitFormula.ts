/** The characters of the small formula font that fit a 320-point screen. */
const MAX_LINE_LENGTH = 26;

/** Breaks a long formula before its relation signs, as working is written by hand. */
export function splitFormula(formula: string): string[] {
  const [firstExpression, ...steps] = formula.split(/ (?=[=≈<>] )/);
  const lines = [firstExpression];
  for (const step of steps) {
    const extendedLine = `${lines[lines.length - 1]} ${step}`;
    if (extendedLine.length <= MAX_LINE_LENGTH) {
      lines[lines.length - 1] = extendedLine;
    } else {
      lines.push(step);
    }
  }
  return lines;
}
