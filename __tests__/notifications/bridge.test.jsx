import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { createFakePushService } from '../../dev/fakes/push';
import { buildNotification } from '../../dev/in-memory-server/notifications';
import { setAppState } from '../helpers/appState';
import { pressButton } from '../helpers/pressButton';
import { renderApp } from '../helpers/renderApp';

const renderConnectedApp = async path => {
  const push = createFakePushService();
  const { server } = await renderApp({ path, platform: { push } });
  await waitFor(() =>
    expect([push.streams.size, push.notifier.scheduledAlerts.size]).toEqual([
      1, 1,
    ]),
  );
  return { server, push };
};

test('stores the push token in the preferences', async () => {
  const { server } = await renderConnectedApp();

  expect(server.state.prefs.pushToken).toBe('fake-push-token');
});

test('shows a banner for a streamed donation', async () => {
  const { push } = await renderConnectedApp();

  await act(() => push.emitMessage(buildNotification({ id: '2' })));

  expect(await screen.findByText('You raised $1.20')).toBeOnTheScreen();
});

test('adds a muted donation to the open inbox without a banner', async () => {
  const { server, push } = await renderConnectedApp('notifications');
  const notification = buildNotification({
    id: '2',
    donationCents: 777,
    isMuted: true,
  });
  server.state.notifications = [notification];

  await act(() => push.emitMessage(notification));

  await screen.findByRole('button', { name: /^Unread/ });
  expect(screen.getAllByText('You raised $7.77').length).toBe(1);
});

test('closes the stream in the background', async () => {
  const { push } = await renderConnectedApp();

  await setAppState('background');

  await waitFor(() => expect(push.streams.size).toBe(0));
});

test('reopens the stream on return to the foreground', async () => {
  const { push } = await renderConnectedApp();
  await setAppState('background');
  await waitFor(() => expect(push.streams.size).toBe(0));

  await setAppState('active');

  await waitFor(() => expect(push.streams.size).toBe(1));
});

test('opens the screen of the notification that launched the app', async () => {
  const push = createFakePushService({
    initialPress: { path: '/notifications/settings' },
  });

  await renderApp({ platform: { push } });

  expect(await screen.findByText('Monthly summary')).toBeOnTheScreen();
});

test('schedules double days once the permission is granted', async () => {
  const push = createFakePushService({ permission: 'undetermined' });
  await renderApp({ path: 'notifications/settings', platform: { push } });

  await pressButton('Turn on notifications');

  await waitFor(() => expect(push.notifier.scheduledAlerts.size).toBe(1));
});

test('cancels scheduled double days on opt-out', async () => {
  const { push } = await renderConnectedApp('notifications/settings');

  await userEvent.press(
    await screen.findByRole('switch', { name: /Double-donation days/ }),
  );

  await waitFor(() => expect(push.notifier.scheduledAlerts.size).toBe(0));
});

test('cancels a scheduled double day on unfollow', async () => {
  const { server, push } = await renderConnectedApp('merchants/3');
  server.state.reminders = [];

  await pressButton('Unfollow');

  await waitFor(() => expect(push.notifier.scheduledAlerts.size).toBe(0));
});

test('signs out and cancels scheduled double days when the stream gets a 401', async () => {
  const { server, push } = await renderConnectedApp();
  server.overrideRoute('GET /me', () => [
    401,
    { code: 'unauthorized', message: 'Sign in to continue' },
  ]);

  await act(() => [...push.streams][0].onUnauthorized());

  await waitFor(() => expect(push.notifier.scheduledAlerts.size).toBe(0));
});
