import { PLANETS } from '../jyotish/zodiac';
import { parseHexColor } from './color';
import { COLORS, HERO_COLORS, HERO_GRADIENT, TINT_OPACITY } from './tokens';

// Relative luminance and contrast ratio as WCAG 2.2 defines them.
function computeLuminance(channels) {
  const [red, green, blue] = channels
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(color, background, tintOpacity = 0) {
  const channels = parseHexColor(color);
  const blendedChannels = parseHexColor(background).map(
    (channel, index) => channel * (1 - tintOpacity) + channels[index] * tintOpacity,
  );
  const luminances = [computeLuminance(channels), computeLuminance(blendedChannels)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_COLOR_NAMES = [
  'foreground',
  'mutedForeground',
  'primary',
  'accent',
  'success',
  'danger',
  ...PLANETS,
];

describe.each(['light', 'dark'])('the %s palette', (scheme) => {
  const colors = COLORS[scheme];

  test.each(['background', 'card'])('text keeps 4.5:1 on its own tint over %s', (surface) => {
    const failingNames = TEXT_COLOR_NAMES.filter(
      (name) => computeContrast(colors[name], colors[surface], TINT_OPACITY) < 4.5,
    );
    expect(failingNames).toEqual([]);
  });

  test('chart lines keep 3:1', () => {
    expect(computeContrast(colors.chartLine, colors.chartBackground)).toBeGreaterThanOrEqual(3);
  });

  test('input borders keep 3:1', () => {
    expect(computeContrast(colors.inputBorder, colors.background)).toBeGreaterThanOrEqual(3);
  });
});

test.each(HERO_GRADIENT)('secondary hero text keeps 4.5:1 on %s', (background) => {
  expect(computeContrast(HERO_COLORS.mutedForeground, background)).toBeGreaterThanOrEqual(4.5);
});
