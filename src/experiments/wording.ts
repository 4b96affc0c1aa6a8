export interface Noun {
  singular: string;
  plural: string;
  /** Replaces the noun where a person would leave it out: "both red", not "both red balls". */
  adjective?: string;
}

const NUMBER_WORDS = [
  'zero',
  'one',
  'two',
  'three',
  'four',
  'five',
  'six',
  'seven',
  'eight',
  'nine',
  'ten',
];

/** Words up to ten, digits above. */
export function formatNumberWord(count: number): string {
  return NUMBER_WORDS[count] ?? String(count);
}

export function inflectNoun(noun: Noun, count: number): string {
  return count === 1 ? noun.singular : noun.plural;
}

/** "1 ball", "2 hearts" or "2 red" */
export function formatCount(count: number, noun: Noun): string {
  return `${count} ${noun.adjective ?? inflectNoun(noun, count)}`;
}

/** "2, 4 or 6". Hermes has no Intl.ListFormat. */
export function formatList(items: readonly number[], conjunction: 'and' | 'or'): string {
  return items.join(', ').replace(/, (\d+)$/, ` ${conjunction} $1`);
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
