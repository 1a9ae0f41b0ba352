import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { createInMemoryServer } from '../../dev/in-memory-server';
import { buildNotification } from '../../dev/in-memory-server/notifications';
import { pressButton } from '../helpers/pressButton';
import { goOffline, renderApp } from '../helpers/renderApp';

const renderInbox = notifications =>
  renderApp({
    server: createInMemoryServer({ notifications }),
    path: 'notifications',
  });

test('shows markup and a line break in an offer title as text', async () => {
  await renderInbox([
    buildNotification({ type: 'offer', offerTitle: '<b>Free</b>\ncoffee' }),
  ]);

  const body = await screen.findByText(/<b>Free<\/b>/);

  expect(body.props.children).toBe('Rye & Wren Bakery: <b>Free</b>\ncoffee');
});

test('marks a notification as read when it is opened', async () => {
  const { server } = await renderInbox([buildNotification()]);

  await pressButton(/^Unread/);

  await waitFor(() => expect(server.state.notifications[0].isRead).toBe(true));
});

test('marks every notification as read', async () => {
  await renderInbox([buildNotification({ id: '2' }), buildNotification()]);
  await screen.findAllByRole('button', { name: /^Unread/ });

  await pressButton('Mark all as read');

  await waitFor(() =>
    expect(screen.queryAllByRole('button', { name: /^Unread/ }).length).toBe(0),
  );
});

test('shows the refusal when marking as read fails', async () => {
  const { server } = await renderInbox([buildNotification()]);
  server.overrideRoute('POST /notifications/read', () => [
    503,
    { code: 'service_unavailable', message: 'Try later' },
  ]);

  await pressButton('Mark all as read');

  expect(await screen.findByText('Try later')).toBeOnTheScreen();
});

test('omits a notification of an unknown type', async () => {
  await renderInbox([buildNotification({ type: 'added_in_a_later_version' })]);

  expect(await screen.findByText('No notifications yet')).toBeOnTheScreen();
});

test('loads the inbox on retry after an error', async () => {
  const server = createInMemoryServer();
  server.timeOutRoute('GET /notifications');
  await renderApp({ server, path: 'notifications' });
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  server.overrideRoute('GET /notifications', () => [
    200,
    { items: [buildNotification()], nextCursor: null },
  ]);

  await userEvent.press(retryButton);

  expect(await screen.findByText('You raised $1.20')).toBeOnTheScreen();
});

test('keeps the inbox on screen while offline', async () => {
  const { server } = await renderInbox([buildNotification()]);
  await screen.findByText('You raised $1.20');

  await goOffline(server);

  expect(screen.getByText('Showing saved data')).toBeOnTheScreen();
  expect(screen.getByText('You raised $1.20')).toBeOnTheScreen();
});
