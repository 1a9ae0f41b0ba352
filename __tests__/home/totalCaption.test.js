import { buildDonationSummary } from '../../dev/in-memory-server/donationFixtures';
import { i18n } from '../../src/i18n';
import { getTotalCaption } from '../../src/screens/home/totalCaption';

const JANUARY_DATE = new Date(2027, 0, 9);
const NOVEMBER_DATE = new Date(2027, 10, 19);
const PREVIOUS_YEAR = { year: 2026, totalCents: 13187, donationCount: 40 };

const getCaption = ({ now = NOVEMBER_DATE, hasNoCard = false, ...summary }) =>
  getTotalCaption(i18n.getFixedT('en', 'home'), {
    summary: buildDonationSummary(summary),
    hasNoCard,
    now,
  });

test('gives the donation count and the total of the current month', () => {
  const months = [{ month: '2027-11', totalCents: 1335 }];

  expect(getCaption({ donationCount: 43, months })).toBe(
    '43 donations · $13.35 this month',
  );
});

test('gives zero for a month without donations', () => {
  const months = [{ month: '2027-10', totalCents: 120 }];

  expect(getCaption({ donationCount: 1, months })).toBe(
    '1 donation · $0.00 this month',
  );
});

test('gives the previous year in place of the month in January', () => {
  expect(
    getCaption({ now: JANUARY_DATE, donationCount: 2, years: [PREVIOUS_YEAR] }),
  ).toBe('2 donations · $131.87 last year');
});

test('gives only the previous year before the first donation of a year', () => {
  expect(getCaption({ years: [PREVIOUS_YEAR] })).toBe(
    'You raised $131.87 in 2026',
  );
});

test('asks for a card when there is no card and no donation', () => {
  expect(getCaption({ hasNoCard: true })).toBe('Link a card to start raising');
});
