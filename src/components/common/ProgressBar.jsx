import { Animated, View } from 'react-native';
import { createThemedStyles, durations, useTimingValue } from '../../theme';
import { GradientView } from './GradientView';

/** `progress` is a ratio; values above 1 fill the bar. */
export const ProgressBar = ({ progress, label }) => {
  const styles = useStyles();
  const clampedProgress = Math.min(progress, 1);
  const animatedProgress = useTimingValue(clampedProgress, {
    duration: durations.progress,
    initialValue: 0,
    useNativeDriver: false,
  });
  const width = animatedProgress.interpolate({
    inputRange: [0, 1],
    outputRange: ['0%', '100%'],
  });

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(clampedProgress * 100)}
      style={styles.track}
    >
      <Animated.View style={{ width }}>
        <GradientView
          gradient="progress"
          isHorizontal
          ringsCenter={null}
          style={styles.fill}
        />
      </Animated.View>
    </View>
  );
};

const useStyles = createThemedStyles(({ colors, radii }) => ({
  track: {
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  fill: { height: 8, borderRadius: radii.pill },
}));
