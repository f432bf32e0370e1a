const { light, dark } = require('./theme/palette.json');

const mapColors = (palette, entry) => Object.fromEntries(Object.entries(palette).map(entry));
const channels = (hex) =>
  hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16))
    .join(' ');
const variables = (palette) => mapColors(palette, ([name, hex]) => [`--${name}`, channels(hex)]);

// Quicksand has Latin letters only. Phones fall back by themselves; a browser must be told to what.
const face = (name) => ((process.env.NATIVEWIND_OS ?? 'web') === 'web' ? [name, 'system-ui', 'sans-serif'] : [name]);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./{app,components,contexts}/**/*.tsx'] },
  presets: [require('nativewind/preset')],
  // Otherwise some fifty variables are set on every element, which slows each change of screen.
  experimental: { optimizeUniversalDefaults: true },
  theme: {
    extend: {
      colors: mapColors(light, ([name]) => [name, `rgb(var(--${name}) / <alpha-value>)`]),
      fontFamily: {
        body: face('Quicksand_500Medium'),
        strong: face('Quicksand_600SemiBold'),
        heavy: face('Quicksand_700Bold'),
      },
      maxWidth: { phone: '480px' },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({ ':root': variables(light), '@media (prefers-color-scheme: dark)': { ':root': variables(dark) } }),
  ],
};
