import { screen } from '@testing-library/react-native';
import { createInMemoryServer } from '../../dev/in-memory-server';
import { buildCard } from '../../dev/in-memory-server/cards';
import { buildSupportedCharity } from '../../dev/in-memory-server/charities';
import { buildDonationSummary } from '../../dev/in-memory-server/donationFixtures';
import { buildEvent } from '../../dev/in-memory-server/merchantFixtures';
import { buildNotification } from '../../dev/in-memory-server/notifications';
import { pressButton } from '../helpers/pressButton';
import { goOffline, goOnline, renderApp } from '../helpers/renderApp';

const renderHome = state => renderApp({ server: createInMemoryServer(state) });

const renderCharity = overrides =>
  renderHome({ supportedCharities: [buildSupportedCharity(overrides)] });

/** Shows a total of 10.00, then refreshes it to `totalCents` through a reconnection. */
const changeTotal = async totalCents => {
  const { server } = await renderHome({
    donationSummary: buildDonationSummary({ totalCents: 1000 }),
  });
  await screen.findByText('$10.00');
  server.state.donationSummary = buildDonationSummary({ totalCents });
  await goOffline(server);
  await goOnline(server);
};

const queryCelebration = () =>
  screen.queryByTestId('celebration', { includeHiddenElements: true });

test('shows the total of the current year', async () => {
  const { server } = await renderHome({
    donationSummary: buildDonationSummary({ totalCents: 123456 }),
  });

  expect(await screen.findByText('$1,234.56')).toBeVisible();
  expect(server.listRequests('GET /donations/summary')[0].query).toEqual({
    year: 2026,
  });
});

test('shows the community total, goal and supporters of the active charity', async () => {
  await renderCharity({
    communityTotalCents: 1826050,
    goalCents: 2500000,
    goalPercent: 73,
    supporterCount: 1312,
  });

  expect(
    await screen.findByText('$18,260.50 of $25,000.00 goal'),
  ).toBeVisible();
  expect(screen.getByText('73%')).toBeVisible();
  expect(
    screen.getByText('Raised by 1,312 supporters this year'),
  ).toBeVisible();
});

test('shows no progress bar for a charity without a goal', async () => {
  await renderCharity({
    communityTotalCents: 500,
    goalCents: null,
    goalPercent: null,
  });

  expect(await screen.findByText('$5.00 raised together')).toBeVisible();
  expect(screen.queryByRole('progressbar', { name: /goal/ })).toBeNull();
});

test('asks for another charity when the active one has closed', async () => {
  await renderCharity({ active: false });

  expect(
    await screen.findByRole('button', { name: 'Choose another charity' }),
  ).toBeVisible();
});

test('opens Add Card from the "No card linked" banner', async () => {
  await renderHome({ cards: [] });
  await screen.findByText('No card linked');

  await pressButton('Add Card');

  expect(
    await screen.findByRole('heading', { name: 'Add Card' }),
  ).toBeVisible();
});

test('disables Add Card offline', async () => {
  const { server } = await renderHome({ cards: [] });
  await screen.findByText('No card linked');

  await goOffline(server);

  expect(screen.getByRole('button', { name: 'Add Card' })).toBeDisabled();
});

test('opens the replacement of the only card when it has expired', async () => {
  await renderHome({ cards: [buildCard({ status: 'expired' })] });

  await pressButton('Replace');

  expect(
    await screen.findByText(/takes the place of Visa •••• 4242/),
  ).toBeVisible();
});

test('shows no card prompt while one card is active', async () => {
  await renderHome({
    cards: [buildCard(), buildCard({ id: '2', status: 'expired' })],
  });

  await screen.findByText('Tidemere Market');

  expect(screen.queryByText(/expired|No card linked/)).toBeNull();
});

test('shows at most three events, all of followed merchants', async () => {
  const followedEvents = ['2', '3', '4', '5'].map(id =>
    buildEvent({ id, merchantId: '3' }),
  );
  await renderHome({
    events: [buildEvent({ id: '1', merchantId: '2' }), ...followedEvents],
  });

  expect(await screen.findAllByText('Spokewell Cycles')).toHaveLength(3);
});

test('opens the events screen when no followed merchant has an event', async () => {
  await renderHome({ events: [] });

  await pressButton('See all double-donation days');

  expect(
    await screen.findByRole('heading', { name: 'Double Donation Events' }),
  ).toBeVisible();
});

test('opens the detail of a recent donation', async () => {
  await renderHome();

  await pressButton(/Tidemere Market/);

  expect(await screen.findByText(/NK-0000-0001/)).toBeVisible();
});

test('labels the inbox button with the unread count', async () => {
  await renderHome({
    notifications: [
      buildNotification({ id: '2' }),
      buildNotification({ id: '1' }),
    ],
  });

  expect(
    await screen.findByRole('button', { name: 'Notifications, 2 unread' }),
  ).toBeVisible();
});

test('celebrates when the total increases', async () => {
  await changeTotal(1120);

  await screen.findByText('$11.20');

  expect(queryCelebration()).toBeOnTheScreen();
});

test('does not celebrate when the total decreases', async () => {
  await changeTotal(880);

  await screen.findByText('$8.80');

  expect(queryCelebration()).toBeNull();
});

test('keeps the total when only the events fail to load', async () => {
  const server = createInMemoryServer();
  server.timeOutRoute('GET /events');

  await renderApp({ server });

  expect(
    await screen.findByText('We couldn’t load the upcoming days.'),
  ).toBeVisible();
  expect(await screen.findByText('$101.77')).toBeVisible();
});

test('loads on retry after every section failed', async () => {
  const failingRoutes = [
    'GET /donations/summary',
    'GET /donations',
    'GET /charities',
  ];
  const server = createInMemoryServer();
  failingRoutes.forEach(route => server.timeOutRoute(route));
  await renderApp({ server });
  await screen.findByText('We couldn’t load your summary');
  failingRoutes.forEach(route => server.restoreRoute(route));

  await pressButton('Try again');

  expect(await screen.findByText('$101.77')).toBeVisible();
});
