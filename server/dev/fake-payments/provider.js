import { randomBytes } from 'node:crypto';
import { ApiError, NotFoundError } from '../../src/lib/errors.js';
import {
  DECLINED_CARD_NUMBER,
  describeCardNumber,
  isValidCardNumber,
} from './card-numbers.js';

export const FORM_PATH = '/dev/card-form';

// A setup id holds its customer's id, so that it still works after a restart.
const SETUP_ID_PATTERN = /^seti_[0-9a-f]+_(cus_\w+)$/;

/**
 * An in-memory PaymentProvider. A payment method of an earlier run counts as
 * attached until it is detached.
 */
export function createFakePaymentProvider() {
  const cardsById = new Map();
  const paymentMethodIdsBySetupId = new Map();
  const closedSetupIds = new Set();
  const detachedIds = new Set();

  return {
    formPath: FORM_PATH,
    createCustomer: async () => generateId('cus'),
    createSetup: async customerId => `${generateId('seti')}_${customerId}`,
    getClientSecret: async setupId => `${setupId}_secret`,

    async deleteCustomer(customerId) {
      for (const [paymentMethodId, card] of cardsById) {
        if (card.customerId === customerId) {
          detachedIds.add(paymentMethodId);
        }
      }
    },

    async closeSetup(setupId) {
      closedSetupIds.add(setupId);
      return paymentMethodIdsBySetupId.get(setupId) ?? null;
    },

    async findCard(paymentMethodId) {
      const card = cardsById.get(paymentMethodId);
      return card && detachedIds.has(paymentMethodId)
        ? { ...card, customerId: null }
        : card;
    },

    async detachPaymentMethod(paymentMethodId) {
      detachedIds.add(paymentMethodId);
    },

    isAttached: paymentMethodId => !detachedIds.has(paymentMethodId),

    /** Does what the provider's form does: attaches a card, and returns its payment method id. */
    confirmSetup({ setupId, cardNumber, expMonth, expYear }) {
      const [, customerId] = SETUP_ID_PATTERN.exec(setupId) ?? [];
      if (!customerId || closedSetupIds.has(setupId)) {
        throw new NotFoundError('Setup', setupId);
      }
      const card = authorizeCard(cardNumber.replace(/[ -]/g, ''));
      const paymentMethodId = generateId('pm');
      cardsById.set(paymentMethodId, {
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

function generateId(prefix) {
  return `${prefix}_${randomBytes(12).toString('hex')}`;
}
