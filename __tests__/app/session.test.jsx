import { screen, waitFor } from '@testing-library/react-native';
import { createInMemoryServer } from '../../dev/in-memory-server';
import { buildProfile } from '../../dev/in-memory-server/profile';
import { goOffline, renderApp } from '../helpers/renderApp';
import { openTab, signIn, signOut } from '../helpers/session';
import { flushCacheWrites, readStorage } from '../helpers/storage';

const UNAUTHORIZED = [401, { code: 'unauthorized', message: 'Sign in again' }];

const switchToSecondAccount = async server => {
  await signOut();
  server.restoreRoute('GET /donations');
  Object.assign(server.state, {
    token: 'second-token',
    profile: buildProfile({
      id: '2',
      displayName: 'Ben Ortiz',
      email: 'ben@example.com',
    }),
    donations: [],
  });
  await signIn();
  await openTab('Donations');
};

test('a 401 signs the supporter out', async () => {
  const server = createInMemoryServer();
  server.overrideRoute('GET /me', () => UNAUTHORIZED);

  const { platform } = await renderApp({ server });

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
  expect(await platform.tokenStore.readCredentials()).toBeNull();
});

test('a timeout keeps the supporter signed in', async () => {
  const server = createInMemoryServer();
  server.timeOutRoute('GET /me');
  server.timeOutRoute('GET /charities');

  const { platform } = await renderApp({ server, path: 'charities' });

  await screen.findByText('We couldn’t load your charities');
  expect(await platform.tokenStore.readCredentials()).toMatchObject({
    userId: '1',
  });
});

test('signing out revokes the session on the server', async () => {
  const { server } = await renderApp();

  await signOut();

  expect(server.listRequests('DELETE /auth/session')).toHaveLength(1);
});

test('signing out offline leaves nothing in storage', async () => {
  const { server } = await renderApp();
  await waitFor(async () =>
    expect(await readStorage()).toContain('maya@example.com'),
  );
  await goOffline(server);

  await signOut();
  await flushCacheWrites();

  expect(await readStorage()).toBe('{}');
});

test('signing out cancels scheduled notifications', async () => {
  const { platform } = await renderApp();
  await platform.push.notifier.scheduleAlert({ id: 'event-1' }, 0);

  await signOut();

  await waitFor(() =>
    expect(platform.push.notifier.scheduledAlerts.size).toBe(0),
  );
});

test('signing out deletes exported files', async () => {
  const { platform } = await renderApp();
  await platform.share.shareCsv({ baseName: 'donations', bytes: [] });

  await signOut();

  expect(platform.share.sharedItems).toEqual([]);
});

test('donations that load after sign-out reach neither the next account’s screen nor storage', async () => {
  const server = createInMemoryServer();
  const lateDonation = {
    ...server.state.donations[0],
    merchantName: 'First Account Bakery',
  };
  const sendResponse = server.deferRoute('GET /donations');
  await renderApp({ server, path: 'donations' });
  await waitFor(() =>
    expect(server.listRequests('GET /donations')).not.toEqual([]),
  );
  await switchToSecondAccount(server);

  sendResponse([200, { items: [lateDonation], nextCursor: null }]);
  await flushCacheWrites();
  await goOffline(server);

  expect(screen.getByText('Showing saved data')).toBeVisible();
  expect(screen.queryByText('First Account Bakery')).toBeNull();
  expect(await readStorage()).toContain('ben@example.com');
  expect(await readStorage()).not.toMatch(/First Account Bakery|maya@example/);
});

test('a late 401 for the previous account does not sign the next one out', async () => {
  const server = createInMemoryServer();
  const sendResponse = server.deferRoute('GET /donations');
  const { platform } = await renderApp({ server, path: 'donations' });
  await switchToSecondAccount(server);

  sendResponse(UNAUTHORIZED);
  await flushCacheWrites();

  expect(await platform.tokenStore.readCredentials()).toEqual({
    token: 'second-token',
    userId: '2',
  });
});
