import NetInfo from '@react-native-community/netinfo';
import { act, screen } from '@testing-library/react-native';
import { createFakeLocation } from '../../dev/fakes/location';
import { createFakePermissions } from '../../dev/fakes/permissions';
import { createInMemoryServer } from '../../dev/in-memory-server';
import { buildProfile } from '../../dev/in-memory-server/profile';
import { reopenApp } from '../helpers/appState';
import { goOffline, goOnline, renderApp } from '../helpers/renderApp';
import {
  flushCacheWrites,
  readStorage,
  waitUntilStored,
} from '../helpers/storage';

const path = 'charities';

const loadCharitiesAndQuit = async () => {
  const { server } = await renderApp({ path });
  await waitUntilStored('Mossy Paws Rescue');
  screen.unmount();
  return server;
};

test.each([
  ['account', 'maya@example.com'],
  ['cards', '4242'],
  ['charities', 'Mossy Paws Rescue'],
  ['donations', 'Tidemere Market'],
  ['events', 'Harvest bake day'],
  ['merchants', 'Paper Heron Books'],
  ['notifications', 'Rye & Wren Bakery'],
])(
  'a cold start without a connection shows the saved %s',
  async (screenPath, expectedText) => {
    const { server } = await renderApp({ path: screenPath });
    await screen.findByText(expectedText, { exact: false });
    await flushCacheWrites();
    screen.unmount();
    await goOffline(server);

    await renderApp({ server, path: screenPath });

    expect(
      await screen.findByText(expectedText, { exact: false }),
    ).toBeVisible();
    expect(screen.getByText('Showing saved data')).toBeVisible();
  },
);

test.each([
  ['donations', 'Tidemere Market'],
  ['events', 'Rye & Wren Bakery'],
  ['merchants', 'Paper Heron Books'],
  ['notifications/settings', 'Monthly summary'],
])(
  '%s opens offline after a visit to Home alone',
  async (screenPath, expectedText) => {
    const { server } = await renderApp();
    await screen.findByText('Tidemere Market');
    await flushCacheWrites();
    screen.unmount();
    await goOffline(server);

    await renderApp({ server, path: screenPath });

    expect(await screen.findByText(expectedText)).toBeVisible();
  },
);

test('saved data survives a failed refresh and a second cold start', async () => {
  const server = await loadCharitiesAndQuit();
  await goOffline(server);
  await renderApp({ server, path });
  await flushCacheWrites();
  screen.unmount();

  await renderApp({ server, path });

  expect(await screen.findByText('Mossy Paws Rescue')).toBeVisible();
});

test('a cold start does not restore the connection error of the last run', async () => {
  const server = await loadCharitiesAndQuit();
  server.timeOutRoute('GET /charities');
  await renderApp({ server, path });
  await screen.findByText('Showing saved data');
  await flushCacheWrites();
  screen.unmount();
  server.deferRoute('GET /charities');

  await renderApp({ server, path });

  expect(
    await screen.findByRole('button', { name: 'Add charity' }),
  ).toBeEnabled();
});

test('data saved for another supporter is not restored', async () => {
  await loadCharitiesAndQuit();
  const server = createInMemoryServer({ profile: buildProfile({ id: '2' }) });
  await goOffline(server);

  await renderApp({ server, path });

  expect(
    await screen.findByText('We couldn’t load your charities'),
  ).toBeVisible();
});

test('a timeout shows saved data and disables writes', async () => {
  const server = await loadCharitiesAndQuit();
  server.timeOutRoute('GET /charities');

  await renderApp({ server, path });

  expect(await screen.findByText('Showing saved data')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Add charity' })).toBeDisabled();
});

test('recovers from a timeout without a reconnect', async () => {
  const server = await loadCharitiesAndQuit();
  server.timeOutRoute('GET /charities');
  await renderApp({ server, path });
  await screen.findByText('Showing saved data');

  server.restoreRoute('GET /charities');
  await act(() => jest.advanceTimersByTimeAsync(11_000));

  expect(screen.queryByText('Showing saved data')).toBeNull();
});

test('refreshes on reconnect', async () => {
  const { server } = await renderApp({ path });
  await screen.findByText('2 of 10');
  await goOffline(server);
  server.state.supportedCharities.pop();

  await goOnline(server);

  expect(await screen.findByText('1 of 10')).toBeVisible();
});

test('refreshes on return to the foreground', async () => {
  const { server } = await renderApp({ path });
  await screen.findByText('2 of 10');
  server.state.supportedCharities.pop();

  await reopenApp();

  expect(await screen.findByText('1 of 10')).toBeVisible();
});

test('stores no device coordinates with the merchant list', async () => {
  const { server } = await renderApp({
    path: 'merchants',
    platform: {
      permissions: createFakePermissions({ location: 'granted' }),
      location: createFakeLocation({ position: { lat: 41.987, lng: -72.123 } }),
    },
  });

  await waitUntilStored('isDoubleToday');

  expect(server.listRequests('GET /merchants')[0].query.lat).toBe(41.987);
  expect(await readStorage()).not.toMatch(/41\.98|72\.12/);
});

test('checks reachability against the API', async () => {
  await renderApp();

  expect(NetInfo.configure).toHaveBeenLastCalledWith(
    expect.objectContaining({
      reachabilityUrl: 'https://api.nearkind.test/health',
    }),
  );
});
