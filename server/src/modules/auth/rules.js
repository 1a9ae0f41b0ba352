import { createHash } from 'node:crypto';
import { DateTime } from 'luxon';

/** By `user_tokens.purpose`, and for sessions. */
export const TOKEN_LIFETIMES = {
  authorization_code: { minutes: 2 },
  email_verification: { days: 7 },
  password_reset: { hours: 1 },
  session: { days: 365 },
};

export function getTokenExpiry(purpose, now) {
  return DateTime.fromJSDate(now, { zone: 'UTC' })
    .plus(TOKEN_LIFETIMES[purpose])
    .toJSDate();
}

/** The S256 method of RFC 7636. */
export function deriveCodeChallenge(codeVerifier) {
  return createHash('sha256').update(codeVerifier).digest('base64url');
}
