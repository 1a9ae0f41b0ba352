import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';
import {
  createThemedStyles,
  durations,
  radii,
  useReducedMotion,
} from '../../theme';
import { Card } from './Card';

export const SkeletonBlock = ({
  width = '100%',
  height = 12,
  radius = radii.pill,
  isOnGradient = false,
  style,
}) => {
  const styles = useStyles();
  return (
    <View
      style={[
        isOnGradient ? styles.gradientBlock : styles.block,
        { width, height, borderRadius: radius },
        style,
      ]}
    />
  );
};

/** Pulses its SkeletonBlock children, and is one "Loading" element for a screen reader. */
export const Skeleton = ({ style, children }) => {
  const { t } = useTranslation();
  const shouldReduceMotion = useReducedMotion();
  const [phase] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (shouldReduceMotion) {
      return undefined;
    }
    const animation = Animated.loop(
      Animated.timing(phase, {
        toValue: 1,
        duration: durations.skeleton,
        useNativeDriver: true,
      }),
    );
    animation.start();
    return () => animation.stop();
  }, [phase, shouldReduceMotion]);

  const opacity = phase.interpolate({
    inputRange: [0, 0.5, 1],
    outputRange: [1, 0.55, 1],
  });
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      aria-busy
      style={[style, { opacity }]}
    >
      {children}
    </Animated.View>
  );
};

export const SkeletonList = ({ rowCount = 6, style }) => {
  const styles = useStyles();
  return (
    <Skeleton style={[styles.list, style]}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={[styles.row, { opacity: 1 - index * 0.12 }]}>
          <SkeletonBlock width={44} height={44} radius={radii.icon} />
          <View style={styles.lines}>
            <SkeletonBlock
              width={index % 2 === 0 ? '80%' : '65%'}
              height={14}
            />
            <SkeletonBlock width="45%" height={10} />
          </View>
          <View style={styles.trailingLines}>
            <SkeletonBlock width={40} height={20} radius={8} />
            <SkeletonBlock width={52} height={8} />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
};

/** Stands for one card of label and value lines. `header` spans the card above them. */
export const SkeletonCard = ({ header, lineCount }) => {
  const styles = useStyles();
  return (
    <Skeleton>
      <Card isPadded={false}>
        {header}
        <View style={styles.cardLines}>
          {Array.from({ length: lineCount }, (_, index) => (
            <View key={index} style={styles.cardLine}>
              <SkeletonBlock
                width={index % 2 === 0 ? '45%' : '35%'}
                height={14}
              />
              <SkeletonBlock width={52} height={14} />
            </View>
          ))}
        </View>
      </Card>
    </Skeleton>
  );
};

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  block: { backgroundColor: colors.skeleton },
  gradientBlock: { backgroundColor: colors.gradientPlaceholder },
  list: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.md },
  cardLines: {
    gap: spacing.xxl,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  cardLine: { flexDirection: 'row', justifyContent: 'space-between' },
  trailingLines: { alignItems: 'flex-end', gap: spacing.sm },
}));
