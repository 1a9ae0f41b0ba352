import { useWindowDimensions } from 'react-native';

const MAX_ROW_FONT_SCALE = 1.3;
const MIN_REGULAR_WIDTH = 350;
const MIN_REGULAR_HEIGHT = 660;

/** True when the system text size is too large for two columns of text in one row. */
export const useHasLargeText = () =>
  useWindowDimensions().fontScale > MAX_ROW_FONT_SCALE;

/** True when the window is narrow for the system text size. */
export const useIsCompactWidth = () => {
  const { width, fontScale } = useWindowDimensions();
  return width < MIN_REGULAR_WIDTH * fontScale;
};

/** True when the window is short for the system text size. */
export const useIsCompactHeight = () => {
  const { height, fontScale } = useWindowDimensions();
  return height < MIN_REGULAR_HEIGHT * fontScale;
};
