import helmet from '@fastify/helmet';

/** Registers what the server's HTML pages need in every scope. */
export async function registerHostedPages(app) {
  const isHttps = app.config.publicUrl.startsWith('https:');
  await app.register(helmet, {
    contentSecurityPolicy: {
      // Over HTTP, upgrading would post a phone's forms to a port with no TLS.
      directives: { upgradeInsecureRequests: isHttps ? [] : null },
    },
  });
}
