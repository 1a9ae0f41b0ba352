import { i18n } from '../i18n';
import { formatIsoDate, formatMonthDay } from './dates';
import { formatCount, formatMoney, formatRate } from './numbers';

export const isPastDate = date => date < formatIsoDate(new Date());

const describeDonations = (notification, values) => {
  const { donationId, donationCount, donationCents } = notification;
  return {
    path: donationCount === 1 ? `/donations/${donationId}` : '/donations',
    count: donationCount,
    purchaseCount: formatCount(donationCount),
    amount: formatMoney(donationCents),
    ...values,
  };
};

const describeCard = ({ cardLast4, date }) => ({
  path: '/cards',
  last4: cardLast4,
  date: formatMonthDay(date),
});

const getDoubleDayContext = ({ date, rateBps, effectiveRateBps }) => {
  if (isPastDate(date)) {
    return 'past';
  }
  return effectiveRateBps === rateBps ? 'atLimit' : undefined;
};

// Each function returns the `path` that a tap opens, and the options of its type's strings.
const DESCRIBERS_BY_TYPE = {
  donation_recorded: notification =>
    describeDonations(notification, {
      charity:
        notification.charityName ?? i18n.t('notifications:yourCharities'),
      rate: formatRate(notification.effectiveRateBps),
      purchase: formatMoney(notification.purchaseCents),
    }),
  donation_confirmed: notification =>
    describeDonations(notification, {
      date: formatMonthDay(notification.date),
    }),
  donation_paid_out: notification =>
    describeDonations(notification, {
      charity: notification.charityName ?? i18n.t('notifications:yourCharity'),
      date: formatMonthDay(notification.date),
    }),
  double_day: notification => ({
    path: `/merchants/${notification.merchantId}`,
    context: getDoubleDayContext(notification),
    rate: formatRate(notification.effectiveRateBps),
    usualRate: formatRate(notification.rateBps),
    date: formatMonthDay(notification.date),
  }),
  offer: ({ merchantId, offerTitle, date }) => ({
    path: `/merchants/${merchantId}`,
    offer: offerTitle,
    ...(date && { context: 'ending', date: formatMonthDay(date) }),
  }),
  card_expiring: describeCard,
  card_expired: describeCard,
  charity_closed: ({ charityName }) => ({
    path: '/charities',
    charity: charityName,
  }),
  claim_answered: () => ({ path: '/claims' }),
};

/** A newer server may send a type that this version of the app cannot describe. */
export const isKnownNotification = ({ type }) => type in DESCRIBERS_BY_TYPE;

/** @returns {{ title: string, body: string, path: string }} */
export const describeNotification = notification => {
  const { type, merchantName } = notification;
  const { path, ...values } = DESCRIBERS_BY_TYPE[type](notification);
  const options = { ns: 'notifications', merchant: merchantName, ...values };
  return {
    title: i18n.t(`types.${type}.title`, options),
    body: i18n.t(`types.${type}.body`, options),
    path,
  };
};
