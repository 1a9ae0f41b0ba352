import { randomBytes } from 'node:crypto';
import { ApiError, NotFoundError } from '../../src/lib/errors.js';
import {
  DECLINED_CARD_NUMBER,
  describeCardNumber,
  isValidCardNumber,
} from './card-numbers.js';

export const FORM_PATH = '/dev/card-form';

// A setup id holds its customer's id, and a payment method id holds its card, so that both
// still work after a restart.
const SETUP_ID_PATTERN = /^seti_[0-9a-f]+_(cus_\w+)$/;
const PAYMENT_METHOD_ID_PATTERN = /^pm_[0-9a-f]+_([\w-]+)$/;

/**
 * An in-memory PaymentProvider. A payment method of an earlier run counts as
 * attached until it is detached.
 */
export function createFakePaymentProvider() {
  const paymentMethodIdsBySetupId = new Map();
  const closedSetupIds = new Set();
  const detachedIds = new Set();
  const deletedCustomerIds = new Set();

  const isAttached = paymentMethodId =>
    !detachedIds.has(paymentMethodId) &&
    !deletedCustomerIds.has(decodeCard(paymentMethodId)?.customerId);

  return {
    formPath: FORM_PATH,
    createCustomer: async () => generateId('cus'),
    createSetup: async customerId => `${generateId('seti')}_${customerId}`,
    getClientSecret: async setupId => `${setupId}_secret`,

    async deleteCustomer(customerId) {
      deletedCustomerIds.add(customerId);
    },

    async closeSetup(setupId) {
      closedSetupIds.add(setupId);
      return paymentMethodIdsBySetupId.get(setupId) ?? null;
    },

    async findCard(paymentMethodId) {
      const card = decodeCard(paymentMethodId);
      return card && !isAttached(paymentMethodId)
        ? { ...card, customerId: null }
        : card;
    },

    async detachPaymentMethod(paymentMethodId) {
      detachedIds.add(paymentMethodId);
    },

    isAttached,

    /** Does what the provider's form does: attaches a card, and returns its payment method id. */
    confirmSetup({ setupId, cardNumber, expMonth, expYear }) {
      const [, customerId] = SETUP_ID_PATTERN.exec(setupId) ?? [];
      if (!customerId || closedSetupIds.has(setupId)) {
        throw new NotFoundError('Setup', setupId);
      }
      const card = authorizeCard(cardNumber.replace(/[ -]/g, ''));
      const paymentMethodId = generatePaymentMethodId({
        ...card,
        customerId,
        expMonth,
        expYear,
      });
      paymentMethodIdsBySetupId.set(setupId, paymentMethodId);
      return paymentMethodId;
    },
  };
}

function authorizeCard(cardNumber) {
  if (!isValidCardNumber(cardNumber)) {
    throw new ApiError(
      402,
      'incorrect_number',
      'Your card number is incorrect.',
    );
  }
  if (cardNumber === DECLINED_CARD_NUMBER) {
    throw new ApiError(402, 'card_declined', 'Your card was declined.');
  }
  return describeCardNumber(cardNumber);
}

/** Opaque, like the real provider's id, and under Fastify's 100-character limit for a path parameter. */
function generatePaymentMethodId(card) {
  const { customerId, fingerprint, brand, last4, expMonth, expYear } = card;
  const values = [customerId, fingerprint, brand, last4, expMonth, expYear];
  return `${generateId('pm')}_${Buffer.from(values.join()).toString('base64url')}`;
}

function decodeCard(paymentMethodId) {
  const [, encodedValues = ''] =
    PAYMENT_METHOD_ID_PATTERN.exec(paymentMethodId) ?? [];
  const values = Buffer.from(encodedValues, 'base64url').toString().split(',');
  const [customerId, fingerprint, brand, last4, ...expiry] = values;
  const [expMonth, expYear] = expiry.map(Number);
  return expYear
    ? { customerId, fingerprint, brand, last4, expMonth, expYear }
    : undefined;
}

function generateId(prefix) {
  return `${prefix}_${randomBytes(6).toString('hex')}`;
}
