import { AxiosError } from 'axios';
import * as cards from './cards';
import * as charities from './charities';
import * as claims from './claims';
import * as donations from './donations';
import * as merchants from './merchants';
import * as notifications from './notifications';
import * as profile from './profile';

const FEATURES = [
  profile,
  charities,
  cards,
  merchants,
  donations,
  claims,
  notifications,
];

const mergeFeatures = selectPart =>
  Object.assign({}, ...FEATURES.map(selectPart));

export const routes = mergeFeatures(feature => feature.routes);

export const exampleRequests = mergeFeatures(
  feature => feature.exampleRequests,
);

/** Matches `requestLine` ("GET /cards/7") to a route ("GET /cards/{id}"). A literal route takes precedence. */
const matchRoute = (routeNames, requestLine) => {
  if (routeNames.includes(requestLine)) {
    return { route: requestLine, params: {} };
  }
  for (const route of routeNames) {
    const pattern = route.replace(/{(\w+)}/g, '(?<$1>[^/]+)');
    const match = requestLine.match(`^${pattern}$`);
    if (match) {
      return { route, params: { ...match.groups } };
    }
  }
  throw new Error(`The in-memory server has no route for ${requestLine}`);
};

/**
 * Serves the supporter routes from fixture state. A route handler takes
 * `{ state, params, query, body }` and returns `[status, body]`.
 */
export const createInMemoryServer = stateOverrides => {
  const handlers = { ...routes };
  const requests = [];

  const server = {
    state: {
      ...mergeFeatures(feature => feature.createState()),
      ...stateOverrides,
    },
    isReachable: true,

    /** Takes an axios request config. */
    async handleRequest({ method, url, params: query = {}, data }) {
      if (!server.isReachable) {
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
      }
      const { route, params } = matchRoute(
        Object.keys(handlers),
        `${method.toUpperCase()} ${url}`,
      );
      const request = { params, query, body: data && JSON.parse(data) };
      requests.push({ route, request });
      return handlers[route]({ state: server.state, ...request });
    },

    overrideRoute(route, handler) {
      handlers[route] = handler;
    },

    restoreRoute(route) {
      handlers[route] = routes[route];
    },

    /** Leaves requests to `route` pending until the returned function is called with `[status, body]`. */
    deferRoute(route) {
      let sendResponse;
      const response = new Promise(resolve => {
        sendResponse = resolve;
      });
      handlers[route] = () => response;
      return sendResponse;
    },

    timeOutRoute(route) {
      handlers[route] = () => {
        throw new AxiosError('timeout exceeded', AxiosError.ECONNABORTED);
      };
    },

    listRequests: route =>
      requests
        .filter(entry => entry.route === route)
        .map(entry => entry.request),
  };
  return server;
};
