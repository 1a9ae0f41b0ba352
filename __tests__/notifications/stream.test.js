import { openNotificationStream } from '../../src/services/push/stream';

/** Runs react-native-sse itself against a fake XMLHttpRequest. */
const openStream = () => {
  const requests = [];
  global.XMLHttpRequest = class {
    static LOADING = 3;
    static DONE = 4;
    headers = {};
    abort = jest.fn();
    open = (_method, url) => Object.assign(this, { url });
    setRequestHeader = (name, value) =>
      Object.assign(this.headers, { [name]: value });
    send = () => requests.push(this);
  };
  const onNotification = jest.fn();
  const onUnauthorized = jest.fn();
  const close = openNotificationStream({
    apiUrl: 'https://api.nearkind.test',
    token: 'secret',
    afterId: 4,
    onNotification,
    onUnauthorized,
  });
  jest.advanceTimersByTime(0);
  return { requests, onNotification, onUnauthorized, close };
};

const sendResponse = (request, fields) =>
  Object.assign(request, {
    status: 200,
    readyState: XMLHttpRequest.LOADING,
    responseText: ': connected\n\nid: 5\ndata: {"id":"5"}\n\n',
    ...fields,
  }).onreadystatechange();

test('sends the token in a header', () => {
  const { requests } = openStream();

  expect(requests[0].headers.Authorization).toBe('Bearer secret');
});

test('parses each event and skips comments', () => {
  const { requests, onNotification } = openStream();

  sendResponse(requests[0]);

  expect(onNotification.mock.calls).toEqual([[{ id: '5' }]]);
});

test('resumes from the last id after the server ends the response', () => {
  const { requests } = openStream();

  sendResponse(requests[0], { readyState: XMLHttpRequest.DONE });
  jest.advanceTimersByTime(5000);

  expect(requests[1].headers['Last-Event-ID']).toBe('5');
});

test('resumes from the last id after a network error', () => {
  const { requests } = openStream();
  sendResponse(requests[0]);

  requests[0].onerror();
  jest.advanceTimersByTime(5000);

  expect(requests[1].url).toBe(
    'https://api.nearkind.test/notifications/stream?includeMuted=true&afterId=5',
  );
});

test('reports a 401', () => {
  const { requests, onUnauthorized } = openStream();

  sendResponse(requests[0], { status: 401 });

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

test('does not reconnect after it is closed', () => {
  const { requests, close } = openStream();
  sendResponse(requests[0], { status: 503, readyState: XMLHttpRequest.DONE });

  close();
  jest.runOnlyPendingTimers();

  expect(requests).toHaveLength(1);
});
