import { AxiosError } from 'axios';

/** `rejected` is a 4xx response, `server` a 5xx, and `offline` no response at all. */
export type ApiErrorKind = 'offline' | 'timeout' | 'server' | 'rejected';

export class ApiError extends Error {
  override readonly name = 'ApiError';
  /** The server's error code, such as `saved_items_full`. */
  readonly code: string | undefined;

  constructor(
    readonly kind: ApiErrorKind,
    readonly status?: number,
    /** The parsed JSON body of the error response. */
    readonly body: Record<string, unknown> = {},
  ) {
    super(`API request failed: kind=${kind} status=${status} code=${body.code}`);
    this.code = typeof body.code === 'string' ? body.code : undefined;
  }
}

export function convertAxiosError({ response, code }: AxiosError): ApiError {
  if (!response) return new ApiError(code === AxiosError.ETIMEDOUT ? 'timeout' : 'offline');
  // A success status with an unreadable body comes from a captive portal or a cut connection.
  if (response.status < 400) return new ApiError('offline');
  const body = typeof response.data === 'object' ? { ...response.data } : {};
  return new ApiError(response.status >= 500 ? 'server' : 'rejected', response.status, body);
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

/** Selects the `failure.*` text for an error that a screen has no specific message for. */
export function getFailureKind(error: unknown): 'offline' | 'timeout' | 'server' {
  return error instanceof ApiError && error.kind !== 'rejected' ? error.kind : 'server';
}
