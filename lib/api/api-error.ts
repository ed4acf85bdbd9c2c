import { isAxiosError, isCancel } from 'axios';

import type { ErrorCode, ErrorResponse } from './generated';

/** The server's codes, and the client's own for a request that got no well-formed response. */
export type ApiErrorCode = ErrorCode | 'offline' | 'timeout' | 'cancelled' | 'unexpected_response';

type ApiErrorDetails = {
  status?: number;
  fields?: Record<string, string> | null;
  retryAfterSeconds?: number;
};

/** Every API call rejects with this error. `message` is technical: show `getErrorMessage(error)` to users. */
export class ApiError extends Error {
  readonly status: number | null;
  readonly fields: Record<string, string>;
  readonly retryAfterSeconds: number | null;

  constructor(
    readonly code: ApiErrorCode,
    message: string,
    { status, fields, retryAfterSeconds }: ApiErrorDetails = {},
  ) {
    super(message);
    this.name = 'ApiError';
    this.status = status ?? null;
    this.fields = fields ?? {};
    this.retryAfterSeconds = retryAfterSeconds ?? null;
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

export function hasErrorStatus(error: unknown, ...statuses: number[]): boolean {
  return error instanceof ApiError && error.status !== null && statuses.includes(error.status);
}

/** A 5xx response can come from a proxy, or after the commit, so only a 4xx proves that nothing happened. */
export function isRefusal(error: unknown): boolean {
  return error instanceof ApiError && error.status !== null && error.status < 500;
}

/** Converts an axios error to an `ApiError`, and returns any other error unchanged. */
export function convertAxiosError(error: unknown): unknown {
  if (isCancel(error)) return new ApiError('cancelled', 'The request was cancelled');
  if (!isAxiosError<Partial<ErrorResponse> | undefined>(error)) return error;
  if (!error.response) {
    const isTimeout = error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT';
    return new ApiError(isTimeout ? 'timeout' : 'offline', error.message);
  }
  const { status, data, headers } = error.response;
  return new ApiError(data?.code ?? 'unexpected_response', data?.message ?? error.message, {
    status,
    fields: data?.fields,
    retryAfterSeconds: Number(headers['retry-after']) || undefined,
  });
}
