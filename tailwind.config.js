const { COLOR_PALETTES, RADII, toKebabCase } = require('./constants/theme.ts');

// ThemeScope sets each variable to the RGB channels of the active palette.
const colors = Object.fromEntries(
  Object.keys(COLOR_PALETTES.light)
    .map(toKebabCase)
    .map((name) => [name, `rgb(var(--color-${name}) / <alpha-value>)`]),
);
const borderRadius = Object.fromEntries(Object.entries(RADII).map(([name, radius]) => [name, `${radius}px`]));

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./{app,components,dev,hooks}/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // These plugins declare a variable in each colour class, and NativeWind remounts a view that gains one.
  corePlugins: { backgroundOpacity: false, borderOpacity: false, textOpacity: false },
  theme: { extend: { colors, borderRadius, opacity: { 12: '0.12' } } },
};
