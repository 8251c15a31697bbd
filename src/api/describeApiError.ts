import { ApiError, type ApiErrorCode } from './client';

type MessagesByCode = Partial<Record<ApiErrorCode, string>>;

const COMMON_MESSAGES: MessagesByCode = {
  unreachable: 'Can’t reach Wingcue. Check your connection and try again.',
  rate_limited: 'Too many requests from this network. Try again in a minute.',
};

/** What to tell the user. `messages` are those particular to the request. */
export const describeApiError = (
  error: unknown,
  messages: MessagesByCode = {},
) =>
  (error instanceof ApiError &&
    { ...COMMON_MESSAGES, ...messages }[error.code]) ||
  'Something went wrong on the server. Try again in a moment.';
