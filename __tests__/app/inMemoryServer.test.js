import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import {
  createInMemoryServer,
  exampleRequests,
  routes,
} from '../../dev/in-memory-server';
import openApi from '../../server/openapi.json';

const ajv = addFormats(new Ajv({ strict: false, allErrors: true }));

const listSchemaErrors = (response, body) => {
  const schema = response.content?.['application/json'].schema ?? {
    type: 'null',
  };
  ajv.validate({ ...schema, components: openApi.components }, body ?? null);
  return (ajv.errors ?? []).map(
    error => `${error.instancePath} ${error.message}`,
  );
};

test.each(Object.keys(routes))(
  '%s responds as openapi.json describes',
  async route => {
    const [method, path] = route.split(' ');
    const { params = {}, query, body } = exampleRequests[route] ?? {};

    const [status, responseBody] = await createInMemoryServer().handleRequest({
      method,
      url: path.replace(/{(\w+)}/g, (_, name) => params[name] ?? '1'),
      params: query,
      data: JSON.stringify(body),
    });

    const response =
      openApi.paths[path]?.[method.toLowerCase()]?.responses[status];
    expect(response).toBeDefined();
    expect(listSchemaErrors(response, responseBody)).toEqual([]);
  },
);
