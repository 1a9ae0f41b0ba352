import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Animated, RefreshControl, View } from 'react-native';
import { createThemedStyles, useTheme } from '../../theme';
import { GradientView } from './GradientView';
import { FocusedStatusBar, useScreenInsets } from './Screen';

const BACKDROP_FADE_DISTANCE = 24;
const OVERSCROLL_HEIGHT = 1000;
const DEFAULT_RINGS_CENTER = { right: 50, bottom: 76 };

/** A scrolling screen whose `header` is on the gradient, and whose first child overlaps that header. */
export const GradientScreen = ({
  header,
  banner,
  ringsCenter = DEFAULT_RINGS_CENTER,
  isRefreshing = false,
  onRefresh,
  children,
}) => {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useScreenInsets();
  const scrollViewRef = useRef(null);
  useScrollToTop(scrollViewRef);
  const [scrollOffset] = useState(() => new Animated.Value(0));
  const backdropOpacity = scrollOffset.interpolate({
    inputRange: [0, BACKDROP_FADE_DISTANCE],
    outputRange: [0, 1],
    extrapolate: 'clamp',
  });

  return (
    <View style={styles.screen}>
      <FocusedStatusBar isOnGradient />
      <Animated.ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={Animated.event(
          [{ nativeEvent: { contentOffset: { y: scrollOffset } } }],
          { useNativeDriver: true },
        )}
        contentContainerStyle={[
          styles.scrollContent,
          { paddingBottom: insets.bottom },
        ]}
        refreshControl={
          onRefresh && (
            <RefreshControl
              refreshing={isRefreshing}
              onRefresh={onRefresh}
              tintColor={colors.onGradient}
              progressViewOffset={insets.top}
              style={styles.refreshControl}
            />
          )
        }
      >
        <View style={styles.overscroll} />
        <GradientView
          ringsCenter={ringsCenter}
          style={[styles.gradient, { paddingTop: insets.top }]}
        >
          {banner}
          <View style={styles.header}>{header}</View>
        </GradientView>
        <View style={styles.content}>{children}</View>
      </Animated.ScrollView>
      <Animated.View
        style={[
          styles.statusBarBackdrop,
          { height: insets.top, opacity: backdropOpacity },
        ]}
      />
    </View>
  );
};

const useStyles = createThemedStyles(
  ({ colors, gradients, radii, sizes, spacing }) => ({
    screen: { flex: 1, backgroundColor: colors.background },
    scrollContent: { flexGrow: 1 },
    refreshControl: { zIndex: 1 },
    overscroll: {
      position: 'absolute',
      top: -OVERSCROLL_HEIGHT,
      width: '100%',
      height: OVERSCROLL_HEIGHT,
      backgroundColor: gradients.header[0].color,
    },
    gradient: {
      borderBottomLeftRadius: radii.sheet,
      borderBottomRightRadius: radii.sheet,
    },
    header: {
      gap: spacing.lg,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.xxs,
      paddingBottom: sizes.headerOverlap + spacing.xl,
    },
    content: {
      flexGrow: 1,
      gap: spacing.xl,
      marginTop: -sizes.headerOverlap,
      paddingHorizontal: spacing.lg,
      paddingBottom: spacing.xl,
    },
    statusBarBackdrop: {
      position: 'absolute',
      top: 0,
      width: '100%',
      backgroundColor: gradients.header[0].color,
      pointerEvents: 'none',
    },
  }),
);
