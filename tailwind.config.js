const { palettes } = require('./src/lib/theme');

// Sizes are in pixels so that large text grows the words and not the margins.
const spacing = Object.fromEntries(
  [0, 0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 5, 6, 7, 8, 9, 10, 11, 12, 14, 16, 20, 24].map((step) => [
    step,
    `${step * 4}px`
  ])
);

module.exports = {
  content: ['./app/**/*.tsx', './src/components/**/*.tsx'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    spacing,
    borderRadius: { sm: '4px', md: '10px', lg: '16px', xl: '28px', full: '999px' },
    colors: Object.fromEntries(Object.keys(palettes.light).map((name) => [name, `var(--${name})`]))
  }
};
