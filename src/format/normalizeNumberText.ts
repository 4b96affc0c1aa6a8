// The code point of 0 in each script that phone keypads type; 1 to 9 follow it.
const ZERO_CODE_POINTS = Object.values({
  arabic: 0x0660,
  persian: 0x06f0,
  devanagari: 0x0966,
  bengali: 0x09e6,
  gurmukhi: 0x0a66,
  gujarati: 0x0ae6,
  odia: 0x0b66,
  tamil: 0x0be6,
  telugu: 0x0c66,
  kannada: 0x0ce6,
  malayalam: 0x0d66,
  thai: 0x0e50,
  lao: 0x0ed0,
  tibetan: 0x0f20,
  myanmar: 0x1040,
  khmer: 0x17e0,
  fullWidth: 0xff10,
});

const SYMBOL_REPLACEMENTS: readonly (readonly [RegExp, string])[] = [
  [/[\u061c\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g, ''], // direction and zero-width marks
  [/[\s'\u2019\u066c]+/g, ' '], // spaces, and the separators that only ever group digits
  [/[\u00b7\u066b\u3002\uff0e]/g, '.'],
  [/[\u060c\u3001\uff0c]/g, ','],
  [/[\u066a\uff05]/g, '%'],
  [/[\u00f7\u2044\u2215\uff0f]/g, '/'],
  [/[\u2010-\u2014\u2212\uff0d]/g, '-'],
  [/\uff0b/g, '+'],
  [/ ?([-+/%]) ?/g, '$1'],
];

const VULGAR_FRACTION = /[\u00bc-\u00be\u2150-\u215e]/g;

function convertDigitToAscii(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find(start => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? character : String(codePoint - zero);
}

/**
 * Rewrites typed or pasted text with ASCII digits and symbols.
 * NFKC on the whole text would misread "10²" as 102 and "1½" as 11/2.
 */
export function normalizeNumberText(text: string): string {
  const textWithAsciiDigits = text
    .replace(VULGAR_FRACTION, character => ` ${character.normalize('NFKC')}`)
    .replace(/[^ -~]/g, convertDigitToAscii);
  return SYMBOL_REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    textWithAsciiDigits,
  ).trim();
}
