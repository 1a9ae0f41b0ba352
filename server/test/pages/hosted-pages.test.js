import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestApp } from '../helpers/app.js';
import { CODE_CHALLENGE, getHeading } from '../helpers/auth.js';

const app = await createTestApp({
  environment: { OPERATOR_NAME: 'Smith & <Sons>' },
});

const LEGAL_URLS = ['/legal/terms', '/legal/privacy', '/legal/card-terms'];
const PAGE_URLS = [
  `/auth/sign-in?codeChallenge=${CODE_CHALLENGE}`,
  `/auth/sign-up?codeChallenge=${CODE_CHALLENGE}`,
  '/auth/callback',
  '/auth/forgot-password',
  '/account/delete',
  ...LEGAL_URLS,
];

for (const url of PAGE_URLS) {
  test(`serves ${url} with no cookie and no caching`, async () => {
    const { statusCode, headers } = await app.inject(url);

    assert.equal(statusCode, 200);
    assert.equal(headers['set-cookie'], undefined);
    assert.equal(headers['cache-control'], 'no-store');
  });

  test(`serves ${url} with a strict CSP`, async () => {
    const { headers } = await app.inject(url);

    assert.match(headers['content-security-policy'], /^default-src 'none';/);
    assert.doesNotMatch(headers['content-security-policy'], /unsafe|https:/);
  });
}

for (const url of LEGAL_URLS) {
  test(`names the configured operator, escaped, on ${url}`, async () => {
    const response = await app.inject(url);

    assert.match(response.body, /Smith &amp; &lt;Sons&gt;/);
  });
}

test('answers a missing codeChallenge with a page', async () => {
  const response = await app.inject('/auth/sign-in');

  assert.equal(response.statusCode, 400);
  assert.equal(getHeading(response), 'This link doesn’t work');
});

test('lets the frames of the payment provider load our fonts', async () => {
  const response = await app.inject('/static/fonts/index.css');

  assert.equal(response.statusCode, 200);
  assert.equal(response.headers['access-control-allow-origin'], '*');
});
