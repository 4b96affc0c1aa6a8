export interface TextSegment {
  text: string;
  /** Set when the segment links to a glossary term. */
  termId?: string;
}

const LINK_PATTERN = /\[([^[\]]+)\]\(([a-z-]+)\)/g;

/** Splits `body` into plain segments and links, which are written `[visible text](term-id)`. */
export function parseGlossaryLinks(body: string): TextSegment[] {
  const segments: TextSegment[] = [];
  let startIndex = 0;
  for (const match of body.matchAll(LINK_PATTERN)) {
    const [link, text, termId] = match;
    segments.push({ text: body.slice(startIndex, match.index) }, { text, termId });
    startIndex = match.index + link.length;
  }
  segments.push({ text: body.slice(startIndex) });
  return segments.filter(segment => segment.text !== '');
}
