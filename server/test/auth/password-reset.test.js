import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as authService from '../../src/modules/auth/service.js';
import { createTestApp } from '../helpers/app.js';
import {
  CODE_CHALLENGE,
  getFormErrors,
  getHeading,
  getProfileStatus,
  postForm,
  signIn,
  signUp,
} from '../helpers/auth.js';
import { runQueuedJobs } from '../helpers/jobs.js';
import { findLink, startSmtpServer } from '../helpers/smtp.js';

const smtp = await startSmtpServer();
const app = await createTestApp({ mailer: smtp.mailer });

async function requestReset(email) {
  const response = await postForm(app, '/auth/forgot-password', { email });
  await runQueuedJobs(app);
  return response;
}

function findEmailedToken(email, path) {
  const message = smtp
    .listMessages(email)
    .findLast(({ text }) => text.includes(path));
  return findLink(message, path).searchParams.get('token');
}

async function requestResetToken({ email }) {
  await requestReset(email);
  return findEmailedToken(email, '/auth/reset-password');
}

function postNewPassword(token, password = 'a new password') {
  return postForm(app, '/auth/reset-password', { token, password });
}

test('replaces the password', async () => {
  const user = await signUp(app);

  await postNewPassword(await requestResetToken(user), 'battery staple');

  const session = await signIn(app, { ...user, password: 'battery staple' });
  assert.equal(session.id, user.id);
  assert.equal((await postForm(app, '/auth/sign-in', user)).statusCode, 400);
});

test('revokes every session', async () => {
  const firstSession = await signUp(app);
  const secondSession = await signIn(app, firstSession);

  await postNewPassword(await requestResetToken(firstSession));

  assert.equal(await getProfileStatus(app, firstSession), 401);
  assert.equal(await getProfileStatus(app, secondSession), 401);
});

test('issues no code to a sign-in that verified the previous password', async () => {
  const user = await signUp(app);
  const credentials = await authService.verifyCredentials(app, user);

  await postNewPassword(await requestResetToken(user));

  await assert.rejects(
    authService.signIn(app, { credentials, codeChallenge: CODE_CHALLENGE }),
    { code: 'invalid_credentials' },
  );
});

test('answers an unknown email exactly as it answers a known one', async () => {
  const knownResponse = await requestReset((await signUp(app)).email);

  const unknownResponse = await requestReset('unknown@example.com');

  assert.equal(unknownResponse.statusCode, 200);
  assert.equal(unknownResponse.body, knownResponse.body);
});

test('sends nothing to an unknown email', async () => {
  await requestReset('nobody@example.com');

  assert.deepEqual(smtp.listMessages('nobody@example.com'), []);
  assert.deepEqual(await runQueuedJobs(app), []);
});

test('keeps a link valid after GET and HEAD requests', async () => {
  const token = await requestResetToken(await signUp(app));
  const url = `/auth/reset-password?token=${token}`;
  await app.inject({ method: 'GET', url });
  await app.inject({ method: 'HEAD', url });

  const response = await postNewPassword(token);

  assert.equal(getHeading(response), 'Password changed');
});

test('refuses a short password beside its field', async () => {
  const token = await requestResetToken(await signUp(app));

  const response = await postNewPassword(token, 'short');

  assert.deepEqual(getFormErrors(response), {
    password: 'Use at least 8 characters',
  });
});

test('accepts one of two concurrent uses of a link', async () => {
  const token = await requestResetToken(await signUp(app));

  const responses = await Promise.all([
    postNewPassword(token),
    postNewPassword(token),
  ]);

  assert.deepEqual(responses.map(getHeading).sort(), [
    'Password changed',
    'This link has expired',
  ]);
});

test('revokes the other reset links', async () => {
  const user = await signUp(app);
  const firstToken = await requestResetToken(user);
  await postNewPassword(await requestResetToken(user));

  const response = await postNewPassword(firstToken);

  assert.equal(response.statusCode, 410);
});

test('says that a link has expired when it is opened after an hour', async () => {
  const token = await requestResetToken(await signUp(app));
  app.clock.advance({ hours: 1 });

  const response = await app.inject(`/auth/reset-password?token=${token}`);

  assert.equal(getHeading(response), 'This link has expired');
});

test('refuses the token of a verification email', async () => {
  const { email } = await signUp(app);
  await runQueuedJobs(app);

  const response = await postNewPassword(
    findEmailedToken(email, '/auth/verify-email'),
  );

  assert.equal(response.statusCode, 410);
});
