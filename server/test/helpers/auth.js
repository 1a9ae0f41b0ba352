import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { requestJson, sendRequest } from './requests.js';

// The example in appendix B of RFC 7636.
export const CODE_VERIFIER = 'dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk';
export const CODE_CHALLENGE = 'E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM';

/** Returns the fields of the sign-up form, with an unused email. */
export function buildAccount(fields) {
  return {
    displayName: 'Maya Okafor',
    email: `${randomUUID()}@example.com`,
    password: 'correct horse',
    ...fields,
  };
}

/** Posts `fields`, and CODE_CHALLENGE, as a browser would. */
export function postForm(app, url, fields, remoteAddress) {
  const form = new URLSearchParams({
    codeChallenge: CODE_CHALLENGE,
    ...fields,
  });
  return app.inject({
    method: 'POST',
    url,
    remoteAddress,
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    body: form.toString(),
  });
}

export function getAuthorizationCode(response) {
  assert.equal(response.statusCode, 303, response.body);
  const location = new URL(response.headers.location, 'http://localhost');
  return location.searchParams.get('code');
}

/** Returns the new user, with its `password` and session `token`. */
export function signUp(app, fields) {
  return startSession(app, '/auth/sign-up', buildAccount(fields));
}

export function signIn(app, { email, password }) {
  return startSession(app, '/auth/sign-in', { email, password });
}

/** Returns 200 while the session of `user` is valid, and 401 afterwards. */
export async function getProfileStatus(app, user) {
  const response = await sendRequest(app, user, 'GET /me');
  return response.statusCode;
}

export function getHeading(response) {
  return /<h1>(.*)<\/h1>/.exec(response.body)[1];
}

/** Returns the page's error messages by field name; `form` is the one above the fields. */
export function getFormErrors(response) {
  const matches = response.body.matchAll(/id="(\w+)-error"[^>]*>([^<]+)</g);
  return Object.fromEntries([...matches].map(match => match.slice(1)));
}

export function getInputValue(response, name) {
  return new RegExp(`name="${name}"[^>]*? value="(.*?)"`).exec(
    response.body,
  )[1];
}

async function startSession(app, url, fields) {
  const code = getAuthorizationCode(await postForm(app, url, fields));
  const { token, user } = await requestJson(app, null, 'POST /auth/session', {
    code,
    codeVerifier: CODE_VERIFIER,
  });
  return { ...user, token, password: fields.password };
}
