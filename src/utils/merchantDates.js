import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

const formattersByTimeZone = {};

/** Returns today's YYYY-MM-DD in `timeZone`. Hermes has no formatToParts on iOS. */
export const getLocalDate = timeZone => {
  formattersByTimeZone[timeZone] ??= new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  });
  const [month, day, year] = formattersByTimeZone[timeZone]
    .format(new Date())
    .split('/');
  return `${year}-${month}-${day}`;
};

/** Counts from today in `timeZone`: 0 is the merchant's today, and a past date is negative. */
export const countDaysUntil = ({ date, timeZone }) =>
  differenceInCalendarDays(parseISO(date), parseISO(getLocalDate(timeZone)));

/** Saved data can outlive a double day. Returns `merchant` at its usual rate once that day has ended. */
export const expireDoubleDay = merchant => {
  if (
    !merchant.isDoubleToday ||
    merchant.localDate >= getLocalDate(merchant.timeZone)
  ) {
    return merchant;
  }
  const { example, rateBps } = merchant;
  return {
    ...merchant,
    isDoubleToday: false,
    isRateCapped: false,
    effectiveRateBps: rateBps,
    example: { ...example, todayDonationCents: example.usualDonationCents },
  };
};
