import Stripe from 'stripe';

// Two attempts end within the app's 15 s timeout. The SDK's default timeout is 80 s.
const CLIENT_OPTIONS = {
  timeout: 5000,
  maxNetworkRetries: 1,
  telemetry: false,
};

/**
 * `clientOptions` override the options of the Stripe client.
 * @returns {import('../modules/cards/payment-provider.js').PaymentProvider}
 */
export function createStripePaymentProvider({ secretKey }, clientOptions) {
  const stripe = new Stripe(secretKey, { ...CLIENT_OPTIONS, ...clientOptions });

  async function findCard(paymentMethodId) {
    const paymentMethod = await stripe.paymentMethods
      .retrieve(paymentMethodId)
      .catch(ignoreMissingResource);
    return paymentMethod && convertToProviderCard(paymentMethod);
  }

  return {
    formPath: '/cards/form',
    findCard,

    /** The customer has no name or email: Stripe needs neither. */
    async createCustomer() {
      const customer = await stripe.customers.create();
      return customer.id;
    },

    async deleteCustomer(customerId) {
      await stripe.customers.del(customerId).catch(ignoreMissingResource);
    },

    async createSetup(customerId) {
      const setupIntent = await stripe.setupIntents.create({
        customer: customerId,
        allowed_payment_method_types: ['card'],
        // The default, off_session, asks the issuer to authorize later charges.
        usage: 'on_session',
      });
      return setupIntent.id;
    },

    async getClientSecret(setupId) {
      const setupIntent = await stripe.setupIntents.retrieve(setupId);
      return setupIntent.client_secret;
    },

    async closeSetup(setupId) {
      const setupIntent = await stripe.setupIntents.retrieve(setupId);
      if (setupIntent.status === 'succeeded') {
        return setupIntent.payment_method;
      }
      // If the form completes first, this call fails and the job's retry finds the payment method.
      if (setupIntent.status !== 'canceled') {
        await stripe.setupIntents.cancel(setupId);
      }
      return null;
    },

    async detachPaymentMethod(paymentMethodId) {
      try {
        await stripe.paymentMethods.detach(paymentMethodId);
      } catch (error) {
        // Stripe's refusal of a second detach has no error code, so the card's state is read instead.
        const isDetached =
          error instanceof Stripe.errors.StripeInvalidRequestError &&
          !(await findCard(paymentMethodId))?.customerId;
        if (!isDetached) {
          throw error;
        }
      }
    },
  };
}

function ignoreMissingResource(error) {
  if (error.code !== 'resource_missing') {
    throw error;
  }
}

function convertToProviderCard({ customer, card = {} }) {
  return {
    customerId: customer,
    // A wallet's fingerprint belongs to its device number, not to the card.
    fingerprint: card.wallet ? null : (card.fingerprint ?? null),
    brand: card.brand,
    last4: card.last4,
    expMonth: card.exp_month,
    expYear: card.exp_year,
  };
}
