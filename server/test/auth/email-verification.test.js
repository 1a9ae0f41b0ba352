import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestApp } from '../helpers/app.js';
import { getHeading, postForm, signUp } from '../helpers/auth.js';
import { runQueuedJobs } from '../helpers/jobs.js';
import { requestJson } from '../helpers/requests.js';
import { findLink, startSmtpServer } from '../helpers/smtp.js';

const smtp = await startSmtpServer();
const app = await createTestApp({ mailer: smtp.mailer });

async function receiveVerificationLink(user) {
  await runQueuedJobs(app);
  return findLink(smtp.listMessages(user.email)[0], '/auth/verify-email');
}

function confirmEmail(link) {
  return postForm(app, link.pathname, {
    token: link.searchParams.get('token'),
  });
}

async function isEmailVerified(user) {
  const profile = await requestJson(app, user, 'GET /me');
  return profile.isEmailVerified;
}

async function resendEmail(user) {
  await requestJson(app, user, 'POST /me/verification-email');
  await runQueuedJobs(app);
}

test('verifies the address when the emailed form is posted', async () => {
  const user = await signUp(app);

  await confirmEmail(await receiveVerificationLink(user));

  assert.equal(await isEmailVerified(user), true);
});

test('verifies nothing when the link is only opened', async () => {
  const user = await signUp(app);
  const link = await receiveVerificationLink(user);

  const response = await app.inject(link.href);

  assert.equal(getHeading(response), 'Confirm your email');
  assert.equal(await isEmailVerified(user), false);
});

test('confirms again when the link is used twice', async () => {
  const link = await receiveVerificationLink(await signUp(app));
  await confirmEmail(link);

  assert.equal(getHeading(await confirmEmail(link)), 'Email confirmed');
});

test('refuses a link after 7 days', async () => {
  const link = await receiveVerificationLink(await signUp(app));
  app.clock.advance({ days: 7 });

  assert.equal(getHeading(await confirmEmail(link)), 'This link has expired');
});

test('sends the email again on request', async () => {
  const user = await signUp(app);

  await resendEmail(user);

  assert.equal(smtp.listMessages(user.email).length, 2);
});

test('does not send the email again to a verified address', async () => {
  const user = await signUp(app);
  await confirmEmail(await receiveVerificationLink(user));

  await resendEmail(user);

  assert.equal(smtp.listMessages(user.email).length, 1);
});

test('signs up during an SMTP outage, and sends the email afterwards', async () => {
  smtp.setAvailable(false);
  const user = await signUp(app);
  await runQueuedJobs(app);
  smtp.setAvailable(true);

  await runQueuedJobs(app);

  const subjects = smtp.listMessages(user.email).map(({ subject }) => subject);
  assert.deepEqual(subjects, ['Confirm your email for Nearkind']);
});
