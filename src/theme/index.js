export {
  useHasLargeText,
  useIsCompactHeight,
  useIsCompactWidth,
} from './breakpoints';
export { gradients } from './gradients';
export { illustrationColors } from './illustrationColors';
export { durations, radii, sizes, spacing } from './layout';
export { useReducedMotion, useTimingValue } from './motion';
export { darkTheme, lightTheme } from './themes';
export { categoryAppearances, statusAppearances, tones } from './tones';
export { fonts, typography } from './typography';
export { createThemedStyles, useTheme } from './useTheme';
