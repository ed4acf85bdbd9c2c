import type { ApiErrorCode } from '../api-error';

/** The user's wording for the error codes of one area. */
export type ErrorMessages = Partial<Record<ApiErrorCode, string>>;
