import { useWindowDimensions, View } from 'react-native';
import { createThemedStyles } from '../../theme';
import { Text } from './Text';

const MAX_ROW_FONT_SCALE = 1.3;

/** `metrics` is a list of `{ label, value }`. With large text the cells stack, so no figure is cut. */
export const MetricGroup = ({ metrics, style }) => {
  const styles = useStyles();
  const isStacked = useWindowDimensions().fontScale > MAX_ROW_FONT_SCALE;
  return (
    <View style={[styles.group, isStacked ? styles.column : styles.row, style]}>
      {metrics.map(({ label, value }, index) => (
        <View
          key={label}
          accessible
          style={[
            styles.cell,
            !isStacked && styles.rowCell,
            !isStacked && index > 0 && styles.divided,
          ]}
        >
          <Text variant="heading" numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </Text>
          <Text variant="caption" color="onSurfaceVariant" align="center">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  group: { paddingVertical: spacing.md },
  row: { flexDirection: 'row' },
  column: { gap: spacing.md },
  cell: {
    alignItems: 'center',
    gap: spacing.xxxs,
    paddingHorizontal: spacing.xxxs,
  },
  rowCell: { flex: 1 },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.border },
}));
