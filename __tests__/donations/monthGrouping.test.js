import {
  buildDonation,
  buildDonationSummary,
} from '../../dev/in-memory-server/donationFixtures';
import { buildChartBars } from '../../src/screens/donations/chartBars';
import { buildListRows } from '../../src/screens/donations/listRows';

const buildTotal = (month, totalCents) => ({
  month,
  totalCents,
  donationCount: 1,
});

test('keeps one header for each of two months that time zones interleave', () => {
  const donations = ['2026-12-31', '2027-01-01', '2026-12-30'].map(localDate =>
    buildDonation({ id: localDate, localDate }),
  );

  expect(buildListRows(donations, []).map(row => row.key)).toEqual([
    '2027-01',
    '2027-01-01',
    '2026-12',
    '2026-12-31',
    '2026-12-30',
  ]);
});

test("charts the previous year's totals only in months that have not begun", () => {
  const summary = buildDonationSummary({
    previousYearMonths: [
      buildTotal('2026-02', 700),
      buildTotal('2026-01', 500),
    ],
  });

  const bars = buildChartBars(summary, 2027, new Date(2027, 0, 9));

  expect(bars.slice(0, 3)).toMatchObject([
    { month: '2027-01', totalCents: 0, isPreviousYear: false },
    { month: '2026-02', totalCents: 700, isPreviousYear: true },
    { month: '2027-03', totalCents: 0, isPreviousYear: false },
  ]);
});

test("charts a month that has begun only in the merchant's time zone", () => {
  const summary = buildDonationSummary({
    months: [buildTotal('2027-02', 30)],
    previousYearMonths: [buildTotal('2026-02', 700)],
  });

  const bars = buildChartBars(summary, 2027, new Date(2027, 0, 31, 23));

  expect(bars[1].totalCents).toBe(30);
});

test('charts the last 12 months without a year filter', () => {
  const bars = buildChartBars(
    buildDonationSummary(),
    undefined,
    new Date(2027, 2, 31),
  );

  expect([0, 10, 11].map(index => bars[index].month)).toEqual([
    '2026-04',
    '2027-02',
    '2027-03',
  ]);
});
