import { ActivityIndicator, View } from 'react-native';
import { createThemedStyles, useTheme } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { getTouchTargetMargin, Touchable } from './Touchable';

const VARIANTS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'textLink', background: 'accentContainer' },
  outline: { foreground: 'textLink', background: 'surface', hasBorder: true },
  text: { foreground: 'textLink', background: 'transparent' },
  danger: { foreground: 'onPrimary', background: 'danger' },
  onGradient: {
    foreground: 'onGradientSurface',
    background: 'gradientSurface',
  },
};
const DISABLED_VARIANT = {
  foreground: 'onSurfaceVariant',
  background: 'surfaceMuted',
};

export const Button = ({
  label,
  variant = 'primary',
  icon,
  trailingIcon,
  isCompact = false,
  isLoading = false,
  disabled = false,
  style,
  ...touchableProps
}) => {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background, hasBorder } = disabled
    ? DISABLED_VARIANT
    : VARIANTS[variant];
  const iconSize = isCompact ? 16 : 20;

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[isCompact && styles.compactTarget, style]}
      {...touchableProps}
    >
      <View
        style={[
          styles.container,
          isCompact && styles.compact,
          hasBorder && styles.border,
          { backgroundColor: colors[background] },
        ]}
      >
        {isLoading && (
          <ActivityIndicator color={colors[foreground]} aria-hidden />
        )}
        {icon && !isLoading && (
          <Icon name={icon} size={iconSize} color={foreground} />
        )}
        <Text
          variant={isCompact ? 'captionStrong' : 'bodyStrong'}
          color={foreground}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && (
          <Icon name={trailingIcon} size={iconSize} color={foreground} />
        )}
      </View>
    </Touchable>
  );
};

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  compactTarget: {
    justifyContent: 'center',
    marginVertical: getTouchTargetMargin(sizes.compactButton),
    paddingVertical: spacing.xs,
  },
  compact: {
    gap: spacing.xs,
    minHeight: sizes.compactButton,
    paddingHorizontal: 14,
  },
  border: { borderWidth: 1, borderColor: colors.textLink },
  label: { flexShrink: 1 },
}));
