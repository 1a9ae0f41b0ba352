import { isToday } from 'date-fns/isToday';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme';
import { formatMonthDay, formatTime } from '../../utils/dates';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const formatUpdateTime = updatedAt =>
  isToday(updatedAt) ? formatTime(updatedAt) : formatMonthDay(updatedAt);

/** `updatedAt` is the time of the last successful fetch, in epoch milliseconds. */
export const OfflineBanner = ({ updatedAt }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  useAnnouncement(t('savedData'));
  return (
    <View accessible role="status" style={styles.banner}>
      <Icon name="cloud-off-outline" size={18} color="onBanner" />
      <View style={styles.text}>
        <Text variant="captionStrong" color="onBanner">
          {t('savedData')}
        </Text>
        {updatedAt ? (
          <Text variant="caption" color="onBanner">
            {t('updatedAt', { time: formatUpdateTime(updatedAt) })}
          </Text>
        ) : null}
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 40,
    marginVertical: spacing.xxs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    backgroundColor: colors.banner,
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
}));
