import { ApiError } from '../../lib/errors.js';

/**
 * @typedef {object} ProviderCard
 * @property {string | null} customerId null when the payment method is not attached.
 * @property {string | null} fingerprint null when purchases cannot be matched to it.
 * @property {string} brand
 * @property {string} last4
 * @property {number} expMonth
 * @property {number} expYear
 *
 * @typedef {object} PaymentProvider Jobs retry deleteCustomer, closeSetup and
 *   detachPaymentMethod, so repeating one of them succeeds.
 * @property {string} formPath The card form. It takes a setup's `token` in its query.
 * @property {() => Promise<string>} createCustomer Returns the customer id.
 * @property {(customerId: string) => Promise<void>} deleteCustomer
 * @property {(customerId: string) => Promise<string>} createSetup Returns the setup id.
 * @property {(setupId: string) => Promise<string>} getClientSecret
 * @property {(setupId: string) => Promise<string | null>} closeSetup Makes the setup
 *   unusable, and returns the id of the payment method that it attached, if any.
 * @property {(paymentMethodId: string) => Promise<ProviderCard | undefined>} findCard
 * @property {(paymentMethodId: string) => Promise<void>} detachPaymentMethod
 */

/** Returns `callback(paymentProvider)` during a request. Any failure is logged and becomes a 503. */
export async function callProvider({ paymentProvider, log }, callback) {
  try {
    return await callback(paymentProvider);
  } catch (error) {
    log.error({ err: error }, 'payment provider request failed');
    throw new ApiError(
      503,
      'payment_provider_unavailable',
      'We couldn’t reach our payment provider. Try again in a moment.',
    );
  }
}
