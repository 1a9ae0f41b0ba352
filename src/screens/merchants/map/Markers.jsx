import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '../../../components/common';
import {
  categoryAppearances,
  createThemedStyles,
  tones,
  useTheme,
} from '../../../theme';
import { formatCount, formatRate } from '../../../utils/numbers';

/** Larger markers would overlap; the list shows the same merchants at any text size. */
const MAX_FONT_SCALE = 1.2;

const getRateMarkerColors = (merchant, isSelected) => {
  if (isSelected || merchant.isDoubleToday) {
    const tone = isSelected ? tones.primary : tones.multiplier;
    return { ...tone, icon: tone.foreground };
  }
  return {
    background: 'mapMarker',
    foreground: 'onSurface',
    icon: tones[categoryAppearances[merchant.category].tone].foreground,
  };
};

export const RateMarker = ({ merchant, isSelected, onPress }) => {
  const { t } = useTranslation('map');
  const { colors } = useTheme();
  const styles = useStyles();
  const markerColors = getRateMarkerColors(merchant, isSelected);
  const fill = { backgroundColor: colors[markerColors.background] };
  const textOptions = {
    name: merchant.name,
    rate: formatRate(merchant.effectiveRateBps),
    context: merchant.isDoubleToday ? 'double' : undefined,
  };
  return (
    <Touchable
      aria-label={t('merchantLabel', textOptions)}
      aria-expanded={isSelected}
      style={styles.rateTarget}
      onPress={onPress}
    >
      <View style={[styles.callout, isSelected && styles.selectedCallout]}>
        <View style={[styles.pill, fill]}>
          <Icon
            name={categoryAppearances[merchant.category].icon}
            size={15}
            color={markerColors.icon}
          />
          <Text
            variant="captionStrong"
            color={markerColors.foreground}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            numberOfLines={1}
          >
            {t('rate', textOptions)}
          </Text>
        </View>
        <View style={[styles.pointer, fill]} />
      </View>
    </Touchable>
  );
};

export const ClusterMarker = ({ cluster, isSelected, onPress }) => {
  const { t } = useTranslation('map');
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t('clusterLabel', {
        merchantCount: formatCount(cluster.merchantCount),
        context: cluster.isDoubleToday ? 'double' : undefined,
      })}
      style={styles.circleTarget}
      onPress={onPress}
    >
      <View style={styles.halo} />
      <View style={[styles.cluster, isSelected && styles.selectedCluster]}>
        <Text
          variant="captionStrong"
          color="onPrimary"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          numberOfLines={1}
        >
          {formatCount(cluster.merchantCount)}
        </Text>
      </View>
      {cluster.isDoubleToday && <View style={styles.doubleDayDot} />}
    </Touchable>
  );
};

export const OriginMarker = () => {
  const { t } = useTranslation('map');
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={t('origin')} style={styles.origin}>
      <View style={styles.halo} />
      <View style={styles.originDot} />
    </View>
  );
};

const useStyles = createThemedStyles(({ colors, radii, shadows, spacing }) => {
  const centered = { alignItems: 'center', justifyContent: 'center' };
  const outlinedCircle = {
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
  };
  return {
    // Android clips a marker to its bounds, so the padding holds the shadow and the selected size.
    rateTarget: {
      justifyContent: 'flex-end',
      paddingHorizontal: spacing.md,
      paddingBottom: spacing.xxs,
    },
    callout: { alignItems: 'center', transformOrigin: 'bottom' },
    // A transform keeps the layout size: iOS re-adds a resized marker and reports a map press.
    selectedCallout: { transform: [{ scale: 1.22 }] },
    pill: {
      ...shadows.marker,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xxs,
      height: 30,
      paddingLeft: spacing.sm,
      paddingRight: 10,
      borderRadius: radii.pill,
    },
    pointer: {
      width: 9,
      height: 9,
      marginTop: -5,
      borderBottomRightRadius: 2,
      transform: [{ rotate: '45deg' }],
    },
    circleTarget: { ...centered, padding: spacing.xs },
    halo: {
      position: 'absolute',
      inset: 0,
      borderRadius: radii.pill,
      backgroundColor: colors.textLink,
      opacity: 0.2,
    },
    cluster: {
      ...centered,
      ...outlinedCircle,
      minWidth: 36,
      height: 36,
      paddingHorizontal: spacing.xs,
      backgroundColor: colors.textLink,
    },
    selectedCluster: {
      backgroundColor: colors.primary,
      transform: [{ scale: 1.15 }],
    },
    doubleDayDot: {
      ...outlinedCircle,
      position: 'absolute',
      top: spacing.xxs,
      right: spacing.xxs,
      width: 14,
      height: 14,
      backgroundColor: colors.multiplier,
    },
    origin: { ...centered, width: 56, height: 56, pointerEvents: 'none' },
    originDot: {
      ...outlinedCircle,
      ...shadows.marker,
      width: 20,
      height: 20,
      borderWidth: 3,
      borderColor: colors.onGradient,
      backgroundColor: colors.textLink,
    },
  };
});
