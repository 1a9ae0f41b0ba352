import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import { referenceSchema, Refusal } from '../lib/schemas.js';

const DESCRIPTION = `Money is in integer US cents and ids are strings. A list is
\`{ items, nextCursor }\`, and every refusal is \`{ code, message }\`.

To call an admin route, choose **Authorize** and enter an admin token.`;

/** Builds the OpenAPI document from the route schemas and serves it at /docs. */
export async function registerOpenApi(app) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.0.3',
      info: {
        title: 'Nearkind API',
        version: '1.0.0',
        description: DESCRIPTION,
      },
      components: {
        securitySchemes: {
          adminToken: { type: 'http', scheme: 'bearer' },
          supporterToken: { type: 'http', scheme: 'bearer' },
        },
      },
    },
    refResolver: { buildLocalReference: schema => schema.$id },
    transform: documentRefusal,
  });
  await app.register(swaggerUi, {
    routePrefix: '/docs',
    theme: { title: 'Nearkind API' },
    uiConfig: { layout: 'BaseLayout', tagsSorter: 'alpha' },
  });
}

function documentRefusal({ schema, url }) {
  const response = { ...schema?.response, default: referenceSchema(Refusal) };
  return { url, schema: { ...schema, response } };
}
