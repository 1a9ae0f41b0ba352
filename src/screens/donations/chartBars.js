import { subMonths } from 'date-fns/subMonths';
import { subYears } from 'date-fns/subYears';
import { formatIsoDate } from '../../utils/dates';

const BAR_COUNT = 12;
const DECEMBER_INDEX = 11;

const formatIsoMonth = date => formatIsoDate(date).slice(0, 'YYYY-MM'.length);

/**
 * Returns the months of `year`, or the last 12 without `year`. A month that has not begun shows
 * the previous year's total instead, so the chart is not empty in January.
 */
export const buildChartBars = ({ months, previousYearMonths }, year, today) => {
  const totalsByMonth = new Map(
    [...months, ...previousYearMonths].map(total => [total.month, total]),
  );
  const lastDate = year ? new Date(year, DECEMBER_INDEX) : today;

  return Array.from({ length: BAR_COUNT }, (_value, index) => {
    const date = subMonths(lastDate, BAR_COUNT - 1 - index);
    const month = formatIsoMonth(date);
    const previousTotal = totalsByMonth.get(formatIsoMonth(subYears(date, 1)));
    const isPreviousYear =
      date > today &&
      !totalsByMonth.has(month) &&
      previousTotal?.totalCents > 0;
    return {
      month,
      totalCents: 0,
      donationCount: 0,
      isPreviousYear,
      ...(isPreviousYear ? previousTotal : totalsByMonth.get(month)),
    };
  });
};
