import { StyleSheet, View } from 'react-native';
import { spacing, useHasLargeText, useIsCompactWidth } from '../../theme';
import { Icon, Text } from '../common';

/**
 * A merchant's or an event's row. `rate` moves under the title with large text,
 * and also on a narrow phone unless `hasShortRate`.
 */
export const RateRow = ({
  leading,
  title,
  isFollowed,
  rate,
  rateNote,
  hasShortRate = false,
  children,
}) => {
  const hasLargeText = useHasLargeText();
  const isCompact = useIsCompactWidth();
  const isStacked = hasLargeText || (isCompact && !hasShortRate);
  const rateElement = (
    <View style={isStacked ? styles.stackedRate : styles.trailingRate}>
      {rate}
      {rateNote ? (
        <Text variant="labelSmall" color="onSurfaceVariant">
          {rateNote}
        </Text>
      ) : null}
    </View>
  );

  return (
    <View style={[styles.row, isStacked && styles.stackedRow]}>
      {leading}
      <View style={styles.body}>
        <View style={styles.titleRow}>
          <Text variant="bodyStrong" numberOfLines={3} style={styles.title}>
            {title}
          </Text>
          {isFollowed && <Icon name="heart" size={14} color="textLink" />}
        </View>
        {children}
        {isStacked && rateElement}
      </View>
      {!isStacked && rateElement}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stackedRow: { alignItems: 'flex-start' },
  body: { flex: 1, gap: spacing.xxxs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  title: { flexShrink: 1 },
  trailingRate: { alignItems: 'flex-end' },
  stackedRate: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
