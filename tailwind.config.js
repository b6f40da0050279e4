const path = require('node:path');
const { CARD_RADIUS, COLORS } = require('./lib/theme/tokens.ts');

// Each colour class reads a variable that `ThemeScope` sets from the active palette.
const colors = Object.fromEntries(
  Object.keys(COLORS.light).map((name) => [name, `rgb(var(--${name}) / <alpha-value>)`]),
);

module.exports = {
  content: [path.join(__dirname, 'components/**/*.tsx')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: { extend: { colors, borderRadius: { card: `${CARD_RADIUS}px` } } },
};
