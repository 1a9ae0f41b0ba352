import { View } from 'react-native';
import { createThemedStyles } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { getTouchTargetMargin, Touchable } from './Touchable';

const MAX_BADGE_COUNT = 9;
const ICON_COLORS = {
  surface: 'onSurface',
  onGradient: 'onGradient',
  plain: 'onSurfaceVariant',
};

export const IconButton = ({
  icon,
  label,
  variant = 'surface',
  color = ICON_COLORS[variant],
  badgeCount = 0,
  disabled = false,
  style,
  ...touchableProps
}) => {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={[styles.target, disabled && styles.disabled, style]}
      {...touchableProps}
    >
      <View style={[styles.circle, styles[variant]]}>
        <Icon name={icon} size={22} color={color} />
      </View>
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Text
            variant="labelSmallStrong"
            color="onGradientSurface"
            maxFontSizeMultiplier={1.3}
          >
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
};

const useStyles = createThemedStyles(
  ({ colors, radii, shadows, sizes, spacing }) => ({
    target: {
      alignItems: 'center',
      justifyContent: 'center',
      margin: getTouchTargetMargin(sizes.iconButton),
    },
    disabled: { opacity: 0.4 },
    circle: {
      alignItems: 'center',
      justifyContent: 'center',
      width: sizes.iconButton,
      height: sizes.iconButton,
      borderRadius: radii.pill,
    },
    surface: { backgroundColor: colors.surface, ...shadows.card },
    onGradient: { backgroundColor: colors.gradientControl },
    badge: {
      position: 'absolute',
      top: 0,
      right: 0,
      alignItems: 'center',
      justifyContent: 'center',
      minWidth: 18,
      minHeight: 18,
      paddingHorizontal: spacing.xxs,
      borderRadius: radii.pill,
      backgroundColor: colors.gradientSurface,
    },
  }),
);
