export { gradients } from './gradients';
export { durations, radii, sizes, spacing } from './layout';
export { darkTheme, lightTheme } from './themes';
export { categoryAppearances, statusAppearances, tones } from './tones';
export { fonts, typography } from './typography';
export { createThemedStyles, useTheme } from './useTheme';
