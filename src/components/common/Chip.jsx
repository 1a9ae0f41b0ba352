import { View } from 'react-native';
import { createThemedStyles } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const Chip = ({
  label,
  icon,
  iconColor = 'textLink',
  trailingIcon,
  isSelected = false,
  style,
}) => {
  const styles = useStyles();
  return (
    <View style={[styles.chip, isSelected && styles.selected, style]}>
      {icon && (
        <Icon
          name={icon}
          size={16}
          color={isSelected ? 'onPrimary' : iconColor}
        />
      )}
      <Text
        variant="captionStrong"
        color={isSelected ? 'onPrimary' : 'onSurface'}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && (
        <Icon name={trailingIcon} size={18} style={styles.trailingIcon} />
      )}
    </View>
  );
};

export const FilterChip = ({
  label,
  icon,
  iconColor,
  isSelected,
  ...touchableProps
}) => {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      style={styles.target}
      {...touchableProps}
    >
      <Chip
        label={label}
        icon={icon}
        iconColor={iconColor}
        isSelected={isSelected}
      />
    </Touchable>
  );
};

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  target: { justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.chip,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
  trailingIcon: { marginHorizontal: -spacing.xxxs },
}));
