import axios from 'axios';
import AxiosMockAdapter from 'axios-mock-adapter';
import { waitFor } from '@testing-library/react-native';
import { createFakePushService } from '../../dev/fakes/push';
import { fakeTokenStore } from '../../dev/fakes/tokenStore';
import { createInMemoryServer } from '../../dev/in-memory-server';
import {
  buildNotification,
  buildReminder,
} from '../../dev/in-memory-server/notifications';

const CREDENTIALS = { token: 'token', userId: '1' };
const DOUBLE_DAY = { type: 'double_day', ...buildReminder() };

/** A signed-in phone that has polled once, so it has a cursor and the server's reminders. */
const createPhone = async ({ state, permission } = {}) => {
  const server = createInMemoryServer(state);
  const httpClient = axios.create();
  new AxiosMockAdapter(httpClient).onAny().reply(server.handleRequest);
  await fakeTokenStore.saveCredentials(CREDENTIALS);
  const push = createFakePushService({ permission });
  const pollServer = () => push.pollServer({ httpClient, userId: '1' });
  await pollServer();

  const addNotification = fields => {
    const id = String(server.state.notifications.length + 1);
    server.state.notifications.unshift(buildNotification({ id, ...fields }));
    return server.state.notifications[0];
  };
  const listShownIds = () => push.notifier.shownAlerts.map(alert => alert.id);
  return { server, push, pollServer, addNotification, listShownIds };
};

const streamNotification = async (push, notification) => {
  const listener = jest.fn();
  push.onMessage(listener);
  push.connectStream(CREDENTIALS);
  await waitFor(() => expect(push.streams.size).toBe(1));
  await push.emitMessage(notification);
  return listener.mock.lastCall[0];
};

test('shows each notification after sign-in once, oldest first', async () => {
  const phone = await createPhone({
    state: { notifications: [buildNotification()] },
  });
  phone.addNotification();
  phone.addNotification();

  await Promise.all([phone.pollServer(), phone.pollServer()]);

  expect(phone.listShownIds()).toEqual(['notification:2', 'notification:3']);
});

test.each([
  { isMuted: true },
  { isRead: true },
  { type: 'offer', offerTitle: 'Free coffee' },
])('shows no notification with %j', async fields => {
  const phone = await createPhone();
  phone.addNotification(fields);

  await phone.pollServer();

  expect(phone.listShownIds()).toEqual([]);
});

test('does not poll a second alert for a streamed notification', async () => {
  const phone = await createPhone();
  await streamNotification(phone.push, phone.addNotification());

  await phone.pollServer();

  expect(phone.listShownIds()).toEqual([]);
});

test('does not stream a second alert for a polled notification', async () => {
  const phone = await createPhone();
  const notification = phone.addNotification();
  await phone.pollServer();

  const { alert } = await streamNotification(phone.push, notification);

  expect(alert).toBeNull();
});

test('shows and schedules nothing without permission', async () => {
  const phone = await createPhone({ permission: 'denied' });
  phone.addNotification();

  await phone.pollServer();

  expect(phone.listShownIds()).toEqual([]);
  expect(phone.push.notifier.scheduledAlerts.size).toBe(0);
});

test('cancels a double day that the server no longer lists', async () => {
  const phone = await createPhone({
    state: { reminders: [buildReminder(), buildReminder({ eventId: '2' })] },
  });
  phone.server.state.reminders.shift();

  await phone.pollServer();

  expect([...phone.push.notifier.scheduledAlerts.keys()]).toEqual([
    'double-day:2:2099-11-21',
  ]);
});

test('does not repeat a double day that the phone has shown', async () => {
  const phone = await createPhone();
  jest.setSystemTime(new Date('2099-11-21T12:10:00Z'));
  await phone.pollServer();
  phone.addNotification(DOUBLE_DAY);

  await phone.pollServer();

  expect(phone.listShownIds()).toEqual([]);
});

test('shows a double day that the phone had not scheduled', async () => {
  const phone = await createPhone({ state: { reminders: [] } });
  phone.server.state.reminders = [
    buildReminder({ remindAt: '2020-01-01T12:00:00Z' }),
  ];
  phone.addNotification(DOUBLE_DAY);

  await phone.pollServer();

  expect(phone.listShownIds()).toEqual(['double-day:1:2099-11-21']);
});

test('does not show a double day that was canceled after its notification', async () => {
  const phone = await createPhone({ state: { reminders: [] } });
  phone.addNotification(DOUBLE_DAY);

  await phone.pollServer();

  expect(phone.listShownIds()).toEqual([]);
});

test('discards a poll that was in flight at sign-out', async () => {
  const phone = await createPhone();
  phone.addNotification();
  phone.server.overrideRoute('GET /notifications/reminders', async () => {
    await fakeTokenStore.clearCredentials();
    await phone.push.clearDeliveryState();
    return [200, { items: [buildReminder()] }];
  });

  await phone.pollServer();

  expect(phone.listShownIds()).toEqual([]);
  expect(phone.push.notifier.scheduledAlerts.size).toBe(0);
});
