export const clamp = (value: number, minimum: number, maximum: number) =>
  Math.min(Math.max(value, minimum), maximum);

/** Unlike `%`, never negative. */
export const modulo = (dividend: number, divisor: number) =>
  ((dividend % divisor) + divisor) % divisor;
