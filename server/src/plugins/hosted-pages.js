import { fileURLToPath } from 'node:url';
import formBody from '@fastify/formbody';
import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import view from '@fastify/view';
import { Eta } from 'eta';
import { registerRateLimit } from './rate-limit.js';

const MODULES_URL = new URL('../modules/', import.meta.url);
const FONTS_URL = new URL(
  '.',
  import.meta.resolve('@fontsource-variable/inter/index.css'),
);

const PAGE_CSP_DIRECTIVES = {
  defaultSrc: ["'none'"],
  baseUri: ["'none'"],
  connectSrc: ["'self'"],
  fontSrc: ["'self'"],
  formAction: ["'self'"],
  frameAncestors: ["'self'"],
  imgSrc: ["'self'"],
  scriptSrc: ["'self'"],
  styleSrc: ["'self'"],
};

/** Registers what the server's HTML pages need in every scope. */
export async function registerHostedPages(app) {
  const isHttps = app.config.publicUrl.startsWith('https:');
  await app.register(helmet, {
    contentSecurityPolicy: {
      // Over HTTP, upgrading would send a page's requests to a port with no TLS.
      directives: { upgradeInsecureRequests: isHttps ? [] : null },
    },
  });
  await app.register(view, {
    engine: { eta: new Eta() },
    root: fileURLToPath(MODULES_URL),
    production: true,
    defaultContext: { operator: app.config.operator },
  });
  app.decorateReply('sendPage', sendPage);
  app.decorateReply('sendMessagePage', sendMessagePage);

  await serveDirectory(app, '/static/', new URL('pages/public', MODULES_URL));
  await serveDirectory(app, '/static/fonts/', FONTS_URL);
  await registerRateLimit(app);
}

/** Serves the files of `directoryUrl` to any origin: Stripe's frames load our fonts. */
export function serveDirectory(app, prefix, directoryUrl) {
  return app.register(async scope => {
    scope.addHook('onRequest', async (request, reply) => {
      reply.header('access-control-allow-origin', '*');
    });
    await scope.register(fastifyStatic, {
      prefix,
      root: fileURLToPath(directoryUrl),
      decorateReply: false,
    });
  });
}

/** Makes `scope` parse form bodies, and answer a failed request with a page instead of JSON. */
export async function acceptForms(scope) {
  await scope.register(formBody);
  scope.setErrorHandler(handlePageError);
}

/**
 * Renders `template`, a path under modules/, inside `layout`. The default
 * layout shows `data.title` and `data.subtitle`.
 */
async function sendPage(
  template,
  data,
  { layout = 'pages/views/layout', cspDirectives } = {},
) {
  const html = await this.viewAsync(template, data, { layout });
  this.helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: { ...PAGE_CSP_DIRECTIVES, ...cspDirectives },
    },
  });
  return this.header('cache-control', 'no-store')
    .type('text/html; charset=utf-8')
    .send(html);
}

/** @param {{ title: string, subtitle: string, link?: { label: string, url: string } }} message */
function sendMessagePage(message) {
  return this.sendPage('pages/views/message', message);
}

function handlePageError(error, request, reply) {
  if (error.statusCode < 500) {
    return reply.code(error.statusCode).sendMessagePage({
      title: 'This link doesn’t work',
      subtitle:
        'It may be incomplete or out of date. Open the Nearkind app and start again.',
    });
  }
  request.log.error({ err: error }, 'request failed');
  return reply.code(503).sendMessagePage({
    title: 'Something went wrong',
    subtitle: 'Nearkind is unavailable right now. Try again in a moment.',
  });
}
