import { formatIsoDate } from '../../utils/dates';
import { formatCount, formatMoney } from '../../utils/numbers';

const JANUARY_INDEX = 0;

/** In January the month's total equals the year's, so the caption gives the previous year instead. */
export const getTotalCaption = (t, { summary, hasNoCard, now }) => {
  const previousYear = summary.years.find(
    ({ year, totalCents }) => year === now.getFullYear() - 1 && totalCents > 0,
  );
  const previousYearValues = previousYear && {
    year: previousYear.year,
    amount: formatMoney(previousYear.totalCents),
  };

  if (summary.donationCount === 0) {
    if (hasNoCard) {
      return t('total.linkCard');
    }
    return previousYear
      ? t('total.previousYearOnly', previousYearValues)
      : t('total.startShopping');
  }

  const donations = t('total.donationCount', {
    count: summary.donationCount,
    formattedCount: formatCount(summary.donationCount),
  });
  if (previousYear && now.getMonth() === JANUARY_INDEX) {
    return t('total.withPreviousYear', { donations, ...previousYearValues });
  }
  const currentMonth = summary.months.find(({ month }) =>
    formatIsoDate(now).startsWith(month),
  );
  return t('total.withCurrentMonth', {
    donations,
    amount: formatMoney(currentMonth?.totalCents ?? 0),
  });
};
