import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { createInMemoryServer } from '../../dev/in-memory-server';
import {
  buildDoubleDayMerchant,
  buildMerchant,
  getFixtureDate,
} from '../../dev/in-memory-server/merchantFixtures';
import { reopenApp } from '../helpers/appState';
import { pressButton } from '../helpers/pressButton';
import { goOffline, renderApp } from '../helpers/renderApp';
import { selectOption } from '../helpers/selectOption';

const renderMerchants = state =>
  renderApp({ server: createInMemoryServer(state), path: 'merchants' });

const buildManyMerchants = count =>
  Array.from({ length: count }, (_, index) =>
    buildMerchant({ id: String(index + 1), name: `Shop ${index + 1}` }),
  );

const findListCell = element =>
  element.props.onLayout ? element : findListCell(element.parent);

test("a row shows the merchant's category, distance and rate", async () => {
  await renderMerchants({ merchants: [buildMerchant()] });

  expect(await screen.findByText('Food · 0.4 km')).toBeVisible();
  expect(screen.getByText('3%')).toBeVisible();
});

test("a double day shows the badge, today's rate and the usual rate", async () => {
  await renderMerchants({ merchants: [buildDoubleDayMerchant()] });

  expect(await screen.findByText('2× today')).toBeVisible();
  expect(screen.getByText('5%')).toBeVisible();
  expect(screen.getByText('usually 3%')).toBeVisible();
});

test('a double day that has since ended shows the usual rate', async () => {
  await renderMerchants({
    merchants: [buildDoubleDayMerchant({ localDate: getFixtureDate(-1) })],
  });

  expect(await screen.findByText('3%')).toBeVisible();
  expect(screen.queryByText('2× today')).toBeNull();
});

test('a category chip filters the list', async () => {
  await renderMerchants();

  await userEvent.press(await screen.findByRole('radio', { name: 'Retail' }));

  expect(await screen.findByText('1 nearby · nearest first')).toBeVisible();
  expect(screen.getByText('Paper Heron Books')).toBeVisible();
});

test('Followed only filters the list', async () => {
  await renderMerchants();

  await userEvent.press(
    await screen.findByRole('switch', { name: 'Followed only' }),
  );

  expect(await screen.findByText('1 nearby · nearest first')).toBeVisible();
  expect(screen.getByText('Spokewell Cycles')).toBeVisible();
});

test('typing a name filters the list', async () => {
  await renderMerchants();

  await userEvent.type(
    await screen.findByLabelText('Search merchants'),
    'wren',
  );

  expect(await screen.findByText('1 nearby · nearest first')).toBeVisible();
  expect(screen.getByText('Rye & Wren Bakery')).toBeVisible();
});

test('ignores a late layout event of a row that a refresh removed', async () => {
  const { server } = await renderMerchants();
  const { onLayout } = findListCell(
    await screen.findByText('Spokewell Cycles'),
  ).props;
  server.state.merchants.pop();
  await reopenApp();
  await screen.findByText(/^2 nearby/);

  expect(() =>
    onLayout({ nativeEvent: { layout: { width: 390, height: 80 } } }),
  ).not.toThrow();
});

test('the radius picker changes the radius', async () => {
  await renderMerchants({ merchants: [buildMerchant({ distanceKm: 40 })] });

  await selectOption('Radius', /^50\skm$/);

  expect(await screen.findByText('Food · 40 km')).toBeVisible();
});

test('the empty state widens the radius', async () => {
  await renderMerchants({ merchants: [buildMerchant({ distanceKm: 18 })] });
  await screen.findByText(
    'No participating merchants nearby — widen the radius',
  );

  await pressButton('Widen to 25 km');

  expect(await screen.findByText('Food · 18 km')).toBeVisible();
});

test('the empty state clears the filters', async () => {
  await renderMerchants();
  await userEvent.press(await screen.findByRole('radio', { name: 'Health' }));

  await pressButton('Clear filters');

  expect(await screen.findByText('3 nearby · nearest first')).toBeVisible();
});

test('the end of the list requests the next page', async () => {
  const { server } = await renderMerchants({
    merchants: buildManyMerchants(60),
  });

  fireEvent(await screen.findByTestId('merchant-list'), 'endReached');

  await waitFor(() =>
    expect(server.listRequests('GET /merchants').at(-1).query.cursor).toBe(
      '50',
    ),
  );
});

test('the map says when it could load only the first page', async () => {
  const { server } = await renderMerchants({
    merchants: buildManyMerchants(60),
  });
  server.timeOutRoute('GET /merchants/map');

  await userEvent.press(await screen.findByRole('radio', { name: 'Map' }));

  expect(await screen.findByText('Showing only the nearest 50.')).toBeVisible();
});

test('the map collapses the filters until Filters is pressed', async () => {
  await renderMerchants();
  await userEvent.press(await screen.findByRole('radio', { name: 'Map' }));
  expect(screen.queryByLabelText('Search merchants')).toBeNull();

  await pressButton('Filters');

  expect(screen.getByLabelText('Search merchants')).toBeVisible();
});

test('Try again reloads a list that failed', async () => {
  const { server } = await renderMerchants();
  await screen.findByText('Rye & Wren Bakery');
  server.isReachable = false;
  await userEvent.press(screen.getByRole('radio', { name: 'Retail' }));
  await screen.findByText('We couldn’t load merchants');
  server.isReachable = true;

  await pressButton('Try again');

  expect(await screen.findByText('Paper Heron Books')).toBeVisible();
});

test('offline, the list stays with the saved data bar', async () => {
  const { server } = await renderMerchants();
  await screen.findByText('Rye & Wren Bakery');

  await goOffline(server);

  expect(screen.getByText('Showing saved data')).toBeVisible();
  expect(screen.getByText('Rye & Wren Bakery')).toBeVisible();
});
