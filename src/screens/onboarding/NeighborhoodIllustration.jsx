import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { Icon, Text } from '../../components/common';
import {
  categoryAppearances,
  createThemedStyles,
  tones,
  useTheme,
} from '../../theme';
import { formatRate } from '../../utils/numbers';

const MARKERS = [
  { category: 'retail', rateBps: 250, position: { left: '24%', top: '24%' } },
  { category: 'food', rateBps: 400, position: { left: '60%', top: '30%' } },
  { category: 'services', rateBps: 200, position: { left: '36%', top: '65%' } },
];

const STREET_GRID = [-30, 22, 74, 126, 178, 230, 282, 334, 386]
  .map(offset => `M${offset} -60V330M-60 ${offset}H420`)
  .join('');
const AVENUE = 'M-10 246C90 206 120 150 170 108S290 58 370 104';
const RIVER = 'M358 58c-30 18-42 44-42 84s-14 84-70 122h72c8-16 22-30 40-38z';

const StreetMap = () => {
  const { colors } = useTheme();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 358 264"
      preserveAspectRatio="xMidYMid slice"
    >
      <G transform="rotate(-13 179 132)">
        <Rect
          x={-20}
          y={24}
          width={92}
          height={48}
          rx={6}
          fill={colors.mapPark}
        />
        <Rect
          x={284}
          y={24}
          width={48}
          height={48}
          rx={6}
          fill={colors.mapPark}
        />
        <Rect
          x={180}
          y={180}
          width={100}
          height={48}
          rx={6}
          fill={colors.mapPark}
        />
        <Path d={STREET_GRID} stroke={colors.mapRoad} strokeWidth={4} />
      </G>
      <Path d={RIVER} fill={colors.mapWater} />
      <Path
        d={AVENUE}
        fill="none"
        stroke={colors.mapRoadCasing}
        strokeWidth={12}
      />
      <Path d={AVENUE} fill="none" stroke={colors.mapRoad} strokeWidth={10} />
      <Circle
        cx={179}
        cy={132}
        r={110}
        fill={colors.textLink}
        fillOpacity={0.12}
        stroke={colors.textLink}
        strokeOpacity={0.5}
      />
      <Circle
        cx={179}
        cy={132}
        r={8.5}
        fill={colors.textLink}
        stroke={colors.gradientSurface}
        strokeWidth={3}
      />
    </Svg>
  );
};

const Marker = ({ category, rateBps, position }) => {
  const styles = useStyles();
  const { icon, tone } = categoryAppearances[category];
  return (
    <View style={[styles.marker, position]}>
      <View style={styles.pointer} />
      <Icon name={icon} size={15} color={tones[tone].foreground} />
      <Text variant="captionStrong" allowFontScaling={false}>
        {formatRate(rateBps)}
      </Text>
    </View>
  );
};

export const NeighborhoodIllustration = () => {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.frame}>
      <View style={StyleSheet.absoluteFill}>
        <StreetMap />
      </View>
      {MARKERS.map(marker => (
        <Marker key={marker.category} {...marker} />
      ))}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors, radii, shadows, spacing }) => ({
  frame: {
    flexGrow: 1,
    minHeight: 150,
    maxHeight: 264,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.mapLand,
  },
  marker: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    height: 30,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.mapMarker,
    ...shadows.marker,
  },
  pointer: {
    position: 'absolute',
    bottom: -4,
    width: 8,
    height: 8,
    backgroundColor: colors.mapMarker,
    transform: [{ rotate: '45deg' }],
  },
}));
