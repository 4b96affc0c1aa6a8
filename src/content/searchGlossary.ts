import type { GlossaryTerm } from './glossary';

/** Indexes into the original text, as `String.prototype.slice` takes them. */
export interface MatchRange {
  start: number;
  end: number;
}

export interface GlossaryMatch {
  term: GlossaryTerm;
  nameRanges: MatchRange[];
  definitionRanges: MatchRange[];
}

const COMBINING_MARKS = /[\u0300-\u036f]/g;
const LAST_ASCII_CHARACTER = '\u007f';

/** Removes the differences that depend on typing: case, accents, hyphens and curly quotes. */
function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(/-/g, ' ')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .toLowerCase();
}

/** Normalisation changes the length, so map each normalised index to its index in `text`. */
function mapSourceIndexes(text: string): number[] {
  return text
    .split('')
    .flatMap((character, index) =>
      character <= LAST_ASCII_CHARACTER
        ? index
        : Array<number>(normalizeText(character).length).fill(index),
    )
    .concat(text.length);
}

function findMatchRanges(text: string, normalizedQuery: string): MatchRange[] {
  const normalizedText = normalizeText(text);
  let matchIndex = normalizedText.indexOf(normalizedQuery);
  if (matchIndex === -1) {
    return [];
  }

  const sourceIndexes = mapSourceIndexes(text);
  const ranges: MatchRange[] = [];
  while (matchIndex !== -1) {
    const endIndex = matchIndex + normalizedQuery.length;
    ranges.push({ start: sourceIndexes[matchIndex], end: sourceIndexes[endIndex] });
    matchIndex = normalizedText.indexOf(normalizedQuery, endIndex);
  }
  return ranges;
}

/**
 * Returns the terms that contain `query` as plain text: names that start with it, then other
 * names, then definitions. A blank `query` returns every term.
 */
export function searchGlossary(terms: readonly GlossaryTerm[], query: string): GlossaryMatch[] {
  const normalizedQuery = normalizeText(query).trim().replace(/\s+/g, ' ');
  if (normalizedQuery === '') {
    return terms.map(term => ({ term, nameRanges: [], definitionRanges: [] }));
  }

  const matches = terms.map(term => ({
    term,
    nameRanges: findMatchRanges(term.term, normalizedQuery),
    definitionRanges: findMatchRanges(term.definition, normalizedQuery),
  }));
  const nameMatches = matches.filter(match => match.nameRanges.length > 0);
  return [
    ...nameMatches.filter(match => match.nameRanges[0].start === 0),
    ...nameMatches.filter(match => match.nameRanges[0].start > 0),
    ...matches.filter(match => match.nameRanges.length === 0 && match.definitionRanges.length > 0),
  ];
}
