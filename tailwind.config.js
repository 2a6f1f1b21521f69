const path = require('node:path');

const { ACCENT_COLORS, NEUTRAL_COLORS, RADII, SIZES, SPACING } = require('./src/ui/theme/tokens');

const toKebabCase = (name) => name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
const toPixelScale = (tokens) =>
  Object.fromEntries(
    Object.entries(tokens).map(([name, size]) => [toKebabCase(name), `${size}px`]),
  );

const colorNames = Object.keys({
  ...NEUTRAL_COLORS.light,
  ...ACCENT_COLORS.green.light,
  brand: '',
});

/** @type {import('tailwindcss').Config} */
module.exports = {
  // Absolute, because the dev project loads this file from its own directory.
  content: [path.join(__dirname, 'src/**/*.tsx')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // React Native has no default styles to reset.
  corePlugins: { preflight: false },
  theme: {
    // These replace Tailwind's scales, so a class with a value outside the tokens has no effect.
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(colorNames.map((name) => [toKebabCase(name), `var(--${name})`])),
    },
    borderRadius: { ...toPixelScale(RADII), full: '9999px' },
    fontSize: {},
    extend: {
      spacing: toPixelScale({ ...SPACING, ...SIZES }),
      scale: { press: '0.97' },
    },
  },
};
