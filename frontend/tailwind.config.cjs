const path = require('node:path');

const { mapKeys, mapValues } = require('es-toolkit');

const { FONT_FAMILIES, PALETTES } = require('./src/constants/theme.ts');

const toCssVariables = (palette) => mapKeys(palette, (_, role) => `--${role}`);

/** @type {import('tailwindcss').Config} */
module.exports = {
  // Absolute, because the dev project reuses this file.
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  // Colors follow the system through the media query below. NativeWind's "media" mode throws in a browser.
  darkMode: 'class',
  theme: {
    extend: {
      colors: {
        ...mapValues(PALETTES.light, (_, role) => `var(--${role})`),
        // Tailwind's base styles color an empty input with gray-400, whose contrast is too low.
        gray: { 400: 'var(--quiet)' },
      },
      fontFamily: FONT_FAMILIES,
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': toCssVariables(PALETTES.light),
        '@media (prefers-color-scheme: dark)': { ':root': toCssVariables(PALETTES.dark) },
      }),
  ],
};
