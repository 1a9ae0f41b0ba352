import { screen, userEvent } from '@testing-library/react-native';
import { createFakeLocation } from '../../dev/fakes/location';
import { createFakePermissions } from '../../dev/fakes/permissions';
import { createInMemoryServer } from '../../dev/in-memory-server';
import { buildProfile } from '../../dev/in-memory-server/profile';
import { reopenApp } from '../helpers/appState';
import { pressButton } from '../helpers/pressButton';
import { goOffline, renderApp } from '../helpers/renderApp';
import { waitUntilStored } from '../helpers/storage';

const DEVICE_POSITION = { lat: 41.23456, lng: -72.98761 };

const renderMerchants = ({
  permission = 'denied',
  requestResult,
  position = DEVICE_POSITION,
  postalCode = '10001',
}) =>
  renderApp({
    server: createInMemoryServer({ profile: buildProfile({ postalCode }) }),
    path: 'merchants',
    platform: {
      location: createFakeLocation({ position }),
      permissions: createFakePermissions({
        location: permission,
        requestResult,
      }),
    },
  });

test('searches from the device when location is granted', async () => {
  const { server } = await renderMerchants({ permission: 'granted' });

  expect(await screen.findByText('Near your location')).toBeVisible();
  expect(server.listRequests('GET /merchants')).toMatchObject([
    { query: { lat: 41.235, lng: -72.988 } },
  ]);
});

test.each([
  ['permission is denied', { permission: 'denied' }],
  ['permission is blocked', { permission: 'blocked' }],
  ['the fix times out', { permission: 'granted', position: null }],
])('searches from the postal code when %s', async (_, options) => {
  await renderMerchants(options);

  expect(await screen.findByText('Near 10001, New York')).toBeVisible();
});

test('with no origin, the prompt saves a postal code', async () => {
  await renderMerchants({ postalCode: null });

  await userEvent.type(await screen.findByLabelText('Postal code'), '11201');
  await pressButton('Save postal code');

  expect(await screen.findByText('Near 11201, Brooklyn')).toBeVisible();
});

test('the return key does not repeat a pending save', async () => {
  const { server } = await renderMerchants({ postalCode: null });
  server.deferRoute('PATCH /me');
  const input = await screen.findByLabelText('Postal code');
  await userEvent.type(input, '11201', { submitEditing: true });
  await screen.findByRole('button', { name: 'Save postal code', busy: true });

  await userEvent.type(input, '', { submitEditing: true });

  expect(server.listRequests('PATCH /me')).toHaveLength(1);
});

test('with no origin, the prompt asks for location', async () => {
  await renderMerchants({ postalCode: null });

  await pressButton('Use my location');

  expect(await screen.findByText('Near your location')).toBeVisible();
});

test.each([
  ['11201', 'Brooklyn · 12 merchants within 10 km'],
  ['11201-12', 'Brooklyn · 12 merchants within 10 km'],
  ['00000', 'Postal code not found'],
])('typing %s shows "%s"', async (postalCode, expectedText) => {
  await renderMerchants({ postalCode: null });

  await userEvent.type(await screen.findByLabelText('Postal code'), postalCode);

  expect(await screen.findByText(expectedText)).toBeVisible();
});

test('allowing location replaces the postal code as the origin', async () => {
  await renderMerchants({});

  await pressButton(/Near 10001/);
  await pressButton('Use my location');

  expect(await screen.findByText('Near your location')).toBeVisible();
});

test('a permission allowed in the settings applies on return', async () => {
  await renderMerchants({ permission: 'blocked', postalCode: null });

  await pressButton('Allow location in Settings');
  await reopenApp();

  expect(await screen.findByText('Near your location')).toBeVisible();
});

test("keeps the link to the settings when Android's check reports blocked as denied", async () => {
  const { platform } = await renderMerchants({
    requestResult: 'blocked',
    postalCode: null,
  });
  platform.permissions.getLocationStatus = async () => 'denied';

  await pressButton('Use my location');
  await reopenApp();

  expect(await screen.findByText('Allow location in Settings')).toBeVisible();
});

test('the last list opens offline with no fix and no postal code', async () => {
  const { server } = await renderMerchants({
    permission: 'granted',
    postalCode: null,
  });
  await waitUntilStored('Paper Heron Books');
  screen.unmount();
  await goOffline(server);

  await renderApp({ server, path: 'merchants' });

  expect(await screen.findByText('Paper Heron Books')).toBeVisible();
});
