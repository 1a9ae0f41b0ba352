import { isToday } from 'date-fns/isToday';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, statusAppearances } from '../../theme';
import { formatRecentDate, formatTime } from '../../utils/dates';
import { describeNotification } from '../../utils/notificationContent';
import { IconTile, Text, Touchable } from '../common';

const TILES_BY_TYPE = {
  donation_recorded: { icon: 'hand-heart', tone: 'accent' },
  donation_confirmed: statusAppearances.confirmed,
  donation_paid_out: statusAppearances.paid_out,
  offer: { icon: 'tag', tone: 'retail' },
  card_expiring: { icon: 'credit-card-clock', tone: 'food' },
  card_expired: { icon: 'credit-card-off', tone: 'danger' },
  charity_closed: { icon: 'heart-off', tone: 'danger' },
  claim_answered: { icon: 'message-text', tone: 'info' },
};

const formatCreatedAt = createdAt =>
  isToday(createdAt) ? formatTime(createdAt) : formatRecentDate(createdAt);

const NotificationIcon = ({ type }) => {
  const { t } = useTranslation();
  return type === 'double_day' ? (
    <IconTile tone="multiplier">
      <Text variant="heading" color="onMultiplier" allowFontScaling={false}>
        {t('multiplier')}
      </Text>
    </IconTile>
  ) : (
    <IconTile {...TILES_BY_TYPE[type]} />
  );
};

export const NotificationListItem = memo(({ notification, onPress }) => {
  const { t } = useTranslation('notifications');
  const styles = useStyles();
  const { id, type, isRead, createdAt } = notification;
  const { title, body, path } = describeNotification(notification);
  const time = formatCreatedAt(createdAt);

  return (
    <Touchable
      aria-label={t('inbox.itemLabel', {
        context: isRead ? undefined : 'unread',
        title,
        body,
        time,
      })}
      onPress={() => onPress({ path, notificationId: id })}
      style={styles.row}
      pressedStyle={styles.pressed}
    >
      <NotificationIcon type={type} />
      <View style={styles.content}>
        <View style={styles.heading}>
          <Text variant="bodyStrong" style={styles.title}>
            {title}
          </Text>
          <View style={styles.timestamp}>
            <Text variant="caption" color="onSurfaceVariant">
              {time}
            </Text>
            {!isRead && <View style={styles.unreadDot} />}
          </View>
        </View>
        <Text variant="caption" color="onSurfaceVariant">
          {body}
        </Text>
      </View>
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
  },
  pressed: { backgroundColor: colors.surfaceMuted },
  content: { flex: 1, gap: spacing.xxxs },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  title: { flexGrow: 1, flexShrink: 1, maxWidth: '100%' },
  timestamp: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  unreadDot: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.textLink,
  },
}));
