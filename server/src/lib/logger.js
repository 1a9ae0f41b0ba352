import pino from 'pino';

/**
 * The serializers are allowlists: query strings carry tokens and coordinates,
 * and a database error's `detail` carries column values.
 */
export function createLogger({ logLevel }, destination) {
  return pino(
    {
      level: logLevel,
      serializers: {
        req: request => ({
          method: request.method,
          route: request.routeOptions.url,
        }),
        res: reply => ({ statusCode: reply.statusCode }),
        err: error => ({
          type: error.name,
          code: error.code,
          message: error.message,
          stack: error.stack,
        }),
      },
    },
    destination,
  );
}
