import { Animated, View } from 'react-native';
import { createThemedStyles, durations, useTimingValue } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const THUMB_TRANSLATION = 20;

/** Draws the state only, for a row that is itself the `switch` control. */
export const SwitchIndicator = ({ isChecked, disabled = false }) => {
  const styles = useStyles();
  const translateX = useTimingValue(isChecked ? THUMB_TRANSLATION : 0, {
    duration: durations.selection,
  });
  return (
    <View
      style={[
        styles.track,
        isChecked && styles.checkedTrack,
        disabled && styles.disabled,
      ]}
    >
      <Animated.View
        style={[
          styles.thumb,
          isChecked && styles.checkedThumb,
          { transform: [{ translateX }] },
        ]}
      />
    </View>
  );
};

export const Switch = ({ label, isChecked, onChange }) => {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <Text variant="captionStrong" align="right" style={styles.label}>
        {label}
      </Text>
      <SwitchIndicator isChecked={isChecked} />
    </Touchable>
  );
};

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  row: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
  track: {
    justifyContent: 'center',
    width: 48,
    height: 28,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  checkedTrack: {
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  disabled: { opacity: 0.4 },
  thumb: {
    width: 18,
    height: 18,
    marginLeft: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  checkedThumb: {
    width: 22,
    height: 22,
    marginLeft: spacing.xxxs,
    backgroundColor: colors.onPrimary,
  },
}));
