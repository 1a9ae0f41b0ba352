import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestApp } from '../helpers/app.js';
import {
  CODE_CHALLENGE,
  getFormErrors,
  getInputValue,
  postForm,
  signIn,
  signUp,
} from '../helpers/auth.js';
import { requestJson } from '../helpers/requests.js';

const app = await createTestApp();

function postWrongPassword(email) {
  return postForm(app, '/auth/sign-in', { email, password: 'wrong password' });
}

test('compares the email without case', async () => {
  const user = await signUp(app);

  const session = await signIn(app, {
    ...user,
    email: user.email.toUpperCase(),
  });

  assert.equal(session.id, user.id);
});

test('accepts a password in another Unicode normalization form', async () => {
  const user = await signUp(app, { password: 'caf\u00e9 au lait' });

  const session = await signIn(app, {
    ...user,
    password: 'cafe\u0301 au lait',
  });

  assert.equal(session.id, user.id);
});

test('shows the form again, with the email, after a wrong password', async () => {
  const { email } = await signUp(app);

  const response = await postWrongPassword(email);

  assert.equal(response.statusCode, 400);
  assert.deepEqual(getFormErrors(response), {
    form: 'Incorrect email or password',
  });
  assert.equal(getInputValue(response, 'email'), email);
});

test('answers an unknown email exactly as it answers a wrong password', async () => {
  const unknownResponse = await postWrongPassword('later@example.com');
  await signUp(app, { email: 'later@example.com' });

  const knownResponse = await postWrongPassword('later@example.com');

  assert.equal(unknownResponse.statusCode, knownResponse.statusCode);
  assert.equal(unknownResponse.body, knownResponse.body);
});

test('sets no cookie on success', async () => {
  const { email, password } = await signUp(app);

  const response = await postForm(app, '/auth/sign-in', { email, password });

  assert.equal(response.statusCode, 303);
  assert.deepEqual(response.cookies, []);
});

test('shows an empty form after a sign-out', async () => {
  const user = await signIn(app, await signUp(app));
  await requestJson(app, user, 'DELETE /auth/session');

  const response = await app.inject(
    `/auth/sign-in?codeChallenge=${CODE_CHALLENGE}`,
  );

  assert.equal(response.statusCode, 200);
  assert.equal(getInputValue(response, 'email'), '');
});
