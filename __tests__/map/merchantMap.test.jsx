import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createInMemoryServer } from '../../dev/in-memory-server';
import {
  buildDoubleDayMerchant,
  buildMerchant,
} from '../../dev/in-memory-server/merchantFixtures';
import { pressButton } from '../helpers/pressButton';
import { renderApp } from '../helpers/renderApp';

const BAKERY = { id: '1', name: 'Bakery', lat: 40.7467, lng: -73.9925 };
const BOOKSHOP = { ...BAKERY, id: '2', name: 'Bookshop' };
// About 110 m from the bakery: one cluster in the overview, two markers at the closest zoom.
const NEARBY_BOOKSHOP = { ...BOOKSHOP, lat: 40.7477 };

const renderMap = async merchants => {
  await renderApp({
    server: createInMemoryServer({ merchants }),
    path: 'merchants',
  });
  await userEvent.press(await screen.findByRole('radio', { name: 'Map' }));
  fireEvent(await screen.findByTestId('merchant-map'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 500 } },
  });
};

test("shows a merchant's rate on its marker", async () => {
  await renderMap([buildMerchant(BAKERY)]);

  expect(
    screen.getByRole('button', { name: 'Bakery, gives 3%' }),
  ).toHaveTextContent(/3%$/);
});

test("shows today's rate on a double-day marker", async () => {
  await renderMap([buildDoubleDayMerchant(BAKERY)]);

  expect(screen.getByText('5% today')).toBeOnTheScreen();
});

test('shows the card of a pressed marker', async () => {
  await renderMap([buildMerchant(BAKERY)]);

  await pressButton('Bakery, gives 3%');

  expect(screen.getByText('Bakery')).toBeOnTheScreen();
});

test('closes the card when the map is pressed', async () => {
  await renderMap([buildMerchant(BAKERY)]);
  await pressButton('Bakery, gives 3%');

  await userEvent.press(screen.getByLabelText('Map of merchants'));

  expect(screen.queryByText('Bakery')).toBeNull();
});

test('closes the card when a filter excludes its merchant', async () => {
  await renderMap([buildMerchant(BAKERY)]);
  await pressButton('Bakery, gives 3%');

  await userEvent.press(screen.getByRole('switch', { name: 'Followed only' }));

  await screen.findByText(/^0 /);
  expect(screen.queryByText('Bakery')).toBeNull();
});

test('separates the merchants of a pressed cluster', async () => {
  await renderMap([BAKERY, NEARBY_BOOKSHOP].map(buildMerchant));

  await pressButton('2 merchants');

  expect(screen.getAllByRole('button', { name: /, gives 3%$/ })).toHaveLength(
    2,
  );
});

test('returns to the overview on Recenter', async () => {
  await renderMap([BAKERY, NEARBY_BOOKSHOP].map(buildMerchant));
  await pressButton('2 merchants');

  await pressButton('Recenter map');

  expect(screen.getByRole('button', { name: '2 merchants' })).toBeOnTheScreen();
});

test('flags a cluster that holds a double day', async () => {
  await renderMap([
    buildMerchant(BAKERY),
    buildDoubleDayMerchant(NEARBY_BOOKSHOP),
  ]);

  expect(
    screen.getByLabelText('2 merchants, with a double-donation day today'),
  ).toBeOnTheScreen();
});

test.each(['Next merchant', 'Previous merchant'])(
  'reaches the second merchant at one address through %s',
  async buttonName => {
    await renderMap([BAKERY, BOOKSHOP].map(buildMerchant));
    await pressButton('2 merchants');

    await pressButton(buttonName);

    expect(screen.getByText('Bookshop')).toBeOnTheScreen();
    expect(screen.getByText('2 of 2 here')).toBeOnTheScreen();
  },
);

test('links the attribution to the license of the data', async () => {
  await renderMap([buildMerchant(BAKERY)]);
  await pressButton('© OpenStreetMap · GeoNames');

  await userEvent.press(screen.getByText('© OpenStreetMap contributors'));

  expect(Linking.openURL).toHaveBeenCalledWith(
    'https://www.openstreetmap.org/copyright',
  );
});
