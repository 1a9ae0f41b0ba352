import { View } from 'react-native';
import { createThemedStyles } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { getTouchTargetMargin, Touchable } from './Touchable';

const SEGMENT_HEIGHT = 34;

/** `options` is a list of `{ value, label, icon? }`. `isCompact` sizes each segment to its label. */
export const SegmentedControl = ({
  label,
  options,
  value,
  onChange,
  isCompact = false,
  style,
}) => {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onPrimary' : 'onSurfaceVariant';
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, !isCompact && styles.stretched]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              {option.icon && (
                <Icon name={option.icon} size={16} color={color} />
              )}
              <Text
                variant="captionStrong"
                color={color}
                align="center"
                maxFontSizeMultiplier={1.5}
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  target: {
    marginVertical: getTouchTargetMargin(SEGMENT_HEIGHT),
    paddingVertical: -getTouchTargetMargin(SEGMENT_HEIGHT),
  },
  stretched: { flex: 1 },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    minHeight: SEGMENT_HEIGHT,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
  selected: { backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
