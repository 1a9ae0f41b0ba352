import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';
import { GradientDefinition } from '../../assets/illustrations';
import { gradients, radii, spacing, useTheme } from '../../theme';

const RING_RADII = [48, 96, 144];
const RING_STROKE_WIDTH = 22;
const RINGS_EXTENT = 155;
const DEFAULT_RINGS_CENTER = { top: 90, right: 52 };

const Rings = ({ center }) => {
  const { colors } = useTheme();
  return (
    <View style={[styles.rings, center]}>
      <Svg width={2 * RINGS_EXTENT} height={2 * RINGS_EXTENT}>
        {RING_RADII.map(radius => (
          <Circle
            key={radius}
            cx={RINGS_EXTENT}
            cy={RINGS_EXTENT}
            r={radius}
            fill="none"
            stroke={colors.gradientRing}
            strokeWidth={RING_STROKE_WIDTH}
          />
        ))}
      </Svg>
    </View>
  );
};

/** `ringsCenter` is the distance from two edges, such as `{ top, right }`; null omits the rings. */
export const GradientView = ({
  gradient = 'header',
  ringsCenter = DEFAULT_RINGS_CENTER,
  isHorizontal = false,
  style,
  children,
  ...viewProps
}) => {
  const gradientId = useId();
  const stops = gradients[gradient];
  return (
    <View
      style={[styles.container, { backgroundColor: stops[0].color }, style]}
      {...viewProps}
    >
      <View aria-hidden style={styles.background}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 100 100"
          preserveAspectRatio="none"
        >
          <GradientDefinition
            id={gradientId}
            stops={stops}
            isHorizontal={isHorizontal}
          />
          <Rect width={100} height={100} fill={`url(#${gradientId})`} />
        </Svg>
        {ringsCenter && <Rings center={ringsCenter} />}
      </View>
      {children}
    </View>
  );
};

export const GradientCard = ({ style, ...gradientProps }) => (
  <GradientView style={[styles.card, style]} {...gradientProps} />
);

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  background: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  rings: { position: 'absolute', margin: -RINGS_EXTENT },
  card: { padding: spacing.lg, borderRadius: radii.card },
});
