import { callbackify } from 'node:util';
import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import { ApiError } from '../lib/errors.js';
import {
  decrementCounter,
  incrementCounter,
} from '../modules/auth/counter-repository.js';

const WINDOW_MS = 15 * 60 * 1000;
// Phones on one carrier or one Wi-Fi network share an IP address.
const IP_LIMIT_MULTIPLIER = 3;

/** Keeps the counters in PostgreSQL, so that all instances share them. */
export function registerRateLimit(app) {
  const { pool, clock } = app;

  class PostgresStore {
    incr(key, callback, windowMs) {
      const params = { key, windowMs, now: clock.now() };
      callbackify(incrementCounter)(pool, params, callback);
    }

    decr(key, callback) {
      callbackify(decrementCounter)(pool, { key, now: clock.now() }, callback);
    }

    child() {
      return this;
    }
  }

  return app.register(rateLimit, {
    global: false,
    store: PostgresStore,
    timeWindow: WINDOW_MS,
  });
}

/**
 * Limits `action` by IP address and by `getAccountKey(request)`. Limiters with
 * the same `action` share their counters.
 */
export function createRateLimiter(
  app,
  action,
  getAccountKey = request => request.userId,
) {
  const { authRateLimit } = app.config;
  const limits = [
    app.createRateLimit({
      max: authRateLimit * IP_LIMIT_MULTIPLIER,
      keyGenerator: request => `${action}:ip:${normalizeIP(request.ip)}`,
    }),
    app.createRateLimit({
      max: authRateLimit,
      keyGenerator: request => `${action}:account:${getAccountKey(request)}`,
    }),
  ];
  return {
    /** Throws a 429 once `request` exceeds a limit. */
    async countAttempt(request) {
      for (const applyLimit of limits) {
        const { isExceeded, ttlInSeconds } = await applyLimit(request);
        if (isExceeded) {
          throw createRateLimitError(ttlInSeconds);
        }
      }
    },
    async refundAttempt(request) {
      for (const applyLimit of limits) {
        await applyLimit(request, { refund: true });
      }
    },
  };
}

function createRateLimitError(ttlInSeconds) {
  const minuteCount = Math.ceil(ttlInSeconds / 60);
  const delay = minuteCount === 1 ? 'a minute' : `${minuteCount} minutes`;
  return new ApiError(
    429,
    'rate_limited',
    `Too many attempts. Try again in ${delay}.`,
  );
}
