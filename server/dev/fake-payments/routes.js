import { readFile } from 'node:fs/promises';
import { Type } from '@sinclair/typebox';
import { CardFormQuery } from '../../src/modules/cards/schemas.js';
import { getSetupId } from '../../src/modules/cards/setup-service.js';
import { acceptForms, serveDirectory } from '../../src/plugins/hosted-pages.js';
import { FORM_PATH } from './provider.js';

const CreatePaymentMethodBody = Type.Object({
  setupId: Type.String(),
  cardNumber: Type.String(),
  expMonth: Type.Integer({ minimum: 1, maximum: 12 }),
  expYear: Type.Integer({ minimum: 2000, maximum: 2099 }),
  postalCode: Type.Optional(Type.String()),
});

const FIELDS = {
  cardNumber: {
    name: 'cardNumber',
    label: 'Card number',
    hint: 'Test mode: use 4242 4242 4242 4242',
    message: 'Your card number is incomplete.',
    attributes: {
      autocomplete: 'cc-number',
      inputmode: 'numeric',
      pattern: '(\\d ?){12,19}',
    },
  },
  expiry: {
    name: 'expiry',
    label: 'Expiry',
    message: 'Enter a month and year.',
    attributes: {
      autocomplete: 'cc-exp',
      inputmode: 'numeric',
      pattern: '(0[1-9]|1[0-2]) / \\d\\d',
      placeholder: 'MM / YY',
    },
  },
  postalCode: {
    name: 'postalCode',
    label: 'Postal code',
    message: 'Enter 5 digits.',
    attributes: {
      autocomplete: 'postal-code',
      inputmode: 'numeric',
      pattern: '\\d{5}',
      maxlength: 5,
    },
  },
};

/** The routes that stand in for the payment provider's own API and card form. */
export async function registerFakePaymentRoutes(app) {
  app.post(
    '/dev/payment-methods',
    { schema: { hide: true, body: CreatePaymentMethodBody } },
    async (request, reply) => {
      const id = app.paymentProvider.confirmSetup(request.body);
      return reply.code(201).send({ id });
    },
  );

  app.get(
    '/dev/payment-methods/:id',
    { schema: { hide: true } },
    async request => ({
      isAttached: app.paymentProvider.isAttached(request.params.id),
    }),
  );

  await serveDirectory(app, '/dev/static/', new URL('public', import.meta.url));
  await app.register(registerCardForm);
}

async function registerCardForm(app) {
  const raw = await readFile(new URL('fields.eta', import.meta.url), 'utf8');
  await acceptForms(app);
  app.get(
    FORM_PATH,
    { schema: { hide: true, querystring: CardFormQuery } },
    async (request, reply) =>
      reply.sendPage(
        { raw },
        { ...FIELDS, setupId: await getSetupId(app, request.query) },
        { layout: 'cards/views/layout' },
      ),
  );
}
