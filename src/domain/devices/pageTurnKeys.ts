import { SECOND_MS } from '../time';

const PAGE_STEP_BY_KEY: Record<string, 1 | -1> = {
  PageDown: 1,
  ArrowRight: 1,
  ArrowDown: 1,
  PageUp: -1,
  ArrowLeft: -1,
  ArrowUp: -1,
};

/** A held key repeats sooner than this, so a longer gap is a lost key-up. */
const KEY_REPEAT_TIMEOUT_MS = 2 * SECOND_MS;

/** Returns a function that maps a key event to a page step, or to null. */
export const createPageStepReader = () => {
  const lastDownAtByKey = new Map<string, number>();

  return (key: string, action: 'down' | 'up', now: number) => {
    if (action === 'up') {
      lastDownAtByKey.delete(key);
      return null;
    }
    const lastDownAt = lastDownAtByKey.get(key) ?? -Infinity;
    lastDownAtByKey.set(key, now);
    const isRepeat = now - lastDownAt <= KEY_REPEAT_TIMEOUT_MS;
    return isRepeat ? null : (PAGE_STEP_BY_KEY[key] ?? null);
  };
};
