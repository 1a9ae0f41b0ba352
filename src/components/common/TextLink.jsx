import { StyleSheet } from 'react-native';
import { spacing, typography } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { getTouchTargetMargin, Touchable } from './Touchable';

const TARGET_MARGIN = getTouchTargetMargin(typography.captionStrong.lineHeight);

export const TextLink = ({
  label,
  icon,
  color = 'textLink',
  disabled = false,
  style,
  ...touchableProps
}) => {
  const foreground = disabled ? 'onSurfaceVariant' : color;
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={[styles.target, style]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={18} color={foreground} />}
      <Text variant="captionStrong" color={foreground} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    marginVertical: TARGET_MARGIN,
    paddingVertical: -TARGET_MARGIN,
  },
  label: { flexShrink: 1 },
});
