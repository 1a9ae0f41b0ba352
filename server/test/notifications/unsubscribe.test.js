import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestApp } from '../helpers/app.js';
import { runQueuedJobs } from '../helpers/jobs.js';
import { createOffer } from '../helpers/merchants.js';
import { createFollower } from '../helpers/notifications.js';
import { requestJson } from '../helpers/requests.js';
import { findLink, startSmtpServer } from '../helpers/smtp.js';

const smtp = await startSmtpServer();
const app = await createTestApp({ mailer: smtp.mailer });

const ONE_CLICK_BODIES = {
  'application/x-www-form-urlencoded': 'List-Unsubscribe=One-Click',
  'multipart/form-data; boundary=x':
    '--x\r\nContent-Disposition: form-data; name="List-Unsubscribe"\r\n\r\nOne-Click\r\n--x--\r\n',
};

async function receiveOffer() {
  const { user, merchant } = await createFollower(app);
  await createOffer(app, merchant);
  await runQueuedJobs(app);
  const [message] = smtp.listMessages(user.email);
  return { user, message, url: findLink(message, '/unsubscribe').href };
}

test('sets the RFC 8058 headers', async () => {
  const { message, url } = await receiveOffer();

  const headerLines = message.headerLines
    .filter(header => header.key.startsWith('list-'))
    .map(header => header.line);

  assert.deepEqual(headerLines, [
    `List-Unsubscribe: <${url}>`,
    'List-Unsubscribe-Post: List-Unsubscribe=One-Click',
  ]);
});

test("includes the operator's postal address in both parts", async () => {
  const { message } = await receiveOffer();

  assert.match(message.html, /1 Example Street, New York, NY 10001/);
  assert.match(message.text, /1 Example Street, New York, NY 10001/);
});

for (const method of ['GET', 'HEAD']) {
  test(`changes nothing on ${method}`, async () => {
    const { user, url } = await receiveOffer();

    const response = await app.inject({ method, url });

    const prefs = await requestJson(app, user, 'GET /prefs');
    assert.equal(response.statusCode, 200);
    assert.equal(prefs.emailOffers, true);
  });
}

for (const [contentType, body] of Object.entries(ONE_CLICK_BODIES)) {
  test(`turns off only emailOffers on a POST of ${contentType}`, async () => {
    const { user, url } = await receiveOffer();

    const response = await app.inject({
      method: 'POST',
      url,
      body,
      headers: { 'content-type': contentType },
    });

    const prefs = await requestJson(app, user, 'GET /prefs');
    assert.equal(response.statusCode, 200);
    assert.deepEqual([prefs.emailOffers, prefs.emailSummary], [false, true]);
  });
}

for (const token of ['unknown', '%00']) {
  test(`explains on a page that the token ${token} is not valid`, async () => {
    const response = await app.inject(`/unsubscribe?token=${token}`);

    assert.equal(response.statusCode, 404);
    assert.match(response.body, /<html.*This link doesn’t work/s);
  });
}
