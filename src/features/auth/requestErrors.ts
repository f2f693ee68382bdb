import { ApiError } from '@/services/api/ApiError';

/** Whether the server would refuse the same request again. A rate limit is temporary. */
export function isRefusal(error: unknown): boolean {
  return error instanceof ApiError && error.kind === 'rejected' && error.status !== 429;
}

export function isUnauthorized(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401;
}
