import { View } from 'react-native';
import { createThemedStyles } from '../../theme';
import { Text } from './Text';

/** `metrics` is a list of `{ label, value }`. Cells that do not fit wrap, so no figure is truncated. */
export const MetricGroup = ({ metrics }) => {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {metrics.map(({ label, value }) => (
        <View key={label} accessible style={styles.cell}>
          <Text variant="heading">{value}</Text>
          <Text variant="caption" color="onSurfaceVariant">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    overflow: 'hidden',
    paddingVertical: spacing.md,
  },
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xxxs,
    minWidth: '33.3%',
    paddingHorizontal: spacing.xxs,
    // The group clips the border of the first cell in each row.
    marginLeft: -1,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
  },
}));
