import { waitFor } from '@testing-library/react-native';
import axios from 'axios';
import AxiosMockAdapter from 'axios-mock-adapter';
import { Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import notifyKit, {
  AlarmType,
  EventType,
  TriggerType,
} from 'react-native-notify-kit';
import { checkNotifications } from 'react-native-permissions';
import { fakeTokenStore } from '../../dev/fakes/tokenStore';
import { createInMemoryServer } from '../../dev/in-memory-server';
import {
  buildNotification,
  buildReminder,
} from '../../dev/in-memory-server/notifications';
import { createPushService } from '../../src/platform/push';

jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(async () => {}),
  registerHeadlessTask: jest.fn(),
  finish: jest.fn(),
}));

const PRESSED_NOTIFICATION = { id: 'notification:2', data: { path: '/cards' } };

const startPushService = async () => {
  const server = createInMemoryServer();
  new AxiosMockAdapter(axios).onAny().reply(server.handleRequest);
  await fakeTokenStore.saveCredentials({ token: 'token', userId: '1' });
  const push = createPushService({
    apiUrl: 'https://api.nearkind.test',
    tokenStore: fakeTokenStore,
  });
  const [runHeadlessTask] = BackgroundFetch.registerHeadlessTask.mock.lastCall;
  return { server, push, runHeadlessTask };
};

const showInBackground = async fields => {
  const { server, runHeadlessTask } = await startPushService();
  await runHeadlessTask({ taskId: 'first' });
  server.state.notifications = [buildNotification({ id: '2', ...fields })];
  await runHeadlessTask({ taskId: 'second' });
  return notifyKit.displayNotification.mock.lastCall[0];
};

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  checkNotifications.mockResolvedValue({ status: 'granted' });
});

test('shows a local notification from the headless task', async () => {
  expect(await showInBackground()).toMatchObject({
    title: 'You raised $1.20',
    data: { path: '/donations/1', notificationId: '2' },
    android: { channelId: 'donations', smallIcon: 'ic_notification' },
  });
});

test.each([
  ['android', '&lt;b>A &amp; B is giving'],
  ['ios', '<b>A & B is giving'],
])('keeps markup in a name as text on %s', async (os, expectedText) => {
  jest.replaceProperty(Platform, 'OS', os);

  const { body } = await showInBackground({ merchantName: '<b>A & B' });

  expect(body).toContain(expectedText);
});

test('finishes the task when the server is unreachable', async () => {
  const { server, runHeadlessTask } = await startPushService();
  server.isReachable = false;

  await runHeadlessTask({ taskId: 'task' });

  expect(BackgroundFetch.finish.mock.calls).toEqual([['task']]);
});

test('cancels scheduled notifications when the session has been revoked', async () => {
  const { server, runHeadlessTask } = await startPushService();
  server.overrideRoute('GET /notifications', () => [401]);

  await runHeadlessTask({ taskId: 'task' });

  await waitFor(() =>
    expect(notifyKit.cancelAllNotifications).toHaveBeenCalledTimes(1),
  );
});

test('schedules a double day with an inexact alarm', async () => {
  const { push } = await startPushService();

  await push.scheduleReminders('1', [buildReminder()]);

  expect(notifyKit.createTriggerNotification.mock.lastCall[1]).toEqual({
    type: TriggerType.TIMESTAMP,
    timestamp: Date.parse('2099-11-21T12:00:00Z'),
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
});

test.each([
  ['android', notifyKit.onBackgroundEvent],
  ['ios', notifyKit.onForegroundEvent],
])('reports the tap that launched the app once on %s', async (os, onEvent) => {
  jest.replaceProperty(Platform, 'OS', os);
  const { push } = await startPushService();
  const detail = { notification: PRESSED_NOTIFICATION };
  const initialNotification = Promise.resolve(detail);
  notifyKit.getInitialNotification.mockReturnValue(initialNotification);
  await onEvent.mock.lastCall[0]({ type: EventType.PRESS, detail });
  const listener = jest.fn();

  push.onPress(listener);
  await initialNotification;

  expect(listener.mock.calls).toEqual([[{ path: '/cards' }]]);
});

test("reports Android's denied status as undetermined before the first request", async () => {
  const { push } = await startPushService();
  checkNotifications.mockResolvedValue({ status: 'denied' });

  expect(await push.getPermissionStatus()).toBe('undetermined');
});

test("reports Android's denied status as denied after a request", async () => {
  const { push } = await startPushService();
  checkNotifications.mockResolvedValue({ status: 'denied' });

  expect(await push.requestPermission()).toBe('denied');
});

test('returns the same token on each call', async () => {
  const { push } = await startPushService();
  const token = await push.getToken();

  expect(await push.getToken()).toBe(token);
});

test('creates a new token after its state is cleared', async () => {
  const { push } = await startPushService();
  const token = await push.getToken();

  await push.clearDeliveryState();

  expect(await push.getToken()).not.toBe(token);
});
