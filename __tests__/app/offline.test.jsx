import NetInfo from '@react-native-community/netinfo';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createFakeLocation } from '../../dev/fakes/location';
import { createFakePermissions } from '../../dev/fakes/permissions';
import { createInMemoryServer, routes } from '../../dev/in-memory-server';
import { buildProfile } from '../../dev/in-memory-server/profile';
import { goOffline, goOnline, renderApp } from '../helpers/renderApp';
import { readStorage } from '../helpers/session';

const path = 'charities';

const waitUntilStored = text =>
  waitFor(async () => expect(await readStorage()).toContain(text));

const loadCharitiesAndQuit = async () => {
  const { server } = await renderApp({ path });
  await waitUntilStored('Mossy Paws Rescue');
  screen.unmount();
  return server;
};

test('a cold start without a connection shows saved data', async () => {
  const server = await loadCharitiesAndQuit();
  await goOffline(server);

  await renderApp({ server, path });

  expect(await screen.findByText('Mossy Paws Rescue')).toBeVisible();
  expect(screen.getByText('Showing saved data')).toBeVisible();
});

test('saved data survives a failed refresh and a second cold start', async () => {
  const server = await loadCharitiesAndQuit();
  await goOffline(server);
  await renderApp({ server, path });
  await act(() => jest.advanceTimersByTimeAsync(3000));
  screen.unmount();

  await renderApp({ server, path });

  expect(await screen.findByText('Mossy Paws Rescue')).toBeVisible();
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

  server.overrideRoute('GET /charities', routes['GET /charities']);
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
  AppState.addEventListener.mockClear();
  const { server } = await renderApp({ path });
  await screen.findByText('2 of 10');
  const [[, reportAppState]] = AppState.addEventListener.mock.calls;
  reportAppState('background');
  server.state.supportedCharities.pop();

  reportAppState('active');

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
  expect(await readStorage()).not.toMatch(/41\.987|72\.123/);
});

test('checks reachability against the API', async () => {
  await renderApp();

  expect(NetInfo.configure).toHaveBeenLastCalledWith(
    expect.objectContaining({
      reachabilityUrl: 'https://api.nearkind.test/health',
    }),
  );
});
