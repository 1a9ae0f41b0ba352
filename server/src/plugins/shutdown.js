/**
 * Fastify closes only the connections that are idle when shutdown starts. One
 * that is serving a request would stay open until its keep-alive timeout.
 */
export function closeConnectionsOnShutdown(app) {
  let isClosing = false;
  app.addHook('preClose', async () => {
    isClosing = true;
  });
  app.addHook('onSend', async (request, reply) => {
    if (isClosing) {
      reply.header('connection', 'close');
    }
  });
}
