import { ApiError, type ApiErrorCode } from './client';

const MESSAGES: Partial<Record<ApiErrorCode, string>> = {
  unreachable: 'Can’t reach Wingcue. Check your connection and try again.',
  rate_limited: 'Too many requests from this network. Try again in a minute.',
};

/** What to tell the user about a failed request. */
export const describeApiError = (error: unknown) =>
  (error instanceof ApiError && MESSAGES[error.code]) ||
  'Something went wrong on the server. Try again in a moment.';
