import { runInTransaction } from '../../lib/database.js';
import { ApiError } from '../../lib/errors.js';
import { enqueueJob } from '../../lib/jobs.js';
import { generateToken } from '../../lib/tokens.js';
import { TERMS_VERSION } from '../legal/version.js';
import {
  DeletedUserError,
  lockUser,
  lockUserIfExists,
} from '../users/repository.js';
import { callProvider } from './payment-provider.js';
import {
  findCustomerId,
  findSetupId,
  insertCustomer,
  insertSetup,
} from './provider-repository.js';
import { SETUP_LIFETIME_MS } from './rules.js';

/** Records the user's consent, and returns the address of a card form. */
export async function startCardSetup(dependencies, { userId }) {
  const { pool, clock, config, paymentProvider } = dependencies;
  const customerId =
    (await findCustomerId(pool, userId)) ??
    (await createCustomer(dependencies, userId));
  const setupId = await callProvider(dependencies, provider =>
    provider.createSetup(customerId),
  );

  const token = generateToken();
  await runInTransaction(pool, async client => {
    await lockUser(client, userId);
    const now = clock.now();
    await insertSetup(client, {
      providerSetupId: setupId,
      userId,
      token,
      consentedAt: now,
      termsVersion: TERMS_VERSION,
      expiresAt: new Date(now.getTime() + SETUP_LIFETIME_MS),
    });
  });
  const formPath = `${paymentProvider.formPath}?token=${token}`;
  return { setupId, formPath, formUrl: config.publicUrl + formPath };
}

/** Returns the setup id of the card form with `token`. */
export async function getSetupId({ pool, clock }, { token }) {
  const setupId = await findSetupId(pool, { token, now: clock.now() });
  if (!setupId) {
    throw new ApiError(404, 'not_found', 'token matches no open card setup');
  }
  return setupId;
}

/** The provider is called outside the user's lock, so a concurrent request may store its customer first. */
async function createCustomer(dependencies, userId) {
  const customerId = await callProvider(dependencies, provider =>
    provider.createCustomer(),
  );
  const storedId = await runInTransaction(dependencies.pool, async client => {
    const user = await lockUserIfExists(client, userId);
    const existingId = await findCustomerId(client, userId);
    if (!user || existingId) {
      await enqueueJob(client, 'deletePaymentCustomer', { customerId });
      return existingId;
    }
    await insertCustomer(client, { userId, customerId });
    return customerId;
  });
  if (!storedId) {
    throw new DeletedUserError();
  }
  return storedId;
}
