import assert from 'node:assert/strict';
import { test } from 'node:test';
import times from 'lodash-es/times.js';
import { findCredentials } from '../../src/modules/users/repository.js';
import { createTestApp } from '../helpers/app.js';
import {
  buildAccount,
  getFormErrors,
  getInputValue,
  postForm,
  signUp,
} from '../helpers/auth.js';
import { getSortedStatusCodes, requestJson } from '../helpers/requests.js';

const app = await createTestApp();

function postSignUp(fields) {
  return postForm(app, '/auth/sign-up', buildAccount(fields));
}

test('redirects to the callback with a code', async () => {
  const response = await postSignUp();

  assert.equal(response.statusCode, 303);
  assert.match(response.headers.location, /^\/auth\/callback\?code=[\w-]{43}$/);
});

test('creates an empty profile from the trimmed name and email', async () => {
  const user = await signUp(app, {
    displayName: ' Zoë Ng ',
    email: ' zoe@example.com ',
  });

  assert.deepEqual(await requestJson(app, user, 'GET /me'), {
    id: user.id,
    email: 'zoe@example.com',
    isEmailVerified: false,
    displayName: 'Zoë Ng',
    postalCode: null,
    city: null,
    countryCode: 'US',
    currency: 'USD',
    homeLat: null,
    homeLng: null,
    activeCharityId: null,
    followCount: 0,
    createdAt: '2026-11-19T17:00:00.000Z',
    deletedAt: null,
  });
});

test('stores the password as an Argon2id hash', async () => {
  const user = await signUp(app);

  const { passwordHash } = await findCredentials(app.pool, user.email);
  assert.match(passwordHash, /^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
});

test('shows an error beside each invalid field', async () => {
  const response = await postSignUp({
    displayName: ' ',
    email: 'maya@',
    password: 'short',
  });

  assert.equal(response.statusCode, 400);
  assert.deepEqual(getFormErrors(response), {
    displayName: 'Enter your name',
    email: 'Enter an email like name@example.com',
    password: 'Use at least 8 characters',
  });
});

test('refuses a name with a NUL character', async () => {
  const response = await postSignUp({ displayName: 'Ma\0ya' });

  assert.deepEqual(getFormErrors(response), { displayName: 'Enter your name' });
});

test('keeps the typed name, escaped, after an error', async () => {
  const response = await postSignUp({ displayName: '"><b>', email: '' });

  assert.equal(getInputValue(response, 'displayName'), '&quot;&gt;&lt;b&gt;');
});

test('does not send the password back after an error', async () => {
  const response = await postSignUp({ email: '', password: 'top secret' });

  assert.doesNotMatch(response.body, /top secret/);
});

test('refuses an email that has an account in another case', async () => {
  const user = await signUp(app);

  const response = await postSignUp({ email: user.email.toUpperCase() });

  assert.equal(response.statusCode, 409);
  assert.deepEqual(getFormErrors(response), {
    email: 'This email already has an account. Sign in instead.',
  });
});

test('creates one account from concurrent sign-ups with one email', async () => {
  const { email } = buildAccount();

  const responses = await Promise.all(times(3, () => postSignUp({ email })));

  assert.deepEqual(getSortedStatusCodes(responses), [303, 409, 409]);
});

test('refuses a codeChallenge that is not an S256 digest', async () => {
  const response = await postSignUp({ codeChallenge: 'plain' });

  assert.equal(response.statusCode, 400);
});
