import { createRateLimiter } from '../../plugins/rate-limit.js';
import { verifyCredentials } from './service.js';

/** Limits `action` by IP address and by the submitted email, whether or not it has an account. */
export function createEmailRateLimiter(app, action) {
  return createRateLimiter(app, action, request =>
    request.body.email.toLowerCase(),
  );
}

/**
 * Returns a function that verifies a request's `email` and `password`. Every
 * form that takes a password shares one limit, which counts only failures.
 */
export function createPasswordAuthenticator(app) {
  const rateLimiter = createEmailRateLimiter(app, 'password');
  return async request => {
    await rateLimiter.countAttempt(request);
    const credentials = await verifyCredentials(app, request.body);
    await rateLimiter.refundAttempt(request);
    return credentials;
  };
}
