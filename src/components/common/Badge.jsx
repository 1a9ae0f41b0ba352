import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  radii,
  sizes,
  spacing,
  statusAppearances,
  tones,
  useTheme,
} from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

export const Badge = ({ label, tone = 'accent', icon, style }) => {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <View
      style={[styles.badge, { backgroundColor: colors[background] }, style]}
    >
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <Text variant="label" color={foreground}>
        {label}
      </Text>
    </View>
  );
};

export const StatusChip = ({ status }) => {
  const { t } = useTranslation();
  return <Badge label={t(`status.${status}`)} {...statusAppearances[status]} />;
};

export const MultiplierBadge = ({ isToday = false }) => {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(isToday ? 'multiplierToday' : 'multiplier')}
      tone="multiplier"
    />
  );
};

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    minHeight: sizes.badge,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
  },
});
