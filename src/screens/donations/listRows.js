/**
 * Flattens `donations` into month headers and donation rows. The server orders by instant, so
 * merchants in different time zones can interleave two months; grouping keeps one header for each.
 */
export const buildListRows = (donations, monthTotals) => {
  const donationsByMonth = {};
  for (const donation of donations) {
    const month = donation.localDate.slice(0, 'YYYY-MM'.length);
    donationsByMonth[month] ??= [];
    donationsByMonth[month].push(donation);
  }

  return Object.keys(donationsByMonth)
    .sort()
    .reverse()
    .flatMap(month => [
      {
        type: 'month',
        key: month,
        month,
        total: monthTotals.find(total => total.month === month),
      },
      ...donationsByMonth[month].map((donation, index, group) => ({
        type: 'donation',
        key: donation.id,
        donation,
        isFirst: index === 0,
        isLast: index === group.length - 1,
      })),
    ]);
};
