import {
  describeNotification,
  isPastDate,
} from '../../utils/notificationContent';

// A type with no channel appears in the inbox only.
const CHANNELS_BY_TYPE = {
  donation_recorded: 'donations',
  donation_paid_out: 'donations',
  double_day: 'doubleDays',
  card_expiring: 'account',
  card_expired: 'account',
  charity_closed: 'account',
  claim_answered: 'account',
};

/** A reminder and the server's notification of the same double day share this id. */
export const getDoubleDayId = ({ eventId, date }) =>
  `double-day:${eventId}:${date}`;

/** `target` is what `onPress` listeners get: `{ path, notificationId? }`. */
export const buildAlert = notification => {
  const { id, type } = notification;
  const { title, body, path } = describeNotification(notification);
  return {
    id:
      type === 'double_day'
        ? getDoubleDayId(notification)
        : `notification:${id}`,
    channel: CHANNELS_BY_TYPE[type],
    title,
    body,
    target: id ? { path, notificationId: id } : { path },
  };
};

/** `reminderTimes` has a key for each double day that this phone has scheduled. */
export const shouldAlert = (notification, reminderTimes) => {
  const { type, date, isRead, isMuted } = notification;
  if (isRead || isMuted || !(type in CHANNELS_BY_TYPE)) {
    return false;
  }
  if (type === 'double_day') {
    return (
      !isPastDate(date) && !(getDoubleDayId(notification) in reminderTimes)
    );
  }
  return true;
};
