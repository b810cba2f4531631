import { darkColors, lightColors } from './tokens';

const MIN_TEXT_CONTRAST = 4.5;
const TEXT_PAIRS = [
  ...['text', 'secondary', 'accent', 'good', 'caution', 'danger'].flatMap((text) =>
    ['page', 'card', 'inset'].map((surface) => [text, surface]),
  ),
  ['accent', 'accentTint'],
  ['good', 'goodTint'],
  ['caution', 'cautionTint'],
  ['secondary', 'cautionTint'],
  ['secondary', 'hairline'],
  ['onButton', 'button'],
];

function calculateLuminance(hex) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(hex.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(first, second) {
  const luminances = [first, second].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s scheme', (_scheme, colors) => {
  test.each(TEXT_PAIRS)('%s on %s meets WCAG AA', (text, surface) => {
    expect(calculateContrast(colors[text], colors[surface])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});
