import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DEFAULT_ENVIRONMENT } from '../../dev/environment.js';
import { loadConfig } from '../../src/config.js';
import { sendEmail } from '../../src/lib/email.js';
import { findLink, startSmtpServer } from '../helpers/smtp.js';

const smtp = await startSmtpServer();
const config = loadConfig(DEFAULT_ENVIRONMENT);

async function deliverEmail(fields) {
  const to = `${randomUUID()}@example.com`;
  await sendEmail(
    { mailer: smtp.mailer, config },
    { to, subject: 'Subject', heading: 'Heading', ...fields },
  );
  return smtp.listMessages(to)[0];
}

test('escapes markup in every field', async () => {
  const markup = '<b>Free</b>';

  const message = await deliverEmail({
    subject: markup,
    overline: markup,
    heading: markup,
    paragraphs: [markup],
    figure: { label: markup, value: markup, caption: markup },
    tables: [{ title: markup, rows: [{ label: markup, value: markup }] }],
    action: { label: markup, url: `http://localhost/">${markup}` },
    note: markup,
    unsubscribe: { reason: markup, url: 'http://localhost/unsubscribe' },
  });

  assert.doesNotMatch(message.html, /<b>/);
});

test('keeps a line break in the subject from starting a header', async () => {
  const message = await deliverEmail({ subject: 'Sale\r\nX-Extra: 1' });

  assert.equal(message.subject, 'Sale X-Extra: 1');
  assert.equal(message.headers.has('x-extra'), false);
});

test('writes the action URL unescaped in the text part', async () => {
  const url = 'http://localhost/reset?token=abc&step=2';

  const message = await deliverEmail({ action: { label: 'Reset', url } });

  assert.equal(findLink(message, '/reset').href, url);
});

test('writes each table row on one line of the text part', async () => {
  const rows = [{ label: 'Food Bank', value: '$1.20' }];

  const message = await deliverEmail({ tables: [{ rows }] });

  assert.match(message.text, /^Food Bank +\$1\.20$/m);
});

test("omits the recipient's address from a delivery error", async () => {
  const mailer = {
    sendMail: () =>
      Promise.reject(new Error('450 <maya@example.com>: mailbox unavailable')),
  };
  const email = {
    to: 'maya@example.com',
    subject: 'Subject',
    heading: 'Heading',
  };

  await assert.rejects(sendEmail({ mailer, config }, email), {
    message: '450 [address] mailbox unavailable',
  });
});

test('references no remote resource', async () => {
  const message = await deliverEmail();

  assert.doesNotMatch(message.html, /https?:|src=|url\(/);
});
