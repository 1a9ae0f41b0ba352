import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { createFakePushService } from '../../dev/fakes/push';
import { setAppState } from '../helpers/appState';
import { pressButton } from '../helpers/pressButton';
import { goOffline, renderApp } from '../helpers/renderApp';
import { flushCacheWrites } from '../helpers/storage';

const renderSettings = (push = createFakePushService()) =>
  renderApp({ path: 'notifications/settings', platform: { push } });

const findSwitch = (name, state) =>
  screen.findByRole('switch', { name, ...state });

test.each([
  ['pushDonation', /Donation recorded/],
  ['pushDoubleDay', /Double-donation days/],
  ['emailOffers', /Offers/],
  ['emailSummary', /Monthly summary/],
])('saves %s as off, then as on', async (preference, name) => {
  const { server } = await renderSettings();

  await userEvent.press(await findSwitch(name, { checked: true }));
  await waitFor(() => expect(server.state.prefs[preference]).toBe(false));
  await userEvent.press(await findSwitch(name, { checked: false }));

  await waitFor(() => expect(server.state.prefs[preference]).toBe(true));
});

test('restores a switch when its save fails', async () => {
  const { server } = await renderSettings();
  const offersSwitch = await findSwitch(/Offers/);
  server.overrideRoute('PATCH /prefs', () => [
    503,
    { code: 'service_unavailable', message: 'Try later' },
  ]);
  server.timeOutRoute('GET /prefs');

  await userEvent.press(offersSwitch);

  await screen.findByText('Try later');
  await waitFor(() => expect(offersSwitch).toBeChecked());
});

test('shows a change before the server responds', async () => {
  const { server } = await renderSettings();
  const offersSwitch = await findSwitch(/Offers/, { checked: true });
  server.deferRoute('PATCH /prefs');

  await userEvent.press(offersSwitch);

  await waitFor(() => expect(offersSwitch).not.toBeChecked());
});

test('restores a switch when two queued saves both fail', async () => {
  const { server } = await renderSettings();
  const offersSwitch = await findSwitch(/Offers/, { checked: true });
  const sendResponse = server.deferRoute('PATCH /prefs');
  server.timeOutRoute('GET /prefs');
  await userEvent.press(offersSwitch);
  await userEvent.press(await findSwitch(/Offers/, { checked: false }));

  sendResponse([503, { code: 'service_unavailable', message: 'Try later' }]);
  await flushCacheWrites();

  expect(offersSwitch).toBeChecked();
});

test('leaves a switch unchanged while offline', async () => {
  const { server } = await renderSettings();
  const offersSwitch = await findSwitch(/Offers/);
  await goOffline(server);

  await userEvent.press(offersSwitch);

  expect(offersSwitch).toBeChecked();
});

test('disables only the push switches when permission is denied', async () => {
  await renderSettings(createFakePushService({ permission: 'denied' }));
  await screen.findByText('Push notifications are off');

  expect(await findSwitch(/Donation recorded/)).toBeDisabled();
  expect(await findSwitch(/Double-donation days/)).toBeDisabled();
  expect(await findSwitch(/Offers/)).toBeEnabled();
});

test('opens the system settings when permission is denied', async () => {
  const push = {
    ...createFakePushService({ permission: 'denied' }),
    openSettings: jest.fn(),
  };
  await renderSettings(push);

  await pressButton('Open system settings');

  expect(push.openSettings).toHaveBeenCalledTimes(1);
});

test('checks the permission again on return to the app', async () => {
  const push = createFakePushService({ permission: 'denied' });
  await renderSettings(push);
  const donationSwitch = await findSwitch(/Donation recorded/, {
    disabled: true,
  });

  await setAppState('background');
  await push.openSettings();
  await setAppState('active');

  await waitFor(() => expect(donationSwitch).toBeEnabled());
});

test("shows the denied state after the OS's prompt is refused", async () => {
  await renderSettings(
    createFakePushService({
      permission: 'undetermined',
      requestResult: 'denied',
    }),
  );

  await pressButton('Turn on notifications');

  expect(
    await screen.findByText('Push notifications are off'),
  ).toBeOnTheScreen();
});
