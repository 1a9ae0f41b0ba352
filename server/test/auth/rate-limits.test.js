import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { createSecondInstance, createTestApp } from '../helpers/app.js';
import {
  buildAccount,
  getFormErrors,
  postForm,
  signUp,
} from '../helpers/auth.js';
import { findTablesContaining } from '../helpers/database-scan.js';
import { createSupporter } from '../helpers/factories.js';
import { getSortedStatusCodes, sendRequest } from '../helpers/requests.js';

const app = await createTestApp({ environment: { AUTH_RATE_LIMIT: '2' } });

beforeEach(() => app.clock.advance({ hours: 1 }));

/** Sends `requestCount` requests one after another, and returns their status codes. */
async function collectStatusCodes(requestCount, sendAttempt) {
  const statusCodes = [];
  for (let index = 0; index < requestCount; index += 1) {
    statusCodes.push((await sendAttempt(index)).statusCode);
  }
  return statusCodes;
}

function postSignIn({ email, password }, remoteAddress) {
  return postForm(app, '/auth/sign-in', { email, password }, remoteAddress);
}

async function createRateLimitedUser() {
  const user = await signUp(app);
  await collectStatusCodes(2, () => postSignIn({ ...user, password: 'wrong' }));
  return user;
}

test('refuses the correct password once the limit is reached', async () => {
  const response = await postSignIn(await createRateLimitedUser());

  assert.equal(response.statusCode, 429);
  assert.deepEqual(getFormErrors(response), {
    form: 'Too many attempts. Try again in 15 minutes.',
  });
});

test('accepts the password again after 15 minutes', async () => {
  const user = await createRateLimitedUser();
  app.clock.advance({ minutes: 15 });

  const response = await postSignIn(user);

  assert.equal(response.statusCode, 303);
});

test('does not count successful sign-ins', async () => {
  const user = await signUp(app);

  const statusCodes = await collectStatusCodes(3, () => postSignIn(user));

  assert.deepEqual(statusCodes, [303, 303, 303]);
});

test('limits an email without an account across IP addresses and cases', async () => {
  const emails = ['no@example.com', 'No@example.com', 'NO@example.com'];

  const statusCodes = await collectStatusCodes(3, index =>
    postSignIn({ email: emails[index], password: 'wrong' }, `192.0.2.${index}`),
  );

  assert.deepEqual(statusCodes, [400, 400, 429]);
});

test('limits one IP address across emails', async () => {
  const statusCodes = await collectStatusCodes(7, () =>
    postSignIn(buildAccount()),
  );

  assert.deepEqual(statusCodes, [400, 400, 400, 400, 400, 400, 429]);
});

test('holds for concurrent attempts on two instances', async testContext => {
  const secondInstance = await createSecondInstance(app, testContext);
  const account = buildAccount();

  const responses = await Promise.all(
    [app, secondInstance, app, secondInstance].map(instance =>
      postForm(instance, '/auth/sign-in', account),
    ),
  );

  assert.deepEqual(getSortedStatusCodes(responses), [400, 400, 429, 429]);
});

test('shares the sign-in limit with the deletion page', async () => {
  const { email, password } = await createRateLimitedUser();

  const response = await postForm(app, '/account/delete', {
    email,
    password,
    confirmation: 'DELETE',
  });

  assert.equal(response.statusCode, 429);
});

for (const [url, expected] of [
  ['/auth/sign-up', [303, 409, 429]],
  ['/auth/forgot-password', [200, 200, 429]],
]) {
  test(`limits POST ${url}`, async () => {
    const account = buildAccount();

    const statusCodes = await collectStatusCodes(3, () =>
      postForm(app, url, account),
    );

    assert.deepEqual(statusCodes, expected);
  });
}

for (const [route, body, expected] of [
  ['POST /me/verification-email', undefined, [204, 204, 429]],
  ['POST /cards/setup', { hasConsent: true }, [201, 201, 429]],
]) {
  test(`limits ${route}`, async () => {
    const user = await createSupporter(app);

    const statusCodes = await collectStatusCodes(3, () =>
      sendRequest(app, user, route, body),
    );

    assert.deepEqual(statusCodes, expected);
  });
}

test('stores neither the email nor the IP address of an attempt', async () => {
  const account = buildAccount();

  await postSignIn(account, '192.0.2.77');

  assert.deepEqual(
    await findTablesContaining(app, [account.email, '192.0.2.77']),
    [],
  );
});
