import { darkColors, lightColors } from './colors';
import { gradients } from './gradients';
import { durations, radii, sizes, spacing } from './layout';
import { fonts, typography } from './typography';

const sharedTokens = {
  durations,
  fonts,
  gradients,
  radii,
  sizes,
  spacing,
  typography,
};

export const lightTheme = {
  ...sharedTokens,
  name: 'light',
  isDark: false,
  colors: lightColors,
  shadows: {
    card: { boxShadow: '0 2px 10px rgba(10, 61, 98, 0.07)' },
    overlay: { boxShadow: '0 4px 14px rgba(10, 61, 98, 0.2)' },
    marker: { boxShadow: '0 1px 4px rgba(10, 61, 98, 0.3)' },
  },
};

export const darkTheme = {
  ...sharedTokens,
  name: 'dark',
  isDark: true,
  colors: darkColors,
  shadows: {
    card: {},
    overlay: { boxShadow: '0 0 0 1px #34495C, 0 4px 14px rgba(0, 0, 0, 0.5)' },
    marker: { boxShadow: '0 1px 4px rgba(0, 0, 0, 0.6)' },
  },
};
