import { screen, waitFor } from '@testing-library/react-native';
import { createInMemoryServer, routes } from '../../dev/in-memory-server';
import { buildEvent } from '../../dev/in-memory-server/merchantFixtures';
import { renderApp } from '../helpers/renderApp';
import { waitUntilStored } from '../helpers/storage';

const HOME_ROUTES = [
  'GET /donations/summary',
  'GET /donations',
  'GET /charities',
  'GET /cards',
  'GET /events',
  'GET /notifications/unread-count',
];

const createStalledServer = stalledRoutes => {
  const server = createInMemoryServer();
  stalledRoutes.forEach(route => server.deferRoute(route));
  return server;
};

test('sends every Home request once before any of them returns', async () => {
  const server = createStalledServer(HOME_ROUTES);

  await renderApp({ server });

  await waitFor(() =>
    expect(HOME_ROUTES.map(route => server.listRequests(route).length)).toEqual(
      [1, 1, 1, 1, 1, 1],
    ),
  );
});

test('draws Home from the persisted cache while no request returns', async () => {
  await renderApp({
    server: createInMemoryServer({ events: [buildEvent({ merchantId: '3' })] }),
  });
  await waitUntilStored(
    '10177',
    'goalCents',
    'Spokewell Cycles',
    'Tidemere Market',
  );
  screen.unmount();

  await renderApp({ server: createStalledServer(Object.keys(routes)) });

  await screen.findByText('Donated this year');
  expect(screen.getByText('$101.77')).toBeVisible();
  expect(screen.getByText('Alder Bay Food Bank')).toBeVisible();
  expect(screen.getByText('Spokewell Cycles')).toBeVisible();
  expect(screen.getByText('Tidemere Market')).toBeVisible();
});
