export const COMPARISONS = ['exactly', 'atLeast', 'atMost'] as const;

export type Comparison = (typeof COMPARISONS)[number];

export const COMPARISON_LABELS: Record<Comparison, string> = {
  exactly: 'Exactly',
  atLeast: 'At least',
  atMost: 'At most',
};

export function matchesComparison(value: number, comparison: Comparison, target: number): boolean {
  switch (comparison) {
    case 'exactly':
      return value === target;
    case 'atLeast':
      return value >= target;
    case 'atMost':
      return value <= target;
  }
}
