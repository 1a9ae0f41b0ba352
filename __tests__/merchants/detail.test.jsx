import { screen, userEvent } from '@testing-library/react-native';
import { createInMemoryServer } from '../../dev/in-memory-server';
import {
  buildDoubleDayMerchant,
  buildMerchant,
  getFixtureDate,
} from '../../dev/in-memory-server/merchantFixtures';
import { goOffline, renderApp } from '../helpers/renderApp';

const renderDetail = merchant =>
  renderApp({
    server: createInMemoryServer({ merchants: [merchant] }),
    path: 'merchants/1',
  });

test("shows the server's worked example", async () => {
  await renderDetail(buildMerchant());

  expect(
    await screen.findByText('Spend $40.00, they give $1.20'),
  ).toBeVisible();
});

test("a double day's example names the limit", async () => {
  await renderDetail(buildDoubleDayMerchant());

  expect(
    await screen.findByText('$40.00 gives $2.00 at the 5% limit'),
  ).toBeVisible();
});

test('shows what the supporter has raised there', async () => {
  const contribution = {
    totalCents: 5210,
    yearTotalCents: 1344,
    yearPurchaseCount: 11,
    lastPurchaseDate: getFixtureDate(-1),
  };

  await renderDetail(buildMerchant({ contribution }));

  expect(await screen.findByText('$13.44')).toBeVisible();
  expect(screen.getByText('$52.10 in all')).toBeVisible();
  expect(screen.getByText('Yesterday')).toBeVisible();
});

test('shows an upcoming event with its capped rate', async () => {
  await renderDetail(buildMerchant());

  expect(await screen.findByText('Tomorrow, all day')).toBeVisible();
  expect(screen.getByText('3% → 5%')).toBeVisible();
});

test("shows an offer's markup as text", async () => {
  const offer = {
    id: '1',
    title: '<b>Free</b>\ncoffee',
    description: null,
    endsOn: null,
  };

  await renderDetail(buildMerchant({ offers: [offer] }));

  expect(await screen.findByText('<b>Free</b> coffee')).toBeVisible();
});

test('promises no offer emails when the supporter has turned them off', async () => {
  const server = createInMemoryServer({
    merchants: [buildMerchant({ isFollowed: true })],
  });
  server.state.prefs.emailOffers = false;

  await renderApp({ server, path: 'merchants/1' });

  expect(
    await screen.findByText(/You have turned offer emails off/),
  ).toBeVisible();
});

test('a paused merchant says so in place of its rate', async () => {
  await renderDetail(buildMerchant({ status: 'paused' }));

  expect(await screen.findByText('Donations are paused here')).toBeVisible();
  expect(screen.queryByText('3%')).toBeNull();
});

test('a link to an unknown merchant says so', async () => {
  await renderApp({ path: 'merchants/999' });

  expect(
    await screen.findByText('We couldn’t find this merchant'),
  ).toBeVisible();
});

test('offline, a merchant that was never opened shows its saved list data', async () => {
  const { server } = await renderApp({ path: 'merchants' });
  const row = await screen.findByText('Rye & Wren Bakery');
  await goOffline(server);

  await userEvent.press(row);

  expect(await screen.findByText('214 Quillon Street, New York')).toBeVisible();
});
