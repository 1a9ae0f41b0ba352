import { screen, userEvent } from '@testing-library/react-native';
import { createInMemoryServer } from '../../dev/in-memory-server';
import {
  buildEvent,
  getFixtureDate,
} from '../../dev/in-memory-server/merchantFixtures';
import { buildProfile } from '../../dev/in-memory-server/profile';
import { pressButton } from '../helpers/pressButton';
import { renderApp } from '../helpers/renderApp';

const renderEvents = state =>
  renderApp({ server: createInMemoryServer(state), path: 'events' });

test('groups events under one heading for each date', async () => {
  await renderEvents({
    events: [
      buildEvent({ id: '1', date: getFixtureDate(0) }),
      buildEvent({ id: '2', date: getFixtureDate(0), merchantId: '2' }),
      buildEvent({ id: '3', date: getFixtureDate(5) }),
    ],
  });

  expect(await screen.findByText('In 5 days')).toBeVisible();
  expect(screen.getAllByText('Today')).toHaveLength(1);
});

test('shows the effect of the 5% ceiling', async () => {
  await renderEvents();

  expect(await screen.findByText('3% → 5%')).toBeVisible();
  expect(screen.getByText('5% limit')).toBeVisible();
});

test("Followed hides other merchants' events", async () => {
  await renderEvents();
  await screen.findByText('Rye & Wren Bakery');

  await userEvent.press(screen.getByRole('radio', { name: 'Followed' }));

  expect(await screen.findByText('No double-donation days yet')).toBeVisible();
});

test('hides an event that has ended since it was loaded', async () => {
  await renderEvents({ events: [buildEvent({ date: getFixtureDate(-1) })] });

  expect(await screen.findByText('No double-donation days yet')).toBeVisible();
});

test.each([
  ['10001', 50],
  [null, undefined],
])(
  'with postal code %s, radiusKm is %s',
  async (postalCode, expectedRadiusKm) => {
    const { server } = await renderEvents({
      profile: buildProfile({ postalCode }),
    });
    await screen.findByText('Rye & Wren Bakery');

    const request = server
      .listRequests('GET /events')
      .find(({ query }) => !query.followed);

    expect(request.query.radiusKm).toBe(expectedRadiusKm);
  },
);

test('an event opens its merchant', async () => {
  await renderEvents();

  await userEvent.press(await screen.findByText('Rye & Wren Bakery'));

  expect(await screen.findByText('214 Quillon Street, New York')).toBeVisible();
});

test('the empty state opens Merchants', async () => {
  await renderEvents({ events: [] });

  await pressButton('Find merchants');

  expect(await screen.findByText('Paper Heron Books')).toBeVisible();
});
