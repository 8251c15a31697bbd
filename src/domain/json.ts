const isContainer = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

/** Compares two JSON values, ignoring the order of keys. */
export const isDeepEqual = (left: unknown, right: unknown): boolean => {
  if (left === right) return true;
  if (!isContainer(left) || !isContainer(right)) return false;
  const keys = Object.keys(left);
  return (
    Array.isArray(left) === Array.isArray(right) &&
    keys.length === Object.keys(right).length &&
    keys.every(key => isDeepEqual(left[key], right[key]))
  );
};

/** Whether `value` nests more than `maxDepth` objects or arrays. */
export const exceedsDepth = (value: unknown, maxDepth: number): boolean =>
  isContainer(value) &&
  (maxDepth === 0 ||
    Object.values(value).some(child => exceedsDepth(child, maxDepth - 1)));
