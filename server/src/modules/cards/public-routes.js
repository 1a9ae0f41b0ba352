import { acceptForms, serveDirectory } from '../../plugins/hosted-pages.js';
import { callProvider } from './payment-provider.js';
import { CardFormQuery } from './schemas.js';
import { getSetupId } from './setup-service.js';

// The Stripe.js sources of https://docs.stripe.com/security/guide, without address autocomplete.
const STRIPE_JS_ORIGINS = ['https://js.stripe.com', 'https://*.js.stripe.com'];
const STRIPE_CSP_DIRECTIVES = {
  connectSrc: ["'self'", 'https://api.stripe.com'],
  frameSrc: [...STRIPE_JS_ORIGINS, 'https://hooks.stripe.com'],
  scriptSrc: ["'self'", ...STRIPE_JS_ORIGINS],
};

export default async function registerCardFormRoutes(app) {
  await serveDirectory(
    app,
    '/static/cards/',
    new URL('public', import.meta.url),
  );
  await acceptForms(app);

  app.get(
    '/cards/form',
    { schema: { hide: true, querystring: CardFormQuery } },
    async (request, reply) => {
      const setupId = await getSetupId(app, request.query);
      const clientSecret = await callProvider(app, provider =>
        provider.getClientSecret(setupId),
      );
      return reply.sendPage(
        'cards/views/stripe-fields',
        { clientSecret, publishableKey: app.config.stripe.publishableKey },
        { layout: 'cards/views/layout', cspDirectives: STRIPE_CSP_DIRECTIVES },
      );
    },
  );
}
