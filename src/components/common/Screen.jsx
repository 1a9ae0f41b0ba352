import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useContext } from 'react';
import {
  KeyboardAvoidingView,
  RefreshControl,
  StatusBar,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, spacing, useTheme } from '../../theme';
import { FormScrollView } from './FormScrollView';

/** Inside the tabs `bottom` is 0, because the tab bar already covers the home indicator. */
export const useScreenInsets = () => {
  const insets = useSafeAreaInsets();
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  return {
    ...insets,
    top: Math.max(insets.top, spacing.sm),
    bottom: isInsideTabs ? 0 : insets.bottom,
  };
};

/** Navigators keep hidden screens mounted, so only the focused one may set the status bar. */
export const FocusedStatusBar = ({ isOnGradient = false }) => {
  const { isDark } = useTheme();
  const isFocused = useIsFocused();
  return isFocused ? (
    <StatusBar
      barStyle={isOnGradient || isDark ? 'light-content' : 'dark-content'}
    />
  ) : null;
};

export const Screen = ({
  header,
  banner,
  footer,
  isScrollable = true,
  isRefreshing = false,
  onRefresh,
  scrollRef,
  contentStyle,
  children,
}) => {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useScreenInsets();
  const bottomPadding = { paddingBottom: insets.bottom + spacing.lg };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.screen,
        {
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <FocusedStatusBar />
      {header}
      {banner}
      {isScrollable ? (
        <FormScrollView
          ref={scrollRef}
          contentContainerStyle={[
            styles.scrollContent,
            !footer && bottomPadding,
            contentStyle,
          ]}
          refreshControl={
            onRefresh && (
              <RefreshControl
                refreshing={isRefreshing}
                onRefresh={onRefresh}
                tintColor={colors.textLink}
              />
            )
          }
        >
          {children}
        </FormScrollView>
      ) : (
        <View style={[styles.fixedContent, contentStyle]}>{children}</View>
      )}
      {footer && (
        <View
          style={[
            styles.footer,
            {
              paddingBottom: Math.max(insets.bottom + spacing.xxs, spacing.lg),
            },
          ]}
        >
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  scrollContent: {
    flexGrow: 1,
    gap: spacing.xl,
    padding: spacing.lg,
    paddingTop: spacing.sm,
  },
  fixedContent: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
}));
