import axios from 'axios';
import { i18n } from '../i18n';

export const REQUEST_TIMEOUT_MS = 15_000;

/** A refusal from the server or a failed connection. `message` is text for the supporter. */
class ApiError extends Error {
  constructor({ code, message, status }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.isConnectionError = status === undefined;
  }
}

const createApiError = response => {
  if (!response) {
    return new ApiError({
      code: 'connection_failed',
      message: i18n.t('app:errors.connection'),
    });
  }
  // A proxy in front of the server can refuse without a { code, message } body.
  return new ApiError({
    code: response.data?.code ?? 'unexpected_response',
    message: response.data?.message ?? i18n.t('app:errors.unexpected'),
    status: response.status,
  });
};

/** Creates an axios instance that rejects with ApiError and calls `onUnauthorized` on a 401. */
export const createHttpClient = ({ apiUrl, token, signal, onUnauthorized }) => {
  const httpClient = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    signal,
  });
  httpClient.interceptors.response.use(undefined, ({ response }) => {
    if (response?.status === 401) {
      onUnauthorized?.();
    }
    throw createApiError(response);
  });
  return httpClient;
};
