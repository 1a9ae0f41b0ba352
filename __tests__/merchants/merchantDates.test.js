import { buildEventRows } from '../../src/screens/events/eventRows';
import { getLocalDate } from '../../src/utils/merchantDates';

beforeEach(() => jest.setSystemTime(new Date('2027-01-01T07:00:00Z')));

test.each([
  ['America/New_York', '2027-01-01'],
  ['Pacific/Honolulu', '2026-12-31'],
])('today in %s is %s', (timeZone, expectedDate) => {
  expect(getLocalDate(timeZone)).toBe(expectedDate);
});

test('one date is two groups when it is today for only one merchant', () => {
  const rows = buildEventRows([
    { date: '2027-01-01', timeZone: 'Pacific/Honolulu' },
    { date: '2027-01-01', timeZone: 'America/New_York' },
  ]);

  expect(rows).toMatchObject([
    { dayCount: 0, isFirst: true },
    { dayCount: 1, isFirst: true },
  ]);
});
