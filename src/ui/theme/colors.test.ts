import { DARK_COLORS, LIGHT_COLORS, OBJECT_COLORS, getObjectTextColor } from './colors';
import { TONES } from './tones';

const MIN_TEXT_CONTRAST = 4.5;

function calculateLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map(index => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The contrast ratio of WCAG 2. */
function calculateContrast(...hexColors) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_themeName, colors) => {
  test.each(Object.values(TONES))('has enough contrast for $content on $background', tone => {
    expect(calculateContrast(colors[tone.content], colors[tone.background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});

// axe cannot measure text inside an SVG.
test.each(Object.keys(OBJECT_COLORS))('a letter on a %s object has enough contrast', colorName => {
  expect(
    calculateContrast(getObjectTextColor(colorName), OBJECT_COLORS[colorName]),
  ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
