import { screen } from '@testing-library/react-native';
import { buildCard } from '../../dev/in-memory-server/cards';
import { buildDonation } from '../../dev/in-memory-server/donationFixtures';
import { pressButton } from '../helpers/pressButton';
import { showCheckResult } from '../helpers/purchaseCheck';

test.each([
  [{ outcome: 'refunded' }, 'This purchase was refunded'],
  [{ outcome: 'card_not_linked' }, /your next \$75\.10 here raises \$1\.20/],
  [
    { outcome: 'card_expired', cardExpiredOn: '2026-09-30' },
    /through Sep 30, 2026/,
  ],
  [{ outcome: 'no_active_charity' }, 'No charity was active'],
  [{ outcome: 'merchant_paused' }, 'This merchant was paused'],
  [{ outcome: 'below_minimum' }, 'This purchase was under $1.00'],
  [{ outcome: 'unsupported_currency' }, 'This purchase wasn’t in US dollars'],
  [{ outcome: 'awaiting_feed' }, /only up to Nov 18, 2026/],
  [
    { outcome: 'awaiting_feed', receivedThrough: null },
    /hasn’t sent us any sales/,
  ],
  [{ outcome: 'no_match' }, /Apple Pay or Google Pay/],
  [
    { cardLinkedAt: '2026-11-12T20:00:00.000Z' },
    /earlier purchases don’t count/,
  ],
])('explains %j', async (checkFields, expectedText) => {
  await showCheckResult(checkFields);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('opens the donation of a purchase that counted', async () => {
  await showCheckResult({ outcome: 'counted', donations: [buildDonation()] });

  await pressButton(/^Tidemere Market/);

  expect(await screen.findByText('Ref. NK-0000-0001')).toBeOnTheScreen();
});

test('leads from an expired card to its replacement', async () => {
  await showCheckResult(
    { outcome: 'card_expired', cardExpiredOn: '2026-09-30' },
    { cards: [buildCard({ status: 'expired' })] },
  );

  await pressButton('Replace card');

  expect(
    await screen.findByRole('heading', { name: /Replace card/i }),
  ).toBeOnTheScreen();
});

test('does not offer to link a card that has been linked since', async () => {
  await showCheckResult({ outcome: 'card_not_linked' });

  expect(screen.queryByText('Link a card')).not.toBeOnTheScreen();
});
