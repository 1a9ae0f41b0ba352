import { runInTransaction } from '../../lib/database.js';
import { ApiError } from '../../lib/errors.js';
import { lockUser } from '../users/repository.js';
import { callProvider } from './payment-provider.js';
import {
  findCustomerId,
  findLatestConsent,
  hasDetachRequest,
} from './provider-repository.js';
import { detachUnlessLinked, requestDetach } from './removal-service.js';
import {
  countActiveCards,
  findLinkedCard,
  openCardPeriod,
  upsertCard,
} from './repository.js';
import {
  getEarliestLocalDate,
  MAX_ACTIVE_CARDS,
  normalizeBrand,
} from './rules.js';

const REFUSALS = {
  payment_method_not_found: [
    404,
    'We couldn’t find that card. Enter it again.',
  ],
  card_linked_to_another_account: [
    409,
    'This card is linked to another account',
  ],
  card_limit_reached: [
    409,
    `You can link up to ${MAX_ACTIVE_CARDS} active cards. Remove one to add another.`,
  ],
  card_not_supported: [
    422,
    'We can’t match purchases to this card. Try another one.',
  ],
  card_expired: [422, 'This card has expired. Try another one.'],
};

class CardRefusedError extends ApiError {
  constructor(code) {
    const [statusCode, message] = REFUSALS[code];
    super(statusCode, code, message);
  }
}

/** Links, re-adds or renews a card and returns it. A refused card is detached. */
export async function linkCard(dependencies, params) {
  const { pool, clock } = dependencies;
  const providerCard = await getProviderCard(dependencies, params);
  try {
    return await runInTransaction(pool, client =>
      storeCard(client, { ...params, providerCard, clock }),
    );
  } catch (error) {
    if (error instanceof CardRefusedError) {
      await detachUnlessLinked(dependencies, params);
    }
    throw error;
  }
}

/** Refuses a payment method that is not attached to the customer of `userId`. */
async function getProviderCard(dependencies, { userId, paymentMethodId }) {
  const customerId = await findCustomerId(dependencies.pool, userId);
  const providerCard = await callProvider(dependencies, provider =>
    provider.findCard(paymentMethodId),
  );
  if (!customerId || providerCard?.customerId !== customerId) {
    throw new CardRefusedError('payment_method_not_found');
  }
  return { ...providerCard, brand: normalizeBrand(providerCard.brand) };
}

async function storeCard(client, params) {
  const { userId, paymentMethodId, providerCard, clock } = params;
  await lockUser(client, userId);
  const linkedCard = await findLinkedCard(client, params);
  if (linkedCard) {
    return linkedCard;
  }

  const consent = await findLatestConsent(client, userId);
  if (!consent || (await hasDetachRequest(client, paymentMethodId))) {
    throw new CardRefusedError('payment_method_not_found');
  }
  if (!providerCard.fingerprint) {
    throw new CardRefusedError('card_not_supported');
  }

  const now = clock.now();
  const date = getEarliestLocalDate(now);
  const card = await upsertCard(client, { ...params, now });
  if (card.expiresOn < date) {
    throw new CardRefusedError('card_expired');
  }
  if ((await countActiveCards(client, userId)) > MAX_ACTIVE_CARDS) {
    throw new CardRefusedError('card_limit_reached');
  }
  if (!(await openCardPeriod(client, { card, consent, date, now }))) {
    throw new CardRefusedError('card_linked_to_another_account');
  }
  if (card.replacedPaymentMethodId) {
    await requestDetach(client, card.replacedPaymentMethodId, now);
  }
  return card;
}
