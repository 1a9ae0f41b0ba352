import { Animated, StyleSheet, View } from 'react-native';
import { durations, useReducedMotion, useTimingValue } from '../../theme';
import { Icon } from './Icon';

const PARTICLE_COUNT = 14;
const PARTICLE_APPEARANCES = [
  { name: 'heart', color: 'multiplier', size: 18 },
  { name: 'star-four-points', color: 'chartBar', size: 14 },
];

const Particle = ({ index, radius, progress }) => {
  const angle = (2 * Math.PI * index) / PARTICLE_COUNT;
  const distance = radius * (1 - (index % 3) * 0.18);
  const interpolateTo = endValue =>
    progress.interpolate({ inputRange: [0, 1], outputRange: [0, endValue] });
  const opacity = progress.interpolate({
    inputRange: [0, 0.2, 0.85, 1],
    outputRange: [0, 1, 1, 0],
  });
  const transform = [
    { translateX: interpolateTo(Math.cos(angle) * distance) },
    { translateY: interpolateTo(Math.sin(angle) * distance) },
    { scale: interpolateTo(1.2) },
  ];
  return (
    <Animated.View style={[styles.particle, { opacity, transform }]}>
      <Icon {...PARTICLE_APPEARANCES[index % PARTICLE_APPEARANCES.length]} />
    </Animated.View>
  );
};

/** Emits particles once from the center of its parent. Change `key` to play it again. */
export const Celebration = ({ radius = 110 }) => {
  const shouldReduceMotion = useReducedMotion();
  const progress = useTimingValue(1, {
    duration: durations.celebration,
    initialValue: 0,
  });
  if (shouldReduceMotion) {
    return null;
  }
  return (
    <View aria-hidden testID="celebration" style={styles.container}>
      {Array.from({ length: PARTICLE_COUNT }, (_, index) => (
        <Particle
          key={index}
          index={index}
          radius={radius}
          progress={progress}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  particle: { position: 'absolute' },
});
