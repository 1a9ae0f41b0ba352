import { LogController } from 'fastify';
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

/** Logs one line for each request, when it completes, in place of Fastify's two. */
export class RequestLogController extends LogController {
  incomingRequest() {}

  requestCompleted(error, request, reply) {
    const fields = {
      req: request,
      res: reply,
      responseTime: reply.elapsedTime,
    };
    if (error) {
      reply.log.error({ ...fields, err: error }, 'request errored');
    } else {
      reply.log.info(fields, 'request completed');
    }
  }
}
