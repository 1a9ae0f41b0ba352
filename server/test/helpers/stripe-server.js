import { randomUUID } from 'node:crypto';
import { after } from 'node:test';
import formBody from '@fastify/formbody';
import Fastify from 'fastify';
import { createStripePaymentProvider } from '../../src/integrations/stripe.js';

const FAULT_ERRORS = {
  401: { type: 'invalid_request_error', message: 'Invalid API Key provided' },
  429: {
    type: 'invalid_request_error',
    code: 'rate_limit',
    message: 'Request rate limit exceeded',
  },
  500: { type: 'api_error', message: 'An unknown error occurred' },
};

/**
 * Starts a loopback server that implements the Stripe routes that the adapter
 * calls. `setFault` takes a status code, 'timeout' or null.
 */
export async function startStripeServer() {
  const store = createObjectStore();
  const server = Fastify({ forceCloseConnections: true });
  let fault = null;

  await server.register(formBody);
  server.addHook('onRequest', async (request, reply) => {
    if (fault === 'timeout') {
      reply.hijack();
    } else if (fault) {
      return reply.code(fault).send({ error: FAULT_ERRORS[fault] });
    }
  });
  server.setErrorHandler(({ statusCode, code, message }, request, reply) =>
    reply
      .code(statusCode)
      .send({ error: { type: 'invalid_request_error', code, message } }),
  );
  registerRoutes(server, store);
  await server.listen({ host: '127.0.0.1', port: 0 });
  const { address: host, port } = server.server.address();

  after(() => server.close());
  return {
    setFault(value) {
      fault = value;
    },
    getObject: store.getObject,
    confirmSetup: (setupId, cardFields) =>
      confirmSetup(store, setupId, cardFields),
    declineSetup: setupId => declineSetup(store, setupId),
    createProvider: clientOptions =>
      createStripePaymentProvider(
        { secretKey: 'sk_test_loopback' },
        {
          protocol: 'http',
          host,
          port,
          maxNetworkRetries: 0,
          ...clientOptions,
        },
      ),
  };
}

function createObjectStore() {
  const objectsById = new Map();
  return {
    createObject(prefix, fields) {
      const id = `${prefix}_${randomUUID()}`;
      objectsById.set(id, { id, ...fields });
      return objectsById.get(id);
    },
    getObject(id) {
      const object = objectsById.get(id);
      if (!object) {
        throw createMissingError(id);
      }
      return object;
    },
  };
}

function registerRoutes(server, { createObject, getObject }) {
  server.post('/v1/customers', ({ body }) => createObject('cus', body));
  server.delete('/v1/customers/:id', ({ params }) => {
    const customer = getObject(params.id);
    if (customer.deleted) {
      throw createMissingError(params.id);
    }
    return Object.assign(customer, { deleted: true });
  });

  server.post('/v1/setup_intents', ({ body }) =>
    createObject('seti', {
      ...body,
      status: 'requires_payment_method',
      client_secret: `seti_secret_${randomUUID()}`,
    }),
  );
  server.get('/v1/setup_intents/:id', ({ params }) => getObject(params.id));
  server.post('/v1/setup_intents/:id/cancel', ({ params }) => {
    const setupIntent = getObject(params.id);
    if (setupIntent.status !== 'requires_payment_method') {
      throw createError(
        400,
        'You cannot cancel this SetupIntent',
        'setup_intent_unexpected_state',
      );
    }
    return Object.assign(setupIntent, { status: 'canceled' });
  });

  server.get('/v1/payment_methods/:id', ({ params }) => getObject(params.id));
  server.post('/v1/payment_methods/:id/detach', ({ params }) => {
    const paymentMethod = getObject(params.id);
    if (!paymentMethod.customer) {
      throw createError(
        400,
        'The payment method you provided is not attached to a customer so detachment is impossible.',
      );
    }
    return Object.assign(paymentMethod, { customer: null });
  });
}

/** Does what a successful `stripe.confirmSetup` does, and returns the payment method id. */
function confirmSetup(store, setupId, cardFields) {
  const setupIntent = store.getObject(setupId);
  const { id } = createCardObject(store, setupIntent.customer, cardFields);
  Object.assign(setupIntent, { status: 'succeeded', payment_method: id });
  return id;
}

/** A decline leaves a payment method without a customer, and the SetupIntent open. */
function declineSetup(store, setupId) {
  const paymentMethod = createCardObject(store, null);
  store.getObject(setupId).last_setup_error = {
    type: 'card_error',
    code: 'card_declined',
    payment_method: paymentMethod,
  };
  return paymentMethod.id;
}

function createCardObject(store, customer, cardFields) {
  return store.createObject('pm', {
    type: 'card',
    customer,
    card: {
      brand: 'visa',
      last4: '4242',
      exp_month: 8,
      exp_year: 2035,
      fingerprint: randomUUID(),
      wallet: null,
      ...cardFields,
    },
  });
}

function createMissingError(id) {
  return createError(404, `No such object: '${id}'`, 'resource_missing');
}

function createError(statusCode, message, code) {
  return Object.assign(new Error(message), { statusCode, code });
}
