import axios, { isAxiosError, isCancel } from 'axios';

import { ApiError, convertAxiosError } from './ApiError';
import type { Method, RequestFunction } from './operationTypes';

const REQUEST_TIMEOUT_MS = 10_000;

export type ApiClient = { [M in Method]: RequestFunction<M> };

interface UntypedOptions {
  path?: Record<string, string | number>;
  query?: object;
  body?: unknown;
  signal?: AbortSignal;
  headers?: Record<string, string>;
}

function fillPathTemplate(template: string, parameters: UntypedOptions['path'] = {}): string {
  return template.replace(/\{(\w+)\}/g, (_, name: string) =>
    encodeURIComponent(parameters[name] ?? ''),
  );
}

/** Resolves with true when a request that was refused with `sentHeaders` can be repeated. */
type SessionRenewer = (sentHeaders: Record<string, string>) => Promise<boolean>;

/** Each method resolves with the response body, or rejects with an `ApiError`. */
export function createApiClient(
  apiUrl: string,
  getSessionHeaders: () => Record<string, string>,
  renewSession?: SessionRenewer,
): ApiClient {
  const http = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    paramsSerializer: { indexes: null },
    // Makes a malformed body, such as a captive portal's page, an error instead of string data.
    responseType: 'json',
    transitional: { clarifyTimeoutError: true, silentJSONParsing: false },
  });

  async function sendRequest(method: Method, template: string, options: UntypedOptions) {
    try {
      const response = await http.request({
        method,
        url: fillPathTemplate(template, options.path),
        params: options.query,
        data: options.body,
        signal: options.signal,
        headers: options.headers,
      });
      return response.data;
    } catch (error) {
      throw isAxiosError(error) && !isCancel(error) ? convertAxiosError(error) : error;
    }
  }

  const createRequestFunction =
    (method: Method) =>
    async (template: string, options: UntypedOptions = {}) => {
      if (options.headers) return sendRequest(method, template, options);
      const headers = getSessionHeaders();
      try {
        return await sendRequest(method, template, { ...options, headers });
      } catch (error) {
        const isUnauthorized = error instanceof ApiError && error.status === 401;
        if (!isUnauthorized || !(await renewSession?.(headers))) throw error;
        return sendRequest(method, template, { ...options, headers: getSessionHeaders() });
      }
    };

  return {
    get: createRequestFunction('get'),
    post: createRequestFunction('post'),
    put: createRequestFunction('put'),
    patch: createRequestFunction('patch'),
    delete: createRequestFunction('delete'),
  } as ApiClient;
}
