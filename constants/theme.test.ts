import { darkTheme, lightTheme, toneColors, type ColorName } from './theme';

// WCAG 2 relative luminance.
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function pairWithPageColors(colorNames: ColorName[]) {
  return colorNames.flatMap((name) => [
    [name, 'background'],
    [name, 'surface'],
  ]);
}

const tones = Object.values(toneColors);

const textPairs = [
  ...pairWithPageColors(['textSecondary', ...tones.map((tone) => tone.foreground)]),
  ...tones.map((tone) => [tone.foreground, tone.background]),
  ['onPrimary', 'primary'],
  ['onPrimary', 'error'],
  ['onTimerCard', 'timerCard'],
  ['onTimerCard', 'timerCardButton'],
  ['onMedia', 'mediaBackground'],
];

const graphicPairs = [
  ...pairWithPageColors(tones.map((tone) => tone.accent)),
  ['accent', 'border'],
];

it('computes the WCAG contrast of black on white as 21', () => {
  expect(getContrastRatio('#000000', '#ffffff')).toBeCloseTo(21);
});

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('%s theme', (_name, { colors }) => {
  it.each(textPairs)('text in %s on %s has a contrast of at least 7', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(7);
  });

  it.each(graphicPairs)(
    'a bar or border in %s on %s has a contrast of at least 3',
    (foreground, background) => {
      expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(3);
    },
  );
});
