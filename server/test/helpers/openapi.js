import { readFileSync } from 'node:fs';

const { paths } = JSON.parse(
  readFileSync(new URL('../../openapi.json', import.meta.url)),
);

/** Every operation in openapi.json. `scheme` is 'adminToken', 'supporterToken' or undefined. */
export const OPERATIONS = Object.entries(paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({
    ...operation,
    route: `${method.toUpperCase()} ${path}`,
    scheme: Object.keys(operation.security?.[0] ?? {})[0],
  })),
);

export function fillPathParameters(route, value) {
  return route.replace(/\{\w+\}/g, () => value);
}
