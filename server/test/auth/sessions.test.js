import assert from 'node:assert/strict';
import { test } from 'node:test';
import { queryRow } from '../../src/lib/database.js';
import { createTestApp } from '../helpers/app.js';
import {
  buildAccount,
  CODE_VERIFIER,
  getAuthorizationCode,
  getProfileStatus,
  postForm,
  signIn,
  signUp,
} from '../helpers/auth.js';
import { findTablesContaining } from '../helpers/database-scan.js';
import { runTask } from '../helpers/jobs.js';
import {
  getSortedStatusCodes,
  requestJson,
  sendRequest,
} from '../helpers/requests.js';

const app = await createTestApp();

async function createCode() {
  return getAuthorizationCode(
    await postForm(app, '/auth/sign-up', buildAccount()),
  );
}

function exchangeCode(code, codeVerifier = CODE_VERIFIER) {
  return sendRequest(app, null, 'POST /auth/session', { code, codeVerifier });
}

test('refuses a code with the wrong codeVerifier', async () => {
  const response = await exchangeCode(await createCode(), 'x'.repeat(43));

  assert.equal(response.statusCode, 400);
  assert.deepEqual(response.json(), {
    code: 'invalid_code',
    message: 'Sign-in failed, try again',
  });
});

test('consumes a code that was sent with the wrong codeVerifier', async () => {
  const code = await createCode();
  await exchangeCode(code, 'x'.repeat(43));

  const response = await exchangeCode(code);

  assert.equal(response.statusCode, 400);
});

test('starts one session from concurrent exchanges of one code', async () => {
  const code = await createCode();

  const responses = await Promise.all([exchangeCode(code), exchangeCode(code)]);

  assert.deepEqual(getSortedStatusCodes(responses), [201, 400]);
});

test('refuses a code after 2 minutes', async () => {
  const code = await createCode();
  app.clock.advance({ minutes: 2 });

  const response = await exchangeCode(code);

  assert.equal(response.statusCode, 400);
});

test('signs out of one session and keeps the other', async () => {
  const firstSession = await signUp(app);
  const secondSession = await signIn(app, firstSession);

  await requestJson(app, firstSession, 'DELETE /auth/session');

  assert.equal(await getProfileStatus(app, firstSession), 401);
  assert.equal(await getProfileStatus(app, secondSession), 200);
});

test('ends a session after 365 days', async () => {
  const user = await signUp(app);

  app.clock.advance({ days: 365 });

  assert.equal(await getProfileStatus(app, user), 401);
});

test('stores no session token, code or password in clear text', async () => {
  const { token, password } = await signUp(app);
  const code = await createCode();

  assert.deepEqual(
    await findTablesContaining(app, [token, password, code]),
    [],
  );
});

test('deletes only the expired sessions, codes and counters', async () => {
  await signUp(app);
  await createCode();
  app.clock.advance({ days: 365 });
  await signUp(app);

  await runTask(app, 'deleteExpiredAuthRecords');

  const rowCounts = await queryRow(
    app.pool,
    `SELECT (SELECT count(*) FROM sessions) AS session_count,
       (SELECT count(*) FROM user_tokens) AS token_count,
       (SELECT count(*) FROM rate_limit_counters) AS counter_count`,
  );
  assert.deepEqual(rowCounts, {
    sessionCount: 1,
    tokenCount: 0,
    counterCount: 2,
  });
});

test('forbids caching an authenticated response', async () => {
  const { headers } = await sendRequest(app, await signUp(app), 'GET /me');

  assert.equal(headers['cache-control'], 'no-store');
});
