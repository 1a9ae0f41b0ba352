import { runInTransaction } from '../../lib/database.js';
import { ApiError } from '../../lib/errors.js';
import { enqueueJob } from '../../lib/jobs.js';
import { FieldError } from '../pages/forms.js';
import {
  findCredentials,
  insertUser,
  lockUserIfExists,
  markEmailVerified,
  updateUser,
} from '../users/repository.js';
import { getProfile } from '../users/service.js';
import { hashPassword, verifyPassword } from './passwords.js';
import {
  consumeUserToken,
  createSession,
  createUserToken,
  revokeUserAccess,
} from './repository.js';
import { deriveCodeChallenge } from './rules.js';

class InvalidCredentialsError extends ApiError {
  constructor() {
    super(400, 'invalid_credentials', 'Incorrect email or password');
  }
}

/** Creates an account and returns an authorization code for it. */
export async function signUp({ pool, clock }, params) {
  const { email, password, displayName, codeChallenge } = params;
  const passwordHash = await hashPassword(password);
  return runInTransaction(pool, async client => {
    const now = clock.now();
    const credentials = await insertUser(client, {
      email,
      displayName,
      passwordHash,
      now,
    });
    if (!credentials) {
      throw new FieldError(
        409,
        'email',
        'This email already has an account. Sign in instead.',
      );
    }
    await requestEmailVerification(client, credentials.userId);
    return issueCode(client, { credentials, codeChallenge, now });
  });
}

/** Returns an authorization code for `credentials`, the result of verifyCredentials. */
export function signIn({ pool, clock }, { credentials, codeChallenge }) {
  return runInTransaction(pool, client =>
    issueCode(client, { credentials, codeChallenge, now: clock.now() }),
  );
}

/** Throws the same error for an unknown `email` as for a wrong `password`. */
export async function verifyCredentials({ pool }, { email, password }) {
  const credentials = await findCredentials(pool, email);
  if (!(await verifyPassword(password, credentials?.passwordHash))) {
    throw new InvalidCredentialsError();
  }
  return credentials;
}

/** Starts a session. A wrong `codeVerifier` also consumes `code`. */
export async function exchangeCode({ pool, clock }, { code, codeVerifier }) {
  const session = await runInTransaction(pool, async client => {
    const now = clock.now();
    const userToken = await consumeUserToken(client, {
      token: code,
      purpose: 'authorization_code',
      now,
    });
    if (userToken?.codeChallenge !== deriveCodeChallenge(codeVerifier)) {
      return undefined;
    }
    const { userId } = userToken;
    return {
      token: await createSession(client, { userId, now }),
      user: await getProfile(client, userId),
    };
  });
  if (!session) {
    throw new ApiError(400, 'invalid_code', 'Sign-in failed, try again');
  }
  return session;
}

export function requestEmailVerification(db, userId) {
  return enqueueJob(db, 'sendVerificationEmail', { userId });
}

/** Enqueues a job for an unknown `email` too, so that timing reveals no account. */
export async function requestPasswordReset({ pool }, { email }) {
  const credentials = await findCredentials(pool, email);
  await enqueueJob(pool, 'sendPasswordResetEmail', {
    userId: credentials?.userId ?? null,
  });
}

/** Returns false when `token` has expired or was used. */
export async function resetPassword({ pool, clock }, { token, password }) {
  const passwordHash = await hashPassword(password);
  return runInTransaction(pool, async client => {
    const now = clock.now();
    const userToken = await consumeUserToken(client, {
      token,
      purpose: 'password_reset',
      now,
    });
    if (!userToken) {
      return false;
    }
    const { userId } = userToken;
    await updateUser(client, userId, { passwordHash });
    // The token was sent to the account's address, so using it verifies that address.
    await markEmailVerified(client, { userId, now });
    await revokeUserAccess(client, userId);
    return true;
  });
}

async function issueCode(client, { credentials, codeChallenge, now }) {
  const { userId, passwordHash } = credentials;
  const user = await lockUserIfExists(client, userId);
  // A reset or a deletion committed after the password was verified.
  if (user?.passwordHash !== passwordHash) {
    throw new InvalidCredentialsError();
  }
  return createUserToken(client, {
    userId,
    purpose: 'authorization_code',
    codeChallenge,
    now,
  });
}
