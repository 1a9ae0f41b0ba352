import { StyleSheet, useColorScheme } from 'react-native';
import { darkTheme, lightTheme } from './themes';

export const useTheme = () =>
  useColorScheme() === 'dark' ? darkTheme : lightTheme;

/** Builds one StyleSheet per theme at import, and returns a hook that selects the current one. */
export const createThemedStyles = getStyles => {
  const styleSheets = {
    light: StyleSheet.create(getStyles(lightTheme)),
    dark: StyleSheet.create(getStyles(darkTheme)),
  };
  const useStyles = () => styleSheets[useTheme().name];
  return useStyles;
};
