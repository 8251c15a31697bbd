/** The outcome of reading user input. `message` is shown to the user. */
export type Result<Value> =
  { ok: true; value: Value } | { ok: false; message: string };

export const succeed = <Value>(value: Value): Result<Value> => ({
  ok: true,
  value,
});

export const fail = (message: string): Result<never> => ({
  ok: false,
  message,
});

export const getErrorMessage = (result: Result<unknown>) =>
  result.ok ? undefined : result.message;
