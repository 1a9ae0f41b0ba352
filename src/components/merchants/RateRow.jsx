import { StyleSheet, View } from 'react-native';
import { spacing, useHasLargeText } from '../../theme';
import { Icon, Text } from '../common';

/** A merchant's or an event's row. With large text, `rate` moves under the title to leave it the width. */
export const RateRow = ({
  leading,
  title,
  isFollowed,
  rate,
  rateNote,
  children,
}) => {
  const isStacked = useHasLargeText();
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
