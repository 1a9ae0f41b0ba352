import { useWindowDimensions } from 'react-native';

const MAX_ROW_FONT_SCALE = 1.3;

/** True when the system text size is too large for two columns of text in one row. */
export const useHasLargeText = () =>
  useWindowDimensions().fontScale > MAX_ROW_FONT_SCALE;
