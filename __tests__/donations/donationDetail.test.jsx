import { act, fireEvent, screen } from '@testing-library/react-native';
import { createInMemoryServer } from '../../dev/in-memory-server';
import {
  buildDonation,
  buildHistoryEntry,
} from '../../dev/in-memory-server/donationFixtures';
import { pressButton } from '../helpers/pressButton';
import { goOffline, renderApp } from '../helpers/renderApp';

const renderDetail = async donationFields => {
  const server = createInMemoryServer({
    donations: [buildDonation(donationFields)],
  });
  await renderApp({ server, path: 'donations/1' });
  await screen.findByText('Matched to your card');
};

/** Applies `change` to the donation and appends it to its history. */
const renderChangedDetail = ({ cause, netPurchaseCents, ...change }) =>
  renderDetail({
    ...change,
    netPurchaseCents,
    statusHistory: [
      buildHistoryEntry(),
      buildHistoryEntry({ cause, ...change }),
    ],
  });

test('names the 5% limit on a double day that reaches it', async () => {
  await renderDetail({
    multiplier: 2,
    effectiveRateBps: 500,
    donationCents: 200,
    netDonationCents: 200,
  });

  expect(screen.getByText('Rate applied (5% limit)')).toBeOnTheScreen();
  expect(screen.getByText('$40.00 × 5%')).toBeOnTheScreen();
});

test("shows the purchase time in the merchant's time zone", async () => {
  await renderDetail({
    occurredAt: '2027-01-01T04:30:00.000Z',
    localDate: '2026-12-31',
    merchantTimeZone: 'America/Los_Angeles',
  });

  expect(screen.getByText('Dec 31, 2026 · 8:30 PM PST')).toBeOnTheScreen();
});

test('lists the statuses that a pending donation has yet to reach', async () => {
  await renderDetail();

  expect(screen.getByText('When the merchant settles')).toBeOnTheScreen();
  expect(screen.getByText('When the charity is paid')).toBeOnTheScreen();
});

test('shows a partial refund in the calculation and the timeline', async () => {
  await renderChangedDetail({
    cause: 'refund',
    refundedCents: 1000,
    netPurchaseCents: 3000,
    netDonationCents: 90,
  });

  expect(screen.getByText('$30.00 × 3%')).toBeOnTheScreen();
  expect(
    screen.getByText('$10.00 refunded · donation now $0.90'),
  ).toBeOnTheScreen();
});

test.each([
  ['refund', 4000, 0, /refunded in full/],
  ['refund', 3950, 50, /less than \$1\.00 of the purchase remained/],
  ['void', 0, 4000, /sent to us in error/],
])(
  'ends the timeline with a reversal by %s of %i cents',
  async (cause, refundedCents, netPurchaseCents, expectedText) => {
    await renderChangedDetail({
      cause,
      refundedCents,
      netPurchaseCents,
      status: 'reversed',
      netDonationCents: 0,
    });

    expect(screen.getAllByRole('listitem').at(-1)).toHaveTextContent(
      expectedText,
    );
  },
);

test('opens offline from the cached row', async () => {
  const { server } = await renderApp({ path: 'donations' });
  await screen.findByText('Tidemere Market');
  await goOffline(server);

  await pressButton(/^Tidemere Market/);

  expect(
    await screen.findByText('The status history needs a connection.'),
  ).toBeOnTheScreen();
  expect(screen.getByText('$40.00 × 3%')).toBeOnTheScreen();
});

test('shows offline a refund that only the cached row has received', async () => {
  const { server } = await renderApp({ path: 'donations' });
  await pressButton(/^Tidemere Market/);
  await screen.findByText('Matched to your card');
  await pressButton('Back');
  server.state.donations = [
    buildDonation({
      refundedCents: 1000,
      netPurchaseCents: 3000,
      netDonationCents: 90,
    }),
  ];
  await act(async () =>
    fireEvent(screen.getByTestId('donation-list'), 'refresh'),
  );
  await screen.findByText('$0.90');
  await goOffline(server);

  await pressButton(/^Tidemere Market/);

  expect(await screen.findByText('$30.00 × 3%')).toBeOnTheScreen();
});

test('explains a link to an unknown donation', async () => {
  await renderApp({ path: 'donations/99' });

  expect(await screen.findByText('Donation not found')).toBeOnTheScreen();
});
