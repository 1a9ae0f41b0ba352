import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { View } from 'react-native';
import { usePlatform } from '../context/PlatformContext';
import { useSession } from '../context/SessionContext';
import { createThemedStyles, darkTheme, lightTheme, useTheme } from '../theme';
import { SignedInNavigator, SignedOutNavigator } from './StackNavigators';

const createNavigationTheme = (baseTheme, { colors }) => ({
  ...baseTheme,
  colors: {
    ...baseTheme.colors,
    primary: colors.primary,
    background: colors.background,
    card: colors.surface,
    text: colors.onSurface,
    border: colors.border,
  },
});

const NAVIGATION_THEMES = {
  light: createNavigationTheme(DefaultTheme, lightTheme),
  dark: createNavigationTheme(DarkTheme, darkTheme),
};

export const RootNavigator = ({ linking }) => {
  const { hideSplashScreen } = usePlatform();
  const session = useSession();
  const theme = useTheme();
  const styles = useStyles();
  return (
    <NavigationContainer
      linking={linking}
      theme={NAVIGATION_THEMES[theme.name]}
      onReady={hideSplashScreen}
    >
      <View testID="root-navigator" style={styles.root}>
        {session ? <SignedInNavigator /> : <SignedOutNavigator />}
      </View>
    </NavigationContainer>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
