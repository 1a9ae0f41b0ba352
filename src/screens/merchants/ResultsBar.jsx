import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Switch, Text, Touchable } from '../../components/common';
import { spacing, useIsCompactWidth } from '../../theme';
import { formatDistance } from '../../utils/numbers';

/** The origin shown is that of `result`, so it is also true of saved data. */
export const ResultsBar = ({
  result,
  viewMode,
  inputs,
  isLocating,
  onChange,
  onChangeOrigin,
}) => {
  const { t } = useTranslation('merchants');
  const context = useIsCompactWidth() ? 'compact' : undefined;
  const origin = result?.origin;
  const originText = origin
    ? t(`origin.${origin.type}`, {
        context,
        postalCode: origin.postalCode,
        city: origin.city,
      })
    : t(isLocating ? 'origin.locating' : 'origin.change', { context });

  return (
    <View style={styles.bar}>
      <Touchable
        accessibilityHint={t('origin.change')}
        onPress={onChangeOrigin}
        style={styles.summary}
      >
        {result && (
          <Text variant="caption" color="onSurfaceVariant" aria-live="polite">
            {t(`results.${viewMode}`, {
              context,
              count: result.totalCount,
              radius: formatDistance(inputs.radiusKm),
            })}
          </Text>
        )}
        <View style={styles.origin}>
          <Icon
            name={origin?.type === 'coordinates' ? 'near-me' : 'map-marker'}
            size={14}
            color="textLink"
          />
          <Text
            variant="captionStrong"
            color="textLink"
            numberOfLines={1}
            style={styles.originText}
          >
            {originText}
          </Text>
        </View>
      </Touchable>
      <Switch
        label={t('filters.followedOnly')}
        isChecked={inputs.followed}
        onChange={followed => onChange({ followed })}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  summary: { flex: 1, minWidth: '46%', justifyContent: 'center' },
  origin: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxxs },
  originText: { flexShrink: 1 },
});
