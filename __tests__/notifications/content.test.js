import { buildNotification } from '../../dev/in-memory-server/notifications';
import { describeNotification } from '../../src/utils/notificationContent';

const NAMES = { merchantName: 'Bakery', charityName: 'Food Bank' };
const DOUBLE_DAY = {
  type: 'double_day',
  date: '2099-11-21',
  rateBps: 300,
  effectiveRateBps: 500,
};

test.each([
  [{}, 'Bakery is giving 3% of your $40.00 to Food Bank.', '/donations/1'],
  [
    { donationCount: 1000, charityName: null },
    'Bakery is giving to your charities for 1,000 of your purchases.',
    '/donations',
  ],
  [
    { type: 'donation_confirmed', date: '2025-11-07' },
    'Bakery settled the donation from your Nov 7 purchase.',
    '/donations/1',
  ],
  [
    { type: 'donation_paid_out', donationCount: 3, date: '2025-11-07' },
    'The donations from 3 of your purchases reached Food Bank.',
    '/donations',
  ],
  [DOUBLE_DAY, 'Bakery gives 5% instead of 3% all day today.', '/merchants/1'],
  [
    { ...DOUBLE_DAY, rateBps: 500 },
    'Bakery gives the full 5% all day today.',
    '/merchants/1',
  ],
  [
    { ...DOUBLE_DAY, date: '2020-11-21' },
    'Bakery gave 5% all day on Nov 21.',
    '/merchants/1',
  ],
  [
    { type: 'offer', offerTitle: 'Free coffee', date: '2025-11-30' },
    'Bakery: Free coffee · Until Nov 30',
    '/merchants/1',
  ],
  [
    { type: 'card_expiring', cardLast4: '4242', date: '2025-11-30' },
    'Your card ending in 4242 stops earning after Nov 30, so link its replacement.',
    '/cards',
  ],
  [
    { type: 'card_expired', cardLast4: '4242', date: '2025-11-30' },
    'Your card ending in 4242 no longer earns donations. Link its replacement.',
    '/cards',
  ],
  [
    { type: 'charity_closed' },
    'Food Bank is no longer on Nearkind. Pick a new active charity.',
    '/charities',
  ],
  [
    { type: 'claim_answered' },
    'See what we found about your purchase at Bakery.',
    '/claims',
  ],
])('describes %j', (fields, body, path) => {
  const notification = buildNotification({ ...NAMES, ...fields });

  expect(describeNotification(notification)).toMatchObject({ body, path });
});
