import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createInMemoryServer } from '../../dev/in-memory-server';
import {
  buildDonation,
  buildDonationSummary,
} from '../../dev/in-memory-server/donationFixtures';
import { pressButton } from '../helpers/pressButton';
import { goOffline, renderApp } from '../helpers/renderApp';
import { selectOption } from '../helpers/selectOption';

const renderDonations = server => renderApp({ server, path: 'donations' });

const buildDonations = donationCount =>
  Array.from({ length: donationCount }, (_value, index) =>
    buildDonation({
      id: String(index + 1),
      merchantName: `Merchant ${index + 1}`,
    }),
  );

const scrollList = y =>
  fireEvent.scroll(screen.getByTestId('donation-list'), {
    nativeEvent: {
      contentOffset: { x: 0, y },
      contentSize: { width: 400, height: 500000 },
      layoutMeasurement: { width: 400, height: 900 },
    },
  });

test("shows the server's totals, not a sum of the loaded rows", async () => {
  await renderDonations();

  expect(await screen.findByTestId('donation-summary')).toHaveTextContent(
    /43 donations\$101\.77.*\$5\.89Pending\$7\.46Confirmed\$88\.42Paid out/,
  );
});

test("labels a chart column with its month's total", async () => {
  await renderDonations();

  expect(
    await screen.findByLabelText('January 2026: $13.35 from 3 donations'),
  ).toBeOnTheScreen();
});

test('labels a refunded row with its net amount and its refund', async () => {
  const donation = buildDonation({ refundedCents: 1000, netDonationCents: 90 });

  await renderDonations(createInMemoryServer({ donations: [donation] }));

  expect(
    await screen.findByLabelText(
      'Tidemere Market, $0.90 for Alder Bay Food Bank, Pending. $40.00 spent on Jan 1, 2026. $10.00 refunded',
    ),
  ).toBeOnTheScreen();
});

test('filters the rows by charity', async () => {
  const donations = [
    buildDonation(),
    buildDonation({ id: '2', charityId: '2', merchantName: 'Okra & Ember' }),
  ];
  await renderDonations(createInMemoryServer({ donations }));
  await screen.findByTestId('donation-summary');

  await selectOption('Charity', 'Mossy Paws Rescue');

  expect(await screen.findByText('Okra & Ember')).toBeOnTheScreen();
  expect(screen.queryByText('Tidemere Market')).not.toBeOnTheScreen();
});

test("leads from a year without donations to the previous year's", async () => {
  const server = createInMemoryServer({
    donations: [buildDonation({ localDate: '2025-12-31' })],
    donationSummary: buildDonationSummary({
      years: [{ year: 2025, totalCents: 120, donationCount: 1 }],
    }),
  });
  await renderDonations(server);
  await screen.findByText('No donations in 2026');

  await pressButton(/You raised \$1\.20 from 1 donation/);

  expect(await screen.findByText('Dec 31 · $40.00 spent')).toBeOnTheScreen();
});

test('shows the empty state without any donation', async () => {
  await renderDonations(
    createInMemoryServer({
      donations: [],
      donationSummary: buildDonationSummary(),
    }),
  );

  expect(
    await screen.findByText(
      'No donations yet — shop at a participating merchant',
    ),
  ).toBeOnTheScreen();
});

test('loads the rows on a retry after an error', async () => {
  const server = createInMemoryServer();
  server.timeOutRoute('GET /donations');
  await renderDonations(server);
  await screen.findByText('We couldn’t load your donations');
  server.restoreRoute('GET /donations');

  await pressButton('Try again');

  expect(await screen.findByText('Tidemere Market')).toBeOnTheScreen();
});

test('shows the rows when only the totals fail to load', async () => {
  const server = createInMemoryServer();
  server.timeOutRoute('GET /donations/summary');

  await renderDonations(server);

  expect(
    await screen.findByText('We couldn’t load your totals.'),
  ).toBeOnTheScreen();
  expect(await screen.findByText('Tidemere Market')).toBeOnTheScreen();
});

test('keeps the rows offline, under the saved data bar', async () => {
  const { server } = await renderDonations();
  await screen.findByText('Tidemere Market');

  await goOffline(server);

  expect(screen.getByText('Showing saved data')).toBeOnTheScreen();
  expect(screen.getByText('Tidemere Market')).toBeOnTheScreen();
});

test('refreshes the rows and the total on a pull', async () => {
  const { server } = await renderDonations();
  await screen.findByText('Tidemere Market');
  server.state.donations.unshift(
    buildDonation({ id: '2', merchantName: 'Okra & Ember' }),
  );
  server.state.donationSummary.totalCents = 10297;

  await act(async () =>
    fireEvent(screen.getByTestId('donation-list'), 'refresh'),
  );

  expect(await screen.findByText('Okra & Ember')).toBeOnTheScreen();
  expect(await screen.findByText('$102.97')).toBeOnTheScreen();
});

test('moves the total into the header after a scroll', async () => {
  await renderDonations();
  await screen.findByTestId('donation-summary');

  scrollList(300);

  expect(screen.getByText('$101.77 · 2026 · All charities')).toBeOnTheScreen();
});

test('loads the next page at the end of the first', async () => {
  await renderDonations(
    createInMemoryServer({ donations: buildDonations(51) }),
  );
  await screen.findByText('Merchant 1');

  scrollList(4400);

  expect(await screen.findByText('Merchant 51')).toBeOnTheScreen();
});

test('mounts only the visible rows of 5,000 donations', async () => {
  const server = createInMemoryServer();
  server.overrideRoute('GET /donations', () => [
    200,
    { items: buildDonations(5000), nextCursor: null },
  ]);
  await renderDonations(server);
  await screen.findByText('Merchant 1');

  scrollList(250000);

  await waitFor(() =>
    expect(screen.queryByText('Merchant 1')).not.toBeOnTheScreen(),
  );
  expect(screen.getAllByText(/^Merchant \d+$/).length).toBeLessThan(30);
});
