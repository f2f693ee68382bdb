import axios, { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import type { Method, PathWith, ResponseBody } from '@/services/api/operationTypes';

export interface StubRequest {
  method: string;
  path: string;
  /** Empty unless the route is stubbed. */
  pathParameters: Record<string, string>;
  query: Record<string, unknown>;
  body: any;
  headers: Record<string, unknown>;
}

/** A stubbed outcome other than success. */
class Failure {
  constructor(
    readonly axiosCode: string,
    readonly response?: { status: number; data: object },
  ) {}
}

export const NETWORK_FAILURE = new Failure(AxiosError.ERR_NETWORK);
export const TIMEOUT_FAILURE = new Failure(AxiosError.ETIMEDOUT);

export function buildErrorResponse(status: number, code: string, fields: object = {}): Failure {
  return new Failure(AxiosError.ERR_BAD_RESPONSE, {
    status,
    data: { code, message: code, ...fields },
  });
}

type Outcome<Body> = Body | Failure;
type Responder<Body> =
  Outcome<Body> | ((request: StubRequest) => Outcome<Body> | Promise<Outcome<Body>>);

let routes: { method: string; pattern: RegExp; responder: unknown }[] = [];
let requests: StubRequest[] = [];
let isOffline = false;

function compileTemplate(template: string): RegExp {
  return new RegExp(`^${template.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
}

async function resolveOutcome(config: InternalAxiosRequestConfig): Promise<unknown> {
  const { method = 'get', url: path = '' } = config;
  const route = routes.findLast((entry) => entry.method === method && entry.pattern.test(path));
  const request: StubRequest = {
    method,
    path,
    pathParameters: { ...route?.pattern.exec(path)?.groups },
    query: config.params ?? {},
    body: config.data ? JSON.parse(config.data) : undefined,
    headers: config.headers.toJSON(),
  };
  requests.push(request);
  if (isOffline) return NETWORK_FAILURE;
  if (!route) return buildErrorResponse(501, 'route_not_stubbed');
  return typeof route.responder === 'function' ? route.responder(request) : route.responder;
}

axios.defaults.adapter = async (config): Promise<AxiosResponse> => {
  const outcome = await resolveOutcome(config);
  const response = { config, headers: {}, statusText: '' };
  if (!(outcome instanceof Failure))
    return { ...response, status: 200, data: JSON.stringify(outcome) };
  const errorResponse = outcome.response && { ...response, ...outcome.response };
  throw new AxiosError('Stubbed failure', outcome.axiosCode, config, undefined, errorResponse);
};

/** Answers the app's API requests. A route that is not stubbed gives a server error. */
export const apiStub = {
  /** `responder` is a body, a failure, or a function that returns one. The latest stub wins. */
  on<M extends Method, Path extends PathWith<M>>(
    method: M,
    template: Path,
    responder: Responder<ResponseBody<M, Path>>,
  ): void {
    routes.push({ method, pattern: compileTemplate(template), responder });
  },

  getRequests<M extends Method>(method: M, template: PathWith<M>): StubRequest[] {
    const pattern = compileTemplate(template);
    return requests.filter((request) => request.method === method && pattern.test(request.path));
  },

  setOffline(value: boolean): void {
    isOffline = value;
  },

  reset(): void {
    routes = [];
    requests = [];
    isOffline = false;
  },
};
